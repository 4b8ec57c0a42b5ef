import { Image } from 'expo-image'

import type { GameId } from '@/domain/game-catalogue'
import type { ReactNode } from 'react'
import type { ImageStyle, StyleProp } from 'react-native'

const COVER_SOURCES: Record<GameId, number> = {
  chase: require('@/assets/game-covers/chase.jpg'),
  brickBreaker: require('@/assets/game-covers/brick-breaker.jpg'),
  skyDefence: require('@/assets/game-covers/sky-defence.jpg'),
  rhythm: require('@/assets/game-covers/rhythm.jpg'),
  climbing: require('@/assets/game-covers/climbing.jpg'),
  launch: require('@/assets/game-covers/launch.jpg'),
  aircraftDuel: require('@/assets/game-covers/aircraft-duel.jpg'),
  balloonParty: require('@/assets/game-covers/balloon-party.jpg'),
}

const COVER_ASPECT_RATIO = 171 / 140

interface GameCoverProps {
  gameId: GameId
  style?: StyleProp<ImageStyle>
}

/** Decorative art, as wide as its parent unless `style` sets a size. */
export function GameCover({ gameId, style }: GameCoverProps): ReactNode {
  return <Image source={COVER_SOURCES[gameId]} contentFit="cover" accessible={false} style={[{ width: '100%', aspectRatio: COVER_ASPECT_RATIO }, style]} />
}

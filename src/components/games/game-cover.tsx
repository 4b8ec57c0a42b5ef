import { Image } from 'expo-image'

import type { GameId } from '@/domain/game-catalogue'
import type { ImageStyle, StyleProp } from 'react-native'

const COVER_SOURCES: Record<GameId, number> = {
  chase: require('@/assets/game-covers/chase.png'),
  brickBreaker: require('@/assets/game-covers/brick-breaker.png'),
  skyDefence: require('@/assets/game-covers/sky-defence.png'),
  rhythm: require('@/assets/game-covers/rhythm.png'),
  climbing: require('@/assets/game-covers/climbing.png'),
  launch: require('@/assets/game-covers/launch.png'),
  aircraftDuel: require('@/assets/game-covers/aircraft-duel.png'),
  balloonParty: require('@/assets/game-covers/balloon-party.png'),
}

const COVER_ASPECT_RATIO = 171 / 140

interface GameCoverProps {
  gameId: GameId
  style?: StyleProp<ImageStyle>
}

/** Decorative art, as wide as its parent unless `style` sets a size. */
export function GameCover({ gameId, style }: GameCoverProps) {
  return <Image source={COVER_SOURCES[gameId]} contentFit="cover" accessible={false} style={[{ width: '100%', aspectRatio: COVER_ASPECT_RATIO }, style]} />
}

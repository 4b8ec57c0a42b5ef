import { useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated'

import { GameCover } from '@/components/games/game-cover'
import { GAMES, SOLO_GAME_IDS } from '@/domain/game-catalogue'
import { radius } from '@/theme/tokens'

import { useIsShortScreen } from './use-is-short-screen'

import type { SoloGameId } from '@/domain/game-catalogue'
import type { ReactNode } from 'react'

const PRO_GAME_IDS = SOLO_GAME_IDS.filter(gameId => GAMES[gameId].requiresPro)
const DEFAULT_FRONT_GAME_ID = 'launch'
const FAN_DELAY_MS = 150
const FAN_ANGLE_DEG = 10

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'rgba(255, 255, 255, 0.28)',
    boxShadow: '0 12px 28px rgba(0, 0, 0, 0.55)',
  },
})

/** `side` is -1 for the left card, 0 for the front one and 1 for the right one. */
function FanCard({ gameId, side, width }: { gameId: SoloGameId, side: number, width: number }): ReactNode {
  const spread = useSharedValue(0)
  const fanStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * spread.get() * width * 0.6 },
      { translateY: Math.abs(side) * spread.get() * width * 0.16 },
      { rotate: `${side * spread.get() * FAN_ANGLE_DEG}deg` },
      { scale: side === 0 ? 1 : 0.88 },
    ],
  }))

  useEffect(() => {
    spread.set(withDelay(FAN_DELAY_MS, withSpring(1)))
  }, [spread])

  return <Animated.View style={[styles.card, { width }, fanStyle]}><GameCover gameId={gameId} /></Animated.View>
}

/** The covers of the Pro games, with `frontGameId` in front when it is one of them. */
export function CoverFan({ frontGameId }: { frontGameId?: string }): ReactNode {
  const { width, height } = useWindowDimensions()
  const cardWidth = Math.min(width * 0.42, height * (useIsShortScreen() ? 0.14 : 0.19))
  const frontId = PRO_GAME_IDS.find(gameId => gameId === frontGameId) ?? DEFAULT_FRONT_GAME_ID
  const [leftId, rightId] = PRO_GAME_IDS.filter(gameId => gameId !== frontId)
  return (
    <View aria-hidden style={[styles.fan, { height: cardWidth * 1.02 }]}>
      <FanCard gameId={leftId} side={-1} width={cardWidth} />
      <FanCard gameId={rightId} side={1} width={cardWidth} />
      <FanCard gameId={frontId} side={0} width={cardWidth} />
    </View>
  )
}

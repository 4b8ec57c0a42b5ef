import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { GameOverlay } from '@/components/games/shell/game-overlay'
import { GameStage } from '@/components/games/shell/game-stage'
import { useGameRound } from '@/components/games/shell/use-game-round'
import { darkColors } from '@/theme/colors'
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens'

import { VersusResult } from './versus-result'

import type { GameDefinition } from '@/components/games/game-definition'
import type { ReactNode } from 'react'

interface VersusRoundProps {
  definition: GameDefinition
  onCancel: () => void
  onRematch: () => void
}

/** Both scenes leave this much free at the bottom centre. */
const INSET_HEIGHT_FRACTION = 0.2
const INSET_ASPECT_RATIO = 16 / 9

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  scoreboard: { width: '50%', height: MIN_TARGET_SIZE, pointerEvents: 'none' },
})

/** One round for two players, from the framing guide to the result. */
export function VersusRound({ definition, onCancel, onRematch }: VersusRoundProps): ReactNode {
  const round = useGameRound(definition, 'localVersus')
  const isPaused = useStore(round.session, state => state.status === 'paused')
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const insetHeight = INSET_HEIGHT_FRACTION * Math.min(width, height)
  const insetWidth = INSET_ASPECT_RATIO * insetHeight
  // In a pause the controls take the bottom of the screen.
  const insetPosition = isPaused ? { top: insets.top + spacing.sm } : { bottom: Math.max(insets.bottom, spacing.sm) }

  return (
    <View style={styles.screen}>
      <GameStage round={round} insetStyle={{ width: insetWidth, height: insetHeight, left: (width - insetWidth) / 2, ...insetPosition }} />
      {!round.isEndScreenVisible && (
        <GameOverlay round={round} onCancel={onCancel}>
          {/* The scene draws the scoreboard; this lets a screen reader read it. */}
          <View accessible role="img" aria-label={round.hud.status} style={styles.scoreboard} />
        </GameOverlay>
      )}
      {round.outcome && <VersusResult round={round} outcome={round.outcome} onRematch={onRematch} />}
    </View>
  )
}

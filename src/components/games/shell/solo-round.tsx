import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { darkColors } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import { GameOverlay } from './game-overlay'
import { GameStage } from './game-stage'
import { drawScoreOverlay } from './score-overlay'
import { SoloHud } from './solo-hud'
import { SoloResult } from './solo-result'
import { useGameRound } from './use-game-round'

import type { GameDefinition } from '@/components/games/game-definition'
import type { ReactNode } from 'react'

interface SoloRoundProps {
  definition: GameDefinition
  variantId: string | undefined
  onCancel: () => void
  onPlayAgain: () => void
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
})

/** One round, from the framing guide to the end screen. */
export function SoloRound({ definition, variantId, onCancel, onPlayAgain }: SoloRoundProps): ReactNode {
  const round = useGameRound(definition, 'game', variantId)
  const scoreTop = useSafeAreaInsets().top + spacing.sm

  return (
    <View style={styles.screen}>
      <GameStage round={round} drawOverlay={round.isEndScreenVisible ? undefined : (painter, frame) => drawScoreOverlay(painter, frame, scoreTop)} />
      {!round.isEndScreenVisible && <GameOverlay round={round} onCancel={onCancel}><SoloHud round={round} /></GameOverlay>}
      {round.outcome && <SoloResult round={round} outcome={round.outcome} onPlayAgain={onPlayAgain} />}
    </View>
  )
}

import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { formatCount, formatQuantity } from '@/domain/format'
import { darkColors } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import { CAMERA_INSET_SIZE, SCORE_HEIGHT } from './hud-layout'

import type { GameRound } from './use-game-round'
import type { GameHud } from '@/components/games/game-definition'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  hud: { minHeight: CAMERA_INSET_SIZE.height, alignItems: 'center', marginHorizontal: CAMERA_INSET_SIZE.width + spacing.xs, pointerEvents: 'none' },
  score: { width: 120, height: SCORE_HEIGHT },
  status: { lineHeight: 22, textShadowColor: 'rgba(5, 3, 26, 0.6)', textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 4 },
  lives: { flexDirection: 'row', gap: 2, marginTop: 2 },
})

function Lives({ remainingCount, totalCount }: NonNullable<GameHud['lives']>): ReactNode {
  return (
    <View accessible role="img" aria-label={`${remainingCount} of ${totalCount} lives`} style={styles.lives}>
      {Array.from({ length: totalCount }, (_, lifeIndex) => lifeIndex < remainingCount
        ? <Icon key={lifeIndex} name="heart" size={28} color={darkColors.tints.rose.foreground} />
        : <Icon key={lifeIndex} name="heart-outline" size={28} color={darkColors.textSecondary} />)}
    </View>
  )
}

/** The status, jump count and lives, beneath the score that the scene draws. */
export function SoloHud({ round: { session, hud, score } }: { round: GameRound }): ReactNode {
  const jumpCount = useStore(session, state => state.jumpCount)
  return (
    <View style={styles.hud}>
      <View accessible role="img" aria-label={`Score ${formatCount(score)}`} style={styles.score} />
      <AppText variant="bodyStrong" align="center" isTabular maxFontSizeMultiplier={1.2} style={styles.status}>
        {`${hud.status} · ${formatQuantity(jumpCount, 'jump').replace(' ', '\u00A0')}`}
      </AppText>
      {hud.lives && <Lives {...hud.lives} />}
    </View>
  )
}

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { BadgeHalo } from '@/components/achievements/badge-halo'
import { AppText } from '@/components/ui/app-text'
import { Mascot } from '@/components/ui/mascot'
import { Pill } from '@/components/ui/pill'
import { canPlayDuel, isDuelOpen } from '@/domain/duels/local-duel'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { describeDuel, formatTimeLeft } from './duel-labels'

import type { MascotPose } from '@/components/ui/mascot'
import type { LocalDuel } from '@/domain/duels/local-duel'
import type { ReactNode } from 'react'

const POSE_BY_OUTCOME = { won: 'cheering', draw: 'cheering', lost: 'tangled' } as const
const MASCOT_HEIGHT_FRACTION = 0.19
/** On a shorter screen the mascot would push the counts out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: '100%' },
  timeLeft: { alignSelf: 'center', marginTop: spacing.xs },
})

function getPose(duel: LocalDuel): MascotPose {
  if (duel.outcome !== null)
    return POSE_BY_OUTCOME[duel.outcome]
  return canPlayDuel(duel) ? 'jumping' : 'resting'
}

export function DuelHeading({ duel, wallTimeMs }: { duel: LocalDuel, wallTimeMs: number }): ReactNode {
  const { colors } = useTheme()
  const { height } = useWindowDimensions()
  const { title, message } = describeDuel(duel)
  const mascotSize = height * MASCOT_HEIGHT_FRACTION
  const illustrationSize = mascotSize * (duel.outcome === null ? 1.1 : 1.6)
  const hasIllustration = height >= MIN_ILLUSTRATED_HEIGHT && duel.inviteCode === null && duel.refusedAttempt === null

  return (
    <View style={styles.heading}>
      {hasIllustration && (
        <View style={[styles.illustration, { height: illustrationSize }]}>
          {duel.outcome === 'won' && <BadgeHalo color={colors.accent} size={illustrationSize} />}
          <Mascot pose={getPose(duel)} size={mascotSize} />
        </View>
      )}
      <AppText role="heading" variant={duel.outcome === null ? 'title' : 'display'} align="center">{title}</AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>{message}</AppText>
      {isDuelOpen(duel) && <Pill icon="clock-outline" tint="amber" label={formatTimeLeft(duel, wallTimeMs)} style={styles.timeLeft} />}
    </View>
  )
}

import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { getWorkoutTitle } from '@/components/workout/workout-labels'
import { formatCount, formatDuration } from '@/domain/format'
import { getPlannedDurationSec, getTargetJumpCount } from '@/domain/session/workout-config'
import { useAnnouncement } from '@/hooks/use-announcement'
import { darkColors } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { IntervalConfig } from '@contracts/workout'
import type { ReactNode } from 'react'

const PHASES = {
  work: { title: 'WORK', backgroundColor: darkColors.success },
  rest: { title: 'REST', backgroundColor: darkColors.tints.sky.foreground },
} as const

const styles = StyleSheet.create({
  banner: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 5, backgroundColor: darkColors.accent },
  shrinkable: { flexShrink: 1 },
  phaseText: { fontSize: 26 },
  plainTitle: { marginTop: spacing.sm },
})

function PhaseBanner({ state, intervalConfig }: { state: SessionSnapshot, intervalConfig: IntervalConfig }): ReactNode {
  const { title, backgroundColor } = PHASES[state.phaseKind ?? 'work']
  const textProps = { color: 'onAccent', allowFontScaling: false, numberOfLines: 1 } as const
  const roundText = `Round ${state.phaseRound} of ${intervalConfig.rounds}`
  useAnnouncement(`${title}. ${roundText}`)
  return (
    <View testID="phase-banner" style={[styles.banner, { backgroundColor }]}>
      <AppText variant="display" style={styles.phaseText} {...textProps}>{title}</AppText>
      <AppText variant="smallStrong" style={styles.shrinkable} {...textProps}>{roundText}</AppText>
      <AppText variant="display" isTabular style={styles.phaseText} {...textProps}>{formatDuration(state.phaseRemainingSec ?? 0)}</AppText>
    </View>
  )
}

function getTargetProgress(state: SessionSnapshot, config: WorkoutConfig): { fraction: number, remainingText: string } | null {
  const targetJumpCount = getTargetJumpCount(config)
  if (targetJumpCount !== null)
    return { fraction: state.jumpCount / targetJumpCount, remainingText: `${formatCount(targetJumpCount - state.jumpCount)} to go` }
  const durationSec = getPlannedDurationSec(config)
  return durationSec === null ? null : { fraction: state.clockSec / durationSec, remainingText: `${formatDuration(durationSec - state.clockSec)} left` }
}

/** The interval phase, the progress towards a target, or just the workout's name. */
export function LiveBanner({ state, config }: { state: SessionSnapshot, config: WorkoutConfig }): ReactNode {
  if (config.mode === 'interval')
    return <PhaseBanner state={state} intervalConfig={config.intervalConfig} />

  const title = getWorkoutTitle(config)
  const progress = getTargetProgress(state, config)
  if (progress === null)
    return <AppText role="heading" variant="bodyStrong" align="center" allowFontScaling={false} style={styles.plainTitle}>{title}</AppText>
  return (
    <View style={styles.banner}>
      <AppText role="heading" variant="bodyStrong" allowFontScaling={false} numberOfLines={1} style={styles.shrinkable}>{title}</AppText>
      <AppText variant="title" allowFontScaling={false} isTabular>{progress.remainingText}</AppText>
      <View style={[styles.progress, { width: `${100 * progress.fraction}%` }]} />
    </View>
  )
}

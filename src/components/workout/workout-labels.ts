import { formatDuration, formatQuantity } from '@/domain/format'
import { findGame } from '@/domain/game-catalogue'
import { DUEL_DURATION_SEC } from '@/domain/session/workout-config'
import { findSkill } from '@/domain/skill-catalogue'

import type { IconName } from '@/components/ui/icon'
import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { TintName } from '@/theme/colors'
import type { IntervalConfig, WorkoutMode } from '@contracts/workout'

export const MODE_APPEARANCE: Record<WorkoutMode, { title: string, icon: IconName, tint: TintName }> = {
  free: { title: 'Free Jump', icon: 'lightning-bolt', tint: 'orange' },
  interval: { title: 'Interval', icon: 'timer-outline', tint: 'sky' },
  skill: { title: 'Skill', icon: 'jump-rope', tint: 'green' },
  game: { title: 'Game', icon: 'gamepad-variant-outline', tint: 'violet' },
  localVersus: { title: 'Local Versus', icon: 'account-multiple', tint: 'violet' },
  duel: { title: 'Duel', icon: 'sword-cross', tint: 'rose' },
}

/** The skill's or the game's name, else the mode's. Takes a workout or a config. */
export function getWorkoutTitle({ mode, skillId, gameId }: { mode: WorkoutMode, skillId?: string | null, gameId?: string | null }): string {
  return (findSkill(skillId) ?? findGame(gameId))?.name ?? MODE_APPEARANCE[mode].title
}

function formatPhaseLength(durationSec: number): string {
  return durationSec < 100 ? `${durationSec} s` : formatDuration(durationSec)
}

/** `30 s on · 15 s off` */
export function formatIntervalPhases({ workSec, restSec }: IntervalConfig): string {
  return `${formatPhaseLength(workSec)} on · ${restSec === 0 ? 'no rest' : `${formatPhaseLength(restSec)} off`}`
}

/** `8 × 30 s on · 15 s off` */
export function formatIntervalConfig(intervalConfig: IntervalConfig): string {
  return `${intervalConfig.rounds} × ${formatIntervalPhases(intervalConfig)}`
}

export function describeWorkoutConfig(config: LiveWorkoutConfig): string {
  switch (config.mode) {
    case 'interval': return formatIntervalConfig(config.intervalConfig)
    case 'duel': return `${DUEL_DURATION_SEC} seconds, one attempt`
    case 'skill': return 'Practise at your own pace'
    case 'free': return config.target ? `Target: ${formatQuantity(config.target.value, config.target.unit === 'jumps' ? 'jump' : 'minute')}` : 'No target'
  }
}

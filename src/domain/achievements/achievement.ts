import type { LocalDate } from '@/domain/local-date'
import type { GoalPeriod } from '@/domain/plans/plan-state'
import type { WorkoutHistory } from '@/domain/workout-history'
import type { WorkoutCategory, WorkoutStatistics } from '@/domain/workout-statistics'
import type { AchievementUnlock } from '@contracts/achievement'
import type { WorkoutData } from '@contracts/workout'

/** What rules read from the stores. `createAchievementFactsStore` keeps it current. */
export interface StoredFacts {
  history: WorkoutHistory
  duelWinCount: number
  goalPeriods: GoalPeriod[]
}

export interface AchievementFacts extends StoredFacts {
  wallTimeMs: number
}

/** The workout history as it stood at one moment. */
export interface HistorySnapshot {
  localDate: LocalDate
  /** Sums and maxima of every workout up to that moment. */
  getTotals: (category?: WorkoutCategory) => WorkoutStatistics
  /** Index 0 is `localDate` up to that moment, 1 the day before, and so on. */
  getDayStatistics: (dayIndex: number) => WorkoutStatistics
}

/** Its value never falls as workouts are added. Dated at the workout that reached the target. */
export interface LifetimeRule {
  kind: 'lifetime'
  measure: (getTotals: HistorySnapshot['getTotals']) => number
}

/** Reads at most `dayCount` days, ending on the snapshot's day. Dated at the workout that reached the target. */
export interface WindowRule {
  kind: 'window'
  dayCount: number
  measure: (snapshot: HistorySnapshot) => number
}

/** Reads a single workout. Dated at the first one that reached the target. */
export interface WorkoutRule {
  kind: 'workout'
  measure: (workout: WorkoutData) => number
}

/** Reads stores other than the workouts, in bounded time. Dated when the app sees it reach the target. */
export interface FactsRule {
  kind: 'facts'
  measure: (facts: AchievementFacts) => number
}

export type AchievementRule = (LifetimeRule | WindowRule | WorkoutRule | FactsRule) & {
  /** The smallest measured value that unlocks. */
  target: number
  /** The singular noun that is counted: `jump`, `day`. */
  unit: string
  /** Says what the measured value covers: `So far`, `Your best`, `Today`. */
  progressLabel: string
}

export interface AchievementDefinition {
  /** Stored and synced, so it never changes. */
  id: string
  title: string
  description: string
  /** A MaterialCommunityIcons name. */
  icon: string
  /** The badge's rim: plain, silver or gold. */
  tier: 1 | 2 | 3
  rule: AchievementRule
}

export type AchievementUnlocks = ReadonlyMap<string, AchievementUnlock>

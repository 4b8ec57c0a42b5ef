import { format, isSameYear, parseISO } from 'date-fns'

import { formatCount, formatQuantity } from '@/domain/format'
import { toLocalDate } from '@/domain/local-date'

import { ACHIEVEMENTS } from './catalogue'
import { createHistoryTimeline } from './history-timeline'

import type { AchievementFacts, AchievementRule, AchievementUnlocks, HistorySnapshot } from './achievement'
import type { Achievement } from './catalogue'
import type { LocalDate } from '@/domain/local-date'

export interface AchievementProgress {
  achievement: Achievement
  /** From 0 to the rule's target. An unlocked achievement stays at its target. */
  value: number
  /** `value` over the target. */
  fraction: number
  unlockedAt: string | null
}

function measureRule(rule: AchievementRule, facts: AchievementFacts, today: HistorySnapshot): number {
  switch (rule.kind) {
    case 'lifetime':
      return rule.measure(category => facts.history.getStatistics('all', category))
    case 'window':
      return rule.measure(today)
    case 'workout':
      return Math.max(0, ...facts.history.listWorkoutsOnDate(today.localDate).map(rule.measure))
    case 'facts':
      return rule.measure(facts)
  }
}

/** Every achievement of the catalogue, in its order. */
export function listAchievementProgress(facts: AchievementFacts, unlocks: AchievementUnlocks): AchievementProgress[] {
  const today = createHistoryTimeline(facts.history).getSnapshotAfterDay(toLocalDate(facts.wallTimeMs))
  return ACHIEVEMENTS.map((achievement) => {
    const { target } = achievement.rule
    const unlockedAt = unlocks.get(achievement.id)?.unlockedAt ?? null
    const value = unlockedAt === null ? Math.min(target, measureRule(achievement.rule, facts, today)) : target
    return { achievement, value, fraction: value / target, unlockedAt }
  })
}

/** The locked achievement that is nearest its target. The catalogue's order decides a tie. */
export function findNextAchievement(progressList: AchievementProgress[]): AchievementProgress | undefined {
  return progressList.filter(({ unlockedAt }) => unlockedAt === null).sort((a, b) => b.fraction - a.fraction)[0]
}

/** `6 of 7 days` */
export function formatProgress({ achievement: { rule }, value }: AchievementProgress): string {
  return `${formatCount(value)} of ${formatQuantity(rule.target, rule.unit)}`
}

/** `1 day`, `320 jumps` */
export function formatRemainder({ achievement: { rule }, value }: AchievementProgress): string {
  return formatQuantity(rule.target - value, rule.unit)
}

/** `Today`, `3 Jan`, or `3 Jan 2026` in another year. */
export function formatUnlockDay(unlockedAt: string, today: LocalDate): string {
  const unlockDate = new Date(unlockedAt)
  if (toLocalDate(unlockDate) === today)
    return 'Today'
  return format(unlockDate, isSameYear(unlockDate, parseISO(today)) ? 'd MMM' : 'd MMM yyyy')
}

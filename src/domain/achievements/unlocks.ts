import { fromDayNumber, toDayNumber, toLocalDate } from '@/domain/local-date'
import { shouldReplaceAchievement } from '@contracts/sync'

import { ACHIEVEMENTS } from './catalogue'
import { createHistoryTimeline } from './history-timeline'

import type { AchievementFacts, AchievementRule, AchievementUnlocks, FactsRule, HistorySnapshot, LifetimeRule, WindowRule } from './achievement'
import type { HistoryTimeline } from './history-timeline'
import type { LocalDate } from '@/domain/local-date'
import type { AchievementUnlock } from '@contracts/achievement'
import type { WorkoutData } from '@contracts/workout'

type HistoryRule = (LifetimeRule | WindowRule) & { target: number }

interface UnlockSearch {
  facts: AchievementFacts
  timeline: HistoryTimeline
  /** Oldest first, like their day numbers. */
  changedWorkouts: WorkoutData[]
  changedDayNumbers: number[]
  todayNumber: number
}

function isMet(rule: HistoryRule, snapshot: HistorySnapshot): boolean {
  return (rule.kind === 'lifetime' ? rule.measure(snapshot.getTotals) : rule.measure(snapshot)) >= rule.target
}

/** A binary search, which the rule's monotonic value allows. It runs only once the all-time totals meet the rule. */
function findFirstLifetimeDate(rule: LifetimeRule & HistoryRule, { facts, timeline }: UnlockSearch): LocalDate | undefined {
  if (rule.measure(category => facts.history.getStatistics('all', category)) < rule.target)
    return undefined

  const activeDates = timeline.listActiveDates()
  let lowIndex = 0
  let highIndex = activeDates.length - 1
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (isMet(rule, timeline.getSnapshotAfterDay(activeDates[middleIndex])))
      highIndex = middleIndex
    else
      lowIndex = middleIndex + 1
  }
  return activeDates[lowIndex]
}

/** Tries each day whose window holds a changed day: a workout that arrives late can complete a later day's run. */
function findFirstWindowDate(rule: WindowRule & HistoryRule, { timeline, changedDayNumbers, todayNumber }: UnlockSearch): LocalDate | undefined {
  let dayNumber = -Infinity
  for (const changedDayNumber of changedDayNumbers) {
    // A workout from a time zone further east can be dated tomorrow.
    const lastDayNumber = Math.min(changedDayNumber + rule.dayCount - 1, Math.max(changedDayNumber, todayNumber + 1))
    for (dayNumber = Math.max(dayNumber, changedDayNumber); dayNumber <= lastDayNumber; dayNumber++) {
      const isActive = timeline.getDayStatistics(dayNumber).workoutCount > 0
      if (isActive && isMet(rule, timeline.getSnapshotAfterDay(fromDayNumber(dayNumber))))
        return fromDayNumber(dayNumber)
    }
  }
  return undefined
}

function findUnlockingWorkout(rule: Exclude<AchievementRule, FactsRule>, search: UnlockSearch): WorkoutData | undefined {
  if (rule.kind === 'workout')
    return search.changedWorkouts.find(workout => rule.measure(workout) >= rule.target)

  const localDate = rule.kind === 'lifetime' ? findFirstLifetimeDate(rule, search) : findFirstWindowDate(rule, search)
  if (localDate === undefined)
    return undefined
  return search.timeline.listSnapshotsAfterWorkouts(localDate).find(({ snapshot }) => isMet(rule, snapshot))?.workout
}

function findUnlockTimeMs(rule: AchievementRule, search: UnlockSearch): number | undefined {
  if (rule.kind === 'facts')
    return rule.measure(search.facts) >= rule.target ? search.facts.wallTimeMs : undefined

  const workout = findUnlockingWorkout(rule, search)
  return workout && Date.parse(workout.startedAt) + workout.durationSec * 1000
}

/** Whether `candidate` is new, or earlier than the known unlock of its achievement. */
export function isEarliestUnlock(unlocks: AchievementUnlocks, candidate: AchievementUnlock): boolean {
  const current = unlocks.get(candidate.id)
  return current === undefined || shouldReplaceAchievement(current, candidate)
}

/** The unlocks that are new or move to an earlier date, now that `facts.history` includes `changedWorkouts`. */
export function findUnlocks(facts: AchievementFacts, unlocks: AchievementUnlocks, changedWorkouts: WorkoutData[]): AchievementUnlock[] {
  const search: UnlockSearch = {
    facts,
    timeline: createHistoryTimeline(facts.history),
    changedWorkouts: [...changedWorkouts].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt)),
    changedDayNumbers: changedWorkouts.map(workout => toDayNumber(workout.localDate)).sort((a, b) => a - b),
    todayNumber: toDayNumber(toLocalDate(facts.wallTimeMs)),
  }
  const firstChangeMs = changedWorkouts.length === 0 ? Infinity : Date.parse(search.changedWorkouts[0].startedAt)

  return ACHIEVEMENTS.flatMap(({ id, rule }) => {
    const current = unlocks.get(id)
    if (current !== undefined && Date.parse(current.unlockedAt) <= firstChangeMs)
      return []
    const unlockTimeMs = findUnlockTimeMs(rule, search)
    return unlockTimeMs === undefined ? [] : { id, unlockedAt: new Date(unlockTimeMs).toISOString() }
  }).filter(unlock => isEarliestUnlock(unlocks, unlock))
}

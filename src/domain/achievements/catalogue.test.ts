import { achievementUnlockSchema } from '@contracts/achievement'
import { createAchievementFixture, createDailyWorkouts, RIG_TODAY } from '@test/achievement-fixture'
import { createWorkoutFixture } from '@test/workout-fixture'

import { ACHIEVEMENTS } from './catalogue'

function createOne(field, overrides = {}) {
  return value => [createWorkoutFixture({ [field]: value, ...overrides })]
}

/** Two workouts on different days whose `field` adds up to the value. */
function createSum(field, overrides = {}) {
  return value => [
    createWorkoutFixture({ localDate: '2026-12-31', [field]: Math.floor(value / 2), ...overrides }),
    createWorkoutFixture({ [field]: Math.ceil(value / 2), ...overrides }),
  ]
}

function createMany(overrides = {}) {
  return count => createDailyWorkouts(count, RIG_TODAY, overrides)
}

function createGames(count) {
  return ['chase', 'brickBreaker', 'skyDefence', 'rhythm', 'climbing', 'launch'].slice(0, count).map(gameId => createWorkoutFixture({ mode: 'game', gameId }))
}

const createStart = time => [createWorkoutFixture({ startedAt: `${RIG_TODAY}T${time}+09:00` })]
const createSameDay = jumps => [createWorkoutFixture({ jumps: 2500 }), createWorkoutFixture({ jumps: jumps - 2500 })]
const createStreaks = lastLength => [createWorkoutFixture({ streakLengths: [100, 100, 100, 100, lastLength] })]
const createDaysTo = lastDate => createDailyWorkouts(2, lastDate)
const INTERVAL = { mode: 'interval', intervalConfig: { workSec: 20, restSec: 10, rounds: 12 } }

/** Achievement id, the history for a value, the nearest value that does not unlock, and the threshold. */
const THRESHOLDS = [
  ['first-workout', createMany(), 0, 1],
  ['total-jumps-1000', createSum('jumps'), 999, 1000],
  ['total-jumps-10000', createSum('jumps'), 9999, 10_000],
  ['total-jumps-100000', createSum('jumps'), 99_999, 100_000],
  ['total-jumps-1000000', createSum('jumps'), 999_999, 1_000_000],
  ['total-minutes-600', createSum('activeSec'), 35_999, 36_000],
  ['workout-jumps-500', createOne('jumps'), 499, 500],
  ['workout-jumps-1000', createOne('jumps'), 999, 1000],
  ['workout-jumps-3000', createOne('jumps'), 2999, 3000],
  ['workout-minutes-10', createOne('activeSec'), 599.9, 600],
  ['workout-minutes-30', createOne('activeSec'), 1799.9, 1800],
  ['day-jumps-5000', createSameDay, 4999, 5000],
  ['streak-50', createOne('bestStreak'), 49, 50],
  ['streak-100', createOne('bestStreak'), 99, 100],
  ['streak-250', createOne('bestStreak'), 249, 250],
  ['streak-500', createOne('bestStreak'), 499, 500],
  ['streak-1000', createOne('bestStreak'), 999, 1000],
  ['five-streaks-100', createStreaks, 99, 100],
  ['speed-100', createOne('speedScore'), 99, 100],
  ['speed-140', createOne('speedScore'), 139, 140],
  ['speed-180', createOne('speedScore'), 179, 180],
  ['early-workout', createStart, '03:59:59', '04:00:00'],
  ['early-workout', createStart, '07:00:00', '06:59:59'],
  ['late-workout', createStart, '20:59:59', '21:00:00'],
  ['late-workout', createStart, '00:00:00', '23:59:59'],
  ['weekend', createDaysTo, '2027-01-09', '2027-01-10'],
  ['weekend', createDaysTo, '2027-01-11', '2027-01-10'],
  ['day-run-3', createMany(), 2, 3],
  ['day-run-7', createMany(), 6, 7],
  ['day-run-30', createMany(), 29, 30],
  ['day-run-100', createMany(), 99, 100],
  ['workouts-25', createMany(), 24, 25],
  ['workouts-250', createMany(), 249, 250],
  ['first-interval', createOne('mode'), 'free', 'interval'],
  ['interval-rounds-10', createOne('activeSec', INTERVAL), 199, 200],
  ['intervals-25', createMany(INTERVAL), 24, 25],
  ['first-duel', createOne('mode'), 'free', 'duel'],
  ['first-game', createOne('mode'), 'localVersus', 'game'],
  ['first-versus', createOne('mode'), 'game', 'localVersus'],
  ['free-games', createGames, 2, 3],
  ['all-games', createGames, 5, 6],
  ['games-25', createMany({ mode: 'game' }), 24, 25],
  ['game-jumps-10000', createSum('jumps', { mode: 'game' }), 9999, 10_000],
]

function isUnlockedBy(id, workouts) {
  const { stores, getUnlockedAt } = createAchievementFixture()
  workouts.forEach(stores.workouts.saveWorkout)
  return getUnlockedAt(id) !== undefined
}

describe.each(THRESHOLDS)('%s', (id, createWorkouts, lockedValue, threshold) => {
  it(`stays locked at ${lockedValue}`, () => {
    expect(isUnlockedBy(id, createWorkouts(lockedValue))).toBe(false)
  })

  it(`unlocks at ${threshold}`, () => {
    expect(isUnlockedBy(id, createWorkouts(threshold))).toBe(true)
  })
})

describe('achievement catalogue', () => {
  it('has unique ids', () => {
    expect(new Set(ACHIEVEMENTS.map(({ id }) => id)).size).toBe(ACHIEVEMENTS.length)
  })

  it('has unique titles', () => {
    expect(new Set(ACHIEVEMENTS.map(({ title }) => title)).size).toBe(ACHIEVEMENTS.length)
  })

  it('has only ids that cloud sync accepts', () => {
    expect(ACHIEVEMENTS.filter(({ id }) => !achievementUnlockSchema.shape.id.safeParse(id).success)).toEqual([])
  })

  it('does not add up two workouts for a single-workout rule', () => {
    expect(isUnlockedBy('workout-jumps-500', createSum('jumps')(998))).toBe(false)
  })

  it('does not add up two days for a single-day rule', () => {
    expect(isUnlockedBy('day-jumps-5000', createSum('jumps')(9998))).toBe(false)
  })

  it('ends a run at a day without a workout', () => {
    expect(isUnlockedBy('day-run-3', [...createDailyWorkouts(2, '2027-01-08'), ...createDailyWorkouts(2)])).toBe(false)
  })

  it('counts a replayed game once', () => {
    expect(isUnlockedBy('free-games', [...createGames(2), ...createGames(2)])).toBe(false)
  })
})

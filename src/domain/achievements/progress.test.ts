import { createAchievementFixture, createDailyWorkouts, RIG_TODAY } from '@test/achievement-fixture'
import { createWorkoutFixture } from '@test/workout-fixture'

import { findNextAchievement, formatProgress, formatUnlockDay } from './progress'

function getProgress(id, workouts) {
  const { stores, listProgress } = createAchievementFixture()
  stores.workouts.putRecords(workouts, 'device')
  return listProgress().find(({ achievement }) => achievement.id === id)
}

describe('achievement progress', () => {
  it('measures a total against its target', () => {
    expect(formatProgress(getProgress('total-jumps-10000', createDailyWorkouts(10)))).toBe('1,200 of 10,000 jumps')
  })

  it('measures a single-workout rule on the best workout of today', () => {
    const workouts = [[100, 100], [100, 40]].map(streakLengths => createWorkoutFixture({ streakLengths }))

    expect(formatProgress(getProgress('five-streaks-100', workouts))).toBe('2 of 5 streaks')
  })

  it('keeps a run that reached yesterday', () => {
    expect(getProgress('day-run-7', createDailyWorkouts(6, '2027-01-10')).value).toBe(6)
  })

  it('resets a run that ended before yesterday', () => {
    expect(getProgress('day-run-7', createDailyWorkouts(6, '2027-01-09')).value).toBe(0)
  })

  it('stays full after the unlocking workout is deleted', () => {
    const { stores, listProgress } = createAchievementFixture()
    const workout = createWorkoutFixture()
    stores.workouts.saveWorkout(workout)

    stores.workouts.deleteWorkout(workout.id)

    expect(listProgress().find(({ achievement }) => achievement.id === 'first-workout').fraction).toBe(1)
  })
})

describe('findNextAchievement', () => {
  it('suggests the first workout to a new user', () => {
    expect(findNextAchievement(createAchievementFixture().listProgress()).achievement.id).toBe('first-workout')
  })

  it('suggests the locked achievement nearest its target', () => {
    const { stores, listProgress } = createAchievementFixture()
    stores.workouts.putRecords(createDailyWorkouts(6, RIG_TODAY, { jumps: 10 }), 'device')

    expect(findNextAchievement(listProgress()).achievement.id).toBe('day-run-7')
  })
})

it.each([
  [new Date(2027, 0, 11, 0, 30), 'Today'],
  [new Date(2027, 0, 3, 12), '3 Jan'],
  [new Date(2026, 11, 31, 12), '31 Dec 2026'],
])('formats the unlock day %s as %s', (unlockDate, expectedText) => {
  expect(formatUnlockDay(unlockDate.toISOString(), RIG_TODAY)).toBe(expectedText)
})

import { computeStatisticsTable, EMPTY_STATISTICS, mergeStatistics } from '@/domain/workout-statistics'
import { createWorkoutFixture } from '@test/workout-fixture'

import { findBrokenRecords, findHeldRecords } from './personal-records'

const previousWorkout = createWorkoutFixture()
const previousStatistics = computeStatisticsTable(previousWorkout).all

it('breaks no record with a first workout', () => {
  expect(findBrokenRecords(previousWorkout, EMPTY_STATISTICS)).toEqual([])
})

it('breaks no record by equalling it', () => {
  expect(findBrokenRecords(previousWorkout, previousStatistics)).toEqual([])
})

it.each([['jumps', 'mostJumps'], ['bestStreak', 'bestStreak'], ['speedScore', 'bestMinute'], ['activeSec', 'longestWorkout']])('a higher %s breaks %s', (field, record) => {
  expect(findBrokenRecords({ ...previousWorkout, [field]: previousWorkout[field] + 1 }, previousStatistics)).toEqual([record])
})

it('lists only the records that a saved workout still holds', () => {
  const laterStatistics = computeStatisticsTable(createWorkoutFixture({ jumps: 500, bestStreak: 50, speedScore: 150, activeSec: 300 })).all
  expect(findHeldRecords(previousWorkout, mergeStatistics(previousStatistics, laterStatistics))).toEqual(['bestStreak'])
})

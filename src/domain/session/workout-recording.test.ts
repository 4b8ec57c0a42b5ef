import { WORKOUT_CONTEXT } from '@test/session-driver'

import { buildWorkout, isWorkoutSaveable } from './workout-recording'

function createJumpTimes(jumpCount, startMs = 0, periodMs = 500) {
  return Array.from({ length: jumpCount }, (_, jumpIndex) => startMs + jumpIndex * periodMs)
}

function buildTestWorkout(recording, context = {}) {
  const defaults = { config: { mode: 'free' }, source: 'frontCam', startedAt: '2027-01-11T09:00:00Z', elapsedMs: 120_000, jumpTimesMs: [], pauses: [] }
  return buildWorkout({ ...defaults, ...recording }, { ...WORKOUT_CONTEXT, ...context })
}

it('gives 118 kcal for 10 active minutes at 60 kg', () => {
  const workout = buildTestWorkout({ elapsedMs: 610_000, jumpTimesMs: createJumpTimes(1200) }, { weightKg: 60 })
  expect(workout).toMatchObject({ calories: 118, isCalorieEstimate: false })
})

it('estimates calories at 70 kg without a weight', () => {
  expect(buildTestWorkout({ elapsedMs: 610_000, jumpTimesMs: createJumpTimes(1200) })).toMatchObject({ calories: 137.7, isCalorieEstimate: true })
})

it('leaves the walk back to the phone out of the active time but not out of the duration', () => {
  expect(buildTestWorkout({ elapsedMs: 18_000, jumpTimesMs: createJumpTimes(20) })).toMatchObject({ durationSec: 18, activeSec: 10, avgPace: 120 })
})

it.each([[10_000, 29.5], [10_001, 20]])('with a gap of %i ms has %d active seconds', (gapMs, activeSec) => {
  expect(buildTestWorkout({ jumpTimesMs: [...createJumpTimes(20), ...createJumpTimes(20, 9500 + gapMs)] }).activeSec).toBe(activeSec)
})

it('leaves a short pause out of the active time', () => {
  const jumpTimesMs = [...createJumpTimes(20), ...createJumpTimes(20, 14_000)]
  expect(buildTestWorkout({ jumpTimesMs, pauses: [{ startMs: 10_000, endMs: 14_000 }] }).activeSec).toBe(20)
})

it('excludes rest phases from avgPace when an interval workout ends early', () => {
  const config = { mode: 'interval', intervalConfig: { workSec: 20, restSec: 10, rounds: 3 } }
  expect(buildTestWorkout({ config, elapsedMs: 40_000, jumpTimesMs: createJumpTimes(30) })).toMatchObject({ activeSec: 30, avgPace: 60 })
})

it.each([[1500, [2]], [1501, [1, 1]]])('with a gap of %i ms has streaks %j', (gapMs, streakLengths) => {
  expect(buildTestWorkout({ jumpTimesMs: [0, gapMs] }).streakLengths).toEqual(streakLengths)
})

it('ends a streak at a pause, however short', () => {
  expect(buildTestWorkout({ jumpTimesMs: createJumpTimes(5), pauses: [{ startMs: 1100, endMs: 1200 }] })).toMatchObject({ streakLengths: [3, 2], bestStreak: 3 })
})

it('continues a streak across rounds without a rest', () => {
  const config = { mode: 'interval', intervalConfig: { workSec: 5, restSec: 0, rounds: 2 } }
  expect(buildTestWorkout({ config, jumpTimesMs: createJumpTimes(20) }).streakLengths).toEqual([20])
})

it('takes the speed score from the best rolling minute', () => {
  expect(buildTestWorkout({ jumpTimesMs: [...createJumpTimes(25, 0, 1000), ...createJumpTimes(200, 25_000, 400)] }).speedScore).toBe(150)
})

it('includes pauses in the speed score window', () => {
  const jumpTimesMs = [...createJumpTimes(40), ...createJumpTimes(40, 80_000)]
  expect(buildTestWorkout({ jumpTimesMs, pauses: [{ startMs: 20_000, endMs: 80_000 }] }).speedScore).toBe(40)
})

it('gives the pace of each 5 s up to the last jump', () => {
  expect(buildTestWorkout({ jumpTimesMs: [...createJumpTimes(10), ...createJumpTimes(28, 10_000, 250)] }).paceSeries).toEqual([120, 0, 240, 240])
})

it('belongs to the local day of its start', () => {
  const startedAt = '2027-01-11T23:59:30-08:00'
  expect(buildTestWorkout({ startedAt })).toMatchObject({ startedAt, localDate: '2027-01-11' })
})

it('leaves out jumps in a pause and after the end, in any order', () => {
  expect(buildTestWorkout({ jumpTimesMs: [130_000, 9000, 3000, 0], pauses: [{ startMs: 2000, endMs: 4000 }] }).jumps).toBe(2)
})

it('subtracts overlapping pauses once', () => {
  expect(buildTestWorkout({ pauses: [{ startMs: 15_000, endMs: 30_000 }, { startMs: 10_000, endMs: 20_000 }] }).durationSec).toBe(100)
})

it.each([[5000, [0], true], [4999, [0], false], [60_000, [], false]])('lasting %i ms with jumps %j is saveable: %s', (elapsedMs, jumpTimesMs, expected) => {
  expect(isWorkoutSaveable(buildTestWorkout({ elapsedMs, jumpTimesMs }))).toBe(expected)
})

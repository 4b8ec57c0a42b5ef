import { parseSourceParam, parseWorkoutParams, toWorkoutParams } from './workout-params'

it.each([
  { mode: 'free' },
  { mode: 'free', target: { unit: 'minutes', value: 5 } },
  { mode: 'interval', intervalConfig: { workSec: 5, restSec: 0, rounds: 50 } },
  { mode: 'skill', skillId: 'skier' },
  { mode: 'duel', duelId: 'duel-1' },
])('reads back %j', (config) => {
  expect(parseWorkoutParams(toWorkoutParams(config))).toEqual(config)
})

it('defaults to Free Jump', () => {
  expect(parseWorkoutParams({})).toEqual({ mode: 'free' })
})

it.each([
  { mode: 'marathon' },
  { mode: ['free', 'duel'] },
  { mode: 'game', gameId: 'rhythm' },
  { mode: 'skill', skillId: 'unknown' },
  { mode: 'duel' },
  { mode: 'free', targetUnit: 'jumps', targetValue: '-5' },
  { mode: 'interval', workSec: '4', restSec: '10', rounds: '3' },
  { mode: 'interval', workSec: '20', restSec: '', rounds: '3' },
])('rejects %j', (params) => {
  expect(parseWorkoutParams(params)).toBeNull()
})

it('rejects an unknown source', () => {
  expect(parseSourceParam('webcam')).toBeNull()
})

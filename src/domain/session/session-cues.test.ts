import { createSessionDriver, EMPTY_POSE } from '@test/session-driver'

import { findSoundCue, findSpokenCount } from './session-cues'

function recordCues(config) {
  const driver = createSessionDriver(config)
  const cues = []
  driver.session.subscribe((next, previous) => cues.push(findSoundCue(previous, next)))
  return { ...driver, getCues: () => cues.filter(cue => cue !== null) }
}

const COUNTDOWN = ['countdown', 'countdown', 'countdown']

it('fault 9: marks work, rest and finish with different cues', () => {
  const { advanceUntilStatus, getCues } = recordCues({ mode: 'interval', intervalConfig: { workSec: 20, restSec: 10, rounds: 2 } })
  advanceUntilStatus('finished')
  expect(getCues()).toEqual([...COUNTDOWN, 'work', 'rest', ...COUNTDOWN, 'work', 'rest', ...COUNTDOWN, 'finish'])
})

it('marks each round when there is no rest', () => {
  const { advanceUntilStatus, getCues } = recordCues({ mode: 'interval', intervalConfig: { workSec: 5, restSec: 0, rounds: 2 } })
  advanceUntilStatus('finished')
  expect(getCues()).toEqual([...COUNTDOWN, 'work', 'work', 'finish'])
})

it('calls for attention once when the user leaves the view', () => {
  const { clock, jump, setPoses, getCues } = recordCues({ mode: 'free' })
  jump(5)
  setPoses(EMPTY_POSE)
  clock.advanceBy(10_000)
  expect(getCues()).toEqual(['attention'])
})

it.each([[49, 50, 50], [98, 102, 100], [50, 51, null], [0, 1, null]])('from %i to %i jumps speaks %s', (previousJumpCount, jumpCount, expected) => {
  expect(findSpokenCount(previousJumpCount, jumpCount)).toBe(expected)
})

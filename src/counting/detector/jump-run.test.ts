import { addHop, createJumpRun } from './jump-run'

const STRONG = { trunkRise: 0.3, acceleration: 1 }
const WEAK = { trunkRise: 0.08, acceleration: 0.3 }

/** Returns the times counted for `hops`, which follow a run of strong hops at 0, 500 and 1000 ms. */
function countAfterRun(hops) {
  const run = createJumpRun()
  const addToRun = hop => addHop(run, hop, { isSingleJump: false, areFeetVisible: true })
  for (const timestampMs of [0, 500, 1000])
    addToRun({ ...STRONG, timestampMs })
  return hops.flatMap(addToRun).map(jump => jump.t)
}

describe('addHop within a run', () => {
  it('counts a hop at once', () => {
    expect(countAfterRun([{ ...STRONG, timestampMs: 1500 }])).toEqual([1500])
  })

  it('ignores a second apex of the same jump', () => {
    expect(countAfterRun([{ ...STRONG, timestampMs: 1140 }])).toEqual([])
  })

  it('requires a new run after a pause', () => {
    expect(countAfterRun([{ ...STRONG, timestampMs: 2200 }])).toEqual([])
  })

  it('does not count the settle after the last jump', () => {
    expect(countAfterRun([{ ...WEAK, timestampMs: 1500 }])).toEqual([])
  })

  it('counts a weak hop on the beat once the run goes on', () => {
    expect(countAfterRun([{ ...WEAK, timestampMs: 1500 }, { ...STRONG, timestampMs: 2000 }])).toEqual([1500, 2000])
  })

  it('does not count a rebound between two beats', () => {
    expect(countAfterRun([{ ...WEAK, timestampMs: 1250 }, { ...STRONG, timestampMs: 1500 }])).toEqual([1500])
  })

  it('follows a change to a lower style after three hops', () => {
    expect(countAfterRun([1400, 1800, 2200].map(timestampMs => ({ ...WEAK, timestampMs })))).toEqual([1400, 1800, 2200])
  })
})

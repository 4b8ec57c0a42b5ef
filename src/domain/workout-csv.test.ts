import { parse } from 'papaparse'

import { createWorkoutFixture } from '@test/workout-fixture'
import { createHistoryFixture } from '@test/workout-store-fixture'

import { formatHistoryCsv } from './workout-csv'

function readRows(history) {
  return parse(formatHistoryCsv(history), { header: true }).data
}

describe('formatHistoryCsv', () => {
  it('has one row per workout, newest first', () => {
    const history = createHistoryFixture([{ localDate: '2026-05-01', jumps: 1024 }, { localDate: '2027-01-11', jumps: 20 }])

    expect(readRows(history)).toMatchObject([{ date: '2027-01-11', jumps: '20' }, { date: '2026-05-01', jumps: '1024' }])
  })

  it('keeps text that looks like a formula as text', () => {
    const history = { listActiveDates: () => ['2027-01-11'], listWorkoutsOnDate: () => [createWorkoutFixture({ skillId: '=1+1' })] }

    expect(readRows(history)[0].skill).toBe('\'=1+1')
  })
})

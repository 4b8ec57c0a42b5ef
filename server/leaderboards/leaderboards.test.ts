import { randomUUID } from 'node:crypto'

import fc from 'fast-check'

import { createPlayer, createScore, setUpServer } from '@test/server/test-server'

const server = setUpServer()
let player

async function createMember(alias) {
  const member = await createPlayer(server, alias)
  await member.send('PUT', '/leaderboards/membership')
  return member
}

const submitScore = (overrides, member = player) => member.send('POST', '/scores', createScore(overrides))
const getBoard = async (period, date = '2027-01-13', member = player) => (await member.send('GET', `/leaderboards?period=${period}&date=${date}`)).body
const getOwnValue = async (period, date = undefined) => (await getBoard(period, date)).ownEntry?.value
const getOwnValues = () => Promise.all(['daily', 'weekly', 'speed'].map(period => getOwnValue(period)))

beforeEach(async () => {
  player = await createMember('first')
})

describe('scores', () => {
  it('sums jumps and keeps the best speed score', async () => {
    await submitScore({ jumps: 300, speedScore: 140 })
    await submitScore({ jumps: 200, speedScore: 120 })
    await submitScore({ jumps: 50, localDate: '2027-01-12' })
    expect(await getOwnValues()).toEqual([500, 550, 140])
  })

  it('counts a workout once under concurrent retries', async () => {
    const workoutId = randomUUID()
    const replies = await Promise.all([100, 100, 100].map(jumps => submitScore({ workoutId, jumps })))
    expect([replies.map(reply => reply.status), await getOwnValue('daily')]).toEqual([[204, 204, 204], 100])
  })

  it('runs a week from Monday to Sunday, across a new year', async () => {
    for (const [localDate, jumps] of [['2026-12-27', 1], ['2026-12-28', 10], ['2027-01-03', 100], ['2027-01-04', 1000]])
      await submitScore({ localDate, jumps })
    expect(await getBoard('weekly', '2027-01-03')).toMatchObject({ startDate: '2026-12-28', ownEntry: { value: 110 } })
  })

  it('ranks by localDate for a player whose day is ahead of UTC', async () => {
    await submitScore({ localDate: '2027-01-14' })
    expect([await getOwnValue('daily', '2027-01-13'), await getOwnValue('daily', '2027-01-14')]).toEqual([undefined, 100])
  })

  it('accepts 480 jumps a minute', async () => {
    expect((await submitScore({ jumps: 480, durationSec: 60, speedScore: 480 })).status).toBe(204)
  })

  it.each([
    ['jumps', { jumps: 481, durationSec: 60 }],
    ['jumps', { jumps: 1, durationSec: 0 }],
    ['speedScore', { jumps: 1000, speedScore: 481 }],
    ['speedScore', { jumps: 10, speedScore: 11 }],
    ['localDate', { localDate: '2027-01-15' }],
  ])('refuses an implausible %s: %j', async (field, overrides) => {
    expect([await submitScore(overrides), await getOwnValue('speed')]).toMatchObject([{ status: 422, body: { field } }, undefined])
  })

  it('refuses a day total above 480 jumps a minute', async () => {
    const halfDay = { jumps: 345_601, durationSec: 86_400 }
    await submitScore(halfDay)
    expect([(await submitScore(halfDay)).status, await getOwnValue('daily')]).toEqual([422, 345_601])
  })
})

describe('withdrawal', () => {
  it('lowers the totals and restores the previous best speed score', async () => {
    const workoutId = randomUUID()
    await submitScore({ jumps: 200, speedScore: 120 })
    await submitScore({ workoutId, jumps: 300, speedScore: 140 })
    await player.send('DELETE', `/scores/${workoutId}`)
    expect(await getOwnValues()).toEqual([200, 200, 120])
  })

  it('outlasts a submission that arrives after it', async () => {
    const workoutId = randomUUID()
    await player.send('DELETE', `/scores/${workoutId}`)
    await submitScore({ workoutId })
    expect(await getOwnValue('daily')).toBeUndefined()
  })

  it('does not touch another account\'s score', async () => {
    const workoutId = randomUUID()
    await submitScore({ workoutId })
    await (await createMember('second')).send('DELETE', `/scores/${workoutId}`)
    expect(await getOwnValue('daily')).toBe(100)
  })
})

describe('membership', () => {
  it('refuses a score before joining', async () => {
    expect((await submitScore({}, await createPlayer(server, 'visitor'))).body.code).toBe('membership_required')
  })

  it('shows aliases to a non-member', async () => {
    await submitScore({})
    const { entries, ownEntry, isMember } = await getBoard('daily', undefined, await createPlayer(server, 'visitor'))
    expect({ entries, ownEntry, isMember }).toEqual({ entries: [{ rank: 1, alias: 'first', value: 100, isOwn: false }], ownEntry: null, isMember: false })
  })

  it('takes a player who leaves off the boards', async () => {
    await submitScore({})
    await player.send('DELETE', '/leaderboards/membership')
    expect(await getBoard('speed')).toMatchObject({ entries: [], playerCount: 0, isMember: false })
  })

  it('starts from zero after rejoining', async () => {
    await submitScore({ jumps: 300 })
    await player.send('DELETE', '/leaderboards/membership')
    await player.send('PUT', '/leaderboards/membership')
    await submitScore({ jumps: 20 })
    expect(await getOwnValues()).toEqual([20, 20, 20])
  })
})

describe('ranks', () => {
  it('gives equal values the same rank', async () => {
    for (const [index, jumps] of [300, 200, 200].entries())
      await submitScore({ jumps }, await createMember(`other${index}`))
    await submitScore({ jumps: 100 })
    expect((await getBoard('daily')).entries.map(entry => entry.rank)).toEqual([1, 2, 2, 4])
  })

  it('pins the own rank below the top 50', async () => {
    await Promise.all(Array.from({ length: 55 }, async (_, index) => submitScore({ jumps: 200 + index % 9 }, await createMember(`other${index}`))))
    await submitScore({ jumps: 100 })
    const { entries, ownEntry, playerCount } = await getBoard('daily')
    expect([entries.length, ownEntry, playerCount]).toEqual([50, { rank: 56, alias: 'first', value: 100, isOwn: true }, 56])
  })

  it('matches a recount of the scores after any concurrent changes', async () => {
    const members = [player, await createMember('second'), await createMember('third')]
    const workoutIds = Array.from({ length: 12 }, () => randomUUID())
    const changeArbitrary = fc.record({
      memberIndex: fc.nat(2),
      request: fc.oneof(
        { weight: 6, arbitrary: fc.tuple(fc.constantFrom(...workoutIds), fc.nat(3)).map(([workoutId, jumps]) => ['POST', '/scores', createScore({ workoutId, jumps })]) },
        { weight: 2, arbitrary: fc.constantFrom(...workoutIds).map(workoutId => ['DELETE', `/scores/${workoutId}`]) },
        { weight: 1, arbitrary: fc.constant(['DELETE', '/leaderboards/membership']) },
      ),
    })
    await fc.assert(fc.asyncProperty(fc.array(changeArbitrary, { minLength: 6, maxLength: 12 }), async (changes) => {
      await Promise.all(members.map(member => member.send('PUT', '/leaderboards/membership')))
      const replies = await Promise.all(changes.map(({ memberIndex, request }) => members[memberIndex].send(...request)))
      expect(replies.filter(reply => reply.status >= 500)).toEqual([])

      const totals = await server.query(`
        select account_id, sum(jumps)::integer as value, (rank() over (order by sum(jumps) desc))::integer
        from scores group by account_id having sum(jumps) > 0`)
      for (const member of members) {
        const total = totals.find(row => row.account_id === member.accountId)
        const ownEntry = total ? { rank: total.rank, value: total.value } : null
        expect(await getBoard('weekly', undefined, member)).toMatchObject({ playerCount: totals.length, ownEntry })
      }
    }), { seed: 1, numRuns: 20 })
  })
})

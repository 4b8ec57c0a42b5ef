import { randomUUID } from 'node:crypto'

import { createPlayer, HOUR_MS, setUpServer } from '@test/server/test-server'

const server = setUpServer()
let challenger, opponent, outsider, id

const sendChallenge = (gamePlayer = opponent.gamePlayer) => challenger.send('POST', '/duels', { id, opponent: gamePlayer })
const listDuels = async player => (await player.send('GET', '/duels')).body.duels
const sendAction = (player, action, body = undefined) => player.send('POST', `/duels/${id}/${action}`, body)
const sendResult = (player, jumps, attemptId = randomUUID()) => sendAction(player, 'result', { attemptId, jumps })
const joinDuel = (player, inviteCode) => player.send('POST', '/duels/join', { inviteCode })

beforeEach(async () => {
  [challenger, opponent, outsider] = await Promise.all(['challenger', 'opponent', 'outsider'].map(alias => createPlayer(server, alias)))
  id = randomUUID()
})

describe('challenging a friend', () => {
  it('lists the duel for its two players only', async () => {
    await sendChallenge()
    expect(await Promise.all([challenger, opponent, outsider].map(listDuels))).toMatchObject([
      [{ id, state: 'sent', opponentAlias: 'opponent', inviteCode: null, expiresAt: '2027-01-15T12:00:00.000Z' }],
      [{ id, state: 'received', opponentAlias: 'challenger' }],
      [],
    ])
  })

  it('creates one duel from concurrent retries', async () => {
    const replies = await Promise.all([sendChallenge(), sendChallenge(), sendChallenge()])
    expect([replies.map(reply => reply.status), (await listDuels(opponent)).length]).toEqual([[200, 200, 200], 1])
  })

  it('does not extend the duel on a later retry', async () => {
    const { body } = await sendChallenge()
    server.advanceTime(HOUR_MS)
    expect((await sendChallenge()).body).toEqual(body)
  })

  it('refuses the id of another challenger\'s duel', async () => {
    await sendChallenge()
    expect((await outsider.send('POST', '/duels', { id, opponent: null })).body.code).toBe('duel_id_conflict')
  })

  it('refuses a player without an account', async () => {
    expect((await sendChallenge({ platform: 'gameCenter', playerId: 'T:unknown' })).body.code).toBe('player_not_found')
  })

  it('refuses the challenger\'s own player', async () => {
    expect((await sendChallenge(challenger.gamePlayer)).body.code).toBe('duel_with_self')
  })
})

describe('an invite', () => {
  let inviteCode

  beforeEach(async () => {
    inviteCode = (await sendChallenge(null)).body.inviteCode
  })

  it('makes whoever uses it the opponent', async () => {
    await joinDuel(opponent, inviteCode)
    expect(await listDuels(challenger)).toMatchObject([{ opponentAlias: 'opponent', isAccepted: true, inviteCode: null }])
  })

  it('accepts lower case, separators and look-alike letters', async () => {
    await server.query(`update duels set invite_code = 'AB01CD11'`)
    expect((await joinDuel(opponent, ' abOl-cdI1 ')).body.state).toBe('received')
  })

  it('admits one of two players who use it at once', async () => {
    const replies = await Promise.all([joinDuel(opponent, inviteCode), joinDuel(outsider, inviteCode)])
    expect(replies.map(({ body }) => body.code ?? body.state).sort()).toEqual(['invite_already_used', 'received'])
  })

  it('lets the opponent retry', async () => {
    await joinDuel(opponent, inviteCode)
    expect((await joinDuel(opponent, inviteCode)).status).toBe(200)
  })

  it('is refused to its sender', async () => {
    expect((await joinDuel(challenger, inviteCode)).body.code).toBe('duel_with_self')
  })

  it('expires with its duel', async () => {
    server.advanceTime(48 * HOUR_MS)
    expect((await joinDuel(opponent, inviteCode)).status).toBe(410)
  })

  it('can be withdrawn', async () => {
    await sendAction(challenger, 'decline')
    expect((await joinDuel(opponent, inviteCode)).body.code).toBe('duel_declined')
  })

  it('stays open after the challenger has played', async () => {
    expect((await sendResult(challenger, 100)).body).toMatchObject({ state: 'played', inviteCode })
  })
})

describe('an open duel', () => {
  beforeEach(() => sendChallenge())

  it('is accepted by the opponent', async () => {
    await sendAction(opponent, 'accept')
    expect(await listDuels(challenger)).toMatchObject([{ state: 'sent', isAccepted: true }])
  })

  it('cannot be accepted by the challenger', async () => {
    expect((await sendAction(challenger, 'accept')).status).toBe(409)
  })

  it('takes no result once declined', async () => {
    await sendAction(opponent, 'decline')
    expect([(await sendResult(challenger, 100)).status, (await listDuels(challenger))[0].state]).toEqual([410, 'declined'])
  })

  it('cannot be withdrawn after the opponent has played', async () => {
    await sendResult(opponent, 100)
    expect((await sendAction(challenger, 'decline')).status).toBe(409)
  })

  it.each(['accept', 'decline', 'attempt', 'result'])('answers %s from a third account with 404', async (action) => {
    expect((await sendAction(outsider, action, { attemptId: randomUUID(), jumps: 1 })).status).toBe(404)
  })

  it('hides the first count from the other player', async () => {
    await sendResult(challenger, 137)
    expect(await listDuels(opponent)).toMatchObject([{ state: 'received', hasOpponentPlayed: true, theirJumps: null, outcome: null }])
  })

  it.each([[120, 100, 'won', 'lost'], [0, 1, 'lost', 'won'], [0, 0, 'draw', 'draw']])('scores %i against %i as %s', async (jumps, otherJumps, outcome, otherOutcome) => {
    await Promise.all([sendResult(challenger, jumps), sendResult(opponent, otherJumps)])
    expect([...await listDuels(challenger), ...await listDuels(opponent)]).toMatchObject([
      { state: 'complete', myJumps: jumps, theirJumps: otherJumps, outcome },
      { state: 'complete', myJumps: otherJumps, theirJumps: jumps, outcome: otherOutcome },
    ])
  })

  it('refuses a second attempt', async () => {
    await sendResult(challenger, 100)
    expect((await sendResult(challenger, 150)).body.code).toBe('attempt_spent')
  })

  it('spends the attempt when it starts', async () => {
    await sendAction(challenger, 'attempt', { attemptId: randomUUID() })
    expect((await sendResult(challenger, 150)).body.code).toBe('attempt_spent')
  })

  it('takes the result of the started attempt, with an upper-case id too', async () => {
    const attemptId = randomUUID().toUpperCase()
    await sendAction(challenger, 'attempt', { attemptId })
    expect((await sendResult(challenger, 150, attemptId)).body.myJumps).toBe(150)
  })

  it('keeps the first count when a result is retried after expiry', async () => {
    const attemptId = randomUUID()
    await sendResult(challenger, 100, attemptId)
    server.advanceTime(48 * HOUR_MS)
    expect((await sendResult(challenger, 150, attemptId)).body.myJumps).toBe(100)
  })

  it.each([[480, 200], [481, 400]])('answers %i jumps with %i', async (jumps, expectedStatus) => {
    expect((await sendResult(challenger, jumps)).status).toBe(expectedStatus)
  })

  it.each([[48 * HOUR_MS - 1, 200], [48 * HOUR_MS, 410]])('answers a result after %i ms with %i', async (elapsedMs, expectedStatus) => {
    server.advanceTime(elapsedMs)
    expect((await sendResult(opponent, 100)).status).toBe(expectedStatus)
  })

  it('expires without a winner when only one has played', async () => {
    await sendResult(challenger, 100)
    server.advanceTime(48 * HOUR_MS)
    expect(await listDuels(opponent)).toMatchObject([{ state: 'expired', theirJumps: null, outcome: null }])
  })

  it('stays complete after 48 hours', async () => {
    await Promise.all([sendResult(challenger, 100), sendResult(opponent, 90)])
    server.advanceTime(48 * HOUR_MS)
    expect(await listDuels(challenger)).toMatchObject([{ state: 'complete' }])
  })
})

import { randomUUID } from 'node:crypto'

import { createPlayer, HOUR_MS, setUpServer } from '@test/server/test-server'

const server = setUpServer()
let challenger, opponent, duelId

const sendChallenge = () => challenger.send('POST', '/duels', { id: duelId, opponent: opponent.gamePlayer })
const listNotices = async player => (await player.send('GET', '/notices')).body.notices
const listKinds = async player => (await listNotices(player)).map(notice => notice.kind)
const sendResult = player => player.send('POST', `/duels/${duelId}/result`, { attemptId: randomUUID(), jumps: 100 })
const sendReminder = player => player.send('POST', '/notices', { kind: 'duelReminder', duelId })

async function acknowledgeNotices(recipient, sender = recipient) {
  await sender.send('POST', '/notices/acknowledge', { ids: (await listNotices(recipient)).map(notice => notice.id) })
}

beforeEach(async () => {
  challenger = await createPlayer(server, 'challenger')
  opponent = await createPlayer(server, 'opponent')
  duelId = randomUUID()
  await sendChallenge()
})

it('tells only the opponent of a challenge', async () => {
  expect([await listNotices(opponent), await listNotices(challenger)]).toMatchObject([[{ kind: 'duelChallenge', duelId, senderAlias: 'challenger' }], []])
})

it('does not repeat an acknowledged notice when the challenge is retried', async () => {
  await acknowledgeNotices(opponent)
  await sendChallenge()
  expect(await listKinds(opponent)).toEqual([])
})

it('ignores an acknowledgement from another account', async () => {
  await acknowledgeNotices(opponent, challenger)
  expect(await listKinds(opponent)).toEqual(['duelChallenge'])
})

it.each([['accept', 'duelAccepted'], ['decline', 'duelDeclined']])('replaces the challenge notice on %s', async (action, expectedKind) => {
  await opponent.send('POST', `/duels/${duelId}/${action}`)
  expect([await listKinds(challenger), await listKinds(opponent)]).toEqual([[expectedKind], []])
})

it('tells the first to play that the duel is complete', async () => {
  await sendResult(opponent)
  await sendResult(challenger)
  expect([await listKinds(challenger), await listKinds(opponent)]).toEqual([[], ['duelComplete']])
})

it('drops the notice of a withdrawn challenge', async () => {
  await challenger.send('POST', `/duels/${duelId}/decline`)
  expect(await listKinds(opponent)).toEqual([])
})

it('drops the notice of an expired challenge', async () => {
  server.advanceTime(48 * HOUR_MS)
  expect(await listKinds(opponent)).toEqual([])
})

it('sends one reminder per duel', async () => {
  await acknowledgeNotices(opponent)
  await sendReminder(challenger)
  await sendReminder(challenger)
  expect(await listKinds(opponent)).toEqual(['duelReminder'])
})

it('refuses a reminder to a player who has played', async () => {
  await sendResult(opponent)
  expect((await sendReminder(challenger)).status).toBe(409)
})

it('refuses a reminder from a third account', async () => {
  expect((await sendReminder(await createPlayer(server, 'outsider'))).status).toBe(404)
})

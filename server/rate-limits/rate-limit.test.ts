import { createApiClient } from '@dev/server/api-client'
import { startStandInServer } from '@dev/server/stand-in-server'
import { createPlayer, MINUTE_MS, setUpServer } from '@test/server/test-server'

import { getClientSubject, RATE_LIMITS } from './rate-limit'

const server = setUpServer()

const requestCode = (email = 'jumper@skipline.test') => server.send('POST', '/auth/code', { email })

/** Makes one request more than the rule allows, and counts the refusals. */
async function countRefusals(ruleName, sendRequest) {
  const replies = await Promise.all(Array.from({ length: RATE_LIMITS[ruleName].maxCount + 1 }, (_, index) => sendRequest(index)))
  return replies.filter(reply => reply.status === 429).length
}

function submitCodeFrom(send, index) {
  return send('POST', '/auth/session', { email: 'jumper@skipline.test', code: '000000' }, { 'x-forwarded-for': `192.0.2.${index}` })
}

it('limits codes per address', async () => {
  expect([await countRefusals('codesPerAddress', () => requestCode()), server.mailbox.length]).toEqual([1, 5])
})

it('limits codes per address per day', async () => {
  for (let index = 0; index < RATE_LIMITS.dailyCodesPerAddress.maxCount; index += 1) {
    await requestCode()
    server.advanceTime(15 * MINUTE_MS)
  }
  expect((await requestCode()).status).toBe(429)
})

it('limits codes per client across addresses', async () => {
  expect(await countRefusals('codesPerClient', index => requestCode(`jumper${index}@skipline.test`))).toBe(1)
})

it('limits invite codes per account', async () => {
  const player = await createPlayer(server, 'first')
  expect(await countRefusals('inviteCodesPerAccount', () => player.send('POST', '/duels/join', { inviteCode: 'ABCD2345' }))).toBe(1)
})

it('admits the request again after Retry-After', async () => {
  await countRefusals('codesPerAddress', () => requestCode())
  server.advanceTime(5 * MINUTE_MS)
  const retryAfterSec = Number((await requestCode()).headers.get('retry-after'))
  server.advanceTime(retryAfterSec * 1000)
  expect([retryAfterSec, (await requestCode()).status]).toEqual([600, 200])
})

it('ignores X-Forwarded-For from an untrusted peer', async () => {
  expect(await countRefusals('signInsPerClient', index => submitCodeFrom(server.send, index))).toBe(1)
})

it('tells clients apart behind a trusted proxy', async () => {
  const instance = await startStandInServer({ databaseUrl: server.databaseUrl, overrides: { trustedProxies: ['127.0.0.1'] } })
  const refusalCount = await countRefusals('signInsPerClient', index => submitCodeFrom(createApiClient(instance.apiUrl), index)).finally(instance.stop)
  expect(refusalCount).toBe(0)
})

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('counts %s and %s as one client: %s', (first, second, isSameClient) => {
  expect(getClientSubject(first) === getClientSubject(second)).toBe(isSameClient)
})

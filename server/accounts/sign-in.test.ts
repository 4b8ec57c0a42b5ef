import { createApiClient } from '@dev/server/api-client'
import { DAY_MS, dumpDatabase, MINUTE_MS, setUpServer } from '@test/server/test-server'

const EMAIL = 'jumper@skipline.test'
const server = setUpServer()

async function requestCode(email = EMAIL) {
  await server.send('POST', '/auth/code', { email })
  return server.getSignInCode(email)
}

const submitCode = (code, email = EMAIL) => server.send('POST', '/auth/session', { email, code })
const getWrongCode = code => code === '000000' ? '000001' : '000000'
const getAccount = token => createApiClient(server.apiUrl, token)('GET', '/account')
const signIn = async () => (await submitCode(await requestCode())).body

describe('sign-in codes', () => {
  it('exchanges a mailed code for a working token', async () => {
    const { token } = await signIn()
    expect((await getAccount(token)).body).toMatchObject({ email: EMAIL, isPro: false, isLeaderboardMember: false })
  })

  it('creates the account at the first sign-in only', async () => {
    const first = await signIn()
    const second = await signIn()
    expect([first.isNewAccount, second.isNewAccount, second.account.id]).toEqual([true, false, first.account.id])
  })

  it.each([' Jumper@Skipline.TEST\n', '\u202Ajumper@skipline.test\u202C', 'ｊｕｍｐｅｒ＠skipline.test'])('reads %j as the plain address', async (email) => {
    await server.send('POST', '/auth/code', { email })
    expect((await submitCode(server.getSignInCode(EMAIL), email)).body.account.email).toBe(EMAIL)
  })

  it.each(['jumper', 'a@b.test, c@d.test', 'a@b.test\r\nBcc: c@d.test', `${'a'.repeat(250)}@b.test`])('sends no mail to %j', async (email) => {
    const { status, body } = await server.send('POST', '/auth/code', { email })
    expect([status, body.field, server.mailbox]).toEqual([400, 'email', []])
  })

  it('accepts a code typed in two groups', async () => {
    const code = await requestCode()
    expect((await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200)
  })

  it('accepts a code for just under 10 minutes', async () => {
    const code = await requestCode()
    server.advanceTime(10 * MINUTE_MS - 1)
    expect((await submitCode(code)).status).toBe(200)
  })

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode()
    server.advanceTime(10 * MINUTE_MS)
    expect((await submitCode(code)).body.code).toBe('code_expired')
  })

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await requestCode()
    const replies = await Promise.all([submitCode(code), submitCode(code), submitCode(code)])
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400])
  })

  it.each([[4, 200], [5, 400]])('answers the correct code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const code = await requestCode()
    await Promise.all(Array.from({ length: wrongCount }, () => submitCode(getWrongCode(code))))
    expect((await submitCode(code)).status).toBe(expectedStatus)
  })

  it('compares only five of many concurrent attempts', async () => {
    const code = await requestCode()
    const replies = await Promise.all(Array.from({ length: 12 }, () => submitCode(getWrongCode(code))))
    expect(replies.filter(reply => reply.body.code === 'code_incorrect')).toHaveLength(5)
  })

  it('replaces the previous code with a new one', async () => {
    const previousCode = await requestCode()
    await requestCode()
    expect((await submitCode(previousCode)).body.code).toBe('code_incorrect')
  })

  it('refuses a code for another address', async () => {
    expect((await submitCode(await requestCode(), 'other@skipline.test')).status).toBe(400)
  })

  it('keeps the previous code when the mail server fails', async () => {
    const code = await requestCode()
    jest.spyOn(server.dependencies.mailer, 'sendSignInCode').mockRejectedValueOnce(new Error('connection refused'))
    const { body } = await server.send('POST', '/auth/code', { email: EMAIL })
    expect([body.code, (await submitCode(code)).status]).toEqual(['service_unavailable', 200])
  })

  it('stores neither a pending code nor its address', async () => {
    const code = await requestCode()
    expect(await dumpDatabase(server)).not.toMatch(new RegExp(`${code}|${EMAIL}`))
  })

  it('logs no address, code or token', async () => {
    const { token } = await signIn()
    await getAccount(token)
    expect(server.logLines.join('')).not.toMatch(new RegExp(`${EMAIL}|${token}|"${server.getSignInCode(EMAIL)}"`))
  })
})

describe('sessions', () => {
  it('does not store the token', async () => {
    const { token } = await signIn()
    expect(await dumpDatabase(server)).not.toContain(token)
  })

  it('signs out one device only', async () => {
    const tokens = [(await signIn()).token, (await signIn()).token]
    await createApiClient(server.apiUrl, tokens[0])('DELETE', '/auth/session')
    expect([(await getAccount(tokens[0])).status, (await getAccount(tokens[1])).status]).toEqual([401, 200])
  })

  it('ends after 180 days without a request', async () => {
    const { token } = await signIn()
    server.advanceTime(180 * DAY_MS)
    expect((await getAccount(token)).status).toBe(401)
  })

  it('is extended by use', async () => {
    const { token } = await signIn()
    server.advanceTime(100 * DAY_MS)
    await getAccount(token)
    server.advanceTime(100 * DAY_MS)
    expect((await getAccount(token)).status).toBe(200)
  })
})

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createCertificate } from '@test/server/certificates'

import { parseConfig } from './config'
import { createReceiptVerifiers } from './production-verifiers'

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://localhost/skipline',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'sign-in@skipline.test',
  HASH_SECRET: 'x'.repeat(32),
}
const directory = mkdtempSync(path.join(tmpdir(), 'skipline-config-'))

function writeTemporaryFile(name, content) {
  writeFileSync(path.join(directory, name), content)
  return path.join(directory, name)
}

afterAll(() => rmSync(directory, { recursive: true }))

it('defaults to loopback, no trusted proxy and no store', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, APP_STORE_KEY_ID: '' })).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXIES: [], appStore: undefined })
})

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*HASH_SECRET/)
})

it('reads a list of trusted proxies', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '::1, 10.0.0.0/8' }).TRUSTED_PROXIES).toEqual(['::1', '10.0.0.0/8'])
})

it.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'localhost:25'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['PLAY_STORE_SERVICE_ACCOUNT_FILE', path.join(directory, 'missing.json')],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name)
})

it('refuses an incomplete group', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, PLAY_GAMES_CLIENT_ID: 'client' })).toThrow('PLAY_GAMES_CLIENT_SECRET: must be set')
})

it('builds receipt verifiers from the key files', () => {
  const { privateKey, der } = createCertificate({ name: 'Test Root', isAuthority: true })
  const verifiers = createReceiptVerifiers(parseConfig({
    ...REQUIRED_VARIABLES,
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: writeTemporaryFile('key.p8', privateKey),
    APP_STORE_ROOT_CERTIFICATE_FILES: writeTemporaryFile('root.cer', der),
    PLAY_STORE_SERVICE_ACCOUNT_FILE: writeTemporaryFile('account.json', JSON.stringify({ client_email: 'api@skipline.test', private_key: privateKey })),
  }))
  expect(verifiers).toEqual({ appStore: expect.any(Function), playStore: expect.any(Function) })
})

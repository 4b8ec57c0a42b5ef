import { networkInterfaces } from 'node:os'

import { concurrently } from 'concurrently'

const PHONE_PORT = 8081
const PREVIEW_PORT = 8082

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`)
// A headless Metro shows no QR code and does not advertise itself, so the phone needs the address typed in.
for (const networkInterface of Object.values(networkInterfaces()).flat()) {
  if (networkInterface?.family === 'IPv4' && !networkInterface.internal)
    console.log(`Development build on a phone: http://${networkInterface.address}:${PHONE_PORT}`)
}

// The API exits with code 0 when PostgreSQL is unreachable, and the app then runs without it.
const { result } = concurrently(
  [
    { name: 'phone', prefixColor: 'magenta', cwd: 'dev/phone', command: `expo start --dev-client --scheme skipline --port ${PHONE_PORT}` },
    { name: 'preview', prefixColor: 'cyan', cwd: 'dev/preview', command: `npm start --silent -- --port ${PREVIEW_PORT}` },
    { name: 'api', prefixColor: 'green', command: 'tsx dev/server/main.ts' },
  ].map(command => ({ ...command, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' } })),
  { killOthersOn: ['failure'] },
)

result.catch(() => {
  process.exitCode = 1
})

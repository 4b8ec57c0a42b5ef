import { getDatabaseUrl } from './database-url'
import { createDatabaseIfMissing, DatabaseAccessError } from './databases'
import { seedDatabase } from './seed'
import { SEED_ACCOUNTS } from './seed-accounts'
import { startStandInServer } from './stand-in-server'

async function startDevServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  const server = await startStandInServer({
    databaseUrl,
    // Every interface by default, so that a phone on the same network reaches the API.
    host: process.env.API_HOST || '0.0.0.0',
    port: Number(process.env.API_PORT || 8090),
    onMail: ({ recipient, code }) => console.log(`Sign-in code for ${recipient}: ${code}`),
  })
  await seedDatabase(server.dependencies)
  console.log(`API: ${server.apiUrl}`)
  console.log(`SMTP: ${server.smtpUrl} (sign in with any address; its code is printed here)`)
  console.log(`Seeded accounts: ${SEED_ACCOUNTS[0].email} (Pro, with duels) to ${SEED_ACCOUNTS.at(-1)?.email}`)
}

startDevServer().catch((error) => {
  if (error instanceof DatabaseAccessError) {
    console.log(`${error.message}\nThe API is not running, so the app works as it does offline.`)
    return
  }
  console.error(error)
  process.exit(1)
})

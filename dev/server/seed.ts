import { createHash } from 'node:crypto'

import { addYears, format, subDays, subHours } from 'date-fns'
import { inArray } from 'drizzle-orm'

import { findOrCreateAccount } from '@server/accounts/account-rows'
import { setAlias } from '@server/accounts/accounts'
import { recordAttempt } from '@server/duels/attempts'
import { createDuel } from '@server/duels/challenges'
import { duels } from '@server/duels/tables'
import { linkGamePlayer } from '@server/game-service/game-players'
import { joinLeaderboards, submitScore } from '@server/leaderboards/scores'
import { linkPurchase } from '@server/purchases/purchases'

import { SEED_ACCOUNTS } from './seed-accounts'
import { createStandInIdentity, createStandInReceipt } from './stand-in-credentials'

import type { SeedAccount } from './seed-accounts'
import type { ServerDependencies } from '@server/dependencies'

const SEEDED_DAY_COUNT = 7

/** Players are indexes into `SEED_ACCOUNTS`. The first account sees a duel in each state but `declined`. */
const SEED_DUELS = [
  { challenger: 1, opponent: 0, ageHours: 2, challengerJumps: 142, opponentJumps: null },
  { challenger: 0, opponent: 2, ageHours: 5, challengerJumps: null, opponentJumps: null },
  { challenger: 0, opponent: 3, ageHours: 20, challengerJumps: 128, opponentJumps: null },
  { challenger: 0, opponent: 4, ageHours: 30, challengerJumps: 136, opponentJumps: 121 },
  { challenger: 5, opponent: 0, ageHours: 54, challengerJumps: 151, opponentJumps: 133 },
  { challenger: 0, opponent: 6, ageHours: 75, challengerJumps: 130, opponentJumps: 130 },
  { challenger: 7, opponent: 0, ageHours: 100, challengerJumps: 119, opponentJumps: null },
]

/** The same for the same `name`, so that seeding twice adds nothing. */
function deriveUuid(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex')
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`
}

async function seedAccount(dependencies: ServerDependencies, { email, alias, playerId }: SeedAccount): Promise<string> {
  const { database, getTime } = dependencies
  const { accountId } = await findOrCreateAccount(database, email, getTime())
  await setAlias(database, accountId, alias)
  await linkGamePlayer(dependencies, accountId, createStandInIdentity(playerId))
  await joinLeaderboards(database, accountId)
  for (let dayIndex = 0; dayIndex < SEEDED_DAY_COUNT; dayIndex += 1) {
    const localDate = format(subDays(getTime(), dayIndex), 'yyyy-MM-dd')
    const workoutId = deriveUuid(`${email} ${localDate}`)
    const variation = Number.parseInt(workoutId.slice(0, 8), 16)
    const jumps = 200 + variation % 2400
    await submitScore(database, accountId, { workoutId, localDate, jumps, durationSec: Math.ceil(jumps / 2), speedScore: 110 + variation % 71 }, getTime())
  }
  return accountId
}

/** Replaces the seeded duels, so that the pending ones have not expired. */
async function seedDuels({ database, getTime }: ServerDependencies, accountIds: string[]): Promise<void> {
  const duelIds = SEED_DUELS.map((_duel, index) => deriveUuid(`duel ${index}`))
  await database.transaction(async (transaction) => {
    await transaction.delete(duels).where(inArray(duels.id, duelIds))
    for (const [index, { challenger, opponent, ageHours, challengerJumps, opponentJumps }] of SEED_DUELS.entries()) {
      const id = duelIds[index]
      const createContext = (player: number) => ({ transaction, accountId: accountIds[player], now: subHours(getTime(), ageHours) })
      await createDuel(createContext(challenger), { id, opponent: { platform: 'gameCenter', playerId: SEED_ACCOUNTS[opponent].playerId } })
      if (challengerJumps !== null)
        await recordAttempt(createContext(challenger), id, deriveUuid(`challenger ${id}`), challengerJumps)
      if (opponentJumps !== null)
        await recordAttempt(createContext(opponent), id, deriveUuid(`opponent ${id}`), opponentJumps)
    }
  })
}

/** Gives every seed account a week of scores, and the first one Pro and duels. Needs the stand-in verifiers. */
export async function seedDatabase(dependencies: ServerDependencies): Promise<void> {
  const accountIds = await Promise.all(SEED_ACCOUNTS.map(account => seedAccount(dependencies, account)))
  await linkPurchase(dependencies, accountIds[0], { receipt: createStandInReceipt('seed', addYears(dependencies.getTime(), 1)), isRestore: true })
  await seedDuels(dependencies, accountIds)
}

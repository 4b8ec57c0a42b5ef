import { randomInt } from 'node:crypto'

import { addMilliseconds } from 'date-fns'
import { eq } from 'drizzle-orm'

import { DUEL_LIFETIME_MS, INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@contracts/duel'
import { findPlayerAccountId } from '@server/game-service/game-players'
import { ApiError } from '@server/http/api-error'
import { dismissPlayPrompts, notifyOtherPlayer } from '@server/notices/notices'

import { assertDuelOpen, lockOwnDuel, updateDuel } from './duel-queries'
import { duels } from './tables'

import type { DuelContext } from './duel-queries'
import type { DuelRequest } from '@contracts/duel'
import type { GamePlayer } from '@contracts/game-service'

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]).join('')
}

async function resolveOpponentId({ transaction, accountId }: DuelContext, opponent: GamePlayer): Promise<string> {
  const opponentId = await findPlayerAccountId(transaction, opponent)
  if (!opponentId)
    throw new ApiError('player_not_found', `no account is linked to ${opponent.platform} player ${opponent.playerId}`, { field: 'opponent' })
  if (opponentId === accountId)
    throw new ApiError('duel_with_self', 'opponent is linked to the challenger\'s own account', { field: 'opponent' })
  return opponentId
}

/** Returns the duel's id. A retry with the same id finds the duel and changes nothing. */
export async function createDuel(context: DuelContext, { id, opponent }: DuelRequest): Promise<string> {
  const { transaction, accountId, now } = context
  const findDuel = async () => (await transaction.select().from(duels).where(eq(duels.id, id))).at(0)

  if (!await findDuel()) {
    const invitation = opponent ? { opponentId: await resolveOpponentId(context, opponent) } : { inviteCode: generateInviteCode() }
    // A concurrent retry may have inserted the duel since the lookup.
    const [createdDuel] = await transaction.insert(duels)
      .values({ id, challengerId: accountId, ...invitation, createdAt: now, expiresAt: addMilliseconds(now, DUEL_LIFETIME_MS) })
      .onConflictDoNothing({ target: duels.id })
      .returning()
    if (createdDuel)
      await notifyOtherPlayer(context, createdDuel, 'duelChallenge')
  }
  if ((await findDuel())?.challengerId !== accountId)
    throw new ApiError('duel_id_conflict', `id ${id} belongs to another challenger's duel`, { field: 'id' })
  return id
}

/** Makes the account the opponent of the duel with `inviteCode`, and returns the duel's id. */
export async function joinDuel(context: DuelContext, inviteCode: string): Promise<string> {
  const { transaction, accountId, now } = context
  const field = 'inviteCode'
  const [duel] = await transaction.select().from(duels).where(eq(duels.inviteCode, inviteCode)).for('no key update')
  if (!duel)
    throw new ApiError('invite_not_found', `no duel has inviteCode ${inviteCode}`, { field })
  if (duel.challengerId === accountId)
    throw new ApiError('duel_with_self', 'inviteCode belongs to the account\'s own duel', { field })
  if (duel.opponentId === accountId)
    return duel.id
  if (duel.opponentId !== null)
    throw new ApiError('invite_already_used', 'another account has used inviteCode', { field })
  assertDuelOpen(duel, now)
  await updateDuel(context, duel, { opponentId: accountId, isAccepted: true })
  await notifyOtherPlayer(context, duel, 'duelAccepted')
  return duel.id
}

export async function acceptDuel(context: DuelContext, duelId: string): Promise<string> {
  const duel = await lockOwnDuel(context, duelId)
  if (duel.challengerId === context.accountId)
    throw new ApiError('duel_state_conflict', 'the challenger cannot accept the duel')
  if (!duel.isAccepted) {
    assertDuelOpen(duel, context.now)
    await updateDuel(context, duel, { isAccepted: true })
    await dismissPlayPrompts(context, duel, context.accountId)
    await notifyOtherPlayer(context, duel, 'duelAccepted')
  }
  return duel.id
}

/** The opponent declines, or the challenger withdraws, a duel that has not been accepted. */
export async function declineDuel(context: DuelContext, duelId: string): Promise<string> {
  const duel = await lockOwnDuel(context, duelId)
  if (duel.isAccepted)
    throw new ApiError('duel_state_conflict', 'an accepted duel cannot be declined')
  if (!duel.isDeclined) {
    assertDuelOpen(duel, context.now)
    await updateDuel(context, duel, { isDeclined: true })
    if (duel.opponentId !== null)
      await dismissPlayPrompts(context, duel, duel.opponentId)
    if (duel.opponentId === context.accountId)
      await notifyOtherPlayer(context, duel, 'duelDeclined')
  }
  return duel.id
}

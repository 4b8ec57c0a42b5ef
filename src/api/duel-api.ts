import { duelSchema, duelsResponseSchema } from '@contracts/duel'

import type { ApiClient } from './api-client'
import type { DuelAnswer } from '@/domain/duels/local-duel'
import type { Duel, DuelAttemptRequest, DuelRequest, DuelResultRequest } from '@contracts/duel'

async function postDuelRequest(client: ApiClient, path: string, body: object): Promise<Duel> {
  return duelSchema.parse((await client.post(path, body)).data)
}

export async function fetchDuels(client: ApiClient): Promise<Duel[]> {
  return duelsResponseSchema.parse((await client.get('/duels')).data).duels
}

export function createDuel(client: ApiClient, { id, opponent }: DuelRequest): Promise<Duel> {
  return postDuelRequest(client, '/duels', { id, opponent })
}

export function joinDuel(client: ApiClient, inviteCode: string): Promise<Duel> {
  return postDuelRequest(client, '/duels/join', { inviteCode })
}

export function answerDuel(client: ApiClient, duelId: string, answer: DuelAnswer): Promise<Duel> {
  return postDuelRequest(client, `/duels/${duelId}/${answer}`, {})
}

export function spendDuelAttempt(client: ApiClient, duelId: string, request: DuelAttemptRequest): Promise<Duel> {
  return postDuelRequest(client, `/duels/${duelId}/attempt`, request)
}

export function submitDuelResult(client: ApiClient, duelId: string, request: DuelResultRequest): Promise<Duel> {
  return postDuelRequest(client, `/duels/${duelId}/result`, request)
}

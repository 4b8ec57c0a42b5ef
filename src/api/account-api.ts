import { accountSchema, sessionResponseSchema } from '@contracts/account'

import { NO_RETRY } from './api-client'

import type { ApiClient } from './api-client'
import type { Account, PurchaseRequest, SessionRequest, SessionResponse } from '@contracts/account'

export async function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/code', { email }, NO_RETRY)
}

export async function createSession(client: ApiClient, request: SessionRequest): Promise<SessionResponse> {
  return sessionResponseSchema.parse((await client.post('/auth/session', request, NO_RETRY)).data)
}

export async function deleteSession(client: ApiClient, token: string): Promise<void> {
  await client.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } })
}

export async function fetchAccount(client: ApiClient): Promise<Account> {
  return accountSchema.parse((await client.get('/account')).data)
}

export async function updateAlias(client: ApiClient, alias: string): Promise<Account> {
  return accountSchema.parse((await client.patch('/account', { alias })).data)
}

export async function deleteServerAccount(client: ApiClient): Promise<void> {
  await client.delete('/account')
}

export async function linkPurchase(client: ApiClient, request: PurchaseRequest): Promise<Account> {
  return accountSchema.parse((await client.post('/purchases', request)).data)
}

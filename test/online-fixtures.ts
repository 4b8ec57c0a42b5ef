import { createScriptedApi } from './scripted-api'

import type { AppStores } from '@/stores/app-stores'
import type { Account } from '@contracts/account'
import type { Duel } from '@contracts/duel'
import type { StandInServices } from '@dev/stand-ins/stand-in-services'

export function createAccountFixture(overrides: Partial<Account> = {}): Account {
  return { id: crypto.randomUUID(), email: 'skipper@skipline.test', alias: 'Skipper', isPro: false, proExpiresAt: null, isLeaderboardMember: false, gamePlayers: [], ...overrides }
}

/** An accepted challenge from Hopper that nobody has played. */
export function createDuelFixture(overrides: Partial<Duel> = {}): Duel {
  return {
    id: crypto.randomUUID(),
    state: 'received',
    opponentAlias: 'Hopper',
    myJumps: null,
    theirJumps: null,
    outcome: null,
    isChallenger: false,
    isAccepted: true,
    isAttemptSpent: false,
    hasOpponentPlayed: false,
    inviteCode: null,
    createdAt: '2027-01-11T00:00:00.000Z',
    expiresAt: '2027-01-13T00:00:00.000Z',
    ...overrides,
  }
}

/** Signs in before launch, and scripts the routes that the app polls. Fits `renderApp`'s `prepare`. */
export function prepareOnlineApp(
  { services, stores }: { services: Pick<StandInServices, 'apiConnection' | 'tokenStorage'>, stores: AppStores },
  { account = createAccountFixture(), duels = [] }: { account?: Account, duels?: Duel[] } = {},
) {
  void services.tokenStorage.save({ accountId: account.id, token: 'session-token' })
  stores.account.startSession(account)
  stores.duels.setDuels(account.id, duels)

  const api = createScriptedApi(services.apiConnection)
  api.handleRoute('GET /account', () => account)
  api.handleRoute('GET /duels', () => ({ duels }))
  api.handleRoute('GET /notices', () => ({ notices: [] }))
  return api
}

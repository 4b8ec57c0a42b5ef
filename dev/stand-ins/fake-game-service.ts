import { SEED_ACCOUNTS } from '@dev/server/seed-accounts'
import { createStandInIdentity } from '@dev/server/stand-in-credentials'

import type { GameService } from '@/services/game-service/game-service'
import type { NetworkStatus } from '@/services/network-status/network-status'
import type { LeaderboardPeriod } from '@contracts/leaderboard'

export type FakePlayerStatus = 'signedIn' | 'signedOut' | 'friendsHidden'

export interface FakeGameService extends GameService {
  getPlayerStatus: () => FakePlayerStatus
  setPlayerStatus: (status: FakePlayerStatus) => void
  setPlayerId: (playerId: string) => void
  /** The default is the seeded accounts. */
  setFriendIds: (playerIds: string[]) => void
  listSubmittedScores: () => { period: LeaderboardPeriod, value: number }[]
}

export function createFakeGameService(networkStatus: NetworkStatus): FakeGameService {
  const submittedScores: ReturnType<FakeGameService['listSubmittedScores']> = []
  let playerStatus: FakePlayerStatus = 'signedIn'
  let playerId = 'T:developer'
  let friendIds = SEED_ACCOUNTS.map(account => account.playerId)

  function assertReachable(): void {
    if (!networkStatus.isOnline() || playerStatus === 'signedOut')
      throw new Error(`the game service needs a connection and a player, received playerStatus "${playerStatus}"`)
  }

  return {
    platform: 'gameCenter',
    name: 'Game Center',
    isAvailable: true,
    signIn: async () => playerStatus === 'signedOut' ? null : createStandInIdentity(playerId),
    async friends() {
      assertReachable()
      return playerStatus === 'friendsHidden' ? null : friendIds
    },
    async submit(period, value) {
      assertReachable()
      submittedScores.push({ period, value })
    },
    getPlayerStatus: () => playerStatus,
    setPlayerStatus(status) {
      playerStatus = status
    },
    setPlayerId(id) {
      playerId = id
    },
    setFriendIds(playerIds) {
      friendIds = playerIds
    },
    listSubmittedScores: () => submittedScores,
  }
}

import { useState } from 'react'

import { canPlayDuel } from '@/domain/duels/local-duel'
import { selectSignedInAccount } from '@/stores/account-store'
import { selectLocalDuels } from '@/sync/duels/duel-list'

import { useAppContext } from './use-app-context'

import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { AppContext } from '@/sync/app-context'

function hasAttemptLeft({ services, stores }: AppContext, duelId: string): boolean {
  const account = selectSignedInAccount(stores.account.getState())
  const states = { cache: stores.duels.getState(), attempts: stores.duels.attempts.getState(), outboxItems: stores.outbox.getState() }
  return account !== null && selectLocalDuels(states, account.id, services.clock.getWallTimeMs()).some(duel => duel.id === duelId && canPlayDuel(duel))
}

/** The id of the duel in `config` if it cannot be played. Decided once, because starting the workout spends the attempt. */
export function useUnplayableDuelId(config: WorkoutConfig | null): string | null {
  const context = useAppContext()
  const [duelId] = useState(() => config?.mode === 'duel' && !hasAttemptLeft(context, config.duelId) ? config.duelId : null)
  return duelId
}

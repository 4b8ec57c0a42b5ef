import { useSyncExternalStore } from 'react'

import { toLocalDate } from '@/domain/local-date'

import { useServices } from './use-app-context'

import type { LocalDate } from '@/domain/local-date'

const DATE_POLL_INTERVAL_MS = 5000

/** The current calendar day. It follows midnight and time zone changes. */
export function useToday(): LocalDate {
  const { clock } = useServices()
  return useSyncExternalStore(
    onChange => clock.startInterval(onChange, DATE_POLL_INTERVAL_MS),
    () => toLocalDate(clock.getWallTimeMs()),
  )
}

import { useStore } from 'zustand'

import { useStores } from './use-app-context'

import type { EntitlementState } from '@/stores/entitlement-store'

export function useEntitlement(): EntitlementState {
  return useStore(useStores().entitlement)
}

export function useIsPro(): boolean {
  return useStore(useStores().entitlement, state => state.isPro)
}

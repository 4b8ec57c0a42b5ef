import { useStore } from 'zustand'

import { useStores } from './use-app-context'

import type { Profile } from '@/domain/profile'

export function useProfile(): Profile {
  return useStore(useStores().profile)
}

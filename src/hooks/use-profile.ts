import { useStore } from 'zustand'

import { saveOrNotify } from '@/stores/save-or-notify'

import { useStores } from './use-app-context'

import type { Profile } from '@/domain/profile'

export function useProfile(): Profile {
  return useStore(useStores().profile)
}

/** The returned function tells the user about a failed save, and then returns `false`. */
export function useUpdateProfile(): (changes: Partial<Profile>) => boolean {
  const { profile } = useStores()
  return changes => saveOrNotify(() => profile.update(changes))
}

import { usePathname, useRouter } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { saveOrNotify } from '@/stores/save-or-notify'

import { useStores } from './use-app-context'

import type { Href } from 'expo-router'

export const SIGN_IN_REASONS = ['account', 'sync', 'duels', 'leaderboards', 'expired'] as const

export type SignInReason = typeof SIGN_IN_REASONS[number]

/** A workout from its set-up to its Summary, and a game from its how-to card to its end screen. */
const UNINTERRUPTIBLE_PATH_PATTERN = /^\/(?:workout|games|versus)\//

export function getSignInHref(reason: SignInReason): Href {
  return { pathname: '/sign-in', params: { reason } }
}

/** Opens sign-in once after a 401, as soon as no workout or game is open. */
export function useSessionExpiryRedirect(): void {
  const { account } = useStores()
  const router = useRouter()
  const isSignInDue = useStore(account, state => state.isSignInDue)
  const isInterruptible = !UNINTERRUPTIBLE_PATH_PATTERN.test(usePathname())

  useEffect(() => {
    if (!isSignInDue || !isInterruptible)
      return
    saveOrNotify(() => account.update({ isSignInDue: false }))
    router.navigate(getSignInHref('expired'))
  }, [account, isInterruptible, isSignInDue, router])
}

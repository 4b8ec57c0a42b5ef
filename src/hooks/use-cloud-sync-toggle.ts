import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback, useRef, useState } from 'react'
import { useStore } from 'zustand'

import { selectSignedInAccount } from '@/stores/account-store'
import { saveOrNotify } from '@/stores/save-or-notify'
import { enableCloudSync, needsUploadConsent } from '@/sync/cloud/cloud-sync'

import { useAccountState } from './use-account'
import { useStores } from './use-app-context'
import { useIsPro } from './use-entitlement'
import { useProfile, useUpdateProfile } from './use-profile'
import { getSignInHref } from './use-sign-in-navigation'

export interface CloudSyncToggle {
  isOn: boolean
  isLocked: boolean
  /** Turning it on goes through the Paywall, sign-in and the upload question, as needed. */
  setIsOn: (isOn: boolean) => void
  isAskingConsent: boolean
  /** `null` leaves sync off. */
  answerConsent: (shouldUploadExisting: boolean | null) => void
}

export function useCloudSyncToggle(): CloudSyncToggle {
  const stores = useStores()
  const router = useRouter()
  const updateProfile = useUpdateProfile()
  const { account, isSessionExpired } = useAccountState()
  const { cloudSyncOn } = useProfile()
  const syncAccountId = useStore(stores.cloudSync, state => state.accountId)
  // A purchase from the other platform's store is known only to the server.
  const isLocked = !useIsPro() && account?.isPro !== true
  const [isAskingConsent, setIsAskingConsent] = useState(false)
  const isAwaitingSignInRef = useRef(false)

  const enableOrAsk = useCallback(() => {
    const accountId = selectSignedInAccount(stores.account.getState())?.id
    if (accountId === undefined)
      return
    if (needsUploadConsent(stores, accountId))
      setIsAskingConsent(true)
    else
      saveOrNotify(() => enableCloudSync(stores, accountId, { shouldUploadExisting: true }))
  }, [stores])

  useFocusEffect(useCallback(() => {
    if (isAwaitingSignInRef.current)
      enableOrAsk()
    isAwaitingSignInRef.current = false
  }, [enableOrAsk]))

  function turnOn(): void {
    if (isLocked)
      return router.navigate('/paywall')
    if (account !== null && !isSessionExpired)
      return enableOrAsk()
    isAwaitingSignInRef.current = true
    router.navigate(getSignInHref('sync'))
  }

  return {
    isOn: cloudSyncOn && account !== null && syncAccountId === account.id,
    isLocked,
    setIsOn: isOn => isOn ? turnOn() : void updateProfile({ cloudSyncOn: false }),
    isAskingConsent,
    answerConsent(shouldUploadExisting) {
      setIsAskingConsent(false)
      if (shouldUploadExisting !== null && account !== null)
        saveOrNotify(() => enableCloudSync(stores, account.id, { shouldUploadExisting }))
    },
  }
}

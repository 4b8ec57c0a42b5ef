import { useRouter } from 'expo-router'

import { Banner } from '@/components/ui/banner'
import { useAccountState } from '@/hooks/use-account'
import { useAppContext } from '@/hooks/use-app-context'
import { showToast } from '@/stores/toast-store'
import { restorePro } from '@/sync/pro-purchase'

import type { ReactNode } from 'react'

/** Says why sync is on but not running, and offers the remedy. */
export function SyncProblemBanner({ isLocked }: { isLocked: boolean }): ReactNode {
  const context = useAppContext()
  const router = useRouter()
  const { account, isPurchaseOwnedByOtherAccount } = useAccountState()

  async function restorePurchase(): Promise<void> {
    const outcome = await restorePro(context)
    if (outcome === 'restoreFailed' || outcome === 'nothingToRestore')
      showToast('Couldn’t restore your purchase. Please try again.', 'error')
  }

  if (account?.isPro !== false)
    return null
  if (isLocked)
    return <Banner icon="cloud-off-outline" title="Pro has ended" message="Sync is paused. Nothing has been deleted, here or in the cloud." action={{ label: 'Renew Pro', onPress: () => router.navigate('/paywall') }} />
  return isPurchaseOwnedByOtherAccount
    ? <Banner icon="account-switch-outline" title="Your Pro is with another account" message="A purchase syncs one account at a time. Moving it here pauses sync for the other one." action={{ label: 'Move Pro here', onPress: () => void restorePurchase() }} />
    : <Banner icon="cloud-clock-outline" tint="sky" title="Confirming your purchase" message="Sync starts once the store has confirmed Pro for this account." action={{ label: 'Restore purchase', onPress: () => void restorePurchase() }} />
}

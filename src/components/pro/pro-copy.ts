import { format } from 'date-fns'

import type { IconName } from '@/components/ui/icon'
import type { PurchaseStatus } from '@/hooks/use-pro-purchase'
import type { Billing } from '@/services/billing/billing'
import type { EntitlementState } from '@/stores/entitlement-store'
import type { TintName } from '@/theme/colors'

interface PurchaseNotice {
  icon: IconName
  tint: TintName
  title: string
  message: string
}

export const STORE_NAMES: Record<Billing['store'], string> = { appStore: 'App Store', playStore: 'Google Play' }

/** One notice for each outcome that leaves the user without Pro. */
export const PURCHASE_NOTICES: Partial<Record<PurchaseStatus, PurchaseNotice>> = {
  pending: { icon: 'clock-outline', tint: 'sky', title: 'Waiting for approval', message: 'Pro unlocks by itself once the payment goes through.' },
  cancelled: { icon: 'information-outline', tint: 'neutral', title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  failed: { icon: 'alert-circle-outline', tint: 'rose', title: 'The purchase didn’t go through', message: 'Check your payment method and connection, then try again.' },
  nothingToRestore: { icon: 'magnify', tint: 'amber', title: 'Nothing to restore', message: 'This store account has no active Pro subscription.' },
  restoreCancelled: { icon: 'information-outline', tint: 'neutral', title: 'Restore cancelled', message: 'Sign in to the store to look for your purchase.' },
  restoreFailed: { icon: 'alert-circle-outline', tint: 'rose', title: 'Couldn’t restore', message: 'The store didn’t answer. Check your connection and try again.' },
}

function describeRenewal({ entitlement }: EntitlementState): string {
  const { expiresAt = null, willRenew = null } = entitlement?.purchase ?? {}
  if (expiresAt === null)
    return willRenew === false ? 'Active until your paid year ends' : 'Renews every year'
  const expiryDate = format(expiresAt, 'd MMMM yyyy')
  return willRenew ? `Renews on ${expiryDate}` : `Active until ${expiryDate}`
}

export function describeSubscription(state: EntitlementState): string {
  return {
    free: 'Three more games and private cloud sync',
    active: describeRenewal(state),
    expired: 'Pro has ended. Your history and scores are still here.',
    refunded: 'Pro was refunded. Your history and scores are still here.',
  }[state.status]
}

import { PanelActions, PanelChoice } from './panel-controls'

import type { FakeBilling, FakePurchaseOutcome, FakeStoreAvailability } from '@test/fake-billing'
import type { ReactNode } from 'react'

const AVAILABILITIES: Record<string, FakeStoreAvailability> = { Available: 'available', Unavailable: 'unavailable', Stalled: 'stalled' }
const PURCHASE_OUTCOMES: Record<string, FakePurchaseOutcome> = { Completes: 'complete', Pends: 'pend', Cancelled: 'cancel', Fails: 'fail' }

export function BillingSection({ billing }: { billing: FakeBilling }): ReactNode {
  const actions = {
    'Complete purchase': billing.completePurchase,
    'Renew': billing.renew,
    'Cancel renewal': billing.cancelRenewal,
    'Expire': billing.expire,
    'Refund': billing.refund,
    'Empty account': () => billing.setSubscription(null),
  }
  return (
    <>
      <PanelChoice title="Store" options={AVAILABILITIES} getValue={billing.getAvailability} setValue={billing.setAvailability} />
      <PanelChoice title="Next purchase" options={PURCHASE_OUTCOMES} getValue={billing.getPurchaseOutcome} setValue={billing.setPurchaseOutcome} />
      <PanelActions title="Subscription" actions={actions} />
    </>
  )
}

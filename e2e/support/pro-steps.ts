import type { PreviewApp } from './preview-app'
import type { FakePurchaseOutcome, FakeStoreAvailability } from '@test/fake-billing'

export async function setPurchaseOutcome({ page }: PreviewApp, outcome: FakePurchaseOutcome): Promise<void> {
  await page.evaluate(value => window.skipline.services.billing.setPurchaseOutcome(value), outcome)
}

export async function setStoreAvailability({ page }: PreviewApp, availability: FakeStoreAvailability): Promise<void> {
  await page.evaluate(value => window.skipline.services.billing.setAvailability(value), availability)
}

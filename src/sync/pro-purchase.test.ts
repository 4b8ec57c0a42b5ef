import { createEntitlementFixture, flushPromises } from '@test/entitlement-fixture'

import { buyPro, restorePro } from './pro-purchase'

async function launchAsFree() {
  const fixture = createEntitlementFixture()
  return { ...fixture, ...await fixture.launch() }
}

/** The store account has Pro, and this phone has not heard of it. */
async function launchWithUnknownPurchase() {
  const fixture = createEntitlementFixture()
  const purchase = fixture.billing.completePurchase()
  fixture.billing.setAvailability('unavailable')
  const app = await fixture.launch()
  fixture.billing.setAvailability('available')
  return { ...fixture, ...app, purchase }
}

describe('buyPro', () => {
  it.each([
    ['complete', 'purchased', true],
    ['pend', 'pending', false],
    ['cancel', 'cancelled', false],
    ['fail', 'failed', false],
  ])('reports the store outcome %s as %s', async (storeOutcome, expectedOutcome, expectedIsPro) => {
    const { billing, context, entitlement } = await launchAsFree()
    billing.setPurchaseOutcome(storeOutcome)

    expect(await buyPro(context)).toBe(expectedOutcome)
    expect(entitlement.getState().isPro).toBe(expectedIsPro)
  })

  it('does not buy a second subscription', async () => {
    const { context, entitlement, purchase } = await launchWithUnknownPurchase()

    expect(await buyPro(context)).toBe('alreadyPro')
    expect(entitlement.getState().entitlement.purchase).toEqual(purchase)
  })

  it('buys again after a refund', async () => {
    const { billing, context } = await launchAsFree()
    await buyPro(context)
    billing.refund()
    await flushPromises()

    expect(await buyPro(context)).toBe('purchased')
  })

  it('grants Pro when the cache cannot be written', async () => {
    const { context, storage } = await launchAsFree()
    const warn = jest.spyOn(console, 'warn').mockImplementation()
    storage.set = () => {
      throw new Error('disk full')
    }

    expect(await buyPro(context)).toBe('purchased')
    await flushPromises()
    warn.mockRestore()
  })
})

describe('restorePro', () => {
  it('restores an active purchase and announces its receipt', async () => {
    const { context, entitlement, purchase } = await launchWithUnknownPurchase()
    const listener = jest.fn()
    entitlement.subscribeToRestores(listener)

    expect(await restorePro(context)).toBe('restored')
    expect(listener.mock.calls).toEqual([[purchase.receipt]])
  })

  it.each(['expire', 'refund'])('has nothing to restore after %s', async (command) => {
    const { billing, context } = await launchWithUnknownPurchase()
    billing[command]()

    expect(await restorePro(context)).toBe('nothingToRestore')
  })

  it('keeps Pro when the store is unreachable', async () => {
    const { billing, context, entitlement } = await launchAsFree()
    await buyPro(context)
    billing.setAvailability('unavailable')

    expect(await restorePro(context)).toBe('restoreFailed')
    expect(entitlement.getState().isPro).toBe(true)
  })

  it('keeps Pro when the sign-in prompt is dismissed', async () => {
    const { billing, context, entitlement } = await launchAsFree()
    await buyPro(context)
    billing.restore = async () => ({ status: 'cancelled' })

    expect(await restorePro(context)).toBe('restoreCancelled')
    expect(entitlement.getState().isPro).toBe(true)
  })
})

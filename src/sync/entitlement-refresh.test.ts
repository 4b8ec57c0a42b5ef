import { createEntitlementFixture, flushPromises } from '@test/entitlement-fixture'

async function launchAsPro() {
  const fixture = createEntitlementFixture()
  const purchase = fixture.billing.completePurchase()
  return { ...fixture, ...await fixture.launch(), purchase, expiryMs: Date.parse(purchase.expiresAt) }
}

/** Changes the subscription while the store's update cannot be followed up. */
async function changeUnnoticed(billing, change) {
  billing.setAvailability('unavailable')
  change()
  await flushPromises()
  billing.setAvailability('available')
}

describe('entitlement refresh', () => {
  it('finds a purchase at launch', async () => {
    const { entitlement } = await launchAsPro()

    expect(entitlement.getState().isPro).toBe(true)
  })

  it.each([['refund', 'refunded'], ['expire', 'expired']])('follows the store update %s', async (command, expectedStatus) => {
    const { billing, entitlement } = await launchAsPro()

    billing[command]()
    await flushPromises()

    expect(entitlement.getState()).toMatchObject({ isPro: false, status: expectedStatus })
  })

  it('removes Pro when the store account has no purchase', async () => {
    const { billing, entitlement } = await launchAsPro()

    billing.setSubscription(null)
    await flushPromises()

    expect(entitlement.getState().status).toBe('free')
  })

  it('asks the store on foreground', async () => {
    const { appActivity, billing, entitlement } = await launchAsPro()
    appActivity.setForeground(false)
    await changeUnnoticed(billing, billing.refund)

    appActivity.setForeground(true)
    await flushPromises()

    expect(entitlement.getState().status).toBe('refunded')
  })

  it('asks the store on reconnect', async () => {
    const { billing, entitlement, networkStatus } = await launchAsPro()
    networkStatus.setOnline(false)
    await changeUnnoticed(billing, billing.refund)

    networkStatus.setOnline(true)
    await flushPromises()

    expect(entitlement.getState().status).toBe('refunded')
  })

  it('keeps Pro across an offline relaunch just before the expiry', async () => {
    const { clock, expiryMs, launch, networkStatus } = await launchAsPro()
    networkStatus.setOnline(false)
    clock.setWallTimeMs(expiryMs - 1)

    const { entitlement } = await launch()

    expect(entitlement.getState().isPro).toBe(true)
  })

  it('locks at the expiry while the app is open and offline', async () => {
    const { clock, entitlement, expiryMs, networkStatus } = await launchAsPro()
    networkStatus.setOnline(false)
    clock.setWallTimeMs(expiryMs - 1)

    clock.advanceBy(30_000)

    expect(entitlement.getState().status).toBe('expired')
  })

  it('finds a renewal when the cached year ends', async () => {
    const { billing, clock, entitlement, expiryMs } = await launchAsPro()
    await changeUnnoticed(billing, billing.renew)
    clock.setWallTimeMs(expiryMs)

    clock.advanceBy(30_000)
    await flushPromises()

    expect(entitlement.getState().isPro).toBe(true)
  })

  it('ignores a reply that was requested before the purchase', async () => {
    const { billing, launch } = createEntitlementFixture()
    const { entitlement } = await launch()
    let resolveStaleRequest
    const staleRefresh = entitlement.refreshPurchase(() => new Promise(resolve => resolveStaleRequest = resolve))
    entitlement.setPurchase(billing.completePurchase())
    await flushPromises()

    resolveStaleRequest(null)
    await staleRefresh

    expect(entitlement.getState().isPro).toBe(true)
  })

  it('recovers a damaged cache from the store', async () => {
    const { launch, storage } = await launchAsPro()
    storage.set('entitlement', '{"purchase":')

    const { entitlement } = await launch()

    expect(entitlement.getState().isPro).toBe(true)
  })
})

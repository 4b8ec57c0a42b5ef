import { createPlayer, DAY_MS, EMPTY_SYNC_REQUEST, HOUR_MS, MINUTE_MS, setUpServer, START_TIME_MS } from '@test/server/test-server'

import { createInvalidReceiptError } from './receipt-verifier'

const RECEIPT = { store: 'appStore', token: 'receipt' }
const EXPIRY = new Date(START_TIME_MS + DAY_MS)
const RENEWED_EXPIRY = new Date(START_TIME_MS + 366 * DAY_MS)

const verifyReceipt = jest.fn()
const server = setUpServer({ receiptVerifiers: { appStore: verifyReceipt } })
let buyer

const setStoreState = entitledUntil => verifyReceipt.mockReset().mockResolvedValue({ purchaseId: 'purchase', entitledUntil })
const linkPurchase = (player, isRestore = false) => player.send('POST', '/purchases', { receipt: RECEIPT, isRestore })
const getIsPro = async player => (await player.send('GET', '/account')).body.isPro

beforeEach(async () => {
  setStoreState(EXPIRY)
  buyer = await createPlayer(server, 'buyer')
})

describe('linking', () => {
  it('grants Pro until the date that the store gives', async () => {
    expect((await linkPurchase(buyer)).body).toMatchObject({ isPro: true, proExpiresAt: EXPIRY.toISOString() })
  })

  it('accepts the same receipt again', async () => {
    await linkPurchase(buyer)
    expect((await linkPurchase(buyer)).status).toBe(200)
  })

  it('grants nothing for an expired purchase', async () => {
    setStoreState(new Date(START_TIME_MS))
    expect((await linkPurchase(buyer)).body).toMatchObject({ isPro: false, proExpiresAt: null })
  })

  it('refuses an invalid receipt', async () => {
    verifyReceipt.mockRejectedValue(createInvalidReceiptError('unknown token'))
    expect(await linkPurchase(buyer)).toMatchObject({ status: 422, body: { field: 'receipt.token' } })
  })

  it('replies 503 when the store is down', async () => {
    verifyReceipt.mockRejectedValue(new Error('connection reset'))
    expect((await linkPurchase(buyer)).status).toBe(503)
  })

  it('replies 503 for a store that is not configured', async () => {
    expect((await buyer.send('POST', '/purchases', { receipt: { ...RECEIPT, store: 'playStore' } })).status).toBe(503)
  })
})

describe('a linked purchase', () => {
  beforeEach(() => linkPurchase(buyer))

  it('is refused to a second account', async () => {
    const { body } = await linkPurchase(await createPlayer(server, 'second'))
    expect([body.code, await getIsPro(buyer)]).toEqual(['purchase_owned_by_other_account', true])
  })

  it('moves with Restore', async () => {
    const second = await createPlayer(server, 'second')
    await linkPurchase(second, true)
    expect([await getIsPro(buyer), await getIsPro(second)]).toEqual([false, true])
  })

  it('is released when its account is deleted', async () => {
    await buyer.send('DELETE', '/account')
    expect((await linkPurchase(await createPlayer(server, 'second'))).body.isPro).toBe(true)
  })

  it('ends at its expiry', async () => {
    server.advanceTime(DAY_MS)
    expect((await buyer.send('POST', '/sync', EMPTY_SYNC_REQUEST)).status).toBe(403)
  })

  it('renews without a new receipt from the app', async () => {
    setStoreState(RENEWED_EXPIRY)
    server.advanceTime(DAY_MS)
    expect((await buyer.send('GET', '/account')).body.proExpiresAt).toBe(RENEWED_EXPIRY.toISOString())
  })

  it('ends within six hours of a refund that the app does not report', async () => {
    setStoreState(null)
    server.advanceTime(6 * HOUR_MS)
    expect(await getIsPro(buyer)).toBe(false)
  })

  it('ends at once when the app reports a refund', async () => {
    setStoreState(null)
    expect((await linkPurchase(buyer)).body.isPro).toBe(false)
  })

  it('resumes when a lapsed subscription is paid', async () => {
    server.advanceTime(DAY_MS)
    await getIsPro(buyer)
    setStoreState(RENEWED_EXPIRY)
    server.advanceTime(15 * MINUTE_MS)
    expect(await getIsPro(buyer)).toBe(true)
  })

  it.each([[6, true], [24, false]])('keeps its known expiry in a store outage after %i hours', async (elapsedHours, isPro) => {
    verifyReceipt.mockRejectedValue(new Error('connection reset'))
    server.advanceTime(elapsedHours * HOUR_MS)
    expect(await getIsPro(buyer)).toBe(isPro)
  })

  it('is not checked again before the check is due', async () => {
    server.advanceTime(6 * HOUR_MS - 1)
    await getIsPro(buyer)
    expect(verifyReceipt).toHaveBeenCalledTimes(1)
  })
})

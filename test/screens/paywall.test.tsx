import { act, fireEvent, screen } from 'expo-router/testing-library'

import { grantPro } from '@test/grant-pro'
import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'

function renderPaywall(prepareBilling = (_billing) => {}, url = '/paywall') {
  return renderApp({ url, prepare: ({ services }) => prepareBilling(services.billing) })
}

describe('paywall', () => {
  it('shows the store’s price and the renewal terms', async () => {
    await renderPaywall()

    expect(screen.getByText('£14.99 a year')).toBeOnTheScreen()
    expect(screen.getByText('Renews every year until you cancel.')).toBeOnTheScreen()
  })

  it('disables Buy until the price has loaded', async () => {
    await renderPaywall(billing => billing.setAvailability('stalled'))

    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeDisabled()
  })

  it('reports a store that has not answered in 10 s', async () => {
    const { advanceClock } = await renderPaywall(billing => billing.setAvailability('stalled'))

    await advanceClock(10_000)

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen()
  })

  it('loads the price on Try again', async () => {
    const { services } = await renderPaywall(billing => billing.setAvailability('unavailable'))
    services.billing.setAvailability('available')

    await pressButton('Try again')

    expect(screen.getByText('£14.99 a year')).toBeOnTheScreen()
  })

  it('loads the price when the connection returns', async () => {
    const { services } = await renderApp({ url: '/paywall', prepare: ({ services }) => services.networkStatus.setOnline(false) })

    await act(async () => services.networkStatus.setOnline(true))

    expect(screen.getByText('£14.99 a year')).toBeOnTheScreen()
  })

  it.each([
    ['cancel', 'Buy Pro', 'Purchase cancelled'],
    ['fail', 'Buy Pro', 'The purchase didn’t go through'],
    ['complete', 'Restore', 'Nothing to restore'],
  ])('fault 19: with the store outcome %s, %s shows "%s"', async (outcome, buttonName, expectedTitle) => {
    const { stores } = await renderPaywall(billing => billing.setPurchaseOutcome(outcome))

    await pressButton(buttonName)

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    expect(stores.entitlement.getState().isPro).toBe(false)
  })

  it('disables Restore during a purchase', async () => {
    const { services } = await renderPaywall()
    services.billing.setAvailability('stalled')

    await pressButton('Buy Pro')

    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled()
  })

  it('welcomes the user when a pending purchase is approved', async () => {
    const { services } = await renderPaywall(billing => billing.setPurchaseOutcome('pend'))
    await pressButton('Buy Pro')
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen()

    await act(async () => services.billing.completePurchase())

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen()
  })

  it('leads from a purchase to the locked game', async () => {
    await renderPaywall(undefined, '/paywall?gameId=climbing')
    await pressButton('Buy Pro')

    await pressButton('Play Summit')

    expect(screen).toHavePathname('/games/climbing')
  })

  it('ignores an unknown gameId', async () => {
    await renderPaywall(undefined, '/paywall?gameId=constructor')

    await pressButton('Buy Pro')

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen()
  })

  it('offers no purchase to a Pro user', async () => {
    await renderApp({ url: '/paywall', prepare: grantPro })

    expect(screen.getByText('You have Pro')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Buy Pro' })).toBeNull()
  })

  it.each([['Terms', 'Terms of use'], ['Privacy', 'Your jumps stay with you']])('opens %s in the app', async (linkName, expectedHeadline) => {
    await renderPaywall()

    fireEvent.press(screen.getByRole('link', { name: linkName }))

    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen()
  })
})

describe('pro status card', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp({ url: '/settings' })

    await pressButton('Get Pro')

    expect(screen).toHavePathname('/paywall')
  })

  it('shows the renewal date', async () => {
    await renderApp({ url: '/settings', prepare: grantPro })

    expect(screen.getByText('Renews on 11 January 2028')).toBeOnTheScreen()
  })

  it.each([
    ['cancelRenewal', 'Active until 11 January 2028'],
    ['expire', /Pro has ended/],
    ['refund', /Pro was refunded/],
  ])('follows the store update %s', async (command, expectedText) => {
    const { services } = await renderApp({ url: '/settings', prepare: grantPro })

    await act(async () => services.billing[command]())

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('opens the store’s subscription page', async () => {
    const { services } = await renderApp({ url: '/settings', prepare: grantPro })

    await pressButton('Manage subscription')

    expect(services.billing.getManageCount()).toBe(1)
  })

  it('confirms a restore', async () => {
    await renderApp({ url: '/settings', prepare: grantPro })

    await pressButton('Restore')

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen()
  })
})

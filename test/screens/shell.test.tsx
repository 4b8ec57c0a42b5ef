import { fireEvent, screen } from 'expo-router/testing-library'

import { renderApp } from '@test/render-app'

describe('app shell', () => {
  it('opens Onboarding for a deep link before it is completed', async () => {
    await renderApp({ url: '/history', isOnboarded: false })

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen()
  })

  it('opens the privacy policy before Onboarding is completed', async () => {
    await renderApp({ url: '/privacy', isOnboarded: false })

    expect(screen.getByText('Your jumps stay with you')).toBeOnTheScreen()
  })

  it.each([[true, 'Open menu'], [false, 'Get started']])('goes back from a linked privacy policy into the app when isOnboarded is %s', async (isOnboarded, expectedButtonName) => {
    await renderApp({ url: '/privacy', isOnboarded })

    fireEvent.press(screen.getByRole('button', { name: 'Back' }))

    expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen()
  })

  it('explains an unknown link', async () => {
    await renderApp({ url: '/no-such-screen' })

    expect(screen.getByText('That link leads nowhere')).toBeOnTheScreen()
  })

  it('shows the offline banner', async () => {
    await renderApp({ prepare: ({ services }) => services.networkStatus.setOnline(false) })

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
  })

  it('shows the error screen when the stores cannot open', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})

    await renderApp({ prepare: ({ services }) => services.storage.set('schemaVersion', '999') })

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen()
  })
})

import { screen } from 'expo-router/testing-library'

import { renderApp } from '@test/render-app'

describe('app shell', () => {
  it('opens Onboarding for a deep link before it is completed', async () => {
    await renderApp({ url: '/history', isOnboarded: false })

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen()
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

import { fireEvent, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'

async function renderBodyStep() {
  const app = await renderApp({ isOnboarded: false })
  await pressButton('Get started')
  fireEvent.press(screen.getByRole('radio', { name: 'Metric (kg)' }))
  return app
}

describe('onboarding', () => {
  it('saves the units, weight and source', async () => {
    const { stores } = await renderBodyStep()

    fireEvent.changeText(screen.getByLabelText('Body weight'), '72,5')
    await pressButton('Continue')
    fireEvent.press(screen.getByRole('radio', { name: /Rear camera/ }))
    await pressButton('Let’s jump')

    expect(stores.profile.getState()).toMatchObject({ unitSystem: 'metric', weightKg: 72.5, defaultSource: 'rearCam' })
  })

  it('previews the calories for the typed weight', async () => {
    await renderBodyStep()

    fireEvent.changeText(screen.getByLabelText('Body weight'), '60')

    expect(screen.getByText('118 kcal')).toBeOnTheScreen()
  })

  it('opens Home without a weight', async () => {
    await renderBodyStep()

    await pressButton('Continue')
    await pressButton('Let’s jump')

    expect(await screen.findByText('No jumps yet today')).toBeOnTheScreen()
  })

  it('keeps an invalid weight and names the range', async () => {
    await renderBodyStep()

    fireEvent.changeText(screen.getByLabelText('Body weight'), '7')
    await pressButton('Continue')

    expect(screen.getByText('Enter a weight from 20 to 300 kg.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('7')
  })
})

import { act, fireEvent, screen } from 'expo-router/testing-library'
import { AccessibilityInfo, Modal } from 'react-native'

import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'

async function typeWeight(text) {
  await pressButton(/^Weight/)
  fireEvent.changeText(screen.getByLabelText('Body weight'), text)
}

describe('Settings', () => {
  it('fault 13: shows 233 lb after saving it', async () => {
    await renderApp({ url: '/settings' })
    fireEvent.press(screen.getByRole('radio', { name: 'Imperial (lb)' }))

    await typeWeight('233')
    await pressButton('Save')

    expect(screen.getByText('233 lb')).toBeOnTheScreen()
  })

  it('shows the range beside an invalid weight', async () => {
    await renderApp({ url: '/settings' })

    await typeWeight('700')
    await pressButton('Save')

    expect(screen.getByText('Enter a weight from 20 to 300 kg.')).toBeOnTheScreen()
  })

  it('asks before it discards a typed weight', async () => {
    await renderApp({ url: '/settings' })

    await typeWeight('70')
    await pressButton('Close')

    expect(screen.getByText('Discard this change?')).toBeOnTheScreen()
  })

  it('asks within the modal of the sheet, because iOS cannot dismiss two nested modals at once', async () => {
    await renderApp({ url: '/settings' })

    await typeWeight('70')
    await pressButton('Close')

    expect(screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible)).toHaveLength(1)
  })

  it('keeps the typed weight after Keep editing', async () => {
    await renderApp({ url: '/settings' })
    await typeWeight('70')
    await pressButton('Close')

    await pressButton('Keep editing')

    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('70')
  })

  it('closes the sheet without saving after Discard', async () => {
    const { stores } = await renderApp({ url: '/settings' })
    await typeWeight('70')
    await pressButton('Close')

    await pressButton('Discard')

    expect(screen.queryByLabelText('Body weight')).not.toBeOnTheScreen()
    expect(stores.profile.getState().weightKg).toBeNull()
  })

  it('announces a field error to screen readers', async () => {
    await renderApp({ url: '/settings' })
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

    await typeWeight('7')
    await pressButton('Save')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a weight from 20 to 300 kg.')
  })

  it.each(['Sounds', 'Volume'])('labels the native %s control with accessibilityLabel', async (label) => {
    await renderApp({ url: '/settings' })

    expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label)
  })

  it('shows a banner when the health permission is denied', async () => {
    await renderApp({ url: '/settings', prepare: ({ services }) => services.healthStore.setAccessOutcome('denied') })

    await act(async () => fireEvent(screen.getByLabelText('Save to Apple Health'), 'valueChange', true))

    expect(screen.getByText('Health access is off')).toBeOnTheScreen()
  })

  it('applies the chosen theme to the system interface', async () => {
    const { services } = await renderApp({ url: '/settings' })

    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }))

    expect(services.appearance.getThemePreference()).toBe('dark')
  })

  it('reports a failed save', async () => {
    const { services } = await renderApp({ url: '/settings' })
    jest.spyOn(services.storage, 'set').mockImplementation(() => {
      throw new Error('disk full')
    })

    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }))

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
  })

  it('deletes all data without tombstones and returns to Onboarding', async () => {
    const { services } = await renderApp({ url: '/settings', prepare: ({ stores }) => stores.workouts.saveWorkout(createWorkoutFixture()) })

    await pressButton('Delete all data')
    await pressButton('Delete everything')

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen()
    expect(services.storage.getAllKeys().filter(key => /^(?:workout|tombstone|profile|outbox)/.test(key))).toEqual([])
  })
})

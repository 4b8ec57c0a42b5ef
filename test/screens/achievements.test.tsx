import { act, fireEvent, screen } from 'expo-router/testing-library'

import { ACHIEVEMENTS } from '@/domain/achievements/catalogue'
import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'

function renderWithWorkout() {
  const workout = createWorkoutFixture({ localDate: '2027-01-03', startedAt: '2027-01-03T12:00:00Z', jumps: 40 })
  return renderApp({ url: '/achievements', prepare: ({ stores }) => stores.workouts.saveWorkout(workout) })
}

describe('achievements screen', () => {
  it('opens from Home and tells a new user where to start', async () => {
    await renderApp()

    fireEvent.press(screen.getByRole('button', { name: 'Achievements' }))

    expect(screen.getByText(`0 of ${ACHIEVEMENTS.length} unlocked`)).toBeOnTheScreen()
    expect(screen.getByText('Save your first workout.')).toBeOnTheScreen()
  })

  it('names the nearest locked achievement', async () => {
    await renderWithWorkout()

    expect(screen.getByText('10 jumps to go for In rhythm')).toBeOnTheScreen()
  })

  it('shows the unlock date in the detail sheet', async () => {
    await renderWithWorkout()

    fireEvent.press(screen.getByRole('button', { name: 'First jump, unlocked 3 Jan' }))

    expect(screen.getByText('Unlocked 3 January 2027')).toBeOnTheScreen()
  })

  it('shows the progress of a locked achievement in the detail sheet', async () => {
    await renderWithWorkout()

    fireEvent.press(screen.getByRole('button', { name: /^Four figures, locked/ }))

    expect(screen.getByText('40 of 1,000 jumps')).toBeOnTheScreen()
  })

  it('shows an unlock that arrives while it is open', async () => {
    const { stores } = await renderWithWorkout()

    act(() => stores.workouts.putRecords([createWorkoutFixture({ jumps: 960 })], 'sync'))

    expect(screen.getByRole('button', { name: /^Four figures, unlocked/ })).toBeOnTheScreen()
  })
})

import { fireEvent, screen } from 'expo-router/testing-library'

import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'

const todayWorkout = createWorkoutFixture({ localDate: '2027-01-11', jumps: 300 })
const workouts = [todayWorkout, createWorkoutFixture({ localDate: '2027-01-09', jumps: 150 }), createWorkoutFixture({ localDate: '2026-12-31', jumps: 400 })]

function renderWithWorkouts(url) {
  return renderApp({ url, prepare: ({ stores }) => stores.workouts.putRecords(workouts, 'device') })
}

describe('History', () => {
  it('shows the empty state', async () => {
    await renderApp({ url: '/history' })

    expect(screen.getByText('No workouts yet')).toBeOnTheScreen()
  })

  it('lists workouts newest first', async () => {
    await renderWithWorkouts('/history')

    expect(screen.getAllByTestId('workout-row').map(row => row.props.accessibilityLabel.split(', ')[1])).toEqual(['300 jumps', '150 jumps', '400 jumps'])
  })

  it('totals the chosen period', async () => {
    await renderWithWorkouts('/history')

    fireEvent.press(screen.getByRole('radio', { name: '30 days' }))

    expect(screen.getByText('850')).toBeOnTheScreen()
  })

  it('shows the day of a selected bar', async () => {
    await renderWithWorkouts('/history')

    fireEvent.press(screen.getByRole('button', { name: 'Sat 9 Jan: 150 jumps' }))

    expect(screen.getByText('jumps · Sat 9 Jan')).toBeOnTheScreen()
  })

  it('shares every workout as CSV', async () => {
    const { services } = await renderWithWorkouts('/history')

    fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }))

    expect(services.fileSharing.getLatestFile().text.split('\r\n')).toHaveLength(1 + workouts.length)
  })
})

describe('Workout detail', () => {
  it('keeps the workout when the deletion is cancelled', async () => {
    const { stores } = await renderWithWorkouts(`/history/${todayWorkout.id}`)

    fireEvent.press(screen.getByRole('button', { name: 'Delete workout' }))
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

    expect(stores.workouts.getState().getWorkout(todayWorkout.id)).toEqual(todayWorkout)
  })

  it('explains an unknown id', async () => {
    await renderApp({ url: '/history/unknown' })

    expect(screen.getByText('This workout is gone')).toBeOnTheScreen()
  })
})

describe('Heatmap', () => {
  it('switches to the previous year', async () => {
    await renderWithWorkouts('/heatmap')

    fireEvent.press(screen.getByRole('button', { name: 'Previous year' }))

    expect(screen.getByRole('button', { name: 'December 2026: 1 active day, 400 jumps' })).toBeOnTheScreen()
  })

  it('shows the workouts of a selected day', async () => {
    await renderWithWorkouts('/heatmap')

    fireEvent.press(screen.getByRole('button', { name: /^January 2027/ }))
    fireEvent.press(screen.getByRole('button', { name: 'Sat 9 Jan: 150 jumps' }))

    expect(screen.getByRole('button', { name: 'Free Jump at 09:00, 150 jumps' })).toBeOnTheScreen()
  })
})

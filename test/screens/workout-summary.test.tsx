import { screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'
import { renderLiveWorkout } from '@test/workout-screen-steps'

const DRAFT_ID = '00000000-0000-4000-8000-0000000000aa'

/** 30 jumps, a gap of 5 s, then 10 more. */
const JUMP_TIMES_MS = Array.from({ length: 40 }, (_, jumpIndex) => jumpIndex * 500 + (jumpIndex < 30 ? 0 : 5000))

function storeDraft(stores, jumpTimesMs = JUMP_TIMES_MS) {
  const recording = { config: { mode: 'free' }, source: 'frontCam', startedAt: '2027-01-11T09:00:00Z', elapsedMs: 30_000, jumpTimesMs, pauses: [] }
  stores.drafts.put({ id: DRAFT_ID, planId: null, stage: 'running', recording })
}

async function renderSummary(prepareStores = () => {}) {
  const app = await renderApp({
    prepare({ stores }) {
      storeDraft(stores)
      prepareStores(stores)
    },
  })
  return { ...app, getSavedWorkout: () => app.stores.workouts.getState().getWorkout(DRAFT_ID) }
}

describe('summary', () => {
  it.each(['40 jumps', 'Duration: 0:30', 'Average pace: 96 /min', 'Calories · estimate: 5.7 kcal', 'Best streak: 30'])('shows "%s"', async (label) => {
    await renderSummary()
    expect(screen.getByLabelText(label)).toBeOnTheScreen()
  })

  it('draws one bar per streak', async () => {
    await renderSummary()
    expect(screen.getAllByTestId('streak-bar')).toHaveLength(2)
  })

  it('names only the records that were broken', async () => {
    await renderSummary(stores => stores.workouts.saveWorkout(createWorkoutFixture({ bestStreak: 29 })))
    expect(screen.getByText('Longest streak')).toBeOnTheScreen()
    expect(screen.queryByText('Most jumps in a workout')).toBeNull()
  })

  it('saves the workout and returns Home', async () => {
    const { getSavedWorkout } = await renderSummary()
    await pressButton('Save')
    expect(getSavedWorkout()).toMatchObject({ jumps: 40 })
    expect(screen).toHavePathname('/')
  })

  it('discards after a confirmation', async () => {
    const { stores, getSavedWorkout } = await renderSummary()
    await pressButton('Discard')
    await pressButton('Discard workout')
    expect([getSavedWorkout(), stores.drafts.getState().size]).toEqual([undefined, 0])
    expect(screen).toHavePathname('/')
  })

  it('shows a failed save, and saves on the next try', async () => {
    const { services, getSavedWorkout } = await renderSummary()
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const storageSpy = jest.spyOn(services.storage, 'set').mockImplementation(() => {
      throw new Error('storage is full')
    })
    await pressButton('Save')
    expect(screen.getByText('Couldn’t save this workout')).toBeOnTheScreen()
    storageSpy.mockRestore()
    await pressButton('Save')
    expect(getSavedWorkout()).toMatchObject({ jumps: 40 })
  })

  it.each([[0, 'No jumps counted'], [4, 'Too short to save']])('after %i jumps prompts "%s" and saves nothing', async (jumpCount, title) => {
    const { stores, performJumps } = await renderLiveWorkout()
    await performJumps(jumpCount)
    await pressButton('End')
    expect(screen.getByText(title)).toBeOnTheScreen()
    await pressButton('Discard')
    expect([stores.workouts.listRecordIds(), stores.drafts.getState().size]).toEqual([[], 0])
  })
})

describe('crash recovery', () => {
  it('says why Summary has opened', async () => {
    await renderSummary()
    expect(screen.getByText('We kept your workout')).toBeOnTheScreen()
  })

  it('offers a second draft after the first', async () => {
    const { stores } = await renderSummary(stores => stores.drafts.put({ ...stores.drafts.getState().get(DRAFT_ID), id: DRAFT_ID.replace('aa', 'bb') }))
    await pressButton('Save')
    await pressButton('Save')
    expect(stores.workouts.listRecordIds()).toHaveLength(2)
  })

  it('drops a draft without jumps', async () => {
    const { stores } = await renderApp({ prepare: ({ stores }) => storeDraft(stores, []) })
    expect(stores.drafts.getState().size).toBe(0)
    expect(screen).toHavePathname('/')
  })

  it('does not offer a workout that was saved just before the crash', async () => {
    await renderSummary(stores => stores.workouts.saveWorkout(createWorkoutFixture({ id: DRAFT_ID })))
    expect(screen).toHavePathname('/')
  })
})

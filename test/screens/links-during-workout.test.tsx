import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { renderLiveWorkout } from '@test/workout-screen-steps'

async function openLinkDuringWorkout(href) {
  const app = await renderLiveWorkout()
  await app.performJumps(20)
  await act(async () => router.navigate(href))
  return app
}

it('a link to Home returns to the running workout instead of offering it as a crash recovery', async () => {
  await openLinkDuringWorkout('/')
  expect(screen).toHavePathname('/workout/live')
})

it.each(['/history', '/games/chase', '/workout/interval'])('the workout goes on after a link to %s', async (href) => {
  const { performJumps, stores } = await openLinkDuringWorkout(href)
  await act(async () => router.back())
  await pressButton('Resume')
  await performJumps(10)
  await pressButton('End')
  await pressButton('Save')
  expect(stores.workouts.getState().getStatistics('all')).toMatchObject({ workoutCount: 1, jumpCount: 30 })
})

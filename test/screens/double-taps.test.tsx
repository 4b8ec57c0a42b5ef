import { router } from 'expo-router'
import { act, fireEvent, screen } from 'expo-router/testing-library'

import { createPlanFields } from '@test/plan-fixture'
import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'

function storeWorkout({ stores }) {
  stores.workouts.saveWorkout(createWorkoutFixture())
}

function storePlan({ stores }) {
  stores.plans.createPlan(createPlanFields())
}

/** The screen beneath a new one takes touches until the transition covers it. */
async function pressTwice(name) {
  const [target] = screen.getAllByRole('button', { name })
  await act(async () => fireEvent.press(target))
  await act(async () => fireEvent.press(target))
}

it.each([
  ['/plans', 'Create a plan', undefined],
  ['/plans', /Weekdays/, storePlan],
  ['/skills', /Basic bounce/, undefined],
  ['/history', /^Free Jump at/, storeWorkout],
  ['/heatmap', /^January 2027/, undefined],
  ['/settings', 'Get Pro', undefined],
  ['/settings', /Terms$/, undefined],
])('on %s, a double tap on %s opens one screen', async (url, name, prepare) => {
  await renderApp({ url, prepare })
  await pressTwice(name)
  await act(async () => router.back())
  expect(screen).toHavePathname(url)
})

it('a double tap on a source that asks for its permission starts one workout', async () => {
  const answerPrompts = []
  const { services } = await renderApp({
    url: '/workout/source',
    prepare: ({ services }) => jest.spyOn(services.poseCamera, 'requestPermission').mockImplementation(() => new Promise(resolve => answerPrompts.push(resolve))),
  })
  await pressTwice(/Front camera/)
  services.poseCamera.setPermissionStatus('granted')
  for (const answerPrompt of answerPrompts)
    await act(async () => answerPrompt('granted'))
  expect(screen).toHavePathname('/workout/live')
  expect(screen.queryByText('Leave this workout?')).toBeNull()
})

import { act, fireEvent, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'

function getPlayer() {
  return screen.getByLabelText('Demo of Skier').props.player
}

/** Screen tests run with reduced motion, so the demo waits for Play. */
async function renderPlayingDemo() {
  const app = await renderApp({ url: '/skill/skier' })
  await pressButton('Play demo')
  await act(async () => getPlayer().emitStatus('readyToPlay'))
  return app
}

function renderWithPractice(url) {
  const workouts = [{ skillId: 'skier', bestStreak: 35 }, { skillId: 'skier', bestStreak: 20 }, { skillId: 'bell', bestStreak: 90 }]
  return renderApp({ url, prepare: ({ stores }) => workouts.forEach(workout => stores.workouts.saveWorkout(createWorkoutFixture({ mode: 'skill', ...workout }))) })
}

describe('skill library', () => {
  it('counts each practised skill once on Home', async () => {
    await renderWithPractice('/')

    expect(screen.getByText('2 of 12 practised')).toBeOnTheScreen()
  })

  it('opens a skill with its own best', async () => {
    await renderWithPractice('/skills')

    await pressButton(/Skier/)

    expect(screen.getByLabelText('Best streak: 35')).toBeOnTheScreen()
  })

  it('explains a link to an unknown skill', async () => {
    await renderApp({ url: '/skill/backflip' })

    expect(screen.getByText('Skill not found')).toBeOnTheScreen()
  })
})

describe('skill demo', () => {
  it('fault 8: mixes with the user’s music', async () => {
    await renderPlayingDemo()

    expect(getPlayer()).toMatchObject({ playing: true, muted: true, audioMixingMode: 'mixWithOthers' })
  })

  it('starts paused under reduced motion', async () => {
    await renderApp({ url: '/skill/skier' })

    await act(async () => getPlayer().emitStatus('readyToPlay'))

    expect(getPlayer().playing).toBe(false)
  })

  it('plays in slow motion', async () => {
    await renderPlayingDemo()

    fireEvent.press(screen.getByRole('radio', { name: 'Slow motion' }))

    expect(getPlayer().playbackRate).toBe(0.4)
  })

  it('stops while a workout covers it', async () => {
    await renderPlayingDemo()
    const player = getPlayer()

    await pressButton('Practise')

    expect(player.playing).toBe(false)
  })

  it('resumes when the app returns to the foreground', async () => {
    const { services } = await renderPlayingDemo()
    await act(async () => services.appActivity.setForeground(false))
    expect(getPlayer().playing).toBe(false)

    await act(async () => services.appActivity.setForeground(true))

    expect(getPlayer().playing).toBe(true)
  })

  it('shows that it is loading until the first frame', async () => {
    await renderPlayingDemo()
    expect(screen.getByLabelText('Loading the demo')).toBeOnTheScreen()

    fireEvent(screen.getByLabelText('Demo of Skier'), 'firstFrameRender')

    expect(screen.queryByLabelText('Loading the demo')).toBeNull()
  })

  it('replaces a failed player on Retry', async () => {
    await renderPlayingDemo()
    const failedPlayer = getPlayer()
    await act(async () => failedPlayer.emitStatus('error'))

    await pressButton('Retry')

    expect(getPlayer()).not.toBe(failedPlayer)
  })
})

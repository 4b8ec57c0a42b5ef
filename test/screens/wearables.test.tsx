import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { relaunchApp, renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'
import { allowCamera } from '@test/workout-screen-steps'

function connectWearables({ services }) {
  services.earbudMotion.setPermissionStatus('granted')
  services.earbudMotion.setConnection('connected')
  services.watchConnection.setStatus('connected')
}

function simulateAndroid({ services }) {
  services.earbudMotion.setConnection('unsupported')
  services.watchConnection.setStatus('unsupported')
}

async function renderWorkout(source, prepare = () => {}) {
  const app = await renderApp({ url: `/workout/live?source=${source}`, prepare: context => [connectWearables, allowCamera, prepare].forEach(step => step(context)) })
  await app.advanceClock(500)
  return {
    ...app,
    async performJumps(jumpCount) {
      app.services[source === 'watch' ? 'watchConnection' : 'earbudMotion'].jump(jumpCount)
      await app.advanceClock(jumpCount * 500)
      await app.advanceClock(500)
    },
  }
}

describe('source picker', () => {
  it('greys out a watch until it connects', async () => {
    const { services } = await renderApp({ url: '/workout/source' })
    expect(screen.getByRole('button', { name: 'Watch', disabled: true })).toHaveTextContent(/Not connected/)
    await act(async () => services.watchConnection.setStatus('connected'))
    expect(screen.getByRole('button', { name: /Watch/ })).toBeEnabled()
  })

  it('greys out absent earbuds only once the motion permission is granted', async () => {
    const { services } = await renderApp({ url: '/workout/source' })
    expect(screen.getByRole('button', { name: /Earbuds/ })).toBeEnabled()
    await act(async () => services.earbudMotion.setPermissionStatus('granted'))
    expect(screen.getByRole('button', { name: 'Earbuds', disabled: true })).toHaveTextContent(/Not connected/)
  })

  it('explains a refused motion permission, and starts no workout', async () => {
    await renderApp({ url: '/workout/source', prepare: ({ services }) => services.earbudMotion.setPermissionOutcome('denied') })
    await pressButton(/Earbuds/)
    expect(screen.getByText('Motion access is off')).toBeOnTheScreen()
    expect(screen).toHavePathname('/workout/source')
  })

  it('says on Android that both need an iPhone', async () => {
    await renderApp({ url: '/workout/source', prepare: simulateAndroid })
    expect(screen.getAllByText('Not connected')).toHaveLength(2)
    expect(screen.getByText('Watch and earbud counting need an iPhone.')).toBeOnTheScreen()
  })
})

describe.each(['watch', 'earbuds'])('with %s as the preferred source', (defaultSource) => {
  async function pressStart(prepare) {
    await renderApp({ prepare: (context) => {
      context.stores.profile.update({ defaultSource })
      prepare(context)
    } })
    await pressButton('Start Free Jump')
  }

  it('starts in one tap when it is connected', async () => {
    await pressStart(connectWearables)
    expect(screen).toHavePathnameWithParams(`/workout/live?mode=free&source=${defaultSource}`)
  })

  it('opens the picker and says why when it is not', async () => {
    await pressStart(({ services }) => services.earbudMotion.setPermissionStatus('granted'))
    expect(screen.getByText(new RegExp(`Your ${defaultSource} .* connected`))).toBeOnTheScreen()
  })

  it('opens the picker on Android', async () => {
    await pressStart(simulateAndroid)
    expect(screen).toHavePathname('/workout/source')
  })
})

describe('companion', () => {
  it('is a mystery until the hundredth jump', async () => {
    const { performJumps } = await renderWorkout('earbuds')
    await performJumps(99)
    expect(screen.getByText('1 jump to find out')).toBeOnTheScreen()
    await performJumps(1)
    expect(screen.getByRole('img', { name: 'Clover the rabbit' })).toBeOnTheScreen()
  })

  it('is another one after a saved workout', async () => {
    const { performJumps } = await renderWorkout('watch', ({ stores }) => stores.workouts.saveWorkout(createWorkoutFixture({ source: 'earbuds' })))
    await performJumps(100)
    expect(screen.getByText('It’s Bao the panda!')).toBeOnTheScreen()
  })
})

describe('earbud workout', () => {
  it('offers a switch in place of Resume while the earbuds are disconnected', async () => {
    const { services, performJumps } = await renderWorkout('earbuds')
    await performJumps(12)
    await act(async () => services.earbudMotion.setConnection('disconnected'))
    expect(screen.getByText('Earbuds disconnected')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull()
    expect(screen.getByRole('button', { name: 'Switch' })).toBeOnTheScreen()
  })

  it('pauses in the background', async () => {
    const { services, performJumps } = await renderWorkout('earbuds')
    await performJumps(12)
    await act(async () => services.appActivity.setForeground(false))
    expect(screen.getByText('Paused')).toBeOnTheScreen()
  })
})

describe('linked watch workout', () => {
  it('goes on in the background', async () => {
    const { services, performJumps } = await renderWorkout('watch')
    await performJumps(12)
    await act(async () => services.appActivity.setForeground(false))
    await performJumps(8)
    expect(screen.getByLabelText('20 jumps')).toBeOnTheScreen()
  })

  it('is saved once, by Save, after it is ended on the watch', async () => {
    const { services, stores, performJumps, advanceClock } = await renderWorkout('watch')
    await performJumps(20)
    services.watchConnection.pressButton('end')
    await advanceClock(500)
    expect(stores.workouts.listRecordIds()).toHaveLength(0)
    await pressButton('Save')
    expect(stores.workouts.getState().getStatistics('all', 'source:watch')).toMatchObject({ workoutCount: 1, jumpCount: 20 })
    expect(services.watchConnection.listUnacknowledgedIds()).toEqual([])
  })

  it('stays discarded when the watch hands it over later', async () => {
    const { services, stores, performJumps, advanceClock } = await renderWorkout('watch')
    await performJumps(20)
    await pressButton('End')
    await act(async () => services.watchConnection.setStatus('disconnected'))
    await pressButton('Discard')
    await pressButton('Discard workout')
    await act(async () => services.watchConnection.setStatus('connected'))
    await advanceClock(20_000)
    expect(stores.workouts.listRecordIds()).toHaveLength(0)
  })

  async function leaveRange() {
    const { services, performJumps, advanceClock } = await renderWorkout('watch')
    await performJumps(20)
    await act(async () => services.watchConnection.setStatus('disconnected'))
    await advanceClock(500)
    await advanceClock(3000)
  }

  it('says what a switch of source would lose while the watch is out of range', async () => {
    await leaveRange()
    await pressButton('Switch')
    expect(screen.getByText('Bring your watch back first')).toBeOnTheScreen()
  })

  it('says what a back gesture would lose while the watch is out of range', async () => {
    await leaveRange()
    await act(async () => router.back())
    expect(screen.getByRole('button', { name: 'End anyway' })).toBeOnTheScreen()
  })

  it('fault 10: is offered on Home at the launch after a kill', async () => {
    const killedApp = await renderWorkout('watch')
    await killedApp.performJumps(20)
    await killedApp.advanceClock(2000)
    const { stores } = await relaunchApp(killedApp)
    await pressButton('Keep the 20 jumps so far')
    await pressButton('Save')
    expect(stores.workouts.getState().getStatistics('all', 'source:watch').jumpCount).toBe(20)
    expect(screen.queryByText('Your watch has your workout')).toBeNull()
  })

  it('asks before ending while the watch is out of range', async () => {
    await leaveRange()
    await pressButton('End')
    expect(screen).toHavePathname('/workout/live')
    await pressButton('End anyway')
    expect(screen).toHavePathname('/workout/summary')
  })

  it('stops on the watch when the user leaves before the first jump', async () => {
    const { services } = await renderWorkout('watch')
    expect(services.watchConnection.getRunningWorkoutId()).toBeDefined()
    await pressButton('Close')
    expect(services.watchConnection.getRunningWorkoutId()).toBeUndefined()
  })

  it.each([[1, '/'], [25, '/workout/summary']])('left by a crash %i h ago leads to %s', async (ageHours, expectedPathname) => {
    await renderApp({ prepare({ services, stores }) {
      const link = { id: services.createId(), planId: null, config: { mode: 'free' } }
      const startedAt = new Date(services.clock.getWallTimeMs() - ageHours * 3_600_000).toISOString()
      stores.watchLinks.put(link)
      stores.drafts.put({ ...link, stage: 'running', recording: { config: link.config, source: 'watch', startedAt, elapsedMs: 9000, jumpTimesMs: [0, 500], pauses: [] } })
    } })
    expect(screen).toHavePathname(expectedPathname)
  })
})

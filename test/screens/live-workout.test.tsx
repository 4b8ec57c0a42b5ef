import { impactAsync } from 'expo-haptics'
import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { createDuelFixture, prepareOnlineApp } from '@test/online-fixtures'
import { pressButton } from '@test/press-button'
import { allowCamera, renderLiveWorkout } from '@test/workout-screen-steps'

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }))

const INTERVAL_QUERY = 'source=frontCam&mode=interval&workSec=5&restSec=5&rounds=2'
const DUEL = createDuelFixture()
const DUEL_QUERY = `source=frontCam&mode=duel&duelId=${DUEL.id}`
const COUNTDOWN_MS = 3000

const getLiveCount = () => screen.getByTestId('live-jump-count')

function prepareDuel(context) {
  allowCamera(context)
  prepareOnlineApp(context, { duels: [DUEL] })
}

describe('framing guide', () => {
  it.each([
    ['fullBody', 'Start jumping'],
    ['outOfView', 'Step into view'],
    ['tooNear', 'Step back'],
    ['tooFar', 'Come closer'],
    ['feetHidden', 'Feet not visible'],
  ])('for %s says "%s"', async (position, title) => {
    const { services, advanceClock } = await renderLiveWorkout()
    services.poseCamera.setPosition(position)
    await advanceClock(1000)
    expect(screen.getByText(title)).toBeOnTheScreen()
  })

  it.each([['tilted', 'Phone tilted'], ['carried', 'Put the phone down']])('for a %s phone says "%s"', async (placement, title) => {
    const { services, advanceClock } = await renderLiveWorkout()
    services.phoneMotion.setPlacement(placement)
    await advanceClock(4000)
    expect(screen.getByText(title)).toBeOnTheScreen()
  })

  it.each([['rearCam', ['Start jumping']], ['frontCam', []]])('with %s speaks %j', async (source, expectedTexts) => {
    const { services, advanceClock } = await renderLiveWorkout(`source=${source}`)
    await advanceClock(1000)
    expect(services.speech.getSpokenTexts().filter(text => text !== 'One moment')).toEqual(expectedTexts)
  })
})

describe('feedback', () => {
  it('shows the count, pace and streak', async () => {
    const { performJumps } = await renderLiveWorkout()
    await performJumps(12)
    expect(getLiveCount()).toHaveTextContent('12')
    expect(screen.getByLabelText('streak: 12')).toBeOnTheScreen()
    expect(screen.getByLabelText(/^per min: 1[12]\d$/)).toBeOnTheScreen()
  })

  it('gives a haptic per jump', async () => {
    const { performJumps } = await renderLiveWorkout()
    impactAsync.mockClear()
    await performJumps(7)
    expect(impactAsync).toHaveBeenCalledTimes(7)
  })

  it.each([[true, ['50', '100']], [false, []]])('with spokenCountOn %s speaks %j', async (spokenCountOn, expectedTexts) => {
    const { services, stores, performJumps } = await renderLiveWorkout()
    act(() => stores.profile.update({ spokenCountOn }))
    await performJumps(105)
    expect(services.speech.getSpokenTexts()).toEqual(expectedTexts)
  })

  it('beeps at the profile\'s volume', async () => {
    const { services, stores, advanceClock } = await renderLiveWorkout(INTERVAL_QUERY)
    act(() => stores.profile.update({ soundVolume: 0.3 }))
    await advanceClock(COUNTDOWN_MS)
    expect(services.soundPlayer.getPlayedEffects().at(-1).volume).toBe(0.3)
  })

  it('makes no sound after Mute', async () => {
    const { services, performJumps } = await renderLiveWorkout('source=frontCam&targetUnit=jumps&targetValue=50')
    await pressButton('Mute')
    await performJumps(50)
    expect([...services.soundPlayer.getPlayedEffects(), ...services.speech.getSpokenTexts()]).toEqual([])
  })

  it('warns of a low frame rate', async () => {
    const { services, performJumps } = await renderLiveWorkout()
    act(() => services.poseCamera.setFrameRate(12))
    await performJumps(14)
    expect(screen.getByText(/The camera is running slowly/)).toBeOnTheScreen()
  })

  it('asks the user to step back into view after 2 s', async () => {
    const { services, advanceClock, performJumps } = await renderLiveWorkout()
    await performJumps(3)
    services.poseCamera.setPosition('outOfView')
    await advanceClock(2200)
    expect(screen.getByText('Step back into view')).toBeOnTheScreen()
  })
})

describe('interruptions', () => {
  it('counts on after Pause and Resume', async () => {
    const { performJumps } = await renderLiveWorkout()
    await performJumps(4)
    await pressButton('Pause')
    await performJumps(3)
    await pressButton('Resume')
    await performJumps(4)
    expect(getLiveCount()).toHaveTextContent('8')
  })

  it('pauses when another screen opens on top', async () => {
    const { advanceClock, performJumps } = await renderLiveWorkout()
    await performJumps(4)
    await act(async () => router.push('/workout/interval'))
    await advanceClock(10_000)
    await act(async () => router.back())
    expect(screen.getByText('Paused')).toBeOnTheScreen()
  })

  it.each(['cameraUnavailable', 'modelFailed'])('keeps the jumps through %s and a retry', async (reason) => {
    const { services, advanceClock, performJumps } = await renderLiveWorkout()
    await performJumps(6)
    act(() => services.poseCamera.fail(reason))
    await advanceClock(500)
    expect(screen.getByText('6 jumps kept')).toBeOnTheScreen()
    await pressButton('Try again')
    await advanceClock(1000)
    await performJumps(4)
    expect(getLiveCount()).toHaveTextContent('10')
  })

  it('keeps the jumps through a switch of camera', async () => {
    const { advanceClock, performJumps } = await renderLiveWorkout()
    await performJumps(6)
    await pressButton('Pause')
    await pressButton('Switch source')
    await pressButton(/Rear camera/)
    await advanceClock(1000)
    await performJumps(6)
    await pressButton('End')
    expect(screen.getByText('Free Jump · Rear camera')).toBeOnTheScreen()
    expect(screen.getByLabelText('12 jumps')).toBeOnTheScreen()
  })

  it('holds the countdown while it asks whether to leave', async () => {
    const { stores, advanceClock } = await renderLiveWorkout(INTERVAL_QUERY)
    await act(async () => router.back())
    await advanceClock(10_000)
    expect(screen.getByText('Leave this workout?')).toBeOnTheScreen()
    expect(stores.drafts.getState().size).toBe(0)
  })
})

describe('modes', () => {
  it('tags a skill workout with its skill', async () => {
    const { stores, performJumps } = await renderLiveWorkout('source=frontCam&mode=skill&skillId=skier')
    await performJumps(12)
    await pressButton('End')
    await pressButton('Save')
    expect(stores.workouts.getState().getStatistics('all', 'skill:skier').jumpCount).toBe(12)
  })

  it('opens Summary by itself at a count target', async () => {
    const { advanceClock, performJumps } = await renderLiveWorkout('source=frontCam&targetUnit=jumps&targetValue=50')
    await performJumps(53)
    await advanceClock(1500)
    expect(screen).toHavePathname('/workout/summary')
    expect(screen.getByLabelText('50 jumps')).toBeOnTheScreen()
  })

  it('opens the Summary of a duel that another screen interrupted, once that screen closes', async () => {
    const { advanceClock, performJumps } = await renderLiveWorkout(DUEL_QUERY, prepareDuel)
    await advanceClock(COUNTDOWN_MS)
    await performJumps(12)
    await act(async () => router.push('/workout/interval'))
    expect(screen).toHavePathname('/workout/interval')
    await act(async () => router.back())
    expect(screen).toHavePathname('/workout/summary')
  })

  it('offers no Pause in a duel, and asks before ending it', async () => {
    const { advanceClock } = await renderLiveWorkout(DUEL_QUERY, prepareDuel)
    await advanceClock(COUNTDOWN_MS)
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull()
    await pressButton('End')
    expect(screen.getByText('End the duel early?')).toBeOnTheScreen()
  })
})

it('carries on when Mute cannot be stored', async () => {
  const { services } = await renderLiveWorkout()
  jest.spyOn(services.storage, 'set').mockImplementationOnce(() => {
    throw new Error('storage is full')
  })
  await pressButton('Mute')
  expect(screen.getByText('Couldn’t save. Free up some storage and try again.')).toBeOnTheScreen()
})

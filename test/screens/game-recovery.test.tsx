import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { relaunchApp, renderApp } from '@test/render-app'
import { allowCamera } from '@test/workout-screen-steps'

/** Framing and the countdown, with a margin. */
const START_DELAY_MS = 4500

/** `jumpCounts` is indexed by player. The round is still running afterwards. */
async function playRound(url, jumpCounts) {
  const app = await renderApp({ url, prepare: allowCamera })
  await pressButton('Play')
  await app.advanceClock(START_DELAY_MS)
  jumpCounts.forEach((jumpCount, playerIndex) => jumpCount > 0 && app.services.poseCamera.jump(jumpCount, { playerIndex }))
  await app.advanceClock(500 * Math.max(...jumpCounts) + 3000)
  return app
}

function listWorkouts({ stores }) {
  return stores.workouts.listRecordIds().map(stores.workouts.getRecord)
}

describe('a solo round that the app was killed in', () => {
  it('is saved with its score', async () => {
    const killedApp = await playRound('/games/chase', [20])
    await pressButton('Pause')
    const scoreLabel = screen.getByLabelText(/^Score [1-9]/).props['aria-label']
    const app = await relaunchApp(killedApp)
    await pressButton('Save')
    const [{ id, jumps, gameResult }] = listWorkouts(app)
    expect(`Score ${gameResult.score}`).toBe(scoreLabel)
    expect([jumps, gameResult]).toMatchObject([20, { gameId: 'chase', workoutId: id, players: 1, winner: null }])
  })
})

describe('a Local Versus round that the app was killed in', () => {
  it.each([['Left', 30], ['Right', 16]])('saves only the side %s', async (side, expectedJumpCount) => {
    const app = await relaunchApp(await playRound('/versus/balloonParty', [30, 16]))
    await pressButton(new RegExp(`^${side}`))
    await pressButton('Save')
    expect(listWorkouts(app)).toMatchObject([{ mode: 'localVersus', jumps: expectedJumpCount, gameResult: { players: 2, winner: null } }])
  })

  it('is offered when only the right player jumped', async () => {
    await relaunchApp(await playRound('/versus/balloonParty', [0, 16]))
    expect(screen.getByRole('button', { name: /^Right/ })).toBeEnabled()
    expect(screen.getByRole('button', { name: /^Left/ })).toBeDisabled()
  })

  it('keeps the winner when the kill came on the result screen', async () => {
    const killedApp = await playRound('/versus/balloonParty', [16, 40])
    await killedApp.advanceClock(50_000)
    const app = await relaunchApp(killedApp)
    await pressButton(/^Right/)
    await pressButton('Save')
    expect(listWorkouts(app)).toMatchObject([{ gameResult: { winner: 'right' } }])
  })

  it('is discarded for Neither', async () => {
    const app = await relaunchApp(await playRound('/versus/balloonParty', [30, 16]))
    await pressButton('Neither')
    expect([listWorkouts(app), app.stores.drafts.getState().size]).toEqual([[], 0])
    expect(screen).toHavePathname('/')
  })
})

describe('a Local Versus round that was not saved on purpose', () => {
  async function endRound() {
    const app = await playRound('/versus/balloonParty', [30, 16])
    await pressButton('Pause')
    await pressButton('End')
    return app
  }

  it('leaves no draft after Neither', async () => {
    const { stores } = await endRound()
    await pressButton('Neither')
    expect(stores.drafts.getState().size).toBe(0)
  })

  it('leaves no draft after a confirmed back gesture', async () => {
    const { stores } = await endRound()
    await act(async () => router.back())
    await pressButton('Leave')
    expect(stores.drafts.getState().size).toBe(0)
  })
})

import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { CLOSING_DURATION_MS } from '@/components/games/shell/use-game-round'
import { grantPro } from '@test/grant-pro'
import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'

/** Good framing, then the 3-2-1. */
const START_DELAY_MS = 4500

async function startRound(gameId = 'chase', prepare = undefined) {
  const app = await renderApp({ url: `/games/${gameId}`, prepare })
  await pressButton('Play')
  await app.advanceClock(START_DELAY_MS)
  return app
}

async function performJumps(app, jumpCount) {
  app.services.poseCamera.jump(jumpCount)
  await app.advanceClock(500 * jumpCount + 1000)
}

/** Without jumps, the pursuer of Dusk Dash ends a round within this time. */
async function waitUntilCaught(app) {
  await app.advanceClock(30_000)
  await app.advanceClock(CLOSING_DURATION_MS)
}

async function endRound() {
  await pressButton('Pause')
  await pressButton('End')
}

function listWorkouts({ stores }) {
  return stores.workouts.listRecordIds().map(stores.workouts.getRecord)
}

describe('the Pro gate', () => {
  it('locks exactly the three Pro games on the hub', async () => {
    await renderApp({ url: '/games' })
    expect(screen.getAllByRole('button', { name: /locked, needs Pro/ }).map(card => card.props.accessibilityLabel.split(',')[0]))
      .toEqual(['On the Beat', 'Summit', 'Lift-off'])
  })

  it('sends a link to a Pro game to the Paywall', async () => {
    await renderApp({ url: '/games/climbing' })
    expect(screen).toHavePathname('/paywall')
  })

  it('locks an open how-to-play card when Pro expires', async () => {
    const { services } = await renderApp({ url: '/games/climbing', prepare: grantPro })
    expect(screen.getByText('How to play')).toBeOnTheScreen()
    await act(async () => services.billing.expire())
    expect(screen).toHavePathname('/paywall')
  })

  it('saves the round in progress when Pro is refunded, and starts no other', async () => {
    const app = await startRound('climbing', grantPro)
    await act(async () => app.services.billing.refund())
    await performJumps(app, 12)
    await endRound()
    await pressButton('Play again')
    expect(listWorkouts(app)).toMatchObject([{ gameId: 'climbing', jumps: 12 }])
    expect(screen).toHavePathname('/paywall')
  })

  it.each(['unknown', 'balloonParty'])('explains a link to the game %s', async (gameId) => {
    await renderApp({ url: `/games/${gameId}` })
    expect(screen.getByText('We can’t find that game')).toBeOnTheScreen()
  })
})

describe('a round', () => {
  it('starts without a touch once the player is in view', async () => {
    await startRound()
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  })

  it('explains a denied camera and does not start', async () => {
    await startRound('chase', ({ services }) => services.poseCamera.setPermissionOutcome('denied'))
    expect(screen.getByRole('button', { name: /Settings/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull()
  })

  it('saves a workout with its result when the game is over', async () => {
    const app = await startRound()
    await performJumps(app, 12)
    await waitUntilCaught(app)
    const [workout] = listWorkouts(app)
    expect(workout).toMatchObject({ mode: 'game', gameId: 'chase', jumps: 12, gameResult: { gameId: 'chase', workoutId: workout.id, players: 1, winner: null } })
    expect(workout.gameResult.score).toBeGreaterThanOrEqual(120)
    expect(screen.getByLabelText(`Final score ${workout.gameResult.score}`)).toBeOnTheScreen()
  })

  it('plays a sound for each jump', async () => {
    const app = await startRound()
    const countdownSoundCount = app.services.soundPlayer.getPlayedEffects().length
    await performJumps(app, 6)
    expect(app.services.soundPlayer.getPlayedEffects().length - countdownSoundCount).toBeGreaterThanOrEqual(6)
  })

  it('leaves no draft for crash recovery', async () => {
    const app = await startRound()
    await performJumps(app, 12)
    await endRound()
    expect(app.stores.drafts.getState().size).toBe(0)
  })

  it('saves nothing without a jump, and says so', async () => {
    const app = await startRound()
    await waitUntilCaught(app)
    expect(screen.getByText('Nothing to save')).toBeOnTheScreen()
    expect(listWorkouts(app)).toEqual([])
  })

  it('keeps the best score after a worse round', async () => {
    const app = await startRound()
    await performJumps(app, 24)
    await endRound()
    expect(screen.getByText('New best')).toBeOnTheScreen()
    const [{ gameResult }] = listWorkouts(app)

    await pressButton('Play again')
    await app.advanceClock(START_DELAY_MS)
    await performJumps(app, 10)
    await endRound()
    expect(screen.getByText(`Best ${gameResult.score}`)).toBeOnTheScreen()
  })

  it('withdraws a best score when its workout is deleted', async () => {
    const app = await startRound()
    await performJumps(app, 12)
    await endRound()
    await act(async () => router.dismissTo('/games'))
    expect(screen.getByRole('button', { name: /^Dusk Dash, Best/ })).toBeOnTheScreen()

    await act(async () => app.stores.workouts.deleteWorkout(listWorkouts(app)[0].id))
    expect(screen.getByRole('button', { name: 'Dusk Dash, Outrun the shadow' })).toBeOnTheScreen()
  })

  it('waits while the player is out of view', async () => {
    const app = await startRound()
    app.services.poseCamera.setPosition('outOfView')
    await waitUntilCaught(app)
    expect(screen.getByText('Step back into view')).toBeOnTheScreen()
  })

  it('pauses and asks on a back gesture', async () => {
    await startRound()
    await act(async () => router.back())
    expect(screen.getByText('End this round?')).toBeOnTheScreen()
    expect(screen).toHavePathname('/games/chase')
  })

  it('shows a failed save and saves on a retry', async () => {
    const app = await startRound()
    await performJumps(app, 12)
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
    await pressButton('Pause')
    const set = jest.spyOn(app.services.storage, 'set').mockImplementation(() => {
      throw new Error('storage is full')
    })
    await pressButton('End')
    expect(screen.getByText('Couldn’t save this round')).toBeOnTheScreen()

    set.mockRestore()
    warn.mockRestore()
    await pressButton('Try again')
    expect(listWorkouts(app)).toMatchObject([{ jumps: 12 }])
  })
})

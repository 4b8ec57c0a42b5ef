import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'

/** Framing and the countdown, with a margin. */
const START_DELAY_MS = 4500

async function startRound(gameId = 'balloonParty') {
  const app = await renderApp({ url: `/versus/${gameId}`, prepare: ({ services }) => services.poseCamera.setPermissionStatus('granted') })
  await pressButton('Play')
  await app.advanceClock(START_DELAY_MS)
  return app
}

async function playRound(leftJumpCount, rightJumpCount) {
  const app = await startRound()
  for (const [playerIndex, jumpCount] of [leftJumpCount, rightJumpCount].entries()) {
    if (jumpCount > 0)
      app.services.poseCamera.jump(jumpCount, { playerIndex })
  }
  await app.advanceClock(71_000)
  await app.advanceClock(3000)
  return app
}

function listWorkouts({ stores }) {
  return stores.workouts.listRecordIds().map(stores.workouts.getRecord)
}

describe('chooser', () => {
  it('opens a game without Pro', async () => {
    await renderApp({ url: '/versus' })
    await pressButton(/^Aircraft Duel/)
    expect(screen.getByText('Each jump fires a shot at your rival.')).toBeOnTheScreen()
  })

  it('takes a link to a solo game back to the chooser', async () => {
    await renderApp({ url: '/versus/rhythm' })
    expect(screen).toHavePathname('/versus')
  })
})

describe('orientation', () => {
  it('is landscape in a game', async () => {
    const { services } = await renderApp({ url: '/versus/balloonParty' })
    expect(services.screenOrientation.getLock()).toBe('landscape')
  })

  it('returns to portrait on leaving', async () => {
    const { services } = await renderApp({ url: '/versus/balloonParty' })
    await pressButton('Close')
    expect(services.screenOrientation.getLock()).toBe('portrait')
  })
})

describe('with one person in view', () => {
  it('does not start', async () => {
    const { services, advanceClock } = await renderApp({ url: '/versus/balloonParty' })
    services.poseCamera.setPosition('outOfView', 1)
    await pressButton('Play')
    await advanceClock(10_000)
    expect(screen.getByText('Two players, please')).toBeOnTheScreen()
  })

  it.each([[2800, false], [3200, true]])('after %i ms, shows the pause: %s', async (absenceMs, isExpected) => {
    const { services, advanceClock } = await startRound()
    await act(async () => services.poseCamera.setPosition('outOfView', 1))
    await advanceClock(absenceMs)
    expect(screen.queryByText('Paused until we can see both players.') !== null).toBe(isExpected)
  })

  it('scores nothing for the remaining player in the pause', async () => {
    const { services, advanceClock } = await startRound()
    await act(async () => services.poseCamera.setPosition('outOfView', 1))
    await advanceClock(3200)
    services.poseCamera.jump(20)
    await advanceClock(12_000)
    expect(screen.getByLabelText('Left 0, right 0')).toBeOnTheScreen()
  })

  it('resumes by itself when the second player returns', async () => {
    const { services, advanceClock } = await startRound()
    await act(async () => services.poseCamera.setPosition('outOfView', 1))
    await advanceClock(5000)
    await act(async () => services.poseCamera.setPosition('fullBody', 1))
    await advanceClock(START_DELAY_MS)
    services.poseCamera.jump(16, { playerIndex: 1 })
    await advanceClock(9000)
    expect(screen.getByLabelText(/^Left 0, right [1-9]/)).toBeOnTheScreen()
  })
})

describe('result', () => {
  it.each([[60, 20, 'Left wins!'], [20, 60, 'Right wins!'], [0, 0, 'It’s a draw']])('for %i jumps against %i reads "%s"', async (leftJumpCount, rightJumpCount, expectedTitle) => {
    await playRound(leftJumpCount, rightJumpCount)
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('saves nothing before the owner answers', async () => {
    expect(listWorkouts(await playRound(60, 20))).toEqual([])
  })

  it.each([['Left', 60], ['Right', 20]])('saves only the jumps of the side %s', async (side, expectedJumpCount) => {
    const app = await playRound(60, 20)
    await pressButton(side)
    expect(listWorkouts(app)).toMatchObject([{ mode: 'localVersus', gameId: 'balloonParty', jumps: expectedJumpCount, gameResult: { players: 2, winner: 'left' } }])
  })

  it('saves the score of the owner, not that of the winner', async () => {
    const app = await playRound(60, 20)
    await pressButton('Right')
    expect(screen.getByLabelText(`Right player: ${listWorkouts(app)[0].gameResult.score} points, 20 jumps`)).toBeOnTheScreen()
  })

  it('saves nothing for Neither', async () => {
    const app = await playRound(60, 20)
    await pressButton('Neither')
    expect(listWorkouts(app)).toEqual([])
  })

  it('does not offer a side that made no jumps', async () => {
    await playRound(60, 0)
    expect(screen.getByRole('button', { name: 'Right' })).toBeDisabled()
  })

  it('asks again after a failed save', async () => {
    const app = await playRound(60, 20)
    jest.spyOn(app.services.storage, 'set').mockImplementationOnce(() => {
      throw new Error('storage is full')
    })
    await pressButton('Left')
    await pressButton('Left')
    expect(listWorkouts(app)).toMatchObject([{ jumps: 60 }])
  })

  it('asks before a back gesture drops the jumps', async () => {
    await playRound(60, 20)
    await act(async () => router.back())
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen()
  })

  it('records no winner for a round that is ended early', async () => {
    const app = await startRound()
    app.services.poseCamera.jump(20)
    await app.advanceClock(11_000)
    await pressButton('Pause')
    await pressButton('End')
    await pressButton('Left')
    expect(listWorkouts(app)).toMatchObject([{ jumps: 20, gameResult: { winner: null } }])
  })

  it('starts a rematch from zero', async () => {
    const app = await playRound(60, 20)
    await pressButton('Neither')
    await pressButton('Rematch')
    await app.advanceClock(START_DELAY_MS)
    expect(screen.getByLabelText('Left 0, right 0')).toBeOnTheScreen()
  })
})

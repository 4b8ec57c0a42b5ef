import { GAMES, SOLO_GAME_IDS } from '@/domain/game-catalogue'

import { captureScreen } from '../support/capture-screen'
import { expect, test } from '../support/fixtures'
import { advanceUntilVisible, grantPro, playToEndScreen, skipAhead, startJumping, startRound } from '../support/game-steps'
import { launchWithCamera } from '../support/workout-steps'

test('Games hub', async ({ app, page }) => {
  await app.launch()
  await app.openDrawerItem('Games')
  await captureScreen(app, 'games-hub-locked')
  await grantPro(app)
  await expect(page.getByTestId('game-lock')).toHaveCount(0)
  await captureScreen(app, 'games-hub-pro')
  await app.navigateTo('/games/unknown')
  await captureScreen(app, 'game-not-found')
})

for (const gameId of SOLO_GAME_IDS) {
  test(GAMES[gameId].name, async ({ app }) => {
    await launchWithCamera(app)
    await grantPro(app)
    await app.navigateTo(`/games/${gameId}`)
    await captureScreen(app, `game-${gameId}-intro`)
    await startRound(app)
    await startJumping(app, 130)
    await skipAhead(app, 41_000)
    await app.advanceClock(700)
    await captureScreen(app, `game-${gameId}-playing`)
    await playToEndScreen(app)
    await captureScreen(app, `game-${gameId}-end`)
  })
}

test('game shell states', async ({ app, page }) => {
  await launchWithCamera(app)
  await page.evaluate(() => window.skipline.services.poseCamera.setPosition('feetHidden'))
  await app.navigateTo('/games/chase')
  await app.pressButton('Play')
  await advanceUntilVisible(app, app.getText('Feet not visible'))
  await captureScreen(app, 'game-shell-framing')

  await page.evaluate(() => window.skipline.services.poseCamera.setPosition('fullBody'))
  await advanceUntilVisible(app, page.getByRole('timer'))
  await captureScreen(app, 'game-shell-countdown')

  await advanceUntilVisible(app, page.getByRole('button', { name: 'Pause' }))
  await page.evaluate(() => window.skipline.services.poseCamera.setPosition('outOfView'))
  await advanceUntilVisible(app, app.getText('Step back into view'))
  await captureScreen(app, 'game-shell-out-of-view')

  await app.pressButton('Pause')
  await captureScreen(app, 'game-shell-paused')

  await app.pressButton('End')
  await captureScreen(app, 'game-shell-nothing-to-save')
})

test('game lost', async ({ app, page }) => {
  await launchWithCamera(app)
  await app.navigateTo('/games/skyDefence')
  for (const jumpCount of [40, 20]) {
    await startRound(app)
    await page.evaluate(count => window.skipline.services.poseCamera.jump(count), jumpCount)
    await playToEndScreen(app)
    await captureScreen(app, `game-shell-lost-after-${jumpCount}`)
    await app.pressButton('Done')
    await app.navigateTo('/games/skyDefence')
  }
  await captureScreen(app, 'game-shell-intro-with-best')
})

test('game camera problems', async ({ app, page }) => {
  await launchWithCamera(app)
  await app.navigateTo('/games/brickBreaker')
  await startRound(app)
  await page.evaluate(() => window.skipline.services.poseCamera.fail('cameraUnavailable'))
  await advanceUntilVisible(app, app.getText('The camera stopped'))
  await captureScreen(app, 'game-shell-camera-failed')

  await app.pressButton('End round')
  await page.evaluate(() => window.skipline.services.poseCamera.setPermissionStatus('denied'))
  await app.pressButton('Play again')
  await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible()
  await captureScreen(app, 'game-shell-camera-denied')
})

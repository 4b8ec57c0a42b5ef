import { captureScreen } from '../support/capture-screen'
import { test } from '../support/fixtures'
import { advanceUntilVisible, skipAhead, startRound } from '../support/game-steps'
import { jumpAtPaces, openVersusGame } from '../support/versus-steps'
import { launchWithCamera } from '../support/workout-steps'

const captureLandscape = (app, name) => captureScreen(app, `versus-${name}`, { isLandscape: true })
const setRightPosition = (app, position) => app.page.evaluate(value => window.skipline.services.poseCamera.setPosition(value, 1), position)

test('versus chooser and set-up', async ({ app }) => {
  await launchWithCamera(app)
  await app.navigateTo('/versus')
  await captureScreen(app, 'versus-chooser')
  await openVersusGame(app, 'Aircraft Duel')
  await captureLandscape(app, 'how-to-play')

  await setRightPosition(app, 'outOfView')
  await app.pressButton('Play')
  await advanceUntilVisible(app, app.getText('Two players, please'))
  await captureLandscape(app, 'framing-one-player')
  await setRightPosition(app, 'feetHidden')
  await advanceUntilVisible(app, app.getText('Feet not visible'))
  await captureLandscape(app, 'framing-feet-hidden')
  await setRightPosition(app, 'fullBody')
  await advanceUntilVisible(app, app.page.getByRole('timer'))
  await captureLandscape(app, 'countdown')

  await app.page.evaluate(() => window.skipline.services.poseCamera.fail('cameraUnavailable'))
  await captureLandscape(app, 'camera-failed')
})

test('versus aircraft duel', async ({ app }) => {
  await launchWithCamera(app)
  await openVersusGame(app, 'Aircraft Duel')
  await startRound(app)
  await jumpAtPaces(app, 150, 110)
  await skipAhead(app, 19_000)
  await captureLandscape(app, 'aircraft-duel')

  await setRightPosition(app, 'outOfView')
  await skipAhead(app, 3500)
  await captureLandscape(app, 'player-missing')
  await setRightPosition(app, 'fullBody')
  await advanceUntilVisible(app, app.page.getByRole('button', { name: 'Pause' }))
  await app.pressButton('Pause')
  await captureLandscape(app, 'paused')
  await app.pressButton('End')
  await captureLandscape(app, 'ended-early')
})

test('versus balloon party', async ({ app }) => {
  await launchWithCamera(app)
  await openVersusGame(app, 'Balloon Party')
  await startRound(app)
  await jumpAtPaces(app, 110, 140)
  await skipAhead(app, 31_000)
  await captureLandscape(app, 'balloon-party')
  await skipAhead(app, 32_000)
  await advanceUntilVisible(app, app.page.getByRole('button', { name: 'Neither' }))
  await captureLandscape(app, 'result')
  await app.page.evaluate(() => window.skipline.router.back())
  await captureLandscape(app, 'leave-confirmation')
  await app.pressButton('Stay')
  await app.pressButton('Right')
  await captureLandscape(app, 'saved')
})

test('versus tie', async ({ app }) => {
  await launchWithCamera(app)
  await openVersusGame(app, 'Balloon Party')
  await startRound(app)
  await skipAhead(app, 62_000)
  await captureLandscape(app, 'tie-break')
  await skipAhead(app, 12_000)
  await advanceUntilVisible(app, app.page.getByRole('button', { name: 'Rematch' }))
  await captureLandscape(app, 'draw')
})

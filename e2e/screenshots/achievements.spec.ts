import { captureScreen } from '../support/capture-screen'
import { test } from '../support/fixtures'
import { seedHistory } from '../support/seed-steps'
import { launchWithCamera, performJumps, startFreeJump } from '../support/workout-steps'

test('achievements', async ({ app, page }) => {
  await app.launch()
  await app.pressButton('Achievements')
  await captureScreen(app, 'achievements-empty')

  await seedHistory(app, { workoutCount: 210, dayCount: 120 })
  await captureScreen(app, 'achievements')
  await app.pressButton(/^Ten thousand, unlocked/)
  await captureScreen(app, 'achievement-unlocked')
  await app.pressButton('Close')
  await app.pressButton(/^Millionaire, locked/)
  await captureScreen(app, 'achievement-locked')
  await app.pressButton('Close')
  await page.getByRole('button', { name: /^Full month/ }).scrollIntoViewIfNeeded()
  await captureScreen(app, 'achievements-scrolled')
})

test('new achievements on Summary', async ({ app }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await performJumps(app, 55)
  await app.pressButton('End')
  await app.getText('In rhythm').scrollIntoViewIfNeeded()
  await captureScreen(app, 'summary-achievements')
})

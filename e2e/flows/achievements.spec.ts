import { expect, test } from '../support/fixtures'
import { launchWithCamera, performJumps, saveWorkout, startFreeJump } from '../support/workout-steps'

test.beforeEach(async ({ app }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await performJumps(app, 20)
  await app.pressButton('End')
  await expect(app.getText('First jump')).toBeVisible()
})

test('Save unlocks the achievement that Summary showed, for good', async ({ app, page }) => {
  await saveWorkout(app)

  await app.relaunch('/achievements')

  await expect(page.getByRole('button', { name: /^First jump, unlocked/ })).toBeVisible()
})

test('Discard unlocks no achievement', async ({ app }) => {
  await app.pressButton('Discard')
  await app.pressButton('Discard workout')

  await app.pressButton('Achievements')

  await expect(app.getText(/^0 of \d+ unlocked$/)).toBeVisible()
})

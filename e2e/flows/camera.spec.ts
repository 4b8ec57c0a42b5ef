import { existsSync } from 'node:fs'
import path from 'node:path'

import { expect, test } from '../support/fixtures'
import { saveWorkout } from '../support/workout-steps'

const { CORPUS_DIRECTORY } = process.env
const VIDEO_PATH = CORPUS_DIRECTORY && path.join(CORPUS_DIRECTORY, 'videos', 'basic-bounce-3.mp4')
const EXPECTED_JUMP_COUNT = 26
/** Inference in the browser can be many times slower than real time. */
const VIDEO_TIMEOUT_MS = 480_000

// The corpus is not in the repository.
if (VIDEO_PATH && existsSync(VIDEO_PATH)) {
  test('counts a real video in Live Workout and saves it to History', async ({ app, page }) => {
    test.setTimeout(VIDEO_TIMEOUT_MS + test.info().timeout)
    await app.launch()
    await page.evaluate(() => window.skipline.services.poseCamera.setPermissionStatus('granted'))
    await page.getByTestId('control-panel-handle').dispatchEvent('click')
    const fileChooser = page.waitForEvent('filechooser')
    await page.getByText('Video file', { exact: true }).click()
    await (await fileChooser).setFiles(VIDEO_PATH)
    await app.pressButton('Close')

    await app.pressButton('Start Free Jump')
    await expect(page.getByTestId('camera-preview')).toHaveAttribute('data-has-ended', 'true', { timeout: VIDEO_TIMEOUT_MS })
    await app.pressButton('End')
    await saveWorkout(app)
    await app.openDrawerItem('History')

    const acceptedCounts = [-1, 0, 1].map(error => EXPECTED_JUMP_COUNT + error)
    await expect(page.getByRole('button', { name: new RegExp(`Free Jump.*\\b(${acceptedCounts.join('|')}) jumps`) })).toBeVisible()
  })
}

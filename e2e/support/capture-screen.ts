import type { PreviewApp } from './preview-app'

const PHONE_SIZES = [{ width: 320, height: 568 }, { width: 390, height: 844 }]
const COLOR_SCHEMES = ['dark', 'light'] as const
/** Longer than every entrance animation. */
const ENTRANCE_DURATION_MS = 900
const RELAYOUT_DURATION_MS = 300

/** Writes screenshots/<name>-<scheme>-<width>.png for both colour schemes and both phone sizes. */
export async function captureScreen({ page }: PreviewApp, name: string, { isLandscape = false } = {}): Promise<void> {
  await page.waitForTimeout(ENTRANCE_DURATION_MS)
  for (const { width, height } of PHONE_SIZES) {
    await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height })
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(RELAYOUT_DURATION_MS)
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${width}.png` })
    }
  }
}

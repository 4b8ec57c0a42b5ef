import type { PreviewApp } from './preview-app'

const LANDSCAPE_PHONE = { width: 844, height: 390 }

/** From anywhere, with the camera allowed, to the how-to-play screen. */
export async function openVersusGame(app: PreviewApp, gameName: string): Promise<void> {
  await app.navigateTo('/versus')
  await app.pressButton(new RegExp(`^${gameName}`))
  await app.page.setViewportSize(LANDSCAPE_PHONE)
}

export async function jumpAtPaces(app: PreviewApp, leftPacePerMin: number, rightPacePerMin: number): Promise<void> {
  await app.page.evaluate(([leftPace, rightPace]) => {
    window.skipline.services.poseCamera.jumpEndlessly({ pacePerMin: leftPace, playerIndex: 0 })
    window.skipline.services.poseCamera.jumpEndlessly({ pacePerMin: rightPace, playerIndex: 1 })
  }, [leftPacePerMin, rightPacePerMin])
}

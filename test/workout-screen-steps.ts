import { renderApp } from './render-app'

import type { StandInServices } from '@dev/stand-ins/stand-in-services'

const JUMP_PERIOD_MS = 500
const JUMP_OVERHEAD_MS = 1000

export function allowCamera({ services }: { services: StandInServices }): void {
  services.poseCamera.setPermissionStatus('granted')
}

/** Live Workout, one second after its camera has started. `query` holds the route's parameters. */
export async function renderLiveWorkout(query = 'source=frontCam', prepare = allowCamera) {
  const app = await renderApp({ url: `/workout/live?${query}`, prepare })
  await app.advanceClock(1000)
  return {
    ...app,
    async performJumps(jumpCount: number): Promise<void> {
      app.services.poseCamera.jump(jumpCount)
      await app.advanceClock(jumpCount * JUMP_PERIOD_MS + JUMP_OVERHEAD_MS)
    },
  }
}

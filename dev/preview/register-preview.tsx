import { registerApp } from '@/register-app'
import { createStandInServices } from '@dev/stand-ins/stand-in-services'

import { startClockDriver } from './clock-driver'
import { createCameraInputStore, createSwitchableCameraView } from './image-camera/camera-input'
import { PreviewPanel } from './preview-panel'

import type { BrowserStorage } from './browser-storage'

export function registerPreview(storage: BrowserStorage): void {
  const services = createStandInServices({ storage, wallTimeMs: Date.now() })
  const clockDriver = startClockDriver(services.clock)
  const cameraInput = createCameraInputStore()
  services.poseCamera.View = createSwitchableCameraView(services, clockDriver, cameraInput)
  registerApp(services, <PreviewPanel services={services} storage={storage} clockDriver={clockDriver} cameraInput={cameraInput} />)
}

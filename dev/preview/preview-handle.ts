import type { BrowserStorage } from './browser-storage'
import type { ClockDriver } from './clock-driver'
import type { CameraInputStore } from './image-camera/camera-input'
import type { AppStores } from '@/stores/app-stores'
import type { StandInServices } from '@dev/stand-ins/stand-in-services'
import type { ImperativeRouter } from 'expo-router'

/** `window.skipline`: what the control panel can do, for Playwright and the browser console. */
export interface PreviewHandle {
  services: StandInServices
  stores: AppStores
  storage: BrowserStorage
  clockDriver: ClockDriver
  cameraInput: CameraInputStore
  router: ImperativeRouter
}

declare global {
  interface Window {
    skipline: PreviewHandle
    /** Set by Playwright before the page loads, to point it at a throwaway server. */
    skiplineApiUrl?: string
  }
}

import { registerApp } from '@/register-app'
import { systemClock } from '@/services/clock/system-clock'
import { createNativeSoundPlayer } from '@/services/sound/native-sound-player'
import { nativeSpeech } from '@/services/speech/native-speech'
import { getDevApiUrl } from '@dev/stand-ins/stand-in-api-connection'
import { createStandInServices } from '@dev/stand-ins/stand-in-services'

import { startClockDriver } from './clock-driver'
import { downloadFileSharing } from './download-file-sharing'
import { createCameraInputStore, createSwitchableCameraView } from './image-camera/camera-input'
import { PreviewPanel } from './preview-panel'

import type { BrowserStorage } from './browser-storage'
import type { StoreAccountStorage } from '@test/fake-billing'

const storeAccountStorage: StoreAccountStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
}

export function registerPreview(storage: BrowserStorage): void {
  const apiUrl = window.skiplineApiUrl ?? getDevApiUrl(location.hostname)
  const services = createStandInServices({ storage, apiUrl, logPushCall: console.log, storeAccountStorage, wallTimeMs: Date.now() })
  // expo-audio and expo-speech also run in a browser. An automated one stays silent.
  if (!navigator.webdriver) {
    services.soundPlayer.connectOutput(createNativeSoundPlayer(systemClock))
    services.speech.connectOutput(nativeSpeech)
  }
  services.fileSharing.shareCsvFile = downloadFileSharing.shareCsvFile
  const clockDriver = startClockDriver(services.clock)
  const cameraInput = createCameraInputStore()
  services.poseCamera.View = createSwitchableCameraView(services, clockDriver, cameraInput)
  registerApp(services, <PreviewPanel services={services} storage={storage} clockDriver={clockDriver} cameraInput={cameraInput} />)
}

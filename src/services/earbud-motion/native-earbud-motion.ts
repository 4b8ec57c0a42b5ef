import { requireNativeModule } from 'expo'

import { createOffsetEstimator } from '@/services/clock/offset-estimator'

import { toEarbudStatus } from './earbud-motion'

import type { EarbudMotion } from './earbud-motion'
import type { MotionSample } from '@/counting/motion-detector'
import type { Clock } from '@/services/clock/clock'
import type { PermissionStatus } from '@/services/permission-status'

interface ModuleEvents {
  onStatusChange: () => void
  /** `timestampMs` is on the sensor's clock. */
  onSample: (sample: MotionSample) => void
}

/** The module in modules/skipline-earbud-motion. Listening to `onSample` starts the sensors. */
interface EarbudMotionModule {
  getPermissionStatus: () => PermissionStatus
  isConnected: () => boolean
  requestPermission: () => Promise<PermissionStatus>
  addListener: <Name extends keyof ModuleEvents>(eventName: Name, listener: ModuleEvents[Name]) => { remove: () => void }
}

/** iOS only. */
export function createNativeEarbudMotion(clock: Clock): EarbudMotion {
  const motionModule = requireNativeModule<EarbudMotionModule>('SkiplineEarbudMotion')
  return {
    getStatus: () => toEarbudStatus(motionModule.getPermissionStatus(), motionModule.isConnected()),
    requestPermission: () => motionModule.requestPermission(),
    subscribe(listener) {
      const subscription = motionModule.addListener('onStatusChange', listener)
      return () => subscription.remove()
    },
    subscribeToSamples(listener) {
      const estimateOffsetMs = createOffsetEstimator(clock)
      const subscription = motionModule.addListener('onSample', (sample) => {
        listener({ ...sample, timestampMs: sample.timestampMs + estimateOffsetMs(sample.timestampMs) })
      })
      return () => subscription.remove()
    },
  }
}

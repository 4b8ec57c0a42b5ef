import type { PhoneMotionSample } from '@/domain/session/phone-posture'

export const PHONE_MOTION_INTERVAL_MS = 33

export interface PhoneMotion {
  /** Runs the accelerometer until the returned function is called. */
  subscribe: (listener: (sample: PhoneMotionSample) => void) => () => void
}

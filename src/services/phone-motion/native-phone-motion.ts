import { Accelerometer } from 'expo-sensors'

import { PHONE_MOTION_INTERVAL_MS } from './phone-motion'

import type { PhoneMotion } from './phone-motion'

export const nativePhoneMotion: PhoneMotion = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(PHONE_MOTION_INTERVAL_MS)
    // timestamp is in seconds since boot. Only differences between samples are used.
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) => listener({ x, y, z, timestampMs: timestamp * 1000 }))
    return () => subscription.remove()
  },
}

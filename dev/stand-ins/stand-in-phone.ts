import { createStore } from 'zustand/vanilla'

import { PHONE_MOTION_INTERVAL_MS } from '@/services/phone-motion/phone-motion'

import type { AppActivity } from '@/services/app-activity/app-activity'
import type { Clock } from '@/services/clock/clock'
import type { KeepAwake } from '@/services/keep-awake/keep-awake'
import type { PhoneMotion } from '@/services/phone-motion/phone-motion'

export type PhonePlacement = 'propped' | 'tilted' | 'carried'

export interface StandInPhoneMotion extends PhoneMotion {
  getPlacement: () => PhonePlacement
  setPlacement: (placement: PhonePlacement) => void
}

export interface StandInKeepAwake extends KeepAwake {
  isActive: () => boolean
}

export interface StandInAppActivity extends AppActivity {
  setForeground: (isForeground: boolean) => void
}

const LEAN_RADIANS: Record<PhonePlacement, number> = { propped: 0.2, tilted: 1, carried: 0.6 }
const WALK_FREQUENCY_HZ = 2
const WALK_AMPLITUDE_G = 0.3

export function createStandInPhoneMotion(clock: Clock): StandInPhoneMotion {
  let placement: PhonePlacement = 'propped'
  return {
    getPlacement: () => placement,
    setPlacement(newPlacement) {
      placement = newPlacement
    },
    subscribe: listener => clock.startInterval(() => {
      const timestampMs = clock.getMonotonicMs()
      const bounceG = placement === 'carried' ? WALK_AMPLITUDE_G * Math.sin(2 * Math.PI * WALK_FREQUENCY_HZ * timestampMs / 1000) : 0
      listener({ timestampMs, x: 0, y: (1 + bounceG) * Math.cos(LEAN_RADIANS[placement]), z: (1 + bounceG) * Math.sin(LEAN_RADIANS[placement]) })
    }, PHONE_MOTION_INTERVAL_MS),
  }
}

export function createStandInKeepAwake(): StandInKeepAwake {
  const tags = new Set<string>()
  return {
    isActive: () => tags.size > 0,
    acquire(tag) {
      tags.add(tag)
      return () => tags.delete(tag)
    },
  }
}

export function createStandInAppActivity(): StandInAppActivity {
  const store = createStore<boolean>(() => true)
  return { isForeground: store.getState, subscribe: store.subscribe, setForeground: isForeground => store.setState(isForeground) }
}

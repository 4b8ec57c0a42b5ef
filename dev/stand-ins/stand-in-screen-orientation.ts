import type { ScreenOrientation } from '@/services/screen-orientation/screen-orientation'

export interface StandInScreenOrientation extends ScreenOrientation {
  getLock: () => 'portrait' | 'landscape'
}

/** It only records the lock. To see landscape in the preview, make the window wider than it is tall. */
export function createStandInScreenOrientation(): StandInScreenOrientation {
  let lock: 'portrait' | 'landscape' = 'portrait'
  return {
    getLock: () => lock,
    lockLandscape() {
      lock = 'landscape'
      return () => {
        lock = 'portrait'
      }
    },
  }
}

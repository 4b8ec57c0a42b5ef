import { lockAsync, OrientationLock } from 'expo-screen-orientation'

import type { ScreenOrientation } from './screen-orientation'

export const nativeScreenOrientation: ScreenOrientation = {
  lockLandscape() {
    void lockAsync(OrientationLock.LANDSCAPE)
    return () => void lockAsync(OrientationLock.PORTRAIT_UP)
  },
}

import { AppState } from 'react-native'

import type { AppActivity } from './app-activity'

export const nativeAppActivity: AppActivity = {
  // iOS reports `inactive` for a system alert or Control Centre, during which the camera keeps running.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener)
    return () => subscription.remove()
  },
}

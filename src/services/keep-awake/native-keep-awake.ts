import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import type { KeepAwake } from './keep-awake'

export const nativeKeepAwake: KeepAwake = {
  acquire(tag) {
    void activateKeepAwakeAsync(tag)
    return () => void deactivateKeepAwake(tag)
  },
}

import type { SystemSettings } from '@/services/system-settings/system-settings'

export interface StandInSystemSettings extends SystemSettings {
  getOpenCount: () => number
}

export function createStandInSystemSettings(): StandInSystemSettings {
  let openCount = 0
  return {
    getOpenCount: () => openCount,
    async openAppSettings() {
      openCount += 1
    },
  }
}

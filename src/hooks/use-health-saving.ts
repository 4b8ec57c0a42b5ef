import { useEffect, useState } from 'react'

import { useServices } from './use-app-context'
import { useProfile, useUpdateProfile } from './use-profile'

import type { HealthAccess } from '@/services/health-store/health-store'

export interface HealthSaving {
  isOn: boolean
  /** `undefined` until the health store has answered. */
  access: HealthAccess | undefined
  /** Turning it on asks for the permission. */
  setIsOn: (isOn: boolean) => void
}

export function useHealthSaving(): HealthSaving {
  const { healthStore, appActivity } = useServices()
  const { healthSaveOn } = useProfile()
  const updateProfile = useUpdateProfile()
  const [access, setAccess] = useState<HealthAccess>()

  // The user changes the permission outside the app.
  useEffect(() => {
    function refreshAccess(): void {
      healthStore.getAccess().then(setAccess, () => setAccess('unavailable'))
    }
    refreshAccess()
    return appActivity.subscribe(refreshAccess)
  }, [healthStore, appActivity])

  function setIsOn(isOn: boolean): void {
    if (updateProfile({ healthSaveOn: isOn }) && isOn) {
      setAccess(undefined)
      healthStore.requestAccess().then(setAccess, () => setAccess('unavailable'))
    }
  }

  return { isOn: healthSaveOn, access, setIsOn }
}

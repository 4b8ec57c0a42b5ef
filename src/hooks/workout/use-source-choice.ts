import { useEffect, useRef, useState } from 'react'

import { useIsForeground } from '@/hooks/use-is-foreground'

import type { SourceAccess, SourcePermission } from './use-source-access'
import type { JumpSource } from '@contracts/workout'

export interface SourceChoice {
  /** Requests the source's permission if it has not been granted. */
  chooseSource: (access: SourceAccess) => Promise<void>
  /** The permission whose refusal blocked the last choice. Granting it in Settings clears it. */
  deniedPermission: SourcePermission | null
  dismissDenial: () => void
}

async function obtainPermission(permission: SourceAccess['permission']): Promise<boolean> {
  return permission === null || await permission.getStatus() === 'granted' || await permission.request() === 'granted'
}

export function useSourceChoice(onChosen: (source: JumpSource) => void): SourceChoice {
  const [denied, setDenied] = useState<SourceAccess['permission']>(null)
  const isForeground = useIsForeground()
  const isChoosingRef = useRef(false)

  useEffect(() => {
    if (isForeground)
      void denied?.getStatus().then(status => status === 'granted' && setDenied(null))
  }, [denied, isForeground])

  return {
    deniedPermission: denied?.name ?? null,
    dismissDenial: () => setDenied(null),
    async chooseSource({ source, permission }) {
      // A second tap before the system's prompt appears would start a second workout.
      if (isChoosingRef.current)
        return
      isChoosingRef.current = true
      const isGranted = await obtainPermission(permission).finally(() => {
        isChoosingRef.current = false
      })
      if (isGranted)
        onChosen(source)
      else
        setDenied(permission)
    },
  }
}

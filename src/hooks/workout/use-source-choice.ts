import { useEffect, useState } from 'react'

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

export function useSourceChoice(onChosen: (source: JumpSource) => void): SourceChoice {
  const [denied, setDenied] = useState<SourceAccess['permission']>(null)
  const isForeground = useIsForeground()

  useEffect(() => {
    if (isForeground)
      void denied?.getStatus().then(status => status === 'granted' && setDenied(null))
  }, [denied, isForeground])

  return {
    deniedPermission: denied?.name ?? null,
    dismissDenial: () => setDenied(null),
    async chooseSource({ source, permission }) {
      if (permission === null || await permission.getStatus() === 'granted' || await permission.request() === 'granted')
        onChosen(source)
      else
        setDenied(permission)
    },
  }
}

import { PanelActions, PanelChoice } from './panel-controls'

import type { StandInServices } from '@dev/stand-ins/stand-in-services'
import type { ReactNode } from 'react'

const LOCK_DURATION_MS = 5000

export function PhoneSection({ services: { appActivity, clock, phoneMotion } }: { services: StandInServices }): ReactNode {
  function lockPhone(): void {
    appActivity.setForeground(false)
    clock.startTimeout(() => appActivity.setForeground(true), LOCK_DURATION_MS)
  }

  return (
    <>
      <PanelChoice
        title="Phone placement"
        options={{ Propped: 'propped', Tilted: 'tilted', Carried: 'carried' } as const}
        getValue={phoneMotion.getPlacement}
        setValue={phoneMotion.setPlacement}
      />
      <PanelActions title="App state" actions={{ 'Lock for 5 s': lockPhone }} />
    </>
  )
}

import { PanelChoice } from './panel-controls'

import type { FakeHealthStore } from '@dev/stand-ins/fake-health-store'
import type { ReactNode } from 'react'

const ACCESS_OPTIONS = { Granted: 'granted', Denied: 'denied', Unavailable: 'unavailable' } as const

export function HealthSection({ healthStore }: { healthStore: FakeHealthStore }): ReactNode {
  return (
    <>
      <PanelChoice title="Health permission" options={ACCESS_OPTIONS} getValue={healthStore.getAccessOutcome} setValue={healthStore.setAccessOutcome} />
      <PanelChoice title="Health writes" options={{ Succeed: false, Fail: true }} getValue={healthStore.getIsFailing} setValue={healthStore.setIsFailing} />
    </>
  )
}

import { PanelActions, PanelChoice } from './panel-controls'

import type { StandInServices } from '@dev/stand-ins/stand-in-services'
import type { SyntheticWearer } from '@dev/stand-ins/wearables/synthetic-motion'
import type { ReactNode } from 'react'

function createMotionActions({ jump, stand }: Pick<SyntheticWearer, 'jump' | 'stand'>): Record<string, () => void> {
  return { 'Jump 20': () => jump(20), 'Keep jumping': () => jump(Infinity), 'Jump fast': () => jump(Infinity, 180), 'Stand': stand }
}

export function WearablesSection({ services: { earbudMotion, watchConnection } }: { services: StandInServices }): ReactNode {
  return (
    <>
      <PanelChoice
        title="Earbuds"
        options={{ 'Connected': 'connected', 'Stalled': 'stalled', 'Disconnected': 'disconnected', 'As on Android': 'unsupported' } as const}
        getValue={earbudMotion.getConnection}
        setValue={earbudMotion.setConnection}
      />
      <PanelChoice
        title="Motion permission"
        options={{ 'Not asked': 'undetermined', 'Granted': 'granted', 'Denied': 'denied' } as const}
        getValue={earbudMotion.getPermissionStatus}
        setValue={earbudMotion.setPermissionStatus}
      />
      <PanelActions title="Earbud motion" actions={createMotionActions(earbudMotion)} />
      <PanelChoice
        title="Watch"
        options={{ 'In range': 'connected', 'Phone off or out of range': 'disconnected', 'As on Android': 'unsupported' } as const}
        getValue={watchConnection.getStatus}
        setValue={watchConnection.setStatus}
      />
      <PanelChoice
        title="Watch app"
        options={{ 'Ready': undefined, 'In its own workout': 'busy', 'Health denied': 'healthDenied' } as const}
        getValue={watchConnection.getRefusal}
        setValue={watchConnection.setRefusal}
      />
      <PanelActions title="Watch motion" actions={createMotionActions(watchConnection)} />
      <PanelActions
        title="On the watch"
        actions={{
          'Pause': () => watchConnection.pressButton('pause'),
          'Resume': () => watchConnection.pressButton('resume'),
          'End': () => watchConnection.pressButton('end'),
          'Record a Free Jump': () => watchConnection.recordSoloWorkout({ jumpCount: 240 }),
          'Record intervals': () => watchConnection.recordSoloWorkout({ jumpCount: 180, intervalConfig: { workSec: 20, restSec: 10, rounds: 3 } }),
        }}
      />
    </>
  )
}

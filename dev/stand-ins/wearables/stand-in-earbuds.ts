import { createStore } from 'zustand/vanilla'

import { toEarbudStatus } from '@/services/earbud-motion/earbud-motion'

import { createSyntheticWearer } from './synthetic-motion'

import type { SyntheticWearer } from './synthetic-motion'
import type { Clock } from '@/services/clock/clock'
import type { EarbudMotion } from '@/services/earbud-motion/earbud-motion'
import type { PermissionStatus } from '@/services/permission-status'

/** AirPods report at 25 Hz. */
const SAMPLE_INTERVAL_MS = 40

/** `stalled`: connected, but no samples arrive. `unsupported`: as on Android. */
export type EarbudConnection = 'connected' | 'stalled' | 'disconnected' | 'unsupported'

export interface StandInEarbuds extends EarbudMotion, Pick<SyntheticWearer, 'jump' | 'stand'> {
  getConnection: () => EarbudConnection
  setConnection: (connection: EarbudConnection) => void
  getPermissionStatus: () => PermissionStatus
  setPermissionStatus: (permission: PermissionStatus) => void
  /** The user's answer to the permission request. */
  setPermissionOutcome: (permissionOutcome: PermissionStatus) => void
}

interface EarbudState {
  connection: EarbudConnection
  permission: PermissionStatus
  permissionOutcome: PermissionStatus
}

export function createStandInEarbuds(clock: Clock): StandInEarbuds {
  const { getState, setState, subscribe } = createStore<EarbudState>(() => ({ connection: 'disconnected', permission: 'undetermined', permissionOutcome: 'granted' }))
  const { jump, stand, sampleMotion } = createSyntheticWearer()
  return {
    jump,
    stand,
    subscribe,
    getStatus() {
      const { connection, permission } = getState()
      return connection === 'unsupported' ? connection : toEarbudStatus(permission, connection !== 'disconnected')
    },
    async requestPermission() {
      if (getState().permission === 'undetermined')
        setState({ permission: getState().permissionOutcome })
      return getState().permission
    },
    subscribeToSamples: listener => clock.startInterval(() => {
      if (getState().connection === 'connected' && getState().permission === 'granted')
        listener(sampleMotion(clock.getMonotonicMs()))
    }, SAMPLE_INTERVAL_MS),
    getConnection: () => getState().connection,
    setConnection: connection => setState({ connection }),
    getPermissionStatus: () => getState().permission,
    setPermissionStatus: permission => setState({ permission }),
    setPermissionOutcome: permissionOutcome => setState({ permissionOutcome }),
  }
}

import { createStore } from 'zustand'

import { FRAMING_PRESETS } from '@dev/synthetic-jumper/projection'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'

import type { PermissionStatus } from '@/services/permission-status'
import type { CameraFailure } from '@/services/pose-camera/pose-camera'
import type { Activity } from '@dev/synthetic-jumper/activity'
import type { SyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import type { StoreApi } from 'zustand'

/** 0 is the only player, or the left one of two. */
export type PlayerIndex = 0 | 1
export type PlayerPosition = keyof typeof FRAMING_PRESETS | 'outOfView'

export interface StandInCameraState {
  permissionStatus: PermissionStatus
  /** The answer to the system prompt. */
  permissionOutcome: 'granted' | 'denied'
  frameRateFps: number
  positions: [PlayerPosition, PlayerPosition]
  /** Reported once, by the active view or by the next one. */
  pendingFailure: CameraFailure['reason'] | null
}

export interface JumpOptions {
  pacePerMin?: number
  playerIndex?: PlayerIndex
}

/** Movement advances only while a camera view is active and the clock runs. */
export interface CameraControls {
  store: StoreApi<StandInCameraState>
  jumpers: [SyntheticJumper, SyntheticJumper]
  /** Takes `jumpCount` × 60,000 ÷ `pacePerMin` (120 by default) + 500 ms. */
  jump: (jumpCount: number, options?: JumpOptions) => void
  jumpEndlessly: (options?: JumpOptions) => void
  perform: (activity: Activity, playerIndex?: PlayerIndex) => void
  stand: (playerIndex?: PlayerIndex) => void
  setPosition: (position: PlayerPosition, playerIndex?: PlayerIndex) => void
  setPermissionStatus: (status: PermissionStatus) => void
  setPermissionOutcome: (outcome: 'granted' | 'denied') => void
  setFrameRate: (frameRateFps: number) => void
  fail: (reason: CameraFailure['reason']) => void
}

/** The full body stands below Live Workout's count and above its buttons. */
const FRAMINGS = { ...FRAMING_PRESETS, fullBody: { floorY: 0.85, bodyHeight: 0.52 } }

export function createCameraControls(): CameraControls {
  const store = createStore<StandInCameraState>(() => ({
    permissionStatus: 'undetermined',
    permissionOutcome: 'granted',
    frameRateFps: 30,
    positions: ['fullBody', 'fullBody'],
    pendingFailure: null,
  }))
  const jumpers: CameraControls['jumpers'] = [
    createSyntheticJumper({ seed: 1, ...FRAMINGS.fullBody }),
    createSyntheticJumper({ seed: 2, ...FRAMINGS.fullBody }),
  ]

  function enqueueJumps(jumpCount: number, { pacePerMin, playerIndex = 0 }: JumpOptions = {}): void {
    jumpers[playerIndex].jump(jumpCount, pacePerMin)
  }

  return {
    store,
    jumpers,
    jump: enqueueJumps,
    jumpEndlessly: options => enqueueJumps(Infinity, options),
    perform: (activity, playerIndex = 0) => jumpers[playerIndex].perform(activity),
    stand: (playerIndex = 0) => jumpers[playerIndex].stand(),
    setPosition(position, playerIndex = 0) {
      jumpers[playerIndex].setInView(position !== 'outOfView')
      if (position !== 'outOfView')
        jumpers[playerIndex].setFraming(FRAMINGS[position])
      store.setState(({ positions }) => ({ positions: playerIndex === 0 ? [position, positions[1]] : [positions[0], position] }))
    },
    setPermissionStatus: permissionStatus => store.setState({ permissionStatus }),
    setPermissionOutcome: permissionOutcome => store.setState({ permissionOutcome }),
    setFrameRate: frameRateFps => store.setState({ frameRateFps }),
    fail: pendingFailure => store.setState({ pendingFailure }),
  }
}

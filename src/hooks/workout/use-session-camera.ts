import { useEffect, useRef, useState } from 'react'
import { useStore } from 'zustand'

import { isCameraSource } from '@/domain/session/workout-config'
import { useServices } from '@/hooks/use-app-context'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { usePoseValues } from '@/hooks/use-pose-values'

import type { PoseValues } from '@/hooks/use-pose-values'
import type { PermissionStatus } from '@/services/permission-status'
import type { CameraFacing, CameraFailure, CameraSample } from '@/services/pose-camera/pose-camera'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { JumpSource } from '@contracts/workout'

export type CameraProblem = CameraFailure['reason'] | 'permissionDenied'

export interface SessionCamera {
  /** `null` while the camera must not run: another source, no permission yet, or a problem. */
  facing: CameraFacing | null
  problem: CameraProblem | null
  /** No frame has arrived yet. Loading the model takes a few seconds. */
  isStarting: boolean
  poses: PoseValues['poses']
  handleSample: (sample: CameraSample) => void
  handleFailure: (failure: CameraFailure) => void
  retry: () => void
}

/** Asks once, and checks again on each return to the app, such as from Settings. `null` until known. */
function useCameraPermission(isNeeded: boolean): PermissionStatus | null {
  const { poseCamera } = useServices()
  const isForeground = useIsForeground()
  const [permission, setPermission] = useState<PermissionStatus | null>(null)
  const hasRequestedRef = useRef(false)

  useEffect(() => {
    if (!isNeeded || !isForeground)
      return
    void poseCamera.getPermissionStatus().then(async (status) => {
      const shouldRequest = status === 'undetermined' && !hasRequestedRef.current
      hasRequestedRef.current ||= shouldRequest
      setPermission(shouldRequest ? await poseCamera.requestPermission() : status)
    })
  }, [isForeground, isNeeded, poseCamera])

  return permission
}

/** Feeds `session` from the camera while its source is one. A failure pauses it and keeps its jumps. */
export function useSessionCamera(session: WorkoutSession): SessionCamera {
  const source = useStore(session, state => state.source)
  const usesCamera = isCameraSource(source)
  const permission = useCameraPermission(usesCamera)
  const { poses, updatePoses } = usePoseValues()
  const [failureReason, setFailureReason] = useState<CameraFailure['reason'] | null>(null)
  const [startedSource, setStartedSource] = useState<JumpSource | null>(null)

  // Resuming, by a retry or by a switch of source, remounts the camera.
  useEffect(() => session.subscribe(({ status }, previousState) => {
    if (previousState.status === 'paused' && status !== 'paused' && status !== 'finished')
      setFailureReason(null)
  }), [session])

  const isRefused = permission !== null && permission !== 'granted'
  const problem = isRefused ? 'permissionDenied' : failureReason
  const facing = source === 'rearCam' ? 'rear' : 'front'

  return {
    facing: usesCamera && permission === 'granted' && problem === null ? facing : null,
    problem: usesCamera ? problem : null,
    isStarting: usesCamera && startedSource !== source,
    poses,
    handleSample(sample) {
      if (startedSource !== source)
        setStartedSource(source)
      updatePoses(sample)
      session.handleCameraSample(sample)
    },
    handleFailure({ reason }) {
      session.pause('sourceLost')
      setFailureReason(reason)
      setStartedSource(null)
    },
    retry: session.resume,
  }
}

import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'

import { usePoseValues } from '@/hooks/use-pose-values'

import { SyntheticRoom } from './synthetic-room'
import { createSyntheticSampler } from './synthetic-sampler'

import type { CameraControls } from './camera-controls'
import type { Clock } from '@/services/clock/clock'
import type { CameraFailure, CameraSample, PoseCameraViewProps } from '@/services/pose-camera/pose-camera'

interface SyntheticCameraViewProps extends PoseCameraViewProps {
  clock: Clock
  controls: CameraControls
}

export function SyntheticCameraView({ clock, controls, playerCount, detectorMode, isActive, onSample, onFailure }: SyntheticCameraViewProps) {
  const frameRateFps = useStore(controls.store, state => state.frameRateFps)
  const pendingFailure = useStore(controls.store, state => state.pendingFailure)
  const { poses, updatePoses } = usePoseValues()

  const reportSample = useEffectEvent((sample: CameraSample) => {
    updatePoses(sample)
    onSample(sample)
  })
  const reportFailure = useEffectEvent((reason: CameraFailure['reason']) => {
    controls.store.setState({ pendingFailure: null })
    onFailure({ reason, cause: new Error(`The stand-in camera was told to fail with ${reason}`) })
  })

  useEffect(() => {
    if (!isActive)
      return
    const takeSample = createSyntheticSampler(controls.jumpers, { playerCount, detectorMode })
    return clock.startInterval(() => reportSample(takeSample(clock.getMonotonicMs())), 1000 / frameRateFps)
  }, [clock, controls, detectorMode, frameRateFps, isActive, playerCount])

  useEffect(() => {
    if (isActive && pendingFailure !== null)
      reportFailure(pendingFailure)
  }, [isActive, pendingFailure])

  return <SyntheticRoom poses={poses} playerCount={playerCount} />
}

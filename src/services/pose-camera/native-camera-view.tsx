import { useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { Camera, CommonResolutions, useFrameOutput } from 'react-native-vision-camera'

import { FrameBox } from './frame-box'
import { createFrameCallback } from './frame-callback'
import { createSampleTimeConverter } from './sample-time'

import type { PoseCameraViewProps } from './pose-camera'
import type { LoadPoseEngine } from './pose-engine'
import type { Clock } from '@/services/clock/clock'
import type { Frame } from 'react-native-vision-camera'

interface NativeCameraViewProps extends PoseCameraViewProps {
  clock: Clock
  loadEngine: LoadPoseEngine
}

const CONSTRAINTS = [{ fps: 30 }]

/** `undefined` until the model has loaded. Another camera, player count or mode gets a new pipeline. */
function useFrameCallback(props: NativeCameraViewProps): ((frame: Frame) => void) | undefined {
  const { clock, loadEngine, facing, playerCount, detectorMode } = props
  const [onFrame, setOnFrame] = useState<(frame: Frame) => void>()
  const reportSample = useEffectEvent(props.onSample)
  const reportFailure = useEffectEvent(props.onFailure)

  useEffect(() => {
    // The camera thread can deliver results after this effect has been cleaned up.
    let isCurrent = true
    const convertSampleTime = createSampleTimeConverter(clock)
    void loadEngine(playerCount).then((result) => {
      if (!isCurrent)
        return
      if ('failure' in result)
        return reportFailure(result.failure)
      const callback = createFrameCallback({
        engine: result.engine,
        platform: Platform.OS,
        playerCount,
        detectorMode,
        onSensorSample: sample => isCurrent && reportSample(convertSampleTime(sample)),
        onError: message => isCurrent && reportFailure({ reason: 'modelFailed', cause: new Error(message) }),
      })
      setOnFrame(() => callback)
    })
    return () => {
      isCurrent = false
    }
  }, [clock, detectorMode, facing, loadEngine, playerCount])

  return onFrame
}

/** Frames are dropped while the model is busy, which VisionCamera would otherwise log each time. */
function ignoreDroppedFrame(): void {}

export function NativeCameraView(props: NativeCameraViewProps) {
  const { facing, isActive, onFailure } = props
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: 'yuv',
    // The resizer mirrors along the buffer's x axis, which matches the preview's only in an upright buffer.
    enablePhysicalBufferRotation: true,
    onFrame: useFrameCallback(props),
    onFrameDropped: ignoreDroppedFrame,
  })
  return (
    <FrameBox>
      <Camera
        style={StyleSheet.absoluteFill}
        device={facing === 'front' ? 'front' : 'back'}
        isActive={isActive}
        outputs={[frameOutput]}
        constraints={CONSTRAINTS}
        mirrorMode={facing === 'front' ? 'on' : 'off'}
        orientationSource="interface"
        resizeMode="cover"
        // Android's default SurfaceView ignores the clipping and opacity of a rounded inset.
        implementationMode="compatible"
        onError={cause => onFailure({ reason: 'cameraUnavailable', cause })}
      />
    </FrameBox>
  )
}

import { useEffect, useEffectEvent, useRef } from 'react'

import { loadBrowserPoseModel } from './browser-pose-model'
import { filmImages } from './film-images'
import { openVideoFile, readVideoFile, readWebcam } from './image-sources'

import type { CameraFailure, CameraSample, PoseCameraViewProps } from '@/services/pose-camera/pose-camera'
import type { ClockDriver } from '@dev/preview/clock-driver'
import type { ManualClock } from '@test/manual-clock'

interface ImageCameraViewProps extends PoseCameraViewProps {
  /** `null` for the webcam. */
  videoUrl: string | null
  clock: ManualClock
  clockDriver: ClockDriver
}

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const

/** Shows the webcam or a video file. A video resumes where it was when the view becomes active again. */
export function ImageCameraView({ videoUrl, clock, clockDriver, facing, playerCount, detectorMode, isActive, onSample, onFailure }: ImageCameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const videoRef = useRef<HTMLVideoElement>(null)
  /** The previous run must have given the clock back before the next one takes it. */
  const previousRunRef = useRef<Promise<void>>(null)

  const showFrame = useEffectEvent((image: ImageData, sample: CameraSample) => {
    const canvas = Object.assign(canvasRef.current!, { width: image.width, height: image.height })
    canvas.getContext('2d')?.putImageData(image, 0, 0)
    onSample(sample)
  })
  const reportFailure = useEffectEvent(onFailure)

  useEffect(() => {
    if (!isActive)
      return
    const controller = new AbortController()
    const { signal } = controller
    let failureReason: CameraFailure['reason'] = 'modelFailed'

    async function processFrames(previousRun: Promise<void> | null): Promise<void> {
      await previousRun
      const runModel = await loadBrowserPoseModel()
      failureReason = 'cameraUnavailable'
      if (videoUrl !== null && videoRef.current === null)
        videoRef.current = await openVideoFile(videoUrl)
      const source = videoRef.current ? readVideoFile(videoRef.current, clock, clockDriver) : readWebcam()
      const isMirrored = videoUrl === null && facing === 'front'
      await filmImages({ source, runModel, clock, isMirrored, signal, playerCount, detectorMode, onFrame: showFrame })
      canvasRef.current?.setAttribute('data-has-ended', String(!signal.aborted))
    }

    previousRunRef.current = processFrames(previousRunRef.current).catch((cause) => {
      if (!signal.aborted)
        reportFailure({ reason: failureReason, cause })
    })
    return () => controller.abort()
  }, [clock, clockDriver, detectorMode, facing, isActive, playerCount, videoUrl])

  return <canvas ref={canvasRef} data-testid="camera-preview" aria-hidden style={CANVAS_STYLE} />
}

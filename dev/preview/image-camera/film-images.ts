import { createPosePipeline } from '@/counting/pose-pipeline'
import { processImage } from '@dev/pose-inference/process-image'

import type { ImageSource } from './image-sources'
import type { PosePipelineOptions } from '@/counting/pose-pipeline'
import type { Clock } from '@/services/clock/clock'
import type { CameraSample } from '@/services/pose-camera/pose-camera'
import type { RunPoseModel } from '@dev/pose-inference/process-image'

interface FilmOptions extends PosePipelineOptions {
  source: ImageSource
  runModel: RunPoseModel
  clock: Clock
  isMirrored: boolean
  signal: AbortSignal
  onFrame: (image: ImageData, sample: CameraSample) => void
}

const MAX_LONG_SIDE = 1280

function readImage(video: HTMLVideoElement, canvas: OffscreenCanvas, isMirrored: boolean): ImageData {
  const scale = Math.min(1, MAX_LONG_SIDE / Math.max(video.videoWidth, video.videoHeight))
  canvas.width = video.videoWidth * scale
  canvas.height = video.videoHeight * scale
  const context = canvas.getContext('2d', { willReadFrequently: true })!
  if (isMirrored)
    context.setTransform(-1, 0, 0, 1, canvas.width, 0)
  context.drawImage(video, 0, 0, canvas.width, canvas.height)
  return context.getImageData(0, 0, canvas.width, canvas.height)
}

/** Passes each frame of `source` through the real model, tracker and detector until `signal` aborts. */
export async function filmImages({ source, runModel, clock, isMirrored, signal, onFrame, ...pipelineOptions }: FilmOptions): Promise<void> {
  const pipeline = createPosePipeline(pipelineOptions)
  const canvas = new OffscreenCanvas(1, 1)
  for await (const video of source) {
    const timestampMs = clock.getMonotonicMs()
    const image = readImage(video, canvas, isMirrored)
    const players = await processImage(pipeline, { width: image.width, height: image.height, data: image.data, timestampMs }, runModel)
    if (signal.aborted)
      return
    onFrame(image, { timestampMs, players })
  }
}

import { scheduleOnRN } from 'react-native-worklets'

import { copyCrop, MODEL_INPUT_LENGTH } from '@/counting/pose-crop'
import { createPosePipeline, planCrops, stepPosePipeline } from '@/counting/pose-pipeline'

import type { CameraSample } from './pose-camera'
import type { Crop } from '@/counting/pose-crop'
import type { PoseModelOutput } from '@/counting/pose-decoder'
import type { PosePipeline, PosePipelineOptions } from '@/counting/pose-pipeline'
import type { TfliteModel } from 'react-native-fast-tflite'
import type { Frame } from 'react-native-vision-camera'
import type { Resizer } from 'react-native-vision-camera-resizer'

export interface PoseEngine {
  model: Pick<TfliteModel, 'runSync'>
  /** One resizer per entry of `RESIZE_SIZES`, keyed by that size. */
  resizers: Record<number, Pick<Resizer, 'resize'>>
}

export interface FrameCallbackOptions extends PosePipelineOptions {
  engine: PoseEngine
  platform: string
  /** Called on the JavaScript thread. The sample's times are still on the sensor's clock, in ms. */
  onSensorSample: (sample: CameraSample) => void
  /** Called on the JavaScript thread, once per run of `MAX_ERROR_COUNT` or more failed frames. */
  onError: (message: string) => void
}

interface FrameState {
  pipeline: PosePipeline
  modelInput: Float32Array<ArrayBuffer>
  consecutiveErrorCount: number
}

/** A frame or two can fail while the session stops or rotates. */
export const MAX_ERROR_COUNT = 5

/** The resizer's output is upright whatever the sensor's orientation. */
function getUprightAspectRatio({ width, height, orientation }: Frame): number {
  'worklet'
  return orientation === 'left' || orientation === 'right' ? height / width : width / height
}

function runModel(engine: PoseEngine, frame: Frame, crop: Crop, modelInput: FrameState['modelInput']): PoseModelOutput {
  'worklet'
  const resizedFrame = engine.resizers[crop.resizeSize].resize(frame)
  try {
    copyCrop(new Float32Array(resizedFrame.getPixelBuffer()), crop, modelInput)
  }
  finally {
    resizedFrame.dispose()
  }
  const outputs = engine.model.runSync([modelInput.buffer])
  // runSync reuses its output buffers, and the second player's run comes before decoding.
  return { landmarkValues: new Float32Array(outputs[0]).slice(), presence: new Float32Array(outputs[1])[0] }
}

function processFrame(engine: PoseEngine, state: FrameState, frame: Frame, timestampMs: number): CameraSample {
  'worklet'
  const outputs = planCrops(state.pipeline, getUprightAspectRatio(frame)).map(crop => runModel(engine, frame, crop, state.modelInput))
  return { timestampMs, players: stepPosePipeline(state.pipeline, outputs, timestampMs) }
}

/** Returns the `onFrame` worklet for VisionCamera. Each call starts a new pipeline. */
export function createFrameCallback(options: FrameCallbackOptions): (frame: Frame) => void {
  const { engine, platform, playerCount, detectorMode, onSensorSample, onError } = options
  // frame.timestamp is in seconds on iOS and nanoseconds on Android.
  const msPerTimestampUnit = platform === 'ios' ? 1e3 : 1e-6
  // The camera runtime gets its own copy of `session` and fills it on the first frame.
  const session: { state: FrameState | null } = { state: null }

  return (frame) => {
    'worklet'
    session.state ??= {
      pipeline: createPosePipeline({ playerCount, detectorMode }),
      modelInput: new Float32Array(MODEL_INPUT_LENGTH),
      consecutiveErrorCount: 0,
    }
    const { state } = session
    try {
      scheduleOnRN(onSensorSample, processFrame(engine, state, frame, frame.timestamp * msPerTimestampUnit))
      state.consecutiveErrorCount = 0
    }
    catch (error) {
      state.consecutiveErrorCount++
      if (state.consecutiveErrorCount === MAX_ERROR_COUNT)
        scheduleOnRN(onError, String(error))
    }
    finally {
      frame.dispose()
    }
  }
}

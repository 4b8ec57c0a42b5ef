import { Asset } from 'expo-asset'
import { Platform } from 'react-native'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import { createResizer, isResizerAvailable } from 'react-native-vision-camera-resizer'

import { MODEL_INPUT_LENGTH, RESIZE_SIZES } from '@/counting/pose-crop'

import { selectModel } from './model-selection'

import type { PoseEngine } from './frame-callback'
import type { MeasuredModel, ModelCandidate } from './model-selection'
import type { CameraFailure } from './pose-camera'
import type { PoseModelName } from '@/counting/pose-decoder'
import type { Clock } from '@/services/clock/clock'
import type { TfliteModel } from 'react-native-fast-tflite'
import type { Resizer } from 'react-native-vision-camera-resizer'

export type PoseEngineResult = { engine: PoseEngine } | { failure: CameraFailure }
export type LoadPoseEngine = (playerCount: number) => Promise<PoseEngineResult>

const MODEL_ASSETS: Record<PoseModelName, number> = {
  full: require('@mediapipe/pose/pose_landmark_full.tflite'),
  lite: require('@mediapipe/pose/pose_landmark_lite.tflite'),
}
/** The first runs of a model allocate memory and compile kernels, so the median is taken. */
const MEASURED_RUN_COUNT = 7

async function measureModel({ modelName, isAccelerated }: ModelCandidate, clock: Clock): Promise<MeasuredModel<TfliteModel>> {
  // fast-tflite cannot open a `require`d asset in an Android release build, but it can open a file.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[modelName]).downloadAsync()
  if (localUri === null)
    throw new Error(`The asset of the ${modelName} pose model has no localUri`)
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu'
  const model = await loadTensorflowModel({ url: localUri }, isAccelerated ? [delegate] : [])

  // `run` uses another thread, as the camera will. A delegate tied to its creating thread fails here.
  const input = new Float32Array(MODEL_INPUT_LENGTH)
  const durationsMs: number[] = []
  while (durationsMs.length < MEASURED_RUN_COUNT) {
    const startMs = clock.getMonotonicMs()
    await model.run([input.buffer])
    durationsMs.push(clock.getMonotonicMs() - startMs)
  }
  return { model, runDurationMs: durationsMs.sort((a, b) => a - b)[Math.floor(MEASURED_RUN_COUNT / 2)] }
}

function createSquareResizer(size: number): Promise<Resizer> {
  return createResizer({ width: size, height: size, scaleMode: 'contain', channelOrder: 'rgb', dataType: 'float32', pixelLayout: 'interleaved' })
}

/** Calls `load` once per key. A rejection is forgotten, so that a retry loads again. */
function cacheByKey<Key, Value>(load: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
  const promises = new Map<Key, Promise<Value>>()
  return (key) => {
    const promise = promises.get(key) ?? load(key)
    promises.set(key, promise)
    promise.catch(() => promises.delete(key))
    return promise
  }
}

/**
 * Models and resizers are kept until the app exits: the camera thread may still be using them when
 * a view unmounts, and destroying a GPU delegate crashes some Android drivers.
 */
export function createPoseEngineLoader(clock: Clock): LoadPoseEngine {
  const getResizer = cacheByKey(createSquareResizer)
  const getMeasuredModel = cacheByKey((candidate: ModelCandidate) => measureModel(candidate, clock))

  async function loadResizers(): Promise<PoseEngine['resizers']> {
    if (!isResizerAvailable())
      throw new Error('isResizerAvailable() is false: the device lacks the required Vulkan extensions')
    return Object.fromEntries(await Promise.all(RESIZE_SIZES.map(async size => [size, await getResizer(size)])))
  }

  return playerCount => loadResizers().then(
    resizers => selectModel(playerCount, getMeasuredModel).then(
      (model): PoseEngineResult => ({ engine: { model, resizers } }),
      (cause): PoseEngineResult => ({ failure: { reason: 'modelFailed', cause } }),
    ),
    (cause): PoseEngineResult => ({ failure: { reason: 'unsupportedDevice', cause } }),
  )
}

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core'
import { Asset } from 'expo-asset'

import { compilePoseModel } from '@dev/pose-inference/litert-model'

import type { RunPoseModel } from '@dev/pose-inference/process-image'

let loadedModel: RunPoseModel | undefined

/** Loads the full model on first use, from the same asset that the phone bundles. */
export async function loadBrowserPoseModel(): Promise<RunPoseModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/litert/'))
  loadedModel ??= await compilePoseModel(Asset.fromModule(require('@mediapipe/pose/pose_landmark_full.tflite')).uri)
  return loadedModel
}

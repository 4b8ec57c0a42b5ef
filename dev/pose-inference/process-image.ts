import { copyCrop, MODEL_INPUT_LENGTH } from '@/counting/pose-crop'
import { planCrops, stepPosePipeline } from '@/counting/pose-pipeline'

import { resizeFrame } from './resize-frame'

import type { RgbaImage } from './resize-frame'
import type { PoseModelOutput } from '@/counting/pose-decoder'
import type { PlayerSample, PosePipeline } from '@/counting/pose-pipeline'

export type RunPoseModel = (modelInput: Float32Array<ArrayBuffer>) => Promise<PoseModelOutput>

export interface TimedImage extends RgbaImage {
  timestampMs: number
}

/** The phone's frame callback for Node and the browser, where the model runs asynchronously. */
export async function processImage(pipeline: PosePipeline, image: TimedImage, runModel: RunPoseModel): Promise<PlayerSample[]> {
  const modelInput = new Float32Array(MODEL_INPUT_LENGTH)
  const outputs: PoseModelOutput[] = []
  for (const crop of planCrops(pipeline, image.width / image.height)) {
    copyCrop(resizeFrame(image, crop.resizeSize), crop, modelInput)
    outputs.push(await runModel(modelInput))
  }
  return stepPosePipeline(pipeline, outputs, image.timestampMs)
}

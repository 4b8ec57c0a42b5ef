import { loadAndCompile, Tensor } from '@litertjs/core'

import { CHANNEL_COUNT, MODEL_INPUT_SIZE } from '@/counting/pose-crop'

import type { RunPoseModel } from './process-image'

/** `source` is a `.tflite` file's bytes or URL. `loadLiteRt` must have resolved. */
export async function compilePoseModel(source: Uint8Array | string): Promise<RunPoseModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' })
  return async (modelInput) => {
    const inputTensor = new Tensor(modelInput, [1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, CHANNEL_COUNT])
    const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete())
    const output = {
      landmarkValues: Float32Array.from(outputTensors[0].toTypedArray()),
      presence: outputTensors[1].toTypedArray()[0],
    }
    outputTensors.forEach(tensor => tensor.delete())
    return output
  }
}

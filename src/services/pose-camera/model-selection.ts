import type { PoseModelName } from '@/counting/pose-decoder'

export interface ModelCandidate {
  modelName: PoseModelName
  /** Core ML on iOS and the GPU on Android, instead of the CPU. */
  isAccelerated: boolean
}

export interface MeasuredModel<Model> {
  model: Model
  runDurationMs: number
}

/**
 * In order of preference. The full model is the more accurate one. The CPU comes before a delegate
 * because a faulty delegate can crash the process, so one is loaded only when the CPU is too slow.
 */
export const MODEL_CANDIDATES: ModelCandidate[] = [
  { modelName: 'full', isAccelerated: false },
  { modelName: 'full', isAccelerated: true },
  { modelName: 'lite', isAccelerated: false },
  { modelName: 'lite', isAccelerated: true },
]

/** Model time per frame for all players. With the resize it gives about 25 fps. */
export const FRAME_BUDGET_MS = 33

/**
 * Returns the first candidate that fits `FRAME_BUDGET_MS`, or else the fastest. Candidates for which
 * `measureModel` rejects are skipped; when all are, this rejects with the first error as its cause.
 */
export async function selectModel<Model>(
  playerCount: number,
  measureModel: (candidate: ModelCandidate) => Promise<MeasuredModel<Model>>,
): Promise<Model> {
  const slowModels: MeasuredModel<Model>[] = []
  const errors: unknown[] = []
  for (const candidate of MODEL_CANDIDATES) {
    try {
      const measured = await measureModel(candidate)
      if (measured.runDurationMs * playerCount <= FRAME_BUDGET_MS)
        return measured.model
      slowModels.push(measured)
    }
    catch (error) {
      errors.push(error)
    }
  }
  if (slowModels.length === 0)
    throw new Error(`None of the ${MODEL_CANDIDATES.length} pose model candidates could be loaded and run`, { cause: errors[0] })
  return slowModels.sort((a, b) => a.runDurationMs - b.runDurationMs)[0].model
}

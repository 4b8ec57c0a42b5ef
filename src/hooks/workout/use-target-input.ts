import { useState } from 'react'

import { createIntegerInputSchema } from '@/domain/number-input'
import { TARGET_LIMITS } from '@/domain/session/workout-config'

import type { WorkoutTarget } from '@/domain/session/workout-config'

type TargetChoice = WorkoutTarget['unit'] | 'none'

const DEFAULT_TEXTS = { none: '', jumps: '500', minutes: '5' }

export interface TargetInput {
  unit: TargetChoice
  text: string
  /** Set while `text` is invalid. */
  error?: string
  target?: WorkoutTarget
  setUnit: (unit: TargetChoice) => void
  setText: (text: string) => void
}

/** Free Jump's optional target. Each unit keeps its own text. */
export function useTargetInput(initialTarget: WorkoutTarget | undefined): TargetInput {
  const [unit, setUnit] = useState<TargetChoice>(initialTarget?.unit ?? 'none')
  const [texts, setTexts] = useState(initialTarget ? { ...DEFAULT_TEXTS, [initialTarget.unit]: String(initialTarget.value) } : DEFAULT_TEXTS)
  const input = { unit, text: texts[unit], setUnit, setText: (text: string) => setTexts({ ...texts, [unit]: text }) }
  if (unit === 'none')
    return input
  const result = createIntegerInputSchema(TARGET_LIMITS[unit]).safeParse(texts[unit])
  return result.success ? { ...input, target: { unit, value: result.data } } : { ...input, error: result.error.issues[0].message }
}

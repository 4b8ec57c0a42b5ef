import { useEffect, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

const STEP_COUNT = 20
const STEP_INTERVAL_MS = 32

/** A whole number that eases from 0 to `target` once, then follows `target`. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion()
  const [stepIndex, setStepIndex] = useState(isMotionReduced ? STEP_COUNT : 0)

  useEffect(() => {
    if (stepIndex === STEP_COUNT)
      return
    const timerId = setTimeout(setStepIndex, STEP_INTERVAL_MS, stepIndex + 1)
    return () => clearTimeout(timerId)
  }, [stepIndex])

  return Math.round(target * (1 - (1 - stepIndex / STEP_COUNT) ** 3))
}

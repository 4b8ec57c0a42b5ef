import { getLocales } from 'expo-localization'
import { useEffect, useState } from 'react'
import { BackHandler } from 'react-native'

import { createWeightInputSchema } from '@/domain/weight'
import { saveOrNotify } from '@/stores/save-or-notify'

import { useStores } from './use-app-context'

import type { UnitSystem } from '@/domain/profile'
import type { JumpSource } from '@contracts/workout'

export const ONBOARDING_STEPS = ['welcome', 'body', 'source'] as const

export interface OnboardingAnswers {
  unitSystem: UnitSystem
  weightText: string
  defaultSource: JumpSource
}

export interface Onboarding {
  stepIndex: number
  answers: OnboardingAnswers
  /** `null` while the typed weight is blank or invalid. */
  weightKg: number | null
  weightError: string | undefined
  updateAnswers: (changes: Partial<OnboardingAnswers>) => void
  goToPreviousStep: () => void
  /** Validates the step. After the last one it saves the profile, which opens Home. */
  completeStep: () => void
}

function createInitialAnswers(): OnboardingAnswers {
  return { unitSystem: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric', weightText: '', defaultSource: 'frontCam' }
}

export function useOnboarding(): Onboarding {
  const { profile } = useStores()
  const [stepIndex, setStepIndex] = useState(0)
  const [answers, setAnswers] = useState(createInitialAnswers)
  const [isErrorVisible, setIsErrorVisible] = useState(false)
  const weight = createWeightInputSchema(answers.unitSystem).safeParse(answers.weightText)

  useEffect(() => {
    if (stepIndex === 0)
      return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1)
      return true
    })
    return () => subscription.remove()
  }, [stepIndex])

  function saveProfile(): void {
    saveOrNotify(() => profile.update({ unitSystem: answers.unitSystem, weightKg: weight.data, defaultSource: answers.defaultSource, hasCompletedOnboarding: true }))
  }

  function completeStep(): void {
    if (ONBOARDING_STEPS[stepIndex] === 'body' && !weight.success)
      setIsErrorVisible(true)
    else if (stepIndex < ONBOARDING_STEPS.length - 1)
      setStepIndex(stepIndex + 1)
    else
      saveProfile()
  }

  return {
    stepIndex,
    answers,
    weightKg: weight.data ?? null,
    weightError: isErrorVisible ? weight.error?.issues[0].message : undefined,
    updateAnswers: changes => setAnswers({ ...answers, ...changes }),
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
    completeStep,
  }
}

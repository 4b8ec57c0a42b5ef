import { useLocalSearchParams } from 'expo-router'

import { InvalidWorkoutLink } from '@/components/workout/invalid-workout-link'
import { SourcePicker } from '@/components/workout/setup/source-picker'
import { parseWorkoutParams } from '@/domain/session/workout-params'

import type { ReactNode } from 'react'

export default function SourcePickerScreen(): ReactNode {
  const config = parseWorkoutParams(useLocalSearchParams())
  return config === null ? <InvalidWorkoutLink /> : <SourcePicker config={config} />
}

import { useStore } from 'zustand'

import { IntervalForm } from '@/components/workout/setup/interval-form'
import { useStores } from '@/hooks/use-app-context'
import { useStartWorkout } from '@/hooks/workout/use-start-workout'

import type { IntervalConfig } from '@contracts/workout'
import type { ReactNode } from 'react'

export default function IntervalSetupScreen(): ReactNode {
  const { lastInterval } = useStores()
  const startWorkout = useStartWorkout()

  function startIntervals(intervalConfig: IntervalConfig): void {
    void startWorkout({ mode: 'interval', intervalConfig })
    lastInterval.update(intervalConfig)
  }

  return <IntervalForm initialConfig={useStore(lastInterval)} onStart={startIntervals} />
}

import { useAppContext } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { generateWorkouts } from '@dev/seed/generate-workouts'

import { PanelActions } from './panel-controls'

import type { ReactNode } from 'react'

export function SeedSection(): ReactNode {
  const { stores, resetAppData } = useAppContext()
  const today = useToday()

  // The `sync` origin keeps seeded workouts out of the health store and the leaderboards.
  function seedWorkouts(workoutCount: number, dayCount: number): void {
    stores.workouts.putRecords(generateWorkouts({ workoutCount, dayCount, today, seed: workoutCount }), 'sync')
  }

  return (
    <PanelActions
      title="Seed data"
      actions={{ 'A year of workouts': () => seedWorkouts(420, 365), '10,000 workouts': () => seedWorkouts(10_000, 5 * 365), 'Erase everything': resetAppData }}
    />
  )
}

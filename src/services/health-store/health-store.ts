import type { WorkoutData } from '@contracts/workout'

export type HealthAccess = 'granted' | 'denied' | 'unavailable'

export interface HealthStore {
  /** The platform's name for it, as users know it. */
  name: string
  /** Access that has not been asked for is `denied`. */
  getAccess: () => Promise<HealthAccess>
  requestAccess: () => Promise<HealthAccess>
  /** Opens the place where the user grants access, or installs the health store. */
  openSettings: () => Promise<void>
  /** Writing a workout twice leaves one copy. */
  write: (workout: WorkoutData) => Promise<void>
  /** Resolves also when there is no copy. */
  delete: (workoutId: string) => Promise<void>
}

import type { HealthAccess, HealthStore } from '@/services/health-store/health-store'

export interface FakeHealthStore extends HealthStore {
  getAccessOutcome: () => HealthAccess
  /** The user's answer to the permission request. It also changes access that was already given. */
  setAccessOutcome: (access: HealthAccess) => void
  getIsFailing: () => boolean
  setIsFailing: (isFailing: boolean) => void
  listWorkoutIds: () => string[]
}

export function createFakeHealthStore(): FakeHealthStore {
  const workoutIds = new Set<string>()
  let access: HealthAccess = 'granted'
  let isFailing = false

  function assertWritable(): void {
    if (isFailing || access !== 'granted')
      throw new Error(`the fake health store refused a change: isFailing is ${isFailing}, access is "${access}"`)
  }

  return {
    name: 'Apple Health',
    getAccess: async () => access,
    requestAccess: async () => access,
    openSettings: async () => console.log('HealthStore.openSettings'),
    async write(workout) {
      assertWritable()
      workoutIds.add(workout.id)
    },
    async delete(workoutId) {
      assertWritable()
      workoutIds.delete(workoutId)
    },
    getAccessOutcome: () => access,
    setAccessOutcome(outcome) {
      access = outcome
    },
    getIsFailing: () => isFailing,
    setIsFailing(value) {
      isFailing = value
    },
    listWorkoutIds: () => [...workoutIds],
  }
}

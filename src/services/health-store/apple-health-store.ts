import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit'
import { addSeconds } from 'date-fns'
import { openURL } from 'expo-linking'

import type { HealthAccess, HealthStore } from './health-store'

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier'
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned'
/** The value of HKMetadataKeyExternalUUID. The library copies a workout's metadata to its energy sample. */
const WORKOUT_ID_KEY = 'HKExternalUUID'

function isAuthorised(type: typeof WORKOUT_TYPE | typeof ENERGY_TYPE): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable())
    return 'unavailable'
  return isAuthorised(WORKOUT_TYPE) ? 'granted' : 'denied'
}

async function deleteWorkout(workoutId: string): Promise<void> {
  const filter = { metadata: { withMetadataKey: WORKOUT_ID_KEY, value: workoutId } }
  if (isAuthorised(ENERGY_TYPE))
    await deleteObjects(ENERGY_TYPE, filter)
  await deleteObjects(WORKOUT_TYPE, filter)
}

export const appleHealthStore: HealthStore = {
  name: 'Apple Health',
  getAccess,
  async requestAccess() {
    if (isHealthDataAvailable())
      await requestAuthorization({ toShare: [WORKOUT_TYPE, ENERGY_TYPE] })
    return getAccess()
  },
  async openSettings() {
    await openURL('x-apple-health://')
  },
  async write({ id, startedAt, durationSec, calories }) {
    const startDate = new Date(startedAt)
    const endDate = addSeconds(startDate, durationSec)
    // The user can allow workouts and refuse energy.
    const quantities = isAuthorised(ENERGY_TYPE) ? [{ quantityType: ENERGY_TYPE, quantity: calories, unit: 'kcal', startDate, endDate } as const] : []

    // Removes the copy that an interrupted attempt may have left.
    await deleteWorkout(id)
    await saveWorkoutSample(WorkoutActivityType.jumpRope, quantities, startDate, endDate, { energyBurned: calories }, { [WORKOUT_ID_KEY]: id })
  },
  delete: deleteWorkout,
}

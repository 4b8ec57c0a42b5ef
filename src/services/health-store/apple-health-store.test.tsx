import { authorizationStatusFor, deleteObjects, saveWorkoutSample } from '@kingstinct/react-native-healthkit'

import { createWorkoutFixture } from '@test/workout-fixture'

import { appleHealthStore } from './apple-health-store'

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  WorkoutActivityType: { jumpRope: 64 },
  isHealthDataAvailable: () => true,
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  saveWorkoutSample: jest.fn(),
}))

const workout = createWorkoutFixture({ startedAt: '2027-01-11T09:00:00+01:00', durationSec: 90, calories: 20 })

beforeEach(() => {
  jest.clearAllMocks()
  authorizationStatusFor.mockReturnValue(2)
})

describe('appleHealthStore', () => {
  it('saves a jump rope workout tagged with its id', async () => {
    await appleHealthStore.write(workout)

    expect(saveWorkoutSample).toHaveBeenCalledWith(
      64,
      [expect.objectContaining({ quantity: 20, unit: 'kcal' })],
      new Date('2027-01-11T08:00:00Z'),
      new Date('2027-01-11T08:01:30Z'),
      { energyBurned: 20 },
      { HKExternalUUID: workout.id },
    )
  })

  it('deletes an earlier copy before it saves', async () => {
    await appleHealthStore.write(workout)

    expect(deleteObjects).toHaveBeenLastCalledWith('HKWorkoutTypeIdentifier', { metadata: { withMetadataKey: 'HKExternalUUID', value: workout.id } })
    expect(deleteObjects.mock.invocationCallOrder.at(-1)).toBeLessThan(saveWorkoutSample.mock.invocationCallOrder[0])
  })

  it('omits the energy sample when only workouts are allowed', async () => {
    authorizationStatusFor.mockImplementation(type => type === 'HKWorkoutTypeIdentifier' ? 2 : 1)

    await appleHealthStore.write(workout)

    expect(saveWorkoutSample.mock.calls[0][1]).toEqual([])
  })
})

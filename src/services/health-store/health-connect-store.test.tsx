import { deleteRecordsByUuids, getGrantedPermissions, getSdkStatus, insertRecords } from 'react-native-health-connect'

import { createWorkoutFixture } from '@test/workout-fixture'

import { healthConnectStore } from './health-connect-store'

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  initialize: async () => true,
  getSdkStatus: jest.fn(),
  getGrantedPermissions: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
}))

const workout = createWorkoutFixture({ startedAt: '2027-01-11T09:00:00+01:00' })

beforeEach(() => {
  jest.clearAllMocks()
  getGrantedPermissions.mockResolvedValue(['ExerciseSession', 'ActiveCaloriesBurned'].map(recordType => ({ accessType: 'write', recordType })))
})

describe('healthConnectStore', () => {
  it('inserts the session and the calories in UTC under the workout id', async () => {
    await healthConnectStore.write(workout)

    const sharedFields = { startTime: '2027-01-11T08:00:00.000Z', metadata: { clientRecordId: workout.id } }
    expect(insertRecords.mock.calls.flat(2)).toMatchObject([
      { ...sharedFields, recordType: 'ExerciseSession', exerciseType: 36 },
      { ...sharedFields, recordType: 'ActiveCaloriesBurned' },
    ])
  })

  it('deletes both records by client id', async () => {
    await healthConnectStore.delete(workout.id)

    expect(deleteRecordsByUuids.mock.calls).toEqual([['ExerciseSession', [], [workout.id]], ['ActiveCaloriesBurned', [], [workout.id]]])
  })

  it('is unavailable without the Health Connect provider', async () => {
    getSdkStatus.mockResolvedValue(1)

    expect(await healthConnectStore.getAccess()).toBe('unavailable')
  })
})

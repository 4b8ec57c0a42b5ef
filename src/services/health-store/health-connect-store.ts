import { addSeconds } from 'date-fns'
import { openURL } from 'expo-linking'
import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect'

import { formatQuantity } from '@/domain/format'

import type { HealthAccess, HealthStore } from './health-store'

const RECORD_TYPES = ['ExerciseSession', 'ActiveCaloriesBurned'] as const
const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata'

async function isAvailable(): Promise<boolean> {
  return await getSdkStatus() === SdkAvailabilityStatus.SDK_AVAILABLE && initialize()
}

/** The user can allow sessions and refuse calories. */
async function listWritableRecordTypes(): Promise<typeof RECORD_TYPES[number][]> {
  const permissions = await getGrantedPermissions()
  return RECORD_TYPES.filter(recordType => permissions.some(permission => permission.accessType === 'write' && permission.recordType === recordType))
}

async function getAccess(): Promise<HealthAccess> {
  if (!await isAvailable())
    return 'unavailable'
  return (await listWritableRecordTypes()).includes('ExerciseSession') ? 'granted' : 'denied'
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  getAccess,
  async requestAccess() {
    if (await isAvailable())
      await requestPermission(RECORD_TYPES.map(recordType => ({ accessType: 'write', recordType })))
    return getAccess()
  },
  async openSettings() {
    if (await isAvailable())
      openHealthConnectSettings()
    else
      await openURL(PLAY_STORE_URL)
  },
  async write({ id, startedAt, durationSec, calories, jumps }) {
    const record = {
      startTime: new Date(startedAt).toISOString(),
      endTime: addSeconds(new Date(startedAt), durationSec).toISOString(),
      // A second insert with the same clientRecordId replaces the first.
      metadata: { clientRecordId: id, recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED },
    }
    // Health Connect has no jump-rope session type.
    const exerciseType = ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING
    await insertRecords([{ ...record, recordType: 'ExerciseSession', exerciseType, title: 'Jump rope', notes: formatQuantity(jumps, 'jump') }])
    if ((await listWritableRecordTypes()).includes('ActiveCaloriesBurned'))
      await insertRecords([{ ...record, recordType: 'ActiveCaloriesBurned', energy: { value: calories, unit: 'kilocalories' } }])
  },
  async delete(workoutId) {
    for (const recordType of await listWritableRecordTypes())
      await deleteRecordsByUuids(recordType, [], [workoutId])
  },
}

import { startOutboxWorker } from './outbox-worker'

import type { AppContext } from './app-context'
import type { ChangeOrigin, WorkoutChange } from '@/stores/workouts/workout-store'

/** An item names a workout. Delivering it makes the health store agree with that workout's current state. */
const HEALTH_QUEUE = { accountId: null, kind: 'health' }

function needsHealthUpdate({ stores }: AppContext, { record, previousRecord }: WorkoutChange, origin: ChangeOrigin): boolean {
  if (!record.deleted)
    return origin === 'device' && previousRecord === undefined && stores.profile.getState().healthSaveOn

  const wasWritten = previousRecord?.deleted === false && previousRecord.healthSynced
  // A queued write may be in flight, or may have succeeded just before the app was killed.
  return wasWritten || stores.outbox.findItem({ ...HEALTH_QUEUE, subjectId: record.id }) !== undefined
}

async function updateHealthCopy({ services: { healthStore }, stores }: AppContext, workoutId: string): Promise<void> {
  const access = await healthStore.getAccess()
  const workout = stores.workouts.getState().getWorkout(workoutId)

  if (workout === undefined) {
    if (access !== 'granted')
      throw new Error(`deleting workout ${workoutId} from the health store needs access "granted", received "${access}"`)
    await healthStore.delete(workoutId)
  }
  else if (access === 'granted' && stores.profile.getState().healthSaveOn) {
    await healthStore.write(workout)
    stores.workouts.updateDeviceState([workoutId], { healthSynced: true })
  }
}

/** Writes this device's new workouts to the health store, and removes the copies of deleted ones. */
export function startHealthSync(context: AppContext): () => void {
  const { outbox, workouts } = context.stores
  const stopWorker = startOutboxWorker(context, { ...HEALTH_QUEUE, deliver: item => updateHealthCopy(context, item.subjectId) })
  const unsubscribe = workouts.subscribeToChanges((changes, origin) => {
    for (const change of changes.filter(candidate => needsHealthUpdate(context, candidate, origin)))
      outbox.enqueue({ ...HEALTH_QUEUE, subjectId: change.record.id })
  })

  return () => {
    stopWorker()
    unsubscribe()
  }
}

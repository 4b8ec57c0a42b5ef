import { toLocalDate } from '@/domain/local-date'
import { generateWorkouts } from '@dev/seed/generate-workouts'

import type { PreviewApp } from './preview-app'
import type { Workout } from '@/domain/workout'

export async function storeWorkouts(app: PreviewApp, workouts: Workout[]): Promise<void> {
  await app.page.evaluate(records => window.skipline.stores.workouts.putRecords(records, 'sync'), workouts)
}

/** Stores a generated history that ends today. */
export async function seedHistory(app: PreviewApp, { workoutCount = 560, dayCount = 400 } = {}): Promise<void> {
  await storeWorkouts(app, generateWorkouts({ workoutCount, dayCount, today: toLocalDate(Date.now()) }))
}

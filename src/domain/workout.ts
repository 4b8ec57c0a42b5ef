import { z } from 'zod'

import { workoutDataSchema, workoutTombstoneSchema } from '@contracts/workout'

const cloudStateSchema = z.enum(['local', 'pending', 'synced'])

/** `healthSynced` and `cloudState` describe this device and do not sync. */
export const workoutSchema = workoutDataSchema.extend({
  healthSynced: z.boolean(),
  cloudState: cloudStateSchema,
})

export const deletedWorkoutSchema = workoutTombstoneSchema.extend({
  cloudState: cloudStateSchema,
})

export type Workout = z.infer<typeof workoutSchema>
export type DeletedWorkout = z.infer<typeof deletedWorkoutSchema>

/** An `updatedAt` later than `previousUpdatedAt`, even when the device clock is behind it. */
export function computeNextUpdatedAt(previousUpdatedAt: string, wallTimeMs: number): string {
  return new Date(Math.max(wallTimeMs, Date.parse(previousUpdatedAt) + 1)).toISOString()
}

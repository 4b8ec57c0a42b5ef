import { MAX_JUMPS_PER_MINUTE } from '@contracts/workout'

import { watchReportSchema } from './watch-messages'

import type { WatchReport } from './watch-messages'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { WorkoutRecording } from '@/domain/session/workout-recording'

/** A finished workout, with every jump that the watch counted. */
const handoffSchema = watchReportSchema
  .refine(report => report.status === 'ended' || report.status === 'completed', 'status must be "ended" or "completed"')
  .refine(report => report.firstJumpIndex + report.jumpTimesMs.length === report.jumpCount, 'jumpTimesMs must end at jumpCount')
  .refine(report => report.jumpCount - 1 <= MAX_JUMPS_PER_MINUTE * report.elapsedMs / 60_000, `jumpCount must not exceed ${MAX_JUMPS_PER_MINUTE} per minute`)

/** Returns `null` for text that is not a valid handoff of `workoutId`. */
export function parseHandoff(workoutId: string, json: string): WatchReport | null {
  try {
    const report = handoffSchema.parse(JSON.parse(json))
    return report.workoutId === workoutId ? report : null
  }
  catch {
    return null
  }
}

/** What the phone knows of a workout that it started. */
export interface LinkedOrigin {
  config: WorkoutConfig
  /** Includes any jumps that another source counted before the switch to the watch. */
  jumpTimesMs: number[]
}

/** Returns `null` for a workout that ended before its clock started. */
export function createHandoffRecording(report: WatchReport, origin?: LinkedOrigin): WorkoutRecording | null {
  const { intervalConfig, startedAt, elapsedMs, pauses } = report
  if (startedAt === undefined)
    return null
  return {
    config: origin?.config ?? (intervalConfig ? { mode: 'interval', intervalConfig } : { mode: 'free' }),
    source: 'watch',
    startedAt,
    elapsedMs,
    pauses,
    jumpTimesMs: [...origin?.jumpTimesMs.slice(0, report.firstJumpIndex) ?? [], ...report.jumpTimesMs],
  }
}

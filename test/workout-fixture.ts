import type { Workout } from '@/domain/workout'

let fixtureCount = 0

/** A one-minute Free Jump with a unique id. `startedAt` defaults to 09:00 UTC on `localDate`. */
export function createWorkoutFixture(overrides: Partial<Workout> = {}): Workout {
  fixtureCount += 1
  const { localDate = '2027-01-11', jumps = 120 } = overrides
  return {
    id: `00000000-0000-4000-8000-${String(fixtureCount).padStart(12, '0')}`,
    mode: 'free',
    source: 'frontCam',
    startedAt: `${localDate}T09:00:00Z`,
    localDate,
    durationSec: 60,
    activeSec: 60,
    jumps,
    bestStreak: jumps,
    avgPace: 120,
    calories: 13.8,
    isCalorieEstimate: true,
    speedScore: Math.min(jumps, 120),
    paceSeries: Array.from<number>({ length: 12 }).fill(120),
    streakLengths: [jumps],
    intervalConfig: null,
    skillId: null,
    gameId: null,
    gameResult: null,
    planId: null,
    updatedAt: `${localDate}T09:01:00.000Z`,
    deleted: false,
    healthSynced: false,
    cloudState: 'local',
    ...overrides,
  }
}

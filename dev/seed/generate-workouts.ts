import { formatISO, parseISO, subDays } from 'date-fns'

import { buildWorkout } from '@/domain/session/workout-recording'
import { SKILLS } from '@/domain/skill-catalogue'
import { createRandom, sampleChance, sampleInteger, sampleItem, sampleRange } from '@/games/random'

import type { LocalDate } from '@/domain/local-date'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { Workout } from '@/domain/workout'
import type { Random } from '@/games/random'

export interface SeedOptions {
  workoutCount: number
  /** The workouts are spread over this many days, ending with `today`. */
  dayCount: number
  today: LocalDate
  seed?: number
}

const FREE_GAME_IDS = ['chase', 'brickBreaker', 'skyDefence']
const TRIP_PROBABILITY = 1 / 150

function sampleId(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => sampleInteger(random, 0, 15).toString(16))
}

function sampleConfig(random: Random): WorkoutConfig {
  return sampleItem<WorkoutConfig>(random, [
    { mode: 'free' },
    { mode: 'free' },
    { mode: 'interval', intervalConfig: { workSec: 30, restSec: 15, rounds: 6 } },
    { mode: 'skill', skillId: sampleItem(random, SKILLS.slice(0, 4)).id },
    { mode: 'game', gameId: sampleItem(random, FREE_GAME_IDS) },
  ])
}

/** Streaks at a drifting pace, with a break after each trip. */
function sampleJumpTimesMs(random: Random, durationMs: number): number[] {
  const jumpTimesMs: number[] = []
  const basePeriodMs = sampleRange(random, 390, 520)
  for (let timeMs = 0; timeMs < durationMs;) {
    const streakLength = Math.ceil(-Math.log(1 - sampleRange(random, 0, 1)) / TRIP_PROBABILITY) + 20
    for (let jumpIndex = 0; jumpIndex < streakLength && timeMs < durationMs; jumpIndex++) {
      jumpTimesMs.push(timeMs)
      timeMs += basePeriodMs * (1 + 0.06 * Math.sin(timeMs / 17_000))
    }
    timeMs += sampleRange(random, 2500, 6000)
  }
  return jumpTimesMs
}

function sampleWorkout(random: Random, day: Date): Workout {
  const id = sampleId(random)
  const config = sampleConfig(random)
  const startMs = day.getTime() + sampleInteger(random, 6 * 60, 21 * 60) * 60_000
  const elapsedMs = config.mode === 'interval' ? 270_000 : sampleInteger(random, 60, config.mode === 'game' ? 150 : 420) * 1000
  const gameResult = config.mode === 'game'
    ? { id: sampleId(random), gameId: config.gameId, workoutId: id, score: sampleInteger(random, 50, 480) * 10, players: 1 as const, winner: null }
    : undefined
  const source = config.mode === 'game' || sampleChance(random, 0.8) ? 'frontCam' : 'watch'

  return buildWorkout(
    { config, source, startedAt: formatISO(startMs), elapsedMs, jumpTimesMs: sampleJumpTimesMs(random, elapsedMs), pauses: [] },
    { id, weightKg: 68, planId: null, wallTimeMs: startMs + elapsedMs, gameResult },
  )
}

/** A plausible history, built by the app's own engine. The first workout is on `today`. */
export function generateWorkouts({ workoutCount, dayCount, today, seed = 1 }: SeedOptions): Workout[] {
  const random = createRandom(seed)
  return Array.from({ length: workoutCount }, (_, workoutIndex) => {
    // The exponent makes recent days busier, as for someone who has built a habit.
    const daysAgo = workoutIndex === 0 ? 0 : Math.floor(dayCount * sampleRange(random, 0, 1) ** 1.15)
    return sampleWorkout(random, subDays(parseISO(today), daysAgo))
  })
}

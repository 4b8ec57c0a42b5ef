import { createRandom, sampleRange } from '@/games/random'
import { BEATS_PER_BAR } from '@/games/rhythm/rhythm-tracks'

import { combinePlayers, createSteadyPlayer, DETECTOR_LATENCY_MS } from './simulated-player'

import type { SimulatedPlayer, SteadyPlayerOptions } from './simulated-player'
import type { LaunchState } from '@/games/launch/launch-simulation'
import type { RhythmState } from '@/games/rhythm/rhythm-simulation'
import type { GameState } from '@/games/simulation'

/** Jumps at the ascending apex times that `planJumps` derives from the first state. */
export function createScriptedPlayer<State extends GameState>(
  planJumps: (state: State) => number[],
  { latencyMs = DETECTOR_LATENCY_MS, playerIndex = 0 }: { latencyMs?: number, playerIndex?: 0 | 1 } = {},
): SimulatedPlayer<State> {
  let pendingTimesMs: number[] | undefined
  return (state) => {
    pendingTimesMs ??= planJumps(state)
    return pendingTimesMs[0] + latencyMs <= state.timeMs ? [{ timeMs: pendingTimesMs.shift()!, playerIndex }] : []
  }
}

export interface RhythmPlayerOptions {
  seed: number
  /** Each apex is off by up to this much. */
  maxErrorMs: number
  /** From the beat to the apex. By default the player lands on the beat. */
  offsetMs?: number
  latencyMs?: number
}

/** Jumps on each beat of the count-in and on each note. */
export function createRhythmPlayer({ seed, maxErrorMs, offsetMs = -140, latencyMs }: RhythmPlayerOptions): SimulatedPlayer<RhythmState> {
  const random = createRandom(seed)
  return createScriptedPlayer<RhythmState>(({ barKinds, beatDurationMs, notes }) => {
    const countInTimesMs = barKinds.flatMap((kind, barIndex) => kind === 'countIn'
      ? Array.from({ length: BEATS_PER_BAR }, (_, beatIndex) => (barIndex * BEATS_PER_BAR + beatIndex) * beatDurationMs)
      : [])
    return [...countInTimesMs, ...notes.map(note => note.timeMs)].map(timeMs => timeMs + offsetMs + sampleRange(random, -maxErrorMs, maxErrorMs))
  }, { latencyMs })
}

/** Fuels at a steady pace, holds still in each coast and starts each burn `ignitionErrorMs` after its time. */
export function createLaunchPlayer(jumpsPerMinute: number, ignitionErrorMs = 0): SimulatedPlayer<LaunchState> {
  const listJumpTimesMs = (startMs: number, endMs: number) =>
    Array.from({ length: Math.ceil((endMs - startMs) * jumpsPerMinute / 60_000) }, (_, index) => startMs + index * 60_000 / jumpsPerMinute)
  return createScriptedPlayer<LaunchState>(({ stages }) => [
    ...listJumpTimesMs(500, 20_000),
    ...stages.flatMap(stage => listJumpTimesMs(stage.burnStartMs + ignitionErrorMs, stage.burnEndMs)),
  ])
}

export function createVersusPlayers(left: SteadyPlayerOptions, right: SteadyPlayerOptions): SimulatedPlayer {
  return combinePlayers(createSteadyPlayer({ ...left, playerIndex: 0 }), createSteadyPlayer({ ...right, playerIndex: 1 }))
}

import fc from 'fast-check'

import { createGameRunner } from '@/games/game-runner'

import { createSteadyPlayer, playRound, playUntil } from './simulated-player'

import type { GameSimulation, GameState } from '@/games/simulation'

export const BALANCE_SEEDS = [1, 2, 3, 4, 5]
const MIN_BEGINNER_ROUND_MS = 45_000
const BEGINNER_TRIP_PROBABILITY = 0.04

/** The balance rules of a game in which a faster player is a better one. */
export function describePaceBalance<State extends GameState>(simulation: GameSimulation<State>): void {
  describe.each(BALANCE_SEEDS)('balance with seed %i', (seed) => {
    const playAtPace = (jumpsPerMinute: number, tripProbability = 0) =>
      playRound(simulation, createSteadyPlayer({ jumpsPerMinute, seed, tripProbability }), seed)

    it('lasts at least 45 s for a beginner at 80 jumps a minute who trips', () => {
      expect(playAtPace(80, BEGINNER_TRIP_PROBABILITY).timeMs).toBeGreaterThanOrEqual(MIN_BEGINNER_ROUND_MS)
    })

    it('scores more at 120 than at 80 jumps a minute, and more again at 160', () => {
      const [slowScore, mediumScore, fastScore] = [80, 120, 160].map(pace => playAtPace(pace).score)
      expect(slowScore).toBeGreaterThan(0)
      expect(mediumScore).toBeGreaterThan(slowScore)
      expect(fastScore).toBeGreaterThan(mediumScore)
    })

    it('scores nothing for standing still', () => {
      expect(playAtPace(0).score).toBe(0)
    })

    it.each([0, 80, 120, 160, 240])('ends within five minutes at %i jumps a minute', (pace) => {
      expect(playAtPace(pace).isOver).toBe(true)
    })
  })
}

/** The properties that every simulation has, for any seed and pace. */
export function describeSimulationProperties<State extends GameState>(simulation: GameSimulation<State>): void {
  const roundArbitrary = fc.record({ seed: fc.integer(), jumpsPerMinute: fc.integer({ min: 0, max: 300 }) })
  const parameters = { seed: 1, numRuns: 10 }

  function playOpening({ seed, jumpsPerMinute }: { seed: number, jumpsPerMinute: number }): State {
    const runner = createGameRunner(simulation, seed)
    playUntil(runner, createSteadyPlayer({ jumpsPerMinute, seed, tripProbability: 0.05 }), 40_000)
    return runner.state
  }

  it('reaches the same state from the same seed and jumps', () => {
    fc.assert(fc.property(roundArbitrary, (round) => {
      expect(playOpening(round)).toEqual(playOpening(round))
    }), parameters)
  })

  it('keeps the score a non-negative integer', () => {
    fc.assert(fc.property(roundArbitrary, (round) => {
      const { score } = playOpening(round)
      return Number.isInteger(score) && score >= 0
    }), parameters)
  })
}

import fc from 'fast-check'

import { combinePlayers, playRound } from '@test/games/simulated-player'
import { BALANCE_SEEDS, describeSimulationProperties } from '@test/games/simulation-suites'
import { createScriptedPlayer, createVersusPlayers } from '@test/games/timed-players'

import { aircraftDuelSimulation, DUEL_DURATION_MS } from './aircraft-duel-simulation'
import { balloonPartySimulation, PARTY_DURATION_MS } from './balloon-party-simulation'
import { TIE_BREAK_DURATION_MS } from './versus-match'

describe.each([
  { name: 'aircraft duel', simulation: aircraftDuelSimulation, durationMs: DUEL_DURATION_MS },
  { name: 'balloon party', simulation: balloonPartySimulation, durationMs: PARTY_DURATION_MS },
])('$name', ({ simulation, durationMs }) => {
  const playMatch = (left, right, seed) => playRound(simulation, createVersusPlayers(left, right), seed)
  const playJumps = (leftTimesMs, rightTimesMs) => playRound(simulation, combinePlayers(
    createScriptedPlayer(() => leftTimesMs, { playerIndex: 0 }),
    createScriptedPlayer(() => rightTimesMs, { playerIndex: 1 }),
  ), 1)

  describeSimulationProperties(simulation)

  describe.each(BALANCE_SEEDS)('balance with seed %i', (seed) => {
    const playPaces = (leftPace, rightPace) => playMatch({ jumpsPerMinute: leftPace, seed }, { jumpsPerMinute: rightPace, seed: seed + 1 }, seed)

    it.each([[120, 80, 'left'], [80, 120, 'right'], [160, 120, 'left'], [120, 160, 'right']])('%i against %i jumps a minute is won by the %s', (leftPace, rightPace, expectedWinner) => {
      expect(playPaces(leftPace, rightPace).winner).toBe(expectedWinner)
    })

    it('scores more at 120 than at 80 jumps a minute against the same rival, and more again at 160', () => {
      const [slowScore, mediumScore, fastScore] = [80, 120, 160].map(pace => playPaces(pace, 140).scores[0])
      expect(mediumScore).toBeGreaterThan(slowScore)
      expect(fastScore).toBeGreaterThan(mediumScore)
    })

    it('lasts at least 45 s for a beginner against a rival at 160 jumps a minute', () => {
      expect(playPaces(80, 160).timeMs).toBeGreaterThanOrEqual(45_000)
    })

    it('scores nothing for standing still', () => {
      expect(playPaces(0, 120).scores[0]).toBe(0)
    })

    it.each([0, 80, 120, 160])('ends within five minutes when both jump %i times a minute', (pace) => {
      expect(playPaces(pace, pace).isOver).toBe(true)
    })
  })

  it('mirrors the scores and the winner when the players swap sides', () => {
    const playerArbitrary = fc.record({ seed: fc.integer(), jumpsPerMinute: fc.integer({ min: 0, max: 220 }), tripProbability: fc.constant(0.03) })
    fc.assert(fc.property(playerArbitrary, playerArbitrary, fc.integer(), (first, second, seed) => {
      const state = playMatch(first, second, seed)
      const swappedState = playMatch(second, first, seed)
      expect(swappedState.scores).toEqual([state.scores[1], state.scores[0]])
      expect(swappedState.winner).toBe({ left: 'right', right: 'left' }[state.winner] ?? null)
    }), { seed: 1, numRuns: 25 })
  })

  it('is a draw when both make identical jumps', () => {
    const player = { jumpsPerMinute: 160, seed: 1 }
    expect(playMatch(player, player, 1).winner).toBeNull()
  })

  it('gives a tie to the next jump', () => {
    expect(playJumps([durationMs + 900], [durationMs + 500])).toMatchObject({ winner: 'right', isDecidedByTieBreak: true })
  })

  it('gives a tie to the earlier apex when it is reported after the later one', () => {
    const players = combinePlayers(
      createScriptedPlayer(() => [durationMs + 530], { playerIndex: 0, latencyMs: 80 }),
      createScriptedPlayer(() => [durationMs + 500], { playerIndex: 1, latencyMs: 250 }),
    )
    expect(playRound(simulation, players, 1).winner).toBe('right')
  })

  it('does not give a tie to a jump made before the tie-break and reported in it', () => {
    expect(playJumps([durationMs - 50], []).winner).toBeNull()
  })

  it('accepts a tie-break jump just within 10 s', () => {
    expect(playJumps([durationMs + TIE_BREAK_DURATION_MS - 300], []).winner).toBe('left')
  })

  it('is a draw when no jump comes in 10 s', () => {
    expect(playJumps([durationMs + TIE_BREAK_DURATION_MS + 100], [])).toMatchObject({ winner: null, isOver: true })
  })
})

import { createSteadyPlayer, playRound } from '@test/games/simulated-player'
import { BALANCE_SEEDS, describeSimulationProperties } from '@test/games/simulation-suites'
import { createRhythmPlayer, createScriptedPlayer } from '@test/games/timed-players'

import { computeAccuracy, createRhythmSimulation } from './rhythm-simulation'
import { RHYTHM_TRACKS } from './rhythm-tracks'

describe.each(Object.values(RHYTHM_TRACKS))('$name', (track) => {
  const simulation = createRhythmSimulation(track)
  const playWithTiming = (options, seed = 1) => playRound(simulation, createRhythmPlayer({ seed, maxErrorMs: 0, ...options }), seed)

  describeSimulationProperties(simulation)

  it.each([0, 80, 120, 160])('lasts from 45 s to five minutes at %i jumps a minute', (jumpsPerMinute) => {
    const state = playRound(simulation, createSteadyPlayer({ jumpsPerMinute, seed: 1 }), 1)
    expect(state.isOver).toBe(true)
    expect(state.timeMs).toBeGreaterThanOrEqual(45_000)
  })

  it('scores nothing for standing still', () => {
    expect(playRound(simulation, () => [], 1).score).toBe(0)
  })

  it.each(BALANCE_SEEDS)('scores more for a more exact player with seed %i', (seed) => {
    const [looseScore, mediumScore, exactScore] = [180, 100, 30].map(maxErrorMs => playWithTiming({ maxErrorMs }, seed).score)
    expect(mediumScore).toBeGreaterThan(looseScore)
    expect(exactScore).toBeGreaterThan(mediumScore)
  })

  it.each([80, 160, 240])('scores under half of an exact player for ignoring the beat at %i jumps a minute', (jumpsPerMinute) => {
    expect(playRound(simulation, createSteadyPlayer({ jumpsPerMinute, seed: 1 }), 1).score).toBeLessThan(playWithTiming({}).score / 2)
  })

  it.each([-230, -100, 0, 120])('judges every note perfect for a constant offset of %i ms', (offsetMs) => {
    expect(new Set(playWithTiming({ offsetMs }).notes.map(note => note.judgement))).toEqual(new Set(['perfect']))
  })

  it('gives the same score whether jumps are reported 20 ms or 300 ms late', () => {
    expect(playWithTiming({ maxErrorMs: 140, latencyMs: 300 }).score).toBe(playWithTiming({ maxErrorMs: 140, latencyMs: 20 }).score)
  })
})

describe('rules', () => {
  const simulation = createRhythmSimulation(RHYTHM_TRACKS.sunrise)
  const BEAT_MS = 600
  const FIRST_NOTE_BEAT = 16
  const listBeats = (first, count) => Array.from({ length: count }, (_, index) => first + index)
  const COUNT_IN_BEATS = listBeats(4, 12)
  const playBeats = beats => playRound(simulation, createScriptedPlayer(() => beats.map(beat => beat * BEAT_MS)), 1)

  it('scores nothing in the count-in', () => {
    expect(playBeats(COUNT_IN_BEATS).score).toBe(0)
  })

  it.each([[50, 'perfect'], [-100, 'great'], [150, 'good'], [200, 'miss']])('judges an error of %i ms as %s', (errorMs, expectedJudgement) => {
    expect(playBeats([...COUNT_IN_BEATS, FIRST_NOTE_BEAT + errorMs / BEAT_MS]).notes[0].judgement).toBe(expectedJudgement)
  })

  it('doubles the points from a combo of 10', () => {
    const playNotes = noteCount => playBeats([...COUNT_IN_BEATS, ...listBeats(FIRST_NOTE_BEAT, noteCount)])
    const state = playNotes(11)
    expect(state.score - playNotes(10).score).toBe(state.notes[10].isStar ? 60 : 20)
  })

  it('breaks the combo on a jump between notes', () => {
    const beats = [...COUNT_IN_BEATS, ...listBeats(FIRST_NOTE_BEAT, 5), FIRST_NOTE_BEAT + 4.5, ...listBeats(FIRST_NOTE_BEAT + 5, 3)]
    expect(playBeats(beats).bestCombo).toBe(5)
  })

  it('gives a low accuracy for hitting every note by jumping twice per beat', () => {
    const state = playBeats([...COUNT_IN_BEATS, ...listBeats(2 * FIRST_NOTE_BEAT, 270).map(halfBeat => halfBeat / 2)])
    expect(state.hitCount).toBe(state.notes.length)
    expect(computeAccuracy(state)).toBeLessThan(0.6)
  })

  it('keeps the combo of a player who skips on through the rest', () => {
    // 64 notes, a rest of 16 beats, then 4 notes.
    expect(playBeats(listBeats(4, 12 + 64 + 16 + 4)).bestCombo).toBe(68)
  })

  it('learns the offset from the first jumps of a player who sat out the count-in', () => {
    const state = playBeats(listBeats(FIRST_NOTE_BEAT - 0.3, 10))
    expect(state.notes.slice(4, 10).map(note => note.judgement)).toEqual(Array.from({ length: 6 }).fill('perfect'))
  })
})

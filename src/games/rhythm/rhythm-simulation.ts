import { clampNumber } from '@/games/math'
import { createRandom, sampleInteger } from '@/games/random'
import { createBaseState } from '@/games/simulation'

import { estimateBeatOffsetMs } from './beat-offset'
import { BEATS_PER_BAR, getBeatDurationMs, listTrackBars } from './rhythm-tracks'

import type { RhythmTrack, RhythmTrackId, SectionKind } from './rhythm-tracks'
import type { GameSimulation, GameState } from '@/games/simulation'

export const TARGET_POSITION = { x: 195, y: 552 }
export const COMBO_PER_MULTIPLIER = 10
export const MAX_MULTIPLIER = 4

/** From strictest to loosest. The loosest window is under half a beat at 150 BPM. */
const HIT_WINDOWS = [
  { judgement: 'perfect', maxErrorMs: 55, points: 10 },
  { judgement: 'great', maxErrorMs: 105, points: 6 },
  { judgement: 'good', maxErrorMs: 160, points: 3 },
] as const
const MAX_HIT_ERROR_MS = HIT_WINDOWS[HIT_WINDOWS.length - 1].maxErrorMs
/** A note stays open this long after its window, because the detector reports an apex late. */
const DETECTION_GRACE_MS = 350
const MIN_CALIBRATION_JUMP_COUNT = 4
const STAR_NOTE_FACTOR = 3
/** One note in each group of this size is a star note. */
const NOTES_PER_STAR = 12

export type Judgement = 'perfect' | 'great' | 'good' | 'miss' | 'offBeat'

export interface RhythmNote {
  timeMs: number
  isStar: boolean
  judgement: Judgement | null
}

export interface RhythmState extends GameState {
  trackId: RhythmTrackId
  beatDurationMs: number
  durationMs: number
  barKinds: SectionKind[]
  notes: RhythmNote[]
  /** Every note before this index is judged. */
  firstOpenNoteIndex: number
  calibrationJumpTimesMs: number[]
  offsetMs: number
  combo: number
  bestCombo: number
  hitCount: number
  offBeatCount: number
  /** `errorMs` is negative for an early jump. */
  lastJudgement: { judgement: Judgement, errorMs: number, timeMs: number } | null
  /** Game time of the step that received the latest jump. */
  lastInputTimeMs: number
}

export function getMultiplier(combo: number): number {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(combo / COMBO_PER_MULTIPLIER))
}

/** 0 to 1. Off-beat jumps count against it, since jumping at random also hits about half of the notes. */
export function computeAccuracy({ hitCount, offBeatCount, notes }: RhythmState): number {
  return hitCount / (notes.length + offBeatCount)
}

export function getSectionKind(state: RhythmState, timeMs: number): SectionKind {
  const barIndex = Math.floor(timeMs / (BEATS_PER_BAR * state.beatDurationMs))
  return state.barKinds[clampNumber(barIndex, 0, state.barKinds.length - 1)]
}

function createNotes(track: RhythmTrack, seed: number): RhythmNote[] {
  const notes = listTrackBars(track).flatMap((bar, barIndex) => [...bar.pattern].flatMap((symbol, beatIndex): RhythmNote[] => {
    const timeMs = (barIndex * BEATS_PER_BAR + beatIndex) * getBeatDurationMs(track)
    return symbol === 'x' && bar.kind !== 'countIn' ? [{ timeMs, isStar: false, judgement: null }] : []
  }))
  const random = createRandom(seed)
  for (let groupStart = 0; groupStart + NOTES_PER_STAR <= notes.length; groupStart += NOTES_PER_STAR)
    notes[groupStart + sampleInteger(random, 0, NOTES_PER_STAR - 1)].isStar = true
  return notes
}

function createState(track: RhythmTrack, seed: number): RhythmState {
  const barKinds = listTrackBars(track).map(bar => bar.kind)
  const beatDurationMs = getBeatDurationMs(track)
  return {
    ...createBaseState(),
    trackId: track.id,
    beatDurationMs,
    durationMs: barKinds.length * BEATS_PER_BAR * beatDurationMs,
    barKinds,
    notes: createNotes(track, seed),
    firstOpenNoteIndex: 0,
    calibrationJumpTimesMs: [],
    offsetMs: 0,
    combo: 0,
    bestCombo: 0,
    hitCount: 0,
    offBeatCount: 0,
    lastJudgement: null,
    lastInputTimeMs: -Infinity,
  }
}

function breakCombo(state: RhythmState, judgement: 'miss' | 'offBeat'): void {
  if (state.combo >= COMBO_PER_MULTIPLIER)
    state.effects.push({ type: 'comboLost', ...TARGET_POSITION })
  state.combo = 0
  state.lastJudgement = { judgement, errorMs: 0, timeMs: state.timeMs }
}

function hitNote(state: RhythmState, note: RhythmNote, errorMs: number): void {
  const { judgement, points: basePoints } = HIT_WINDOWS.find(hitWindow => Math.abs(errorMs) <= hitWindow.maxErrorMs)!
  const multiplier = getMultiplier(state.combo)
  const points = basePoints * multiplier * (note.isStar ? STAR_NOTE_FACTOR : 1)
  note.judgement = judgement
  state.score += points
  state.hitCount += 1
  state.combo += 1
  state.bestCombo = Math.max(state.bestCombo, state.combo)
  state.lastJudgement = { judgement, errorMs, timeMs: state.timeMs }
  state.effects.push(note.isStar ? { type: 'star', ...TARGET_POSITION, points } : { type: judgement, ...TARGET_POSITION })
  if (getMultiplier(state.combo) > multiplier)
    state.effects.push({ type: 'multiplier', ...TARGET_POSITION })
}

function judgeJump(state: RhythmState, jumpTimeMs: number): void {
  const trackTimeMs = jumpTimeMs - state.offsetMs
  const note = state.notes.find(({ timeMs, judgement }) => judgement === null && Math.abs(trackTimeMs - timeMs) <= MAX_HIT_ERROR_MS)
  const sectionKind = getSectionKind(state, trackTimeMs + MAX_HIT_ERROR_MS)
  if (note) {
    hitNote(state, note, trackTimeMs - note.timeMs)
  }
  else if (sectionKind === 'verse' || sectionKind === 'chorus') {
    state.offBeatCount += 1
    breakCombo(state, 'offBeat')
  }
}

/** A player who sits out the count-in is calibrated on their first jumps in the track. */
function isCalibrationJump(state: RhythmState, jumpTimeMs: number): boolean {
  return state.calibrationJumpTimesMs.length < MIN_CALIBRATION_JUMP_COUNT
    || jumpTimeMs - state.offsetMs < state.notes[0].timeMs - state.beatDurationMs / 2
}

function applyJump(state: RhythmState, jumpTimeMs: number): void {
  state.lastInputTimeMs = state.timeMs
  if (getSectionKind(state, jumpTimeMs + state.beatDurationMs) === 'listen')
    return
  if (isCalibrationJump(state, jumpTimeMs)) {
    state.calibrationJumpTimesMs.push(jumpTimeMs)
    state.offsetMs = estimateBeatOffsetMs(state.calibrationJumpTimesMs, state.beatDurationMs)
    state.effects.push({ type: 'calibration', ...TARGET_POSITION })
    return
  }
  judgeJump(state, jumpTimeMs)
}

function closeExpiredNotes(state: RhythmState): void {
  const expiryTimeMs = state.timeMs - state.offsetMs - MAX_HIT_ERROR_MS - DETECTION_GRACE_MS
  while (state.firstOpenNoteIndex < state.notes.length && state.notes[state.firstOpenNoteIndex].timeMs < expiryTimeMs) {
    const note = state.notes[state.firstOpenNoteIndex]
    state.firstOpenNoteIndex += 1
    if (note.judgement === null) {
      note.judgement = 'miss'
      breakCombo(state, 'miss')
    }
  }
}

export function createRhythmSimulation(track: RhythmTrack): GameSimulation<RhythmState> {
  return {
    createState: seed => createState(track, seed),
    step: (state, jumps) => {
      for (const jump of jumps)
        applyJump(state, jump.timeMs)
      closeExpiredNotes(state)
      state.isOver = state.timeMs >= state.durationMs
    },
  }
}

import { showsFlight } from './lift-rules'

import type { Lift } from './lift-measurement'
import type { JumpEvent } from '@/counting/jump-event'

export type Hop = Pick<Lift, 'timestampMs' | 'trunkRise' | 'acceleration'>

/** The recent jumps, and the hops that wait for a rhythm to confirm them. */
export interface JumpRunState {
  lastJumpMs: number
  /** Whether the jumps up to `lastJumpMs` formed a rhythmic run. */
  isRhythmic: boolean
  // Moving averages over the recent jumps.
  periodMs: number
  trunkRise: number
  acceleration: number
  /** Consecutive hops in rhythm, which start a run once there are enough. */
  pendingHops: Hop[]
  /** Weak and marginal hops since `lastJumpMs`, which count only on a beat between two jumps. */
  deferredHops: Hop[]
  /** Time without tracking since `lastJumpMs`. */
  untrackedMs: number
}

/** 375 a minute. A second apex within this time belongs to the same jump. */
const MIN_JUMP_INTERVAL_MS = 160
const MAX_JUMP_INTERVAL_MS = 1100
/** Largest ratio between two successive intervals at the start of a run. */
const MAX_INTERVAL_RATIO = 1.6
const RUN_START_HOP_COUNT = 3
const RUN_START_HOP_COUNT_FEET_HIDDEN = 4
/** A hop with less than this fraction of the run's acceleration may be the settle after the last jump. */
const WEAK_HOP_FRACTION = 0.4
/** A deferred hop fills a beat when it is at least this fraction of the period from the jumps on both sides. */
const BEAT_FRACTION = 0.7
/** A run is presumed to continue through a loss of tracking up to this long, such as a bystander crossing. */
const MAX_UNTRACKED_MS = 600
const AVERAGE_WEIGHT = 0.5

export function createJumpRun(): JumpRunState {
  'worklet'
  return { lastJumpMs: -Infinity, isRhythmic: false, periodMs: MAX_JUMP_INTERVAL_MS / 2, trunkRise: 0, acceleration: 0, pendingHops: [], deferredHops: [], untrackedMs: 0 }
}

function followsLastJump(run: JumpRunState, timestampMs: number): boolean {
  'worklet'
  return run.untrackedMs <= MAX_UNTRACKED_MS && timestampMs - run.lastJumpMs - run.untrackedMs <= MAX_JUMP_INTERVAL_MS
}

export function isRunActive(run: JumpRunState, timestampMs: number): boolean {
  'worklet'
  return run.isRhythmic && followsLastJump(run, timestampMs)
}

/** Counts `hops` in order, skipping any that is the same jump as one already counted. */
function countHops(run: JumpRunState, hops: Hop[]): JumpEvent[] {
  'worklet'
  const jumps: JumpEvent[] = []
  for (const hop of hops) {
    const intervalMs = hop.timestampMs - run.lastJumpMs
    if (intervalMs < MIN_JUMP_INTERVAL_MS)
      continue
    const isConsecutive = followsLastJump(run, hop.timestampMs)
    const weight = isConsecutive ? AVERAGE_WEIGHT : 1
    run.periodMs += isConsecutive ? weight * (intervalMs - run.periodMs) : 0
    run.trunkRise += weight * (hop.trunkRise - run.trunkRise)
    run.acceleration += weight * (hop.acceleration - run.acceleration)
    run.lastJumpMs = hop.timestampMs
    run.untrackedMs = 0
    run.deferredHops = []
    jumps.push({ t: hop.timestampMs, confidence: Math.min(1, 0.5 + Math.max(0, hop.acceleration) / 2) })
  }
  return jumps
}

/** Counts `hops` as part of a rhythmic run. */
export function countRunHops(run: JumpRunState, hops: Hop[]): JumpEvent[] {
  'worklet'
  run.isRhythmic = true
  run.pendingHops = []
  return countHops(run, hops)
}

/** Returns the hops between the run's last jump and `nextHop`: the beats that were not tracked, or else the deferred hops on a beat. */
function findMissedHops(run: JumpRunState, nextHop: Hop): Hop[] {
  'worklet'
  const { lastJumpMs, periodMs } = run
  if (run.untrackedMs === 0)
    return run.deferredHops.filter(hop => Math.min(hop.timestampMs - lastJumpMs, nextHop.timestampMs - hop.timestampMs) > BEAT_FRACTION * periodMs)
  const intervalMs = nextHop.timestampMs - lastJumpMs
  const beatCount = Math.round(intervalMs / periodMs)
  const missedCount = Math.max(0, Math.min(beatCount - 1, Math.ceil(run.untrackedMs / periodMs) + 1))
  return Array.from({ length: missedCount }, (_, index) => ({ ...nextHop, timestampMs: lastJumpMs + intervalMs * (index + 1) / (missedCount + 1) }))
}

/** Within a run, keeps `hop` for the next jump to confirm. It does not extend the run. */
export function deferHop(run: JumpRunState, hop: Hop): void {
  'worklet'
  if (isRunActive(run, hop.timestampMs))
    run.deferredHops.push(hop)
}

/** Appends `hop` to `hops` and drops the earlier ones that are out of rhythm with it. */
function extendRhythm(hops: Hop[], hop: Hop): Hop[] {
  'worklet'
  const previous = hops[hops.length - 1]
  if (hops.length === 0 || hop.timestampMs - previous.timestampMs > MAX_JUMP_INTERVAL_MS)
    return [hop]
  const intervalMs = hop.timestampMs - previous.timestampMs
  if (intervalMs < MIN_JUMP_INTERVAL_MS)
    return hop.trunkRise > previous.trunkRise ? [...hops.slice(0, -1), hop] : hops
  const previousIntervalMs = hops.length > 1 ? previous.timestampMs - hops[hops.length - 2].timestampMs : intervalMs
  const isInRhythm = Math.max(intervalMs / previousIntervalMs, previousIntervalMs / intervalMs) <= MAX_INTERVAL_RATIO
  return isInRhythm ? [...hops, hop] : [previous, hop]
}

/** Returns the jumps that `hop` confirms: itself, earlier pending hops, or none yet. */
export function addHop(run: JumpRunState, hop: Hop, evidence: { isSingleJump: boolean, areFeetVisible: boolean }): JumpEvent[] {
  'worklet'
  if (hop.timestampMs - run.lastJumpMs < MIN_JUMP_INTERVAL_MS)
    return []
  run.isRhythmic = isRunActive(run, hop.timestampMs)
  const isWeak = followsLastJump(run, hop.timestampMs) && hop.acceleration < WEAK_HOP_FRACTION * run.acceleration
  if (run.isRhythmic && !isWeak)
    return countRunHops(run, [...findMissedHops(run, hop), hop])

  deferHop(run, hop)
  run.pendingHops = extendRhythm(run.pendingHops, hop)
  if (run.pendingHops.length >= (evidence.areFeetVisible ? RUN_START_HOP_COUNT : RUN_START_HOP_COUNT_FEET_HIDDEN))
    return countRunHops(run, run.pendingHops)
  // Jumps are reported in time order, so a low hop that led into this jump is counted now or never.
  return evidence.isSingleJump && !isWeak ? countHops(run, run.pendingHops.filter(pending => pending === hop || showsFlight(pending))) : []
}

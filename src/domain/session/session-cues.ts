import type { SessionSnapshot } from './session-snapshot'

export const SPOKEN_COUNT_STEP = 50
/** The last seconds of a rest are counted down, so that the user is ready for the next round. */
const REST_WARNING_SEC = 3

export type SoundCue = 'countdown' | 'work' | 'rest' | 'finish' | 'attention'

function findPhaseCue(previous: SessionSnapshot, next: SessionSnapshot): SoundCue | null {
  if (previous.status === 'countdown' || next.phaseKind !== previous.phaseKind || next.phaseRound !== previous.phaseRound)
    return next.phaseKind ?? 'work'
  if (next.phaseKind !== 'rest')
    return null
  return next.phaseRemainingSec !== previous.phaseRemainingSec && Number(next.phaseRemainingSec) <= REST_WARNING_SEC ? 'countdown' : null
}

function hasLeftView(previous: SessionSnapshot, next: SessionSnapshot): boolean {
  return next.isOutOfView && !previous.isOutOfView && next.phaseKind !== 'rest'
}

/** The sound that marks the change from `previous` to `next`. */
export function findSoundCue(previous: SessionSnapshot, next: SessionSnapshot): SoundCue | null {
  if (next.finishReason !== previous.finishReason)
    return next.finishReason === 'completed' ? 'finish' : null
  if (next.status === 'countdown')
    return next.countdownSec === previous.countdownSec ? null : 'countdown'
  if (hasLeftView(previous, next) || (next.pauseReason === 'sourceLost' && previous.pauseReason !== 'sourceLost'))
    return 'attention'
  return next.status === 'running' ? findPhaseCue(previous, next) : null
}

/** The multiple of `SPOKEN_COUNT_STEP` that the count has just reached or passed. */
export function findSpokenCount(previousJumpCount: number, jumpCount: number): number | null {
  const milestone = jumpCount - jumpCount % SPOKEN_COUNT_STEP
  return milestone > previousJumpCount ? milestone : null
}

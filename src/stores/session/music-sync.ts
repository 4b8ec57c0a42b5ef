import { clampNumber } from '@/games/math'

import type { WorkoutSession } from './workout-session'
import type { CancelTimer, Clock } from '@/services/clock/clock'
import type { MusicTrack } from '@/services/sound/sound-player'

const CHECK_INTERVAL_MS = 1500
/** Under the window of a perfect hit in On the Beat. */
const MAX_DRIFT_MS = 50
/** A longer delay is a stall, not the player's usual latency. */
const MAX_SEEK_LATENCY_MS = 300

/** Plays `track` at the session's clock while the session runs. Returns the function that stops doing so. */
export function startMusicSync(track: MusicTrack, session: Pick<WorkoutSession, 'getState' | 'subscribe' | 'getClockMs'>, clock: Clock): () => void {
  /** How long the player takes to sound after a seek, as measured by the check that follows one. */
  let seekLatencyMs = 0
  let isFirstCheckAfterSeek = false
  let cancelChecks: CancelTimer | null = null

  function seekToClock(): void {
    track.seekTo(session.getClockMs() + seekLatencyMs)
    isFirstCheckAfterSeek = true
  }

  function correctDrift(): void {
    const lagMs = session.getClockMs() - track.getPositionMs()
    if (isFirstCheckAfterSeek)
      seekLatencyMs = clampNumber(seekLatencyMs + lagMs, 0, MAX_SEEK_LATENCY_MS)
    isFirstCheckAfterSeek = false
    if (Math.abs(lagMs) > MAX_DRIFT_MS)
      seekToClock()
  }

  function setPlaying(isPlaying: boolean): void {
    if (isPlaying && cancelChecks === null) {
      seekToClock()
      track.play()
      cancelChecks = clock.startInterval(correctDrift, CHECK_INTERVAL_MS)
    }
    else if (!isPlaying && cancelChecks !== null) {
      track.pause()
      cancelChecks()
      cancelChecks = null
    }
  }

  setPlaying(session.getState().status === 'running')
  const unsubscribe = session.subscribe(({ status }) => setPlaying(status === 'running'))
  return () => {
    unsubscribe()
    setPlaying(false)
  }
}

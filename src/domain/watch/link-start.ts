import { getTargetJumpCount, getTimeLimitMs, MODE_RULES } from '@/domain/session/workout-config'

import type { LinkStart } from './watch-messages'
import type { WorkoutRecording } from '@/domain/session/workout-recording'

export function createLinkStart({ config, startedAt, elapsedMs, pauses, jumpTimesMs }: WorkoutRecording, hasStarted: boolean): LinkStart {
  const { startsOnFirstJump, canPause } = MODE_RULES[config.mode]
  return {
    rules: {
      intervalConfig: config.mode === 'interval' ? config.intervalConfig : undefined,
      timeLimitMs: getTimeLimitMs(config),
      targetJumpCount: getTargetJumpCount(config) ?? undefined,
      startsOnFirstJump,
      canPause,
    },
    startedAt: hasStarted ? startedAt : undefined,
    elapsedMs,
    pauses,
    jumpCount: jumpTimesMs.length,
  }
}

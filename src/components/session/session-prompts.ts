import { isCameraSource, MODE_RULES } from '@/domain/session/workout-config'

import type { PromptContent } from './prompt-card'
import type { FramingIssue } from '@/domain/session/framing'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { PauseReason } from '@/domain/session/session-state'
import type { WorkoutConfig } from '@/domain/session/workout-config'

const FRAMING_PROMPTS: Record<FramingIssue, PromptContent> = {
  noPerson: { icon: 'human-handsup', title: 'Step into view', message: 'Prop your phone up and stand about three big steps away.' },
  tooClose: { icon: 'arrow-expand-all', title: 'Step back', message: 'We need to see you from head to toe.', tone: 'warning' },
  feetHidden: { icon: 'shoe-print', title: 'Feet not visible', message: 'Step back, or aim the phone a little lower.', tone: 'warning' },
  headHidden: { icon: 'arrow-expand-up', title: 'Step back', message: 'Leave some room above your head.', tone: 'warning' },
  tooFar: { icon: 'arrow-collapse-all', title: 'Come closer', message: 'Fill about half of the picture.', tone: 'warning' },
  offCentre: { icon: 'arrow-collapse-horizontal', title: 'Move inwards', message: 'You’re at the edge of the picture.', tone: 'warning' },
  phoneTilted: { icon: 'phone-rotate-portrait', title: 'Phone tilted', message: 'Stand it more upright.', tone: 'warning' },
}

const PAUSE_MESSAGES: Record<Exclude<PauseReason, 'outOfView'>, string> = {
  user: 'Catch your breath. Your jumps are safe.',
  background: 'We stopped the clock when you left Skipline.',
  sourceLost: 'Counting was interrupted. Resume, or switch to another source.',
}

const CAMERA_STARTING: PromptContent = { icon: 'camera-outline', title: 'One moment', message: 'Starting the camera.' }
const PHONE_CARRIED: PromptContent = { icon: 'cellphone-arrow-down', title: 'Put the phone down', message: 'Jumps don’t count while it’s moving.', tone: 'warning' }
const START_JUMPING: PromptContent = { icon: 'check-circle', title: 'Start jumping', message: 'The timer starts with your first jump.', tone: 'success' }
const HOLD_STILL: PromptContent = { icon: 'check-circle', title: 'Perfect', message: 'Stay right there.', tone: 'success' }
const TWO_PLAYERS_NEEDED: PromptContent = { icon: 'account-multiple', title: 'Two players, please', message: 'Stand side by side, one in each half of the picture.' }

export function getFramingPrompt(state: SessionSnapshot, config: WorkoutConfig, isCameraStarting: boolean): PromptContent {
  const { startsOnFirstJump, playerCount } = MODE_RULES[config.mode]
  if (isCameraStarting && isCameraSource(state.source))
    return CAMERA_STARTING
  if (state.isPhoneCarried)
    return PHONE_CARRIED
  if (state.framingIssue === null)
    return startsOnFirstJump ? START_JUMPING : HOLD_STILL
  return state.framingIssue === 'noPerson' && playerCount === 2 ? TWO_PLAYERS_NEEDED : FRAMING_PROMPTS[state.framingIssue]
}

function getOutOfViewMessage(config: WorkoutConfig): string {
  const { pausesOutOfView, playerCount } = MODE_RULES[config.mode]
  if (playerCount === 2)
    return 'Paused until we can see both players.'
  return pausesOutOfView ? 'Paused until we can see you.' : 'The clock is still running.'
}

/** Why a started session is not counting, or `null` when nothing needs saying. */
export function getInterruptionPrompt(state: SessionSnapshot, config: WorkoutConfig): PromptContent | null {
  if (state.pauseReason !== null && state.pauseReason !== 'outOfView')
    return { icon: 'pause-circle', title: 'Paused', message: PAUSE_MESSAGES[state.pauseReason] }
  if (state.status === 'finished' || (state.status === 'running' && state.phaseKind === 'rest'))
    return null
  if (state.isPhoneCarried)
    return PHONE_CARRIED
  return state.isOutOfView ? { icon: 'account-alert', title: 'Step back into view', message: getOutOfViewMessage(config), tone: 'warning' } : null
}

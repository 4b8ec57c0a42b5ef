import { getFramingPrompt, getInterruptionPrompt } from '@/components/session/session-prompts'
import { isRevealed, REVEAL_JUMP_COUNT } from '@/domain/companion/reveal'
import { formatCount, formatQuantity } from '@/domain/format'

import type { Companion } from './companions'
import type { PromptContent } from '@/components/session/prompt-card'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { WearableFeedStatus } from '@/hooks/workout/use-wearable-feed'

export interface CaptionContent extends PromptContent {
  /** From 0 to 1. */
  progress?: number
}

type FeedProblem = Exclude<WearableFeedStatus, 'connecting' | 'counting'>

const PROBLEM_CAPTIONS: Record<FeedProblem, PromptContent> = {
  earbudsDisconnected: { icon: 'earbuds-off-outline', title: 'Earbuds disconnected', message: 'Put them back in, or switch source.' },
  earbudsStalled: { icon: 'earbuds-off-outline', title: 'No motion from your earbuds', message: 'Check that they’re in your ears.' },
  motionDenied: { icon: 'earbuds-off-outline', title: 'Motion access is off', message: 'Allow Motion & Fitness in Settings.' },
  watchNotFound: { icon: 'watch-vibrate-off', title: 'Can’t find your watch', message: 'Open Skipline on your watch.' },
  watchOutOfRange: { icon: 'watch-vibrate-off', title: 'Watch out of range', message: 'It keeps counting. We’ll catch up.' },
  watchBusy: { icon: 'watch-vibrate-off', title: 'Your watch is busy', message: 'End the workout that it’s running.' },
  watchHealthDenied: { icon: 'heart-off-outline', title: 'Your watch needs Health', message: 'Allow workouts on your watch.' },
}

const CONNECTING: PromptContent = { icon: 'bluetooth-connect', title: 'One moment', message: 'Connecting.' }
const GET_READY: PromptContent = { icon: 'timer-sand', title: 'Get ready', message: 'Here we go.' }
const RECONNECTED: PromptContent = { icon: 'earbuds-outline', title: 'Earbuds are back', message: 'Resume when you’re ready.', tone: 'success' }
const DONE: PromptContent = { icon: 'flag-checkered', title: 'Done!', message: 'Lovely work.', tone: 'success' }

export function isFeedProblem(feedStatus: WearableFeedStatus): feedStatus is FeedProblem {
  return feedStatus in PROBLEM_CAPTIONS
}

export function getCompanionLabel({ name, species }: Companion, jumpCount: number): string {
  return isRevealed(jumpCount) ? `${name} the ${species}` : 'Mystery companion'
}

function getCompanionCaption(companion: Companion, jumpCount: number): CaptionContent {
  const remainingText = formatQuantity(REVEAL_JUMP_COUNT - jumpCount % REVEAL_JUMP_COUNT, 'jump')
  const nextMilestone = jumpCount - jumpCount % REVEAL_JUMP_COUNT + REVEAL_JUMP_COUNT
  const progress = jumpCount % REVEAL_JUMP_COUNT / REVEAL_JUMP_COUNT
  return isRevealed(jumpCount)
    ? { icon: 'paw', title: `It’s ${getCompanionLabel(companion, jumpCount)}!`, message: `${remainingText} to ${formatCount(nextMilestone)}`, progress }
    : { icon: 'help', title: 'Who’s jumping with you?', message: `${remainingText} to find out`, progress }
}

function getRestCaption({ phaseKind, phaseRound, phaseRemainingSec }: SessionSnapshot, config: WorkoutConfig): CaptionContent | null {
  if (config.mode !== 'interval' || phaseKind !== 'rest' || phaseRound === null || phaseRemainingSec === null)
    return null
  const { rounds, restSec } = config.intervalConfig
  const message = phaseRound === rounds ? 'Cool down' : `Next: round ${phaseRound + 1}`
  return { icon: 'cup-water', title: `Rest for ${phaseRemainingSec} s`, message, progress: phaseRemainingSec / restSec }
}

function getStatusCaption(state: SessionSnapshot, config: WorkoutConfig, feedStatus: WearableFeedStatus): PromptContent | null {
  if (state.status === 'finished')
    return DONE
  if (isFeedProblem(feedStatus))
    return { ...PROBLEM_CAPTIONS[feedStatus], tone: 'warning' }
  if (feedStatus === 'connecting')
    return CONNECTING
  if (state.pauseReason === 'sourceLost')
    return RECONNECTED
  if (state.status === 'countdown' || (state.status === 'framing' && state.hasStarted))
    return GET_READY
  return state.status === 'framing' ? getFramingPrompt(state, config, false) : getInterruptionPrompt(state, config)
}

/** What the user needs to know now, or else how near the companion's next milestone is. */
export function getCaption(state: SessionSnapshot, context: { config: WorkoutConfig, feedStatus: WearableFeedStatus, companion: Companion }): CaptionContent {
  return getStatusCaption(state, context.config, context.feedStatus)
    ?? getRestCaption(state, context.config)
    ?? getCompanionCaption(context.companion, state.jumpCount)
}

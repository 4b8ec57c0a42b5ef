import { canPlayDuel, isDuelOpen } from '@/domain/duels/local-duel'
import { formatQuantity } from '@/domain/format'

import type { IconName } from '@/components/ui/icon'
import type { LocalDuel } from '@/domain/duels/local-duel'
import type { TintName } from '@/theme/colors'

export interface DuelStatus {
  /** For the list. */
  label: string
  tint: TintName
  icon: IconName
  /** For the duel's own screen. */
  title: string
  message: string
}

const MINUTE_MS = 60_000
const RULES_MESSAGE = 'One attempt, 60 seconds, no pausing. The most jumps wins.'

export function getOpponentName({ opponentAlias }: LocalDuel): string {
  return opponentAlias ?? 'Open invite'
}

/** `47 h left`, `12 min left` */
export function formatTimeLeft({ expiresAt }: LocalDuel, wallTimeMs: number): string {
  const minuteCount = Math.max(1, Math.floor((Date.parse(expiresAt) - wallTimeMs) / MINUTE_MS))
  return minuteCount < 60 ? `${minuteCount} min left` : `${Math.floor(minuteCount / 60)} h left`
}

function describeOutcome({ outcome, myJumps, theirJumps, opponentAlias }: LocalDuel): DuelStatus {
  const margin = formatQuantity(Math.abs((myJumps ?? 0) - (theirJumps ?? 0)), 'jump')
  if (outcome === 'won')
    return { label: 'Won', tint: 'green', icon: 'trophy', title: 'You won!', message: `You beat ${opponentAlias} by ${margin}.` }
  if (outcome === 'lost')
    return { label: 'Lost', tint: 'rose', icon: 'sword-cross', title: 'Not this time', message: `${opponentAlias} won by ${margin}.` }
  return { label: 'Draw', tint: 'sky', icon: 'equal', title: 'It’s a draw', message: 'Level, jump for jump.' }
}

function describeClosedDuel({ state, myJumps, isResultQueued, opponentAlias }: LocalDuel): DuelStatus {
  if (state === 'declined')
    return { label: 'Called off', tint: 'neutral', icon: 'close', title: 'Duel called off', message: 'The challenge was declined or withdrawn, so nobody wins.' }
  const reason = myJumps === null || isResultQueued ? 'The 48 hours ran out before your result was in' : `${opponentAlias ?? 'Your friend'} didn’t play within 48 hours`
  return { label: 'Expired', tint: 'neutral', icon: 'timer-off-outline', title: 'Time ran out', message: `${reason}, so nobody wins.` }
}

function describePlayableDuel({ isChallengeQueued, isChallenger, isAccepted, hasOpponentPlayed }: LocalDuel): DuelStatus {
  const status = { tint: 'orange', icon: 'lightning-bolt', message: RULES_MESSAGE } as const
  if (isChallengeQueued)
    return { ...status, label: 'Waiting to send', icon: 'cloud-upload-outline', title: 'Ready when you are' }
  if (!isChallenger && !isAccepted)
    return { ...status, label: 'Challenged you', tint: 'rose', icon: 'sword-cross', title: 'You’ve been challenged' }
  return { ...status, label: 'Your turn', title: hasOpponentPlayed ? 'Over to you' : 'Ready when you are' }
}

function describeSpentAttempt({ isResultQueued, myJumps, opponentAlias }: LocalDuel): DuelStatus {
  if (isResultQueued)
    return { label: 'Waiting to send', tint: 'amber', icon: 'cloud-upload-outline', title: 'Your result is on its way', message: 'It’s safe on this phone, and counts once it arrives before the duel expires.' }
  if (myJumps === null)
    return { label: 'Started elsewhere', tint: 'amber', icon: 'cellphone', title: 'Started on another phone', message: 'Open Skipline on that phone while it’s online to send your result.' }
  return { label: 'Their turn', tint: 'sky', icon: 'timer-sand', title: 'Now we wait', message: `${opponentAlias ?? 'Your friend'} can’t see your count until they’ve played.` }
}

export function describeDuel(duel: LocalDuel): DuelStatus {
  if (duel.state === 'complete')
    return describeOutcome(duel)
  if (!isDuelOpen(duel))
    return describeClosedDuel(duel)
  return canPlayDuel(duel) ? describePlayableDuel(duel) : describeSpentAttempt(duel)
}

import { Banner } from '@/components/ui/banner'
import { isDuelOpen } from '@/domain/duels/local-duel'
import { formatQuantity } from '@/domain/format'
import { useNotificationPermission } from '@/hooks/use-notification-permission'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import type { DuelAttempt, LocalDuel } from '@/domain/duels/local-duel'
import type { ApiErrorCode } from '@contracts/api-error'
import type { ReactNode } from 'react'

const REFUSAL_REASONS: Partial<Record<ApiErrorCode, string>> = {
  duel_expired: 'The duel had expired when your result arrived.',
  duel_declined: 'The duel had been called off when your result arrived.',
  attempt_spent: 'You had already started this duel on another phone.',
}

function RefusalBanner({ attempt: { id, jumps, refusalCode } }: { attempt: DuelAttempt }): ReactNode {
  const isWorkoutSaved = useWorkoutHistory().getWorkout(id) !== undefined
  const reason = (refusalCode && REFUSAL_REASONS[refusalCode]) ?? 'The duel was no longer open when your result arrived.'
  return (
    <Banner
      icon="timer-alert-outline"
      title={`Your ${formatQuantity(jumps, 'jump')} didn’t count here`}
      message={isWorkoutSaved ? `${reason} The workout is still in your history.` : reason}
    />
  )
}

/** A refused result, an unsent challenge, or the offer of notifications while the opponent has yet to play. */
export function DuelNotices({ duel }: { duel: LocalDuel }): ReactNode {
  const { permission, requestPermission } = useNotificationPermission()

  if (duel.refusedAttempt !== null)
    return <RefusalBanner attempt={duel.refusedAttempt} />
  if (!isDuelOpen(duel))
    return null
  if (duel.isChallengeQueued)
    return <Banner icon="cloud-upload-outline" tint="sky" message={duel.opponentAlias === null ? 'Your invite code appears here once the challenge is sent.' : 'Your challenge is waiting to be sent. You can play now.'} />
  return duel.state === 'played' && !duel.hasOpponentPlayed && permission === 'undetermined' && (
    <Banner icon="bell-ring-outline" tint="sky" message="While Skipline is open, it can tell you when they’ve played." action={{ label: 'Allow notifications', onPress: () => void requestPermission() }} />
  )
}

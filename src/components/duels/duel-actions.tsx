import { useRouter } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { canPlayDuel, isDuelOpen } from '@/domain/duels/local-duel'
import { useSendDuelReminder } from '@/hooks/queries/duel-queries'
import { useAppContext } from '@/hooks/use-app-context'
import { useGoBack } from '@/hooks/use-go-back'
import { useStartWorkout } from '@/hooks/workout/use-start-workout'
import { saveOrNotify } from '@/stores/save-or-notify'
import { enqueueAnswer } from '@/sync/duels/duel-queue'
import { spacing } from '@/theme/tokens'

import type { DuelAnswer, LocalDuel } from '@/domain/duels/local-duel'
import type { ReactNode } from 'react'

interface DuelActionProps {
  accountId: string
  duel: LocalDuel
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
})

function useAnswerDuel({ accountId, duel }: DuelActionProps): (answer: DuelAnswer) => void {
  const context = useAppContext()
  return answer => saveOrNotify(() => enqueueAnswer(context, accountId, duel.id, answer))
}

/** The challenger withdraws, or the opponent declines. */
export function DeclineButton({ accountId, duel }: DuelActionProps): ReactNode {
  const answerDuel = useAnswerDuel({ accountId, duel })
  const [isConfirming, setIsConfirming] = useState(false)
  const verb = duel.isChallenger ? 'Withdraw' : 'Decline'
  const openDialog = (): void => setIsConfirming(true)

  function confirmDecline(): void {
    setIsConfirming(false)
    answerDuel('decline')
  }

  return (
    <>
      {duel.isChallenger ? <IconButton icon="delete-outline" label="Withdraw challenge" onPress={openDialog} /> : <Button label={verb} variant="secondary" onPress={openDialog} />}
      <ConfirmDialog
        isVisible={isConfirming}
        icon="sword-cross"
        title={`${verb} this challenge?`}
        message="The duel ends for both of you, and nobody wins."
        confirmLabel={verb}
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDecline}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

function ReminderButton({ accountId, duel }: DuelActionProps): ReactNode {
  const reminder = useSendDuelReminder(accountId)
  return (
    <Button
      label={reminder.isSuccess ? 'Reminder sent' : 'Send a reminder'}
      icon={reminder.isSuccess ? 'check' : 'bell-ring-outline'}
      variant="secondary"
      disabled={reminder.isSuccess}
      isLoading={reminder.isPending}
      onPress={() => reminder.mutate(duel.id)}
    />
  )
}

/** The footer of a duel's screen: its next step. */
export function DuelActions({ accountId, duel }: DuelActionProps): ReactNode {
  const router = useRouter()
  const goBack = useGoBack()
  const startWorkout = useStartWorkout()
  const answerDuel = useAnswerDuel({ accountId, duel })

  if (!isDuelOpen(duel)) {
    return (
      <View style={styles.row}>
        <Button label="Done" variant="secondary" onPress={goBack} />
        <Button label="New duel" icon="sword-cross" style={styles.mainAction} onPress={() => router.replace('/duel/new')} />
      </View>
    )
  }
  if (!canPlayDuel(duel))
    return duel.opponentAlias === null || duel.hasOpponentPlayed || duel.isChallengeQueued ? <Button label="Done" variant="secondary" onPress={goBack} /> : <ReminderButton accountId={accountId} duel={duel} />
  if (duel.isChallenger || duel.isAccepted)
    return <Button label="Start my 60 seconds" icon="play" onPress={() => void startWorkout({ mode: 'duel', duelId: duel.id })} />
  return (
    <View style={styles.row}>
      <DeclineButton accountId={accountId} duel={duel} />
      <Button label="Accept" style={styles.mainAction} onPress={() => answerDuel('accept')} />
    </View>
  )
}

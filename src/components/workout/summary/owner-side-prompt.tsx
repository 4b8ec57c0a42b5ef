import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { LeaveRoundDialog } from '@/components/games/versus-shell/leave-round-dialog'
import { SIDE_STYLES } from '@/components/games/versus/versus-sides'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { getWorkoutTitle } from '@/components/workout/workout-labels'
import { formatQuantity } from '@/domain/format'
import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useGoBack } from '@/hooks/use-go-back'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { useDraftActions } from '@/hooks/workout/use-draft-actions'
import { spacing } from '@/theme/tokens'

import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

/** Indexed by `PlayerIndex`. */
const SIDE_BADGES = [{ icon: 'arrow-left-bold', tint: 'orange' }, { icon: 'arrow-right-bold', tint: 'sky' }] as const

const styles = StyleSheet.create({
  sides: { alignSelf: 'stretch', marginTop: spacing.md },
})

/** Asks whose jumps to keep from a recovered Local Versus round. `workouts` is indexed by `PlayerIndex`. */
export function OwnerSidePrompt({ workouts, onChoose }: { workouts: Workout[], onChoose: (workout: Workout) => void }): ReactNode {
  const goBack = useGoBack()
  const { discardDraft } = useDraftActions()
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false)
  const leave = useLeaveGuard(true, () => setIsConfirmingLeave(true))

  function discardRound(): void {
    setIsConfirmingLeave(false)
    discardDraft(workouts[0].id)
    leave(goBack)
  }

  return (
    <Screen>
      <StateView
        icon="restore"
        title="Which side were you?"
        message={`Skipline closed during ${getWorkoutTitle(workouts[0])}, and we kept the round.`}
        secondaryAction={{ label: 'Neither', onPress: discardRound }}
      >
        <ListCard style={styles.sides}>
          {SIDE_STYLES.map(({ name }, playerIndex) => (
            <ListRow
              key={name}
              {...SIDE_BADGES[playerIndex]}
              title={name}
              subtitle={formatQuantity(workouts[playerIndex].jumps, 'jump')}
              disabled={!isWorkoutSaveable(workouts[playerIndex])}
              onPress={() => onChoose(workouts[playerIndex])}
            />
          ))}
        </ListCard>
      </StateView>
      <LeaveRoundDialog isVisible={isConfirmingLeave} onConfirm={discardRound} onCancel={() => setIsConfirmingLeave(false)} />
    </Screen>
  )
}

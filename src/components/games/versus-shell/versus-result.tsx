import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { NewAchievements } from '@/components/achievements/new-achievements'
import { EndScreen } from '@/components/games/shell/end-screen'
import { SIDE_STYLES } from '@/components/games/versus/versus-sides'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { formatQuantity } from '@/domain/format'
import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { PLAYER_INDICES, VERSUS_SIDES } from '@/games/versus/versus-match'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useGoBack } from '@/hooks/use-go-back'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { useVersusWorkouts } from '@/hooks/workout/use-versus-workouts'
import { spacing } from '@/theme/tokens'

import { LeaveRoundDialog } from './leave-round-dialog'
import { SideResultCard } from './side-result-card'

import type { GameOutcome } from '@/components/games/game-definition'
import type { GameRound } from '@/components/games/shell/use-game-round'
import type { VersusWorkouts } from '@/hooks/workout/use-versus-workouts'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: spacing.md },
  footer: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
})

function getFooterText({ status, savedWorkout }: VersusWorkouts): string {
  return {
    asking: 'Whose phone is this? We’ll save that side’s jumps.',
    saved: `${formatQuantity(savedWorkout?.jumps ?? 0, 'jump')} saved to your history.`,
    declined: 'Nothing was saved.',
    unsaveable: 'There wasn’t enough jumping to save.',
  }[status]
}

/** In the order of the players on screen. A side with nothing to save is disabled. */
function OwnerButtons({ workouts, saveSide, decline }: VersusWorkouts): ReactNode {
  const [leftButton, rightButton] = PLAYER_INDICES.map((playerIndex) => {
    const { name, color } = SIDE_STYLES[playerIndex]
    const style = [styles.button, { backgroundColor: color }]
    return <Button key={name} label={name} variant="accent" disabled={!isWorkoutSaveable(workouts[playerIndex])} style={style} onPress={() => saveSide(playerIndex)} />
  })
  return (
    <>
      {leftButton}
      <Button label="Neither" variant="secondary" style={styles.button} onPress={decline} />
      {rightButton}
    </>
  )
}

interface VersusResultProps {
  round: GameRound
  outcome: GameOutcome
  onRematch: () => void
}

/** Mounts when the round ends, and appears after the closing animation. It names the winner and asks whose jumps to save. */
export function VersusResult({ round: { session, loop, isEndScreenVisible }, outcome, onRematch }: VersusResultProps): ReactNode {
  // A finished round's standing no longer changes.
  const standing = loop.getStanding()
  const versusWorkouts = useVersusWorkouts(session, standing)
  const { workouts, status, savedWorkout } = versusWorkouts
  const isAsking = status === 'asking'
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false)
  const leave = useLeaveGuard(isAsking, () => setIsConfirmingLeave(true))
  const goBack = useGoBack()
  const footerText = getFooterText(versusWorkouts)
  useAnnouncement(isEndScreenVisible ? `${outcome.title} ${footerText}` : undefined)

  function leaveUnsaved(): void {
    versusWorkouts.decline()
    leave(goBack)
  }

  const footer = (
    <View style={styles.footer}>
      <AppText variant="smallStrong" align="center">{footerText}</AppText>
      <View style={styles.buttons}>
        {isAsking
          ? <OwnerButtons {...versusWorkouts} />
          : (
              <>
                <Button label="Done" variant="secondary" style={styles.button} onPress={goBack} />
                <Button label="Rematch" icon="replay" style={styles.button} onPress={onRematch} />
              </>
            )}
      </View>
    </View>
  )

  return (
    <>
      {isEndScreenVisible && (
        <EndScreen actions={footer} hasConfetti={outcome.isVictory}>
          <AppText role="heading" variant="display" align="center">{outcome.title}</AppText>
          {/* Above the scores, which a landscape screen has already shown and has no room to keep in view. */}
          {savedWorkout && <NewAchievements workout={savedWorkout} />}
          <View style={styles.sides}>
            {PLAYER_INDICES.map(playerIndex => (
              <SideResultCard
                key={playerIndex}
                side={SIDE_STYLES[playerIndex]}
                fact={outcome.facts[playerIndex]}
                jumpCount={workouts[playerIndex].jumps}
                isWinner={standing.winner === VERSUS_SIDES[playerIndex]}
              />
            ))}
          </View>
        </EndScreen>
      )}
      <LeaveRoundDialog isVisible={isConfirmingLeave} onConfirm={leaveUnsaved} onCancel={() => setIsConfirmingLeave(false)} />
    </>
  )
}

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { CameraProblemView } from '@/components/session/camera-problem-view'
import { SessionControls } from '@/components/session/session-controls'
import { SessionOverlay } from '@/components/session/session-overlay'
import { SessionPrompt } from '@/components/session/session-prompt'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { useLeaveGuard } from '@/hooks/use-leave-guard'

import type { GameRound } from './use-game-round'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { PropsWithChildren, ReactNode } from 'react'

interface GameOverlayProps {
  round: GameRound
  /** Leaves a round that has not started. */
  onCancel: () => void
}

const styles = StyleSheet.create({
  heading: { minHeight: 44, alignItems: 'center', pointerEvents: 'box-none' },
  cornerButton: { position: 'absolute', top: 0, left: 0, borderColor: 'rgba(255, 255, 255, 0.22)', backgroundColor: 'rgba(9, 9, 11, 0.45)' },
})

function CornerButton({ session, onCancel }: { session: WorkoutSession, onCancel: () => void }): ReactNode {
  const hasStarted = useStore(session, state => state.hasStarted)
  const canPause = useStore(session, state => state.status === 'running' || state.status === 'countdown')
  if (!hasStarted)
    return <IconButton icon="close" label="Close" style={styles.cornerButton} onPress={onCancel} />
  return canPause && <IconButton icon="pause" label="Pause" style={styles.cornerButton} onPress={() => session.pause('user')} />
}

/** Everything over the stage until the end screen: the HUD in `children`, prompts, pause and camera problems. */
export function GameOverlay({ round: { session, camera }, onCancel, children }: PropsWithChildren<GameOverlayProps>): ReactNode {
  const status = useStore(session, state => state.status)
  const hasStarted = useStore(session, state => state.hasStarted)
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false)
  const isInterrupted = status === 'paused' || (hasStarted && status === 'framing')

  useLeaveGuard(hasStarted && status !== 'finished', () => {
    session.pause('user')
    setIsConfirmingEnd(true)
  })

  function endRound(): void {
    setIsConfirmingEnd(false)
    session.finish('user')
  }

  return (
    <>
      {camera.problem === null && (
        <SessionOverlay>
          <View style={styles.heading}>
            {status !== 'framing' && children}
            <CornerButton session={session} onCancel={onCancel} />
          </View>
          <SessionPrompt session={session} camera={camera} />
          {isInterrupted && <SessionControls session={session} onEnd={hasStarted ? endRound : onCancel} />}
        </SessionOverlay>
      )}
      <CameraProblemView session={session} camera={camera} exitAction={hasStarted ? { label: 'End round', onPress: endRound } : { label: 'Go back', onPress: onCancel }} />
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        icon="flag-checkered"
        title="End this round?"
        message="Your jumps so far still count."
        confirmLabel="End round"
        cancelLabel="Keep playing"
        onConfirm={endRound}
        onCancel={() => {
          setIsConfirmingEnd(false)
          session.resume()
        }}
      />
    </>
  )
}

import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { CameraProblemView } from '@/components/session/camera-problem-view'
import { PromptCard } from '@/components/session/prompt-card'
import { SessionControls } from '@/components/session/session-controls'
import { SessionOverlay } from '@/components/session/session-overlay'
import { SessionPrompt } from '@/components/session/session-prompt'
import { Button } from '@/components/ui/button'
import { useSessionCamera } from '@/hooks/workout/use-session-camera'
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens'

import { LiveHeading } from './live-heading'
import { RestTimer } from './rest-timer'
import { SourceStage } from './source-stage'

import type { ButtonProps } from '@/components/ui/button'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { LiveWorkoutExit } from '@/hooks/workout/use-live-workout-exit'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

export interface LiveViewProps {
  session: WorkoutSession
  config: LiveWorkoutConfig
  exit: LiveWorkoutExit
  setupAction: ButtonProps
  onSwitchSource: () => void
}

const styles = StyleSheet.create({
  switchSource: { alignSelf: 'center' },
})

/** What the prompt area shows when nothing interrupts the workout. */
function renderStatus({ finishReason, phaseKind, phaseRound, phaseRemainingSec }: SessionSnapshot, config: LiveWorkoutConfig): ReactNode {
  if (finishReason === 'completed')
    return <PromptCard icon="flag-checkered" title="Done!" message="Lovely work." tone="success" />
  if (config.mode === 'interval' && phaseKind === 'rest')
    return <RestTimer intervalConfig={config.intervalConfig} round={phaseRound ?? 1} remainingSec={phaseRemainingSec ?? 0} />
  return null
}

/** Live Workout with either camera. It feeds the session while it is mounted. */
export function CameraWorkoutView({ session, config, exit, setupAction, onSwitchSource }: LiveViewProps): ReactNode {
  const state = useStore(session)
  const camera = useSessionCamera(session)

  return (
    <>
      <SourceStage session={session} camera={camera} />
      {camera.problem === null && (
        <SessionOverlay>
          <LiveHeading state={state} config={config} onClose={exit.goBack} />
          <SessionPrompt session={session} camera={camera}>{renderStatus(state, config)}</SessionPrompt>
          {state.status === 'paused' && state.pauseReason !== 'outOfView' && (
            <Button label="Switch source" icon="swap-horizontal" variant="secondary" size="small" maxFontScale={MAX_OVERLAY_FONT_SCALE} style={styles.switchSource} onPress={onSwitchSource} />
          )}
          <SessionControls session={session} onEnd={exit.requestEnd} setupAction={setupAction} />
        </SessionOverlay>
      )}
      <CameraProblemView
        session={session}
        camera={camera}
        exitAction={state.hasStarted ? { label: 'End workout', onPress: exit.requestEnd } : { label: 'Go back', onPress: exit.goBack }}
        onSwitchSource={onSwitchSource}
      />
    </>
  )
}

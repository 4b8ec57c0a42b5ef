import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { CameraProblemView } from '@/components/session/camera-problem-view'
import { PromptCard } from '@/components/session/prompt-card'
import { SessionControls } from '@/components/session/session-controls'
import { SessionOverlay } from '@/components/session/session-overlay'
import { SessionPrompt } from '@/components/session/session-prompt'
import { Button } from '@/components/ui/button'
import { useLiveWorkoutExit } from '@/hooks/workout/use-live-workout-exit'
import { useSessionCamera } from '@/hooks/workout/use-session-camera'
import { getSourcePickerHref } from '@/hooks/workout/use-start-workout'
import { useWorkoutSession } from '@/hooks/workout/use-workout-session'
import { darkColors } from '@/theme/colors'

import { EndWorkoutDialog } from './end-workout-dialog'
import { LiveHeading } from './live-heading'
import { RestTimer } from './rest-timer'
import { SourceStage } from './source-stage'
import { SwitchSourceSheet } from './switch-source-sheet'

import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { JumpSource } from '@contracts/workout'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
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

export function LiveWorkout({ config, initialSource }: { config: LiveWorkoutConfig, initialSource: JumpSource }): ReactNode {
  const session = useWorkoutSession(config, initialSource)
  const state = useStore(session)
  const camera = useSessionCamera(session)
  const exit = useLiveWorkoutExit(session)
  const [isSwitchingSource, setIsSwitchingSource] = useState(false)

  return (
    <View style={styles.screen}>
      <SourceStage session={session} camera={camera} />
      {camera.problem === null && (
        <SessionOverlay>
          <LiveHeading state={state} config={config} onClose={exit.goBack} />
          <SessionPrompt session={session} camera={camera}>{renderStatus(state, config)}</SessionPrompt>
          {state.status === 'paused' && state.pauseReason !== 'outOfView' && (
            <Button label="Switch source" icon="swap-horizontal" variant="secondary" size="small" style={styles.switchSource} onPress={() => setIsSwitchingSource(true)} />
          )}
          <SessionControls
            session={session}
            onEnd={exit.requestEnd}
            setupAction={{ label: 'Options', icon: 'tune-variant', variant: 'secondary', onPress: () => exit.replaceWith(getSourcePickerHref(config)) }}
          />
        </SessionOverlay>
      )}
      <CameraProblemView
        session={session}
        camera={camera}
        exitAction={state.hasStarted ? { label: 'End workout', onPress: exit.requestEnd } : { label: 'Go back', onPress: exit.goBack }}
        onSwitchSource={() => setIsSwitchingSource(true)}
      />
      <SwitchSourceSheet session={session} isVisible={isSwitchingSource} onClose={() => setIsSwitchingSource(false)} />
      <EndWorkoutDialog exit={exit} hasStarted={state.hasStarted} isDuel={config.mode === 'duel'} />
    </View>
  )
}

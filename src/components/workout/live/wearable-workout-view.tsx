import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { CompanionCanvas } from '@/components/companion/companion-canvas'
import { CompanionCaption } from '@/components/companion/companion-caption'
import { getCaption, isFeedProblem } from '@/components/companion/companion-captions'
import { CompanionIntro } from '@/components/companion/companion-intro'
import { COMPANIONS } from '@/components/companion/companions'
import { CountdownDisc } from '@/components/session/countdown-disc'
import { SessionControls } from '@/components/session/session-controls'
import { SessionOverlay } from '@/components/session/session-overlay'
import { isRevealed, selectCompanionIndex } from '@/domain/companion/reveal'
import { useStores } from '@/hooks/use-app-context'
import { useWearableFeed } from '@/hooks/workout/use-wearable-feed'

import { LiveHeading } from './live-heading'

import type { LiveViewProps } from './camera-workout-view'
import type { CompanionFrame } from '@/components/companion/companion-scene'
import type { ButtonProps } from '@/components/ui/button'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  freeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
})

/** Live Workout with the earbuds or the watch. It feeds the session while it is mounted. */
export function WearableWorkoutView({ session, config, exit, setupAction, onSwitchSource }: LiveViewProps): ReactNode {
  const state = useStore(session)
  const feedStatus = useWearableFeed(session)
  const { workouts } = useStores()
  const [companion] = useState(() => COMPANIONS[selectCompanionIndex(workouts.getState(), COMPANIONS.length)])
  const [freeArea, setFreeArea] = useState<CompanionFrame['freeArea'] | null>(null)
  const freeAreaRef = useRef<View>(null)

  const isInterrupted = isFeedProblem(feedStatus) && state.status !== 'finished'
  const switchAction: ButtonProps = { label: 'Switch', icon: 'swap-horizontal', onPress: onSwitchSource }

  return (
    <>
      <CompanionCanvas session={session} companion={companion} freeArea={freeArea} isInterrupted={isInterrupted} />
      <SessionOverlay>
        <LiveHeading state={state} config={config} onClose={exit.goBack} />
        {!state.hasStarted && <CompanionIntro />}
        <View
          ref={freeAreaRef}
          style={styles.freeArea}
          onLayout={() => freeAreaRef.current?.measureInWindow((_x, top, _width, height) => setFreeArea({ top, bottom: top + height }))}
        >
          <View accessible role="img" aria-label={isRevealed(state.jumpCount) ? `${companion.name} the ${companion.species}` : 'Mystery companion'} style={StyleSheet.absoluteFill} />
          {state.countdownSec !== null && <CountdownDisc countdownSec={state.countdownSec} />}
        </View>
        <CompanionCaption
          content={getCaption(state, { config, feedStatus, companion })}
          onSwitchSource={state.status === 'paused' && !isInterrupted ? onSwitchSource : undefined}
        />
        <SessionControls session={session} onEnd={exit.requestEnd} setupAction={setupAction} recoveryAction={isInterrupted ? switchAction : undefined} />
      </SessionOverlay>
    </>
  )
}

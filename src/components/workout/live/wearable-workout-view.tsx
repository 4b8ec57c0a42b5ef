import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { CompanionCanvas } from '@/components/companion/companion-canvas'
import { CompanionCaption } from '@/components/companion/companion-caption'
import { getCaption, getCompanionLabel, isFeedProblem } from '@/components/companion/companion-captions'
import { CompanionIntro } from '@/components/companion/companion-intro'
import { COMPANIONS } from '@/components/companion/companions'
import { CountdownDisc } from '@/components/session/countdown-disc'
import { SessionControls } from '@/components/session/session-controls'
import { SessionOverlay } from '@/components/session/session-overlay'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { selectCompanionIndex } from '@/domain/companion/reveal'
import { useStores } from '@/hooks/use-app-context'
import { useWearableFeed } from '@/hooks/workout/use-wearable-feed'
import { spacing } from '@/theme/tokens'

import { LiveHeading } from './live-heading'
import { OUT_OF_RANGE_PROMPT } from './out-of-range-prompt'

import type { LiveViewProps } from './camera-workout-view'
import type { CompanionFrame } from '@/components/companion/companion-scene'
import type { ButtonProps } from '@/components/ui/button'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  freeArea: { flex: 1, alignItems: 'center', paddingTop: spacing.md, pointerEvents: 'none' },
})

/** Live Workout with the earbuds or the watch. It feeds the session while it is mounted. */
export function WearableWorkoutView({ session, config, exit, setupAction, onSwitchSource }: LiveViewProps): ReactNode {
  const state = useStore(session)
  const feedStatus = useWearableFeed(session)
  const { workouts } = useStores()
  const [companion] = useState(() => COMPANIONS[selectCompanionIndex(workouts.getState(), COMPANIONS.length)])
  const [freeArea, setFreeArea] = useState<CompanionFrame['freeArea'] | null>(null)
  const [isAskingToEnd, setIsAskingToEnd] = useState(false)
  const freeAreaRef = useRef<View>(null)

  const isFinished = state.status === 'finished'
  const isInterrupted = isFeedProblem(feedStatus) && !isFinished
  const switchAction: ButtonProps = { label: 'Switch', icon: 'swap-horizontal', onPress: onSwitchSource }

  return (
    <>
      <CompanionCanvas session={session} companion={companion} freeArea={freeArea} isInterrupted={isInterrupted} />
      <SessionOverlay>
        <LiveHeading state={state} config={config} onClose={exit.goBack} />
        <CompanionIntro state={state} />
        <View
          ref={freeAreaRef}
          style={styles.freeArea}
          onLayout={() => freeAreaRef.current?.measureInWindow((_x, top, _width, height) => setFreeArea({ top, bottom: top + height }))}
        >
          <View accessible role="img" aria-label={getCompanionLabel(companion, state.jumpCount)} style={StyleSheet.absoluteFill} />
          {state.countdownSec !== null && <CountdownDisc countdownSec={state.countdownSec} />}
        </View>
        <CompanionCaption
          content={getCaption(state, { config, feedStatus, companion })}
          onSwitchSource={state.status === 'paused' && !isInterrupted ? onSwitchSource : undefined}
        />
        <SessionControls
          session={session}
          onEnd={feedStatus === 'watchOutOfRange' ? () => setIsAskingToEnd(true) : exit.requestEnd}
          setupAction={setupAction}
          recoveryAction={isInterrupted ? switchAction : undefined}
        />
      </SessionOverlay>
      <ConfirmDialog {...OUT_OF_RANGE_PROMPT} isVisible={isAskingToEnd && !isFinished} onConfirm={() => session.finish('user')} onCancel={() => setIsAskingToEnd(false)} />
    </>
  )
}

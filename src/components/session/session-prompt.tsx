import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { isCameraSource, MODE_RULES } from '@/domain/session/workout-config'
import { useSpokenPrompt } from '@/hooks/use-speech'
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens'

import { CountdownDisc } from './countdown-disc'
import { FramingGuide } from './framing-guide'
import { PromptCard } from './prompt-card'
import { getFramingPrompt, getInterruptionPrompt } from './session-prompts'
import { TwoPlayerFramingGuide } from './two-player-framing-guide'

import type { SessionCamera } from '@/hooks/workout/use-session-camera'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { PropsWithChildren, ReactNode } from 'react'

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  notice: { position: 'absolute', bottom: 0, width: '100%', maxWidth: 420 },
})

/**
 * Fills the free space of a column with what the user needs to know now: the framing guide, the countdown,
 * or why nothing counts. Otherwise it shows `children`, and warns of a low frame rate.
 */
export function SessionPrompt({ session, camera, children }: PropsWithChildren<{ session: WorkoutSession, camera: SessionCamera }>): ReactNode {
  const state = useStore(session)
  const isFraming = state.status === 'framing'
  const prompt = isFraming ? getFramingPrompt(state, session.config, camera.isStarting) : getInterruptionPrompt(state, session.config)

  // With the rear camera the screen faces away from the user.
  useSpokenPrompt(state.source === 'rearCam' && state.countdownSec === null ? prompt?.title : undefined)

  function renderContent(): ReactNode {
    if (state.countdownSec !== null)
      return <CountdownDisc countdownSec={state.countdownSec} />
    if (prompt !== null && isFraming && MODE_RULES[session.config.mode].playerCount === 2)
      return <TwoPlayerFramingGuide prompt={prompt} poses={camera.poses} />
    if (prompt !== null)
      return isFraming ? <FramingGuide prompt={prompt} hasViewfinder={isCameraSource(state.source)} /> : <PromptCard {...prompt} />
    return children ?? (state.isFrameRateLow && (
      <View style={styles.notice}>
        <Banner icon="speedometer-slow" maxFontScale={MAX_OVERLAY_FONT_SCALE} message="The camera is running slowly, so fast jumps may be missed. More light can help." />
      </View>
    ))
  }

  return <View style={styles.area}>{renderContent()}</View>
}

import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/button'
import { MODE_RULES } from '@/domain/session/workout-config'
import { darkColors } from '@/theme/colors'
import { MAX_OVERLAY_FONT_SCALE, spacing } from '@/theme/tokens'

import { MuteButton } from './mute-button'

import type { ButtonProps } from '@/components/ui/button'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

interface SessionControlsProps {
  session: WorkoutSession
  onEnd: () => void
  /** Takes the place of Pause until the session has started. */
  setupAction?: ButtonProps
  /** Takes the place of Pause and Resume while the source has a problem. */
  recoveryAction?: ButtonProps
}

const CONTROL_HEIGHT = 60

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 480, alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mute: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, backgroundColor: darkColors.surface2 },
  main: { flex: 3, paddingHorizontal: spacing.sm },
  end: { flex: 2, paddingHorizontal: spacing.sm },
})

/** Mute, Pause or Resume, and End. */
export function SessionControls({ session, onEnd, setupAction, recoveryAction }: SessionControlsProps): ReactNode {
  const isResumable = useStore(session, state => state.pauseReason !== null && state.pauseReason !== 'outOfView')
  const hasStarted = useStore(session, state => state.hasStarted)

  function getMainAction(): ButtonProps | undefined {
    if (isResumable)
      return { label: 'Resume', icon: 'play', variant: 'accent', onPress: session.resume }
    if (!hasStarted)
      return setupAction
    return MODE_RULES[session.config.mode].canPause ? { label: 'Pause', icon: 'pause', onPress: () => session.pause('user') } : undefined
  }

  const mainAction = recoveryAction ?? getMainAction()
  return (
    <View style={styles.controls}>
      <MuteButton style={styles.mute} />
      {mainAction && <Button size="large" maxFontScale={MAX_OVERLAY_FONT_SCALE} style={styles.main} {...mainAction} />}
      <Button label="End" icon="stop" variant="secondary" size="large" maxFontScale={MAX_OVERLAY_FONT_SCALE} style={styles.end} onPress={onEnd} />
    </View>
  )
}

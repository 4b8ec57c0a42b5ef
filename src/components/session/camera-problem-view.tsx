import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/button'
import { Pill } from '@/components/ui/pill'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { formatQuantity } from '@/domain/format'
import { spacing } from '@/theme/tokens'

import { PermissionDeniedView } from './permission-denied-view'

import type { ButtonProps } from '@/components/ui/button'
import type { SessionCamera } from '@/hooks/workout/use-session-camera'
import type { CameraFailure } from '@/services/pose-camera/pose-camera'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

interface CameraProblemViewProps {
  session: WorkoutSession
  camera: SessionCamera
  /** Ends or leaves the session. */
  exitAction: ButtonProps
  onSwitchSource?: () => void
}

const FAILURE_TEXTS: Record<CameraFailure['reason'], { title: string, message: string }> = {
  cameraUnavailable: { title: 'The camera stopped', message: 'Another app may be using it. Close that app and try again.' },
  modelFailed: { title: 'Counting stopped', message: 'Skipline couldn’t run its body tracking. Closing other apps can help.' },
  unsupportedDevice: { title: 'This phone can’t count by camera', message: 'Its graphics chip doesn’t support the body tracking that Skipline needs.' },
}

const styles = StyleSheet.create({
  count: { alignSelf: 'center', marginTop: spacing.xs },
})

/** Covers the screen while the camera is denied or has failed. */
export function CameraProblemView({ session, camera, exitAction, onSwitchSource }: CameraProblemViewProps): ReactNode {
  const jumpCount = useStore(session, state => state.jumpCount + state.rightJumpCount)
  const isFinished = useStore(session, state => state.status === 'finished')
  const { problem } = camera
  if (problem === null || isFinished)
    return null

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen footer={onSwitchSource && <Button label="Switch source" icon="swap-horizontal" variant="secondary" onPress={onSwitchSource} />}>
        {problem === 'permissionDenied'
          ? <PermissionDeniedView permission="camera" secondaryAction={exitAction} />
          : (
              <StateView
                pose="tangled"
                icon="camera-off-outline"
                {...FAILURE_TEXTS[problem]}
                action={problem === 'unsupportedDevice' ? undefined : { label: 'Try again', onPress: camera.retry }}
                secondaryAction={exitAction}
              >
                {jumpCount > 0 && <Pill icon="check" tint="green" label={`${formatQuantity(jumpCount, 'jump')} kept`} style={styles.count} />}
              </StateView>
            )}
      </Screen>
    </View>
  )
}

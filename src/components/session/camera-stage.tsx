import { StyleSheet, View } from 'react-native'

import { PoseSkeleton } from '@/components/camera/pose-skeleton'
import { MODE_RULES } from '@/domain/session/workout-config'
import { useServices } from '@/hooks/use-app-context'
import { useIsForeground } from '@/hooks/use-is-foreground'

import type { SessionCamera } from '@/hooks/workout/use-session-camera'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

/** The camera preview with the skeleton on it. It fills its parent, and the session counts only while it is mounted. */
export function CameraStage({ session: { config }, camera }: { session: WorkoutSession, camera: SessionCamera }): ReactNode {
  const { poseCamera } = useServices()
  const isForeground = useIsForeground()
  return camera.facing !== null && (
    <View style={StyleSheet.absoluteFill}>
      <poseCamera.View
        key={camera.facing}
        facing={camera.facing}
        playerCount={MODE_RULES[config.mode].playerCount}
        detectorMode={'gameId' in config ? 'game' : 'workout'}
        isActive={isForeground}
        onSample={camera.handleSample}
        onFailure={camera.handleFailure}
      />
      <PoseSkeleton poses={camera.poses} />
    </View>
  )
}

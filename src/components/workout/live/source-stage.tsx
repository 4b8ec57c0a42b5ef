import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import { CameraStage } from '@/components/session/camera-stage'

import type { SessionCamera } from '@/hooks/workout/use-session-camera'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

/** Darkens the picture under the figures and the buttons, so that they keep their contrast in a bright room. */
const SCRIM_COLORS = ['rgba(0, 0, 0, 0.8)', 'rgba(0, 0, 0, 0.58)', 'rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.75)'] as const
const SCRIM_LOCATIONS = [0, 0.36, 0.52, 0.82, 1] as const

/** The backdrop of a camera workout. */
export function SourceStage({ session, camera }: { session: WorkoutSession, camera: SessionCamera }): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraStage session={session} camera={camera} />
      {camera.facing !== null && <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

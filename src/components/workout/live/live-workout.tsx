import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { isCameraSource } from '@/domain/session/workout-config'
import { useWearableStatus } from '@/hooks/use-wearable-status'
import { useLiveWorkoutExit } from '@/hooks/workout/use-live-workout-exit'
import { getSourcePickerHref } from '@/hooks/workout/use-start-workout'
import { useWorkoutSession } from '@/hooks/workout/use-workout-session'
import { darkColors } from '@/theme/colors'

import { CameraWorkoutView } from './camera-workout-view'
import { EndWorkoutDialog } from './end-workout-dialog'
import { SwitchSourceSheet } from './switch-source-sheet'
import { WearableWorkoutView } from './wearable-workout-view'

import type { LiveViewProps } from './camera-workout-view'
import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { JumpSource } from '@contracts/workout'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
})

export function LiveWorkout({ config, initialSource }: { config: LiveWorkoutConfig, initialSource: JumpSource }): ReactNode {
  const session = useWorkoutSession(config, initialSource)
  const source = useStore(session, state => state.source)
  const hasStarted = useStore(session, state => state.hasStarted)
  const exit = useLiveWorkoutExit(session)
  const [isSwitchingSource, setIsSwitchingSource] = useState(false)
  const { watch } = useWearableStatus()
  const isWatchOutOfRange = source === 'watch' && hasStarted && watch !== 'connected'

  const viewProps: LiveViewProps = {
    session,
    config,
    exit,
    setupAction: { label: 'Options', icon: 'tune-variant', variant: 'secondary', onPress: () => exit.replaceWith(getSourcePickerHref(config)) },
    onSwitchSource: () => setIsSwitchingSource(true),
  }

  return (
    <View style={styles.screen}>
      {isCameraSource(source) ? <CameraWorkoutView {...viewProps} /> : <WearableWorkoutView key={source} {...viewProps} />}
      <SwitchSourceSheet session={session} isVisible={isSwitchingSource} isWatchOutOfRange={isWatchOutOfRange} onClose={() => setIsSwitchingSource(false)} />
      <EndWorkoutDialog exit={exit} hasStarted={hasStarted} isDuel={config.mode === 'duel'} isWatchOutOfRange={isWatchOutOfRange} />
    </View>
  )
}

import { useRouter } from 'expo-router'

import { PermissionDeniedView } from '@/components/session/permission-denied-view'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { describeWorkoutConfig, getWorkoutTitle } from '@/components/workout/workout-labels'
import { useSourceChoice } from '@/hooks/workout/use-source-choice'
import { getLiveWorkoutHref } from '@/hooks/workout/use-start-workout'
import { useTargetInput } from '@/hooks/workout/use-target-input'
import { showToast } from '@/stores/toast-store'

import { CameraSetupCard } from './camera-setup-card'
import { SourceList } from './source-list'
import { TargetCard } from './target-card'
import { WearableHint } from './wearable-hint'

import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { ReactNode } from 'react'

export function SourcePicker({ config }: { config: LiveWorkoutConfig }): ReactNode {
  const router = useRouter()
  const isFreeJump = config.mode === 'free'
  const targetInput = useTargetInput(isFreeJump ? config.target : undefined)
  const { chooseSource, deniedPermission, dismissDenial } = useSourceChoice((source) => {
    router.replace(getLiveWorkoutHref(isFreeJump ? { mode: 'free', target: targetInput.target } : config, source))
  })

  if (deniedPermission !== null) {
    return (
      <Screen title={getWorkoutTitle(config)} leading="back" onLeadingPress={dismissDenial}>
        <PermissionDeniedView permission={deniedPermission} secondaryAction={{ label: 'Choose another source', onPress: dismissDenial }} />
      </Screen>
    )
  }
  return (
    <Screen title={getWorkoutTitle(config)} leading="back">
      <WearableHint />
      {isFreeJump && <SectionHeader title="Target" />}
      {isFreeJump && <TargetCard input={targetInput} />}
      <SectionHeader title="Start with" detail={isFreeJump ? undefined : describeWorkoutConfig(config)} />
      <SourceList onChoose={access => targetInput.error === undefined ? chooseSource(access) : showToast('Check your target first.', 'error')} />
      <CameraSetupCard />
    </Screen>
  )
}

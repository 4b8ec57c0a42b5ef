import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { Pill } from '@/components/ui/pill'
import { Sheet } from '@/components/ui/sheet'
import { SwitchRow } from '@/components/ui/switch-row'
import { formatQuantity } from '@/domain/format'
import { useAccountState } from '@/hooks/use-account'
import { useStores } from '@/hooks/use-app-context'
import { useIsOnline } from '@/hooks/use-is-online'
import { useWallTimeMs } from '@/hooks/use-wall-time'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import { describeSyncStatus } from './sync-status'

import type { CloudSyncToggle } from '@/hooks/use-cloud-sync-toggle'
import type { ReactNode } from 'react'

const TIME_RESOLUTION_MS = 30_000

const styles = StyleSheet.create({
  lock: { alignSelf: 'center' },
})

function UploadConsentSheet({ toggle }: { toggle: CloudSyncToggle }): ReactNode {
  const { account } = useAccountState()
  const { workoutCount } = useWorkoutHistory().getStatistics('all')
  return (
    <Sheet isVisible={toggle.isAskingConsent} title="Upload this phone’s workouts?" onClose={() => toggle.answerConsent(null)}>
      <AppText color="textSecondary">
        {`Another account has used this phone, which holds ${formatQuantity(workoutCount, 'workout')}. Choose what goes to ${account?.email}. Nothing is removed from the phone.`}
      </AppText>
      <Button label="Upload them" onPress={() => toggle.answerConsent(true)} />
      <Button label="Sync new workouts only" variant="secondary" onPress={() => toggle.answerConsent(false)} />
    </Sheet>
  )
}

export function CloudSyncRow({ toggle }: { toggle: CloudSyncToggle }): ReactNode {
  const { account, isSessionExpired } = useAccountState()
  const progress = useStore(useStores().cloudSync.progress)
  const conditions = { isOnline: useIsOnline(), isSessionExpired, isAccountPro: account?.isPro === true, wallTimeMs: useWallTimeMs(TIME_RESOLUTION_MS) }
  const rowProps = {
    icon: 'cloud-sync-outline',
    tint: 'sky',
    title: 'Cloud sync',
    subtitle: toggle.isOn ? describeSyncStatus(progress, conditions) : 'Your workouts on every phone',
  } as const

  if (toggle.isLocked && !toggle.isOn)
    return <ListRow {...rowProps} trailing={<Pill icon="lock" label="Pro" style={styles.lock} />} onPress={() => toggle.setIsOn(true)} />
  return (
    <>
      <SwitchRow {...rowProps} value={toggle.isOn} onValueChange={toggle.setIsOn} />
      <UploadConsentSheet toggle={toggle} />
    </>
  )
}

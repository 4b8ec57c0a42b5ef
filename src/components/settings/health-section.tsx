import { Banner } from '@/components/ui/banner'
import { ListCard } from '@/components/ui/list-card'
import { SectionHeader } from '@/components/ui/section-header'
import { SwitchRow } from '@/components/ui/switch-row'
import { useServices } from '@/hooks/use-app-context'
import { useHealthSaving } from '@/hooks/use-health-saving'

import type { ReactNode } from 'react'

export function HealthSection(): ReactNode {
  const { healthStore } = useServices()
  const { isOn, access, setIsOn } = useHealthSaving()
  const { name } = healthStore
  const openSettings = (): void => void healthStore.openSettings()

  return (
    <>
      <SectionHeader title="Health" />
      <ListCard>
        <SwitchRow icon="heart-pulse" tint="rose" title={`Save to ${name}`} subtitle="New workouts and their calories" value={isOn} onValueChange={setIsOn} />
      </ListCard>
      {isOn && access === 'denied' && (
        <Banner
          icon="heart-off-outline"
          title="Health access is off"
          message={`Workouts are not reaching ${name}. Allow Skipline to write workouts there.`}
          action={{ label: `Open ${name}`, onPress: openSettings }}
        />
      )}
      {isOn && access === 'unavailable' && (
        <Banner
          icon="heart-off-outline"
          title={`${name} is not available`}
          message="Install or update it to save your workouts there."
          action={{ label: `Get ${name}`, onPress: openSettings }}
        />
      )}
    </>
  )
}

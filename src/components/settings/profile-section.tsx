import { useState } from 'react'

import { SourceChoiceList } from '@/components/profile/source-choice-list'
import { SOURCE_OPTIONS } from '@/components/profile/source-options'
import { UnitSystemControl } from '@/components/profile/unit-system-control'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { Sheet } from '@/components/ui/sheet'
import { formatWeightInput, WEIGHT_UNITS } from '@/domain/weight'
import { useProfile, useUpdateProfile } from '@/hooks/use-profile'

import { ControlRow } from './control-row'
import { WeightSheet } from './weight-sheet'

import type { JumpSource } from '@contracts/workout'
import type { ReactNode } from 'react'

export function ProfileSection(): ReactNode {
  const { unitSystem, weightKg, defaultSource } = useProfile()
  const updateProfile = useUpdateProfile()
  const [openSheet, setOpenSheet] = useState<'weight' | 'source' | null>(null)
  const weightLabel = weightKg === null ? 'Not set' : `${formatWeightInput(weightKg, unitSystem)} ${WEIGHT_UNITS[unitSystem].symbol}`

  function selectSource(source: JumpSource): void {
    updateProfile({ defaultSource: source })
    setOpenSheet(null)
  }

  return (
    <>
      <SectionHeader title="You" />
      <ListCard>
        <ListRow icon="scale-bathroom" title="Weight" subtitle={weightLabel} onPress={() => setOpenSheet('weight')} />
        <ListRow icon={SOURCE_OPTIONS[defaultSource].icon} tint="sky" title="Default source" subtitle={SOURCE_OPTIONS[defaultSource].title} onPress={() => setOpenSheet('source')} />
        <ControlRow><UnitSystemControl value={unitSystem} onChange={value => updateProfile({ unitSystem: value })} /></ControlRow>
      </ListCard>
      {openSheet === 'weight' && <WeightSheet onClose={() => setOpenSheet(null)} />}
      <Sheet isVisible={openSheet === 'source'} title="Default source" onClose={() => setOpenSheet(null)}>
        <SourceChoiceList value={defaultSource} onChange={selectSource} />
      </Sheet>
    </>
  )
}

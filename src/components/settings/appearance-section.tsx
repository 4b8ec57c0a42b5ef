import { ListCard } from '@/components/ui/list-card'
import { SectionHeader } from '@/components/ui/section-header'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useProfile, useUpdateProfile } from '@/hooks/use-profile'

import { ControlRow } from './control-row'

import type { ReactNode } from 'react'

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

export function AppearanceSection(): ReactNode {
  const { themePreference } = useProfile()
  const updateProfile = useUpdateProfile()
  return (
    <>
      <SectionHeader title="Theme" />
      <ListCard>
        <ControlRow>
          <SegmentedControl label="Theme" options={THEME_OPTIONS} value={themePreference} onChange={value => updateProfile({ themePreference: value })} />
        </ControlRow>
      </ListCard>
    </>
  )
}

import { SegmentedControl } from '@/components/ui/segmented-control'

import type { UnitSystem } from '@/domain/profile'
import type { ReactNode } from 'react'

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric (kg)' },
  { value: 'imperial', label: 'Imperial (lb)' },
] as const

export function UnitSystemControl({ value, onChange }: { value: UnitSystem, onChange: (unitSystem: UnitSystem) => void }): ReactNode {
  return <SegmentedControl label="Units" options={UNIT_OPTIONS} value={value} onChange={onChange} />
}

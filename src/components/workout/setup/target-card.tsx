import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { NumberField } from '@/components/ui/number-field'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TARGET_LIMITS } from '@/domain/session/workout-config'

import type { TargetInput } from '@/hooks/workout/use-target-input'
import type { ReactNode } from 'react'

const UNIT_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'jumps', label: 'Jumps' },
  { value: 'minutes', label: 'Time' },
] as const

const FIELDS = {
  jumps: { label: 'Finish after', suffix: 'jumps', step: 50, presets: [100, 250, 500, 1000] },
  minutes: { label: 'Finish after', suffix: 'min', step: 1, presets: [1, 5, 10, 20] },
} as const

export function TargetCard({ input: { unit, text, error, setUnit, setText } }: { input: TargetInput }): ReactNode {
  return (
    <Card>
      <SegmentedControl label="Target" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      {unit === 'none'
        ? <AppText variant="small" color="textSecondary" align="center">Jump for as long as you like.</AppText>
        : <NumberField {...FIELDS[unit]} limits={TARGET_LIMITS[unit]} value={text} error={error} onChangeText={setText} />}
    </Card>
  )
}

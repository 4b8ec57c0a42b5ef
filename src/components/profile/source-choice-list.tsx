import { ChoiceRow } from '@/components/ui/choice-row'
import { ListCard } from '@/components/ui/list-card'
import { JUMP_SOURCES } from '@contracts/workout'

import { SOURCE_OPTIONS } from './source-options'

import type { JumpSource } from '@contracts/workout'
import type { ReactNode } from 'react'

/** Chooses the preferred source. It asks for no permission. */
export function SourceChoiceList({ value, onChange }: { value: JumpSource, onChange: (source: JumpSource) => void }): ReactNode {
  return (
    <ListCard role="radiogroup" aria-label="Counting source">
      {JUMP_SOURCES.map(source => (
        <ChoiceRow key={source} {...SOURCE_OPTIONS[source]} isSelected={source === value} onPress={() => onChange(source)} />
      ))}
    </ListCard>
  )
}

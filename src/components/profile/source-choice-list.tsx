import { ChoiceRow } from '@/components/ui/choice-row'
import { ListCard } from '@/components/ui/list-card'
import { isCameraSource } from '@/domain/session/workout-config'
import { useWearableStatus } from '@/hooks/use-wearable-status'
import { JUMP_SOURCES } from '@contracts/workout'

import { SOURCE_OPTIONS } from './source-options'

import type { JumpSource } from '@contracts/workout'
import type { ReactNode } from 'react'

/** Chooses the preferred source. It asks for no permission. */
export function SourceChoiceList({ value, onChange }: { value: JumpSource, onChange: (source: JumpSource) => void }): ReactNode {
  const status = useWearableStatus()
  return (
    <ListCard role="radiogroup" aria-label="Counting source">
      {JUMP_SOURCES.map((source) => {
        const isSupported = isCameraSource(source) || status[source] !== 'unsupported'
        return (
          <ChoiceRow
            key={source}
            {...SOURCE_OPTIONS[source]}
            subtitle={isSupported ? SOURCE_OPTIONS[source].subtitle : 'Needs an iPhone'}
            disabled={!isSupported}
            isSelected={source === value}
            onPress={() => onChange(source)}
          />
        )
      })}
    </ListCard>
  )
}

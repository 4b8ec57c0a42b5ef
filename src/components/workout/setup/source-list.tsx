import { SOURCE_OPTIONS } from '@/components/profile/source-options'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { useSourceAccessList } from '@/hooks/workout/use-source-access'

import type { SourceAccess } from '@/hooks/workout/use-source-access'
import type { ReactNode } from 'react'

export function SourceList({ onChoose }: { onChoose: (access: SourceAccess) => unknown }): ReactNode {
  return (
    <ListCard>
      {useSourceAccessList().map(access => (
        <ListRow
          key={access.source}
          {...SOURCE_OPTIONS[access.source]}
          subtitle={access.unavailableReason ?? SOURCE_OPTIONS[access.source].subtitle}
          disabled={access.unavailableReason !== null}
          onPress={() => onChoose(access)}
        />
      ))}
    </ListCard>
  )
}

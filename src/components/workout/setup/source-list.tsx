import { StyleSheet, View } from 'react-native'

import { SOURCE_OPTIONS } from '@/components/profile/source-options'
import { AppText } from '@/components/ui/app-text'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { useWearableStatus } from '@/hooks/use-wearable-status'
import { useSourceAccessList } from '@/hooks/workout/use-source-access'
import { spacing } from '@/theme/tokens'

import type { SourceAccess } from '@/hooks/workout/use-source-access'
import type { ReactNode } from 'react'

const WATCH_NOTES = {
  disconnected: 'To connect your Apple Watch, open Skipline on it.',
  unsupported: 'Watch and earbud counting need an iPhone.',
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.lg },
})

export function SourceList({ onChoose }: { onChoose: (access: SourceAccess) => unknown }): ReactNode {
  const { watch } = useWearableStatus()
  return (
    <View style={styles.list}>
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
      {watch !== 'connected' && <AppText variant="caption" color="textSecondary" style={styles.note}>{WATCH_NOTES[watch]}</AppText>}
    </View>
  )
}

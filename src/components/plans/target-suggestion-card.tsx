import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { Pill } from '@/components/ui/pill'
import { formatCount, formatQuantity } from '@/domain/format'
import { useTheme } from '@/theme/theme'

import type { TargetSuggestion } from '@/domain/plans/target-suggestion'
import type { ReactNode } from 'react'

interface TargetSuggestionCardProps {
  suggestion: TargetSuggestion
  isApplied: boolean
  onApply: () => void
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
})

export function TargetSuggestionCard({ suggestion: { dailyTarget, typicalJumpCount }, isApplied, onApply }: TargetSuggestionCardProps): ReactNode {
  const { colors } = useTheme()
  return (
    <ListCard>
      <ListRow
        icon="lightbulb-on-outline"
        tint="amber"
        title={`We suggest ${formatCount(dailyTarget)}`}
        subtitle={typicalJumpCount === null ? 'About three easy minutes.' : `Your usual day is ${formatQuantity(typicalJumpCount, 'jump')}.`}
        trailing={isApplied ? <Icon name="check-circle" color={colors.success} /> : <Pill label="Use" style={styles.pill} />}
        onPress={onApply}
      />
    </ListCard>
  )
}

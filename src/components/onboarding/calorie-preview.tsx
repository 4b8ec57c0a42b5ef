import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { ProgressRing } from '@/components/ui/progress-ring'
import { formatCount } from '@/domain/format'
import { computeCalories } from '@/domain/session/workout-metrics'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const EXAMPLE_MINUTES = 10
const FULL_RING_CALORIES = 200

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
})

/** Shows what the weight is for, as it is typed. */
export function CaloriePreview({ weightKg }: { weightKg: number | null }): ReactNode {
  const { colors } = useTheme()
  const calories = computeCalories(weightKg, EXAMPLE_MINUTES * 60)
  return (
    <Card accessible style={styles.card}>
      <ProgressRing progress={calories / FULL_RING_CALORIES} size={84}>
        <Icon name="fire" size={34} color={colors.accent} />
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="title">{`${formatCount(calories)} kcal`}</AppText>
        <AppText variant="small" color="textSecondary">{`in ${EXAMPLE_MINUTES} minutes of skipping, ${weightKg === null ? 'as an estimate' : 'at your weight'}`}</AppText>
      </View>
    </Card>
  )
}

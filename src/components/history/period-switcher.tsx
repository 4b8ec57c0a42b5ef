import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { useAnnouncement } from '@/hooks/use-announcement'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

interface PeriodSwitcherProps {
  unit: 'year' | 'month'
  label: string
  hasPrevious: boolean
  hasNext: boolean
  onStep: (offset: -1 | 1) => void
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
})

export function PeriodSwitcher({ unit, label, hasPrevious, hasNext, onStep }: PeriodSwitcherProps): ReactNode {
  useAnnouncement(label)
  return (
    <View style={styles.switcher}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.25} style={styles.label}>{label}</AppText>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} disabled={!hasPrevious} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-right" label={`Next ${unit}`} disabled={!hasNext} onPress={() => onStep(1)} />
    </View>
  )
}

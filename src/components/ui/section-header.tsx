import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
})

export function SectionHeader({ title, detail }: { title: string, detail?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="smallStrong" color="textSecondary" style={styles.title}>{title}</AppText>
      {detail !== undefined && <AppText variant="small" color="textSecondary">{detail}</AppText>}
    </View>
  )
}

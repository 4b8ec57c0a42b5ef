import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Mascot } from '@/components/ui/mascot'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})

export function LicenceListHeader({ projectCount }: { projectCount: number }): ReactNode {
  return (
    <View style={styles.header}>
      <Mascot pose="cheering" size={112} />
      <AppText role="heading" variant="title" align="center">Thank you</AppText>
      <AppText color="textSecondary" align="center">{`Skipline is built on these ${projectCount} open-source projects.`}</AppText>
    </View>
  )
}

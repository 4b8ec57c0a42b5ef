import { StyleSheet, View } from 'react-native'

import { useIsOnline } from '@/hooks/use-is-online'
import { spacing } from '@/theme/tokens'

import { Pill } from './pill'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  pill: { alignSelf: 'center' },
})

export function OfflineBanner(): ReactNode {
  return !useIsOnline() && (
    <View aria-live="polite" style={styles.banner}>
      <Pill icon="cloud-off-outline" tint="amber" label="Offline. Workouts still count." style={styles.pill} />
    </View>
  )
}

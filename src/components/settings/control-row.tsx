import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import type { PropsWithChildren, ReactNode } from 'react'

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
})

/** A `ListCard` row that holds one full-width control. */
export function ControlRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>
}

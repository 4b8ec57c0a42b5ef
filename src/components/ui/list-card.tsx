import { Children } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'

import { Card } from './card'

import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0, overflow: 'hidden' },
  // Every row has a top border; the card clips the first one.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}))

/** A card of rows with a divider between them. */
export function ListCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles()
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <View style={styles.rows}>
        {/* eslint-disable-next-line react/no-children-map -- each child needs its own divider. */}
        {Children.map(children, child => child && <View style={styles.row}>{child}</View>)}
      </View>
    </Card>
  )
}

import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { useGridItemStyle } from '@/hooks/use-large-text'
import { spacing } from '@/theme/tokens'

import type { IconName } from '@/components/ui/icon'
import type { TintName } from '@/theme/colors'
import type { PropsWithChildren, ReactNode } from 'react'

interface HomeTileProps {
  icon: IconName
  tint: TintName
  title: string
  detail: string
  onPress: () => void
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})

export function HomeTile({ icon, tint, title, detail, onPress }: HomeTileProps): ReactNode {
  const gridItemStyle = useGridItemStyle()
  return (
    <Card onPress={onPress} style={gridItemStyle}>
      <IconBadge icon={icon} tint={tint} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">{detail}</AppText>
      </View>
    </Card>
  )
}

export function HomeTileGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>
}

import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme'

import { Icon } from './icon'

import type { IconName } from './icon'
import type { TintName } from '@/theme/colors'
import type { ReactNode } from 'react'

interface IconBadgeProps {
  icon: IconName
  tint?: TintName
  size?: number
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
})

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, tint = 'orange', size = 40 }: IconBadgeProps): ReactNode {
  const { foreground, background } = useTheme().colors.tints[tint]
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  )
}

import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'

import type { IconName } from './icon'
import type { TintName } from '@/theme/colors'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface PillProps {
  label: string
  icon?: IconName
  tint?: TintName
  style?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
})

/** A short tinted label. */
export function Pill({ label, icon, tint = 'orange', style }: PillProps): ReactNode {
  const { foreground, background } = useTheme().colors.tints[tint]
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" style={[styles.label, { color: foreground }]}>{label}</AppText>
    </View>
  )
}

import { StyleSheet, View } from 'react-native'

import { useIsLargeText } from '@/hooks/use-large-text'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'
import { IconBadge } from './icon-badge'
import { Touchable } from './touchable'

import type { TextColor } from './app-text'
import type { IconName } from './icon'
import type { TouchableProps } from './touchable'
import type { TintName } from '@/theme/colors'
import type { ReactNode } from 'react'

export interface ListRowProps extends Omit<TouchableProps, 'onPress' | 'children' | 'style'> {
  title: string
  titleColor?: TextColor
  subtitle?: string
  icon?: IconName
  tint?: TintName
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode
  onPress?: () => void
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
})

export function ListRow({ title, titleColor, subtitle, icon, tint, trailing, onPress, ...touchableProps }: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const { colors } = useTheme()
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tint={tint} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>{title}</AppText>
        {subtitle !== undefined && <AppText variant="small" color="textSecondary">{subtitle}</AppText>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color={colors.textSecondary} />)}
    </>
  )
  return onPress
    ? <Touchable onPress={onPress} style={styles.row} {...touchableProps}>{content}</Touchable>
    : <View style={styles.row}>{content}</View>
}

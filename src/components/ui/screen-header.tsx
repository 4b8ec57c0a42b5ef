import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import { StyleSheet, View } from 'react-native'

import { useGoBack } from '@/hooks/use-go-back'
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { IconButton } from './icon-button'

import type { ReactNode } from 'react'

export interface ScreenHeaderProps {
  title?: string
  /** `menu` on a drawer screen, `back` or `close` on a pushed one. */
  leading?: 'menu' | 'back' | 'close'
  /** Replaces the leading button's navigation. */
  onLeadingPress?: () => void
  /** One `IconButton`. */
  trailing?: ReactNode
}

const LEADING_BUTTONS = {
  menu: { icon: 'menu', label: 'Open menu' },
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  slot: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  title: { flex: 1, fontSize: 17 },
})

export function ScreenHeader({ title, leading, onLeadingPress, trailing }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const navigate = leading === 'menu' ? () => navigation.dispatch(DrawerActions.openDrawer()) : goBack

  return (
    <View style={styles.header}>
      <View style={styles.slot}>{leading && <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress ?? navigate} />}</View>
      <AppText role={title === undefined ? undefined : 'heading'} variant="bodyStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.slot}>{trailing}</View>
    </View>
  )
}

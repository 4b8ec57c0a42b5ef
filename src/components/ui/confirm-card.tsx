import { ScrollView, View } from 'react-native'

import { useIsLargeText } from '@/hooks/use-large-text'
import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Button } from './button'
import { IconBadge } from './icon-badge'

import type { IconName } from './icon'
import type { PropsWithChildren, ReactNode } from 'react'

export interface ConfirmCardProps {
  icon?: IconName
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  onConfirm: () => void
  onCancel: () => void
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.sm },
  icon: { alignSelf: 'center', marginBottom: spacing.xs },
  actions: { gap: spacing.sm, padding: spacing.xxl, paddingTop: spacing.md },
}))

/** One question and its two answers, which stay in view while long text scrolls. `children` go between the message and the buttons. */
export function ConfirmCard(props: PropsWithChildren<ConfirmCardProps>): ReactNode {
  const { icon, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, isLoading, onConfirm, onCancel, children } = props
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.card}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {icon && !isLargeText && <View style={styles.icon}><IconBadge icon={icon} tint={isDestructive ? 'rose' : 'orange'} size={56} /></View>}
        <AppText role="heading" variant="heading" align="center">{title}</AppText>
        <AppText color="textSecondary" align="center">{message}</AppText>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} isLoading={isLoading} onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </View>
  )
}

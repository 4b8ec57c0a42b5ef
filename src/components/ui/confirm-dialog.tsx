import { ScrollView, View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Button } from './button'
import { IconBadge } from './icon-badge'
import { ModalLayer } from './modal-layer'

import type { IconName } from './icon'
import type { PropsWithChildren, ReactNode } from 'react'

interface ConfirmDialogProps {
  isVisible: boolean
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
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  icon: { alignSelf: 'center', marginBottom: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}))

/** A centred card that asks one question. `children` go between the message and the buttons. */
export function ConfirmDialog(props: PropsWithChildren<ConfirmDialogProps>): ReactNode {
  const { isVisible, icon, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, isLoading, onConfirm, onCancel, children } = props
  const styles = useStyles()
  return (
    <ModalLayer isVisible={isVisible} onDismiss={onCancel} justifyContent="center">
      <View style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {icon && <View style={styles.icon}><IconBadge icon={icon} tint={isDestructive ? 'rose' : 'orange'} size={56} /></View>}
          <AppText role="heading" variant="heading" align="center">{title}</AppText>
          <AppText color="textSecondary" align="center">{message}</AppText>
          {children}
          <View style={styles.actions}>
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} isLoading={isLoading} onPress={onConfirm} />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  )
}

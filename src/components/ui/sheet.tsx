import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { IconButton } from './icon-button'
import { ModalLayer } from './modal-layer'

import type { PropsWithChildren, ReactNode } from 'react'

interface SheetProps {
  isVisible: boolean
  title: string
  onClose: () => void
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    borderTopLeftRadius: spacing.xxl,
    borderTopRightRadius: spacing.xxl,
    backgroundColor: colors.surface1,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xl, paddingRight: spacing.lg, paddingVertical: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
}))

/** A bottom sheet for a short form or detail. A dialog opened from it must be its child. */
export function Sheet({ isVisible, title, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer isVisible={isVisible} onDismiss={onClose} justifyContent="flex-end">
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>{title}</AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}>
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  )
}

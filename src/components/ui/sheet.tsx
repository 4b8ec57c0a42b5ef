import { useState } from 'react'
import { Keyboard, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { ConfirmCard } from './confirm-card'
import { IconButton } from './icon-button'
import { ModalLayer } from './modal-layer'

import type { PropsWithChildren, ReactNode } from 'react'

interface SheetProps {
  isVisible: boolean
  title: string
  /** Set while the sheet holds unsaved input. Closing then asks first, with this message. */
  discardMessage?: string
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
  confirmation: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}))

/** A bottom sheet for a short form or detail. */
export function Sheet({ isVisible, title, discardMessage, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [isCloseRequested, setIsCloseRequested] = useState(false)
  const isConfirming = isCloseRequested && discardMessage !== undefined

  function closeSheet(): void {
    setIsCloseRequested(false)
    onClose()
  }

  function requestClose(): void {
    if (discardMessage === undefined)
      return closeSheet()
    Keyboard.dismiss()
    setIsCloseRequested(true)
  }

  const keepEditing = (): void => setIsCloseRequested(false)

  return (
    <ModalLayer isVisible={isVisible} onDismiss={isConfirming ? keepEditing : requestClose} justifyContent="flex-end">
      <View aria-hidden={isConfirming} style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>{title}</AppText>
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}>
          {children}
        </ScrollView>
      </View>
      {/* Not a second Modal: when two nested ones close together, iOS dismisses only the inner one and the outer blocks every touch. */}
      {isConfirming && (
        <View style={styles.confirmation}>
          <ConfirmCard title="Discard this change?" message={discardMessage} confirmLabel="Discard" cancelLabel="Keep editing" isDestructive onConfirm={closeSheet} onCancel={keepEditing} />
        </View>
      )}
    </ModalLayer>
  )
}

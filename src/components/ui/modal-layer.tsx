import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native'

import { useTheme } from '@/theme/theme'

import type { PropsWithChildren, ReactNode } from 'react'

interface ModalLayerProps {
  isVisible: boolean
  /** Called for a tap outside the content and for Android's back button. */
  onDismiss: () => void
  justifyContent: 'center' | 'flex-end'
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
})

/** The dimmed layer beneath a sheet or dialog. */
export function ModalLayer({ isVisible, onDismiss, justifyContent, children }: PropsWithChildren<ModalLayerProps>): ReactNode {
  const { colors } = useTheme()
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { justifyContent, backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  )
}

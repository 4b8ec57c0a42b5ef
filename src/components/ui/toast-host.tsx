import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { hideToast, toastStore } from '@/stores/toast-store'
import { createThemedStyles, THEMES, useTheme } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'

import type { ReactNode } from 'react'

const TOAST_DURATION_MS = { success: 2500, error: 5000 } as const

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1 },
}))

export function ToastHost(): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const inverseColors = THEMES[useTheme().scheme === 'dark' ? 'light' : 'dark'].colors
  const toast = useStore(toastStore)

  useEffect(() => {
    if (toast === null)
      return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timerId = setTimeout(hideToast, TOAST_DURATION_MS[toast.kind])
    return () => clearTimeout(timerId)
  }, [toast])

  return toast && (
    <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
      <Animated.View key={toast.message} entering={FadeInUp} style={styles.toast}>
        {toast.kind === 'success'
          ? <Icon name="check-circle" size={20} color={inverseColors.success} />
          : <Icon name="alert-circle" size={20} color={inverseColors.danger} />}
        <AppText variant="smallStrong" color="inverseText" style={styles.message}>{toast.message}</AppText>
      </Animated.View>
    </View>
  )
}

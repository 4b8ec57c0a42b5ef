import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'
import { useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Button } from './button'
import { Icon } from './icon'

import type { IconName } from './icon'
import type { TintName } from '@/theme/colors'
import type { ReactNode } from 'react'

interface BannerProps {
  icon: IconName
  title?: string
  message: string
  tint?: TintName
  /** Limits the message's growth with the system text size. */
  maxFontScale?: number
  action?: { label: string, onPress: () => void }
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.md },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
})

/** A notice within a screen, such as a denied permission or a failed save. A `rose` one is an error, which screen readers announce. */
export function Banner({ icon, title, message, tint = 'amber', maxFontScale, action }: BannerProps): ReactNode {
  const { foreground, background } = useTheme().colors.tints[tint]
  useAnnouncement(tint === 'rose' ? [title, message].filter(Boolean).join('. ') : undefined)
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="smallStrong">{title}</AppText>}
        <AppText variant="small" maxFontSizeMultiplier={maxFontScale}>{message}</AppText>
        {action && <Button size="small" style={styles.action} {...action} />}
      </View>
    </View>
  )
}

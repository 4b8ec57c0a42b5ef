import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { useAnnouncement } from '@/hooks/use-announcement'
import { radius, spacing } from '@/theme/tokens'

import { PROMPT_TONES } from './prompt-tones'

import type { IconName } from '@/components/ui/icon'
import type { ReactNode } from 'react'

export interface PromptContent {
  icon: IconName
  title: string
  message: string
  tone?: keyof typeof PROMPT_TONES
}

const COMPACT_WINDOW_HEIGHT = 700

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, alignItems: 'center', gap: spacing.xs, padding: spacing.lg, borderRadius: radius.lg + spacing.sm },
  largeTitle: { fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
})

/** An instruction whose colour and title are readable from jumping distance. */
export function PromptCard({ icon, title, message, tone = 'neutral' }: PromptContent): ReactNode {
  const { background, foreground: color } = PROMPT_TONES[tone]
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
  useAnnouncement(`${title}. ${message}`)
  return (
    <View accessible role="alert" style={[styles.card, { backgroundColor: background }]}>
      {!isCompact && <Icon name={icon} size={44} color={color} />}
      <AppText variant="display" align="center" allowFontScaling={false} style={[!isCompact && styles.largeTitle, { color }]}>{title}</AppText>
      <AppText variant={isCompact ? 'small' : 'body'} align="center" maxFontSizeMultiplier={1.4} style={{ color }}>{message}</AppText>
    </View>
  )
}

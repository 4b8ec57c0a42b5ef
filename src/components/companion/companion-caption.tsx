import { StyleSheet, View } from 'react-native'

import { PROMPT_TONES } from '@/components/session/prompt-tones'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { ProgressRing } from '@/components/ui/progress-ring'
import { useAnnouncement } from '@/hooks/use-announcement'
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens'

import type { CaptionContent } from './companion-captions'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 480,
    minHeight: 72,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg + spacing.sm,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.16)',
  },
  icon: { width: MIN_TARGET_SIZE, alignItems: 'center' },
  text: { flex: 1 },
})

/** One line of status under the companion, which a full prompt would cover. */
export function CompanionCaption({ content, onSwitchSource }: { content: CaptionContent, onSwitchSource?: () => void }): ReactNode {
  const { icon, title, message, progress, tone = 'neutral' } = content
  const { background, foreground: color } = PROMPT_TONES[tone]
  const textProps = { maxFontSizeMultiplier: 1.4, style: { color } }
  // A caption with progress changes at every jump, which is too often to announce.
  useAnnouncement(progress === undefined ? `${title}. ${message}` : undefined)
  return (
    <View style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.icon}>
        {progress === undefined
          ? <Icon name={icon} size={32} color={color} />
          : <ProgressRing progress={progress} size={MIN_TARGET_SIZE} strokeWidth={5}><Icon name={icon} size={18} color={color} /></ProgressRing>}
      </View>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" {...textProps}>{title}</AppText>
        <AppText variant="small" isTabular {...textProps}>{message}</AppText>
      </View>
      {onSwitchSource && <IconButton icon="swap-horizontal" label="Switch source" onPress={onSwitchSource} />}
    </View>
  )
}

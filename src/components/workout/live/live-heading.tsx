import { StyleSheet, View } from 'react-native'

import { SOURCE_OPTIONS } from '@/components/profile/source-options'
import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { describeWorkoutConfig, getWorkoutTitle } from '@/components/workout/workout-labels'
import { palette } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import { LiveBanner } from './live-banner'
import { LiveFigures } from './live-figures'

import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  subtitle: { color: palette.neutral[200] },
})

/** Before the start, what is about to begin. After it, the banner and the figures. */
export function LiveHeading({ state, config, onClose }: { state: SessionSnapshot, config: LiveWorkoutConfig, onClose: () => void }): ReactNode {
  if (state.hasStarted) {
    return (
      <>
        <LiveBanner state={state} config={config} />
        <LiveFigures state={state} />
      </>
    )
  }
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <View style={styles.titles}>
        <AppText role="heading" variant="bodyStrong" {...textProps}>{getWorkoutTitle(config)}</AppText>
        <AppText variant="caption" style={styles.subtitle} {...textProps} numberOfLines={2}>
          {`${SOURCE_OPTIONS[state.source].title} · ${describeWorkoutConfig(config)}`}
        </AppText>
      </View>
    </View>
  )
}

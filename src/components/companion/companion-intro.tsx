import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { REVEAL_JUMP_COUNT } from '@/domain/companion/reveal'
import { palette } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { ReactNode } from 'react'

/** On a shorter screen the silhouette needs the room. */
const MIN_WINDOW_HEIGHT = 700

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.xxl, paddingHorizontal: spacing.xxl },
  detail: { color: palette.neutral[200] },
})

/** Takes the place of the figures until the countdown or the first jump. */
export function CompanionIntro({ state }: { state: SessionSnapshot }): ReactNode {
  const textProps = { align: 'center', maxFontSizeMultiplier: 1.3 } as const
  const isWaiting = !state.hasStarted && state.countdownSec === null
  return useWindowDimensions().height >= MIN_WINDOW_HEIGHT && isWaiting && (
    <View style={styles.intro}>
      <AppText variant="display" {...textProps}>Someone has come to jump with you</AppText>
      <AppText style={styles.detail} {...textProps}>{`Reach ${REVEAL_JUMP_COUNT} jumps to see who.`}</AppText>
    </View>
  )
}

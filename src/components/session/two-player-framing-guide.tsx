import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { SIDE_STYLES } from '@/components/games/versus/versus-sides'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { MIN_POSE_PRESENCE } from '@/counting/pose-frame'
import { radius, spacing } from '@/theme/tokens'

import { PromptCard } from './prompt-card'

import type { PromptContent } from './prompt-card'
import type { PlayerIndex } from '@/domain/session/session-state'
import type { PoseValues } from '@/hooks/use-pose-values'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  zones: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  prompt: { width: '32%', minWidth: 180, maxWidth: 240, justifyContent: 'center' },
  zone: { flex: 1, borderWidth: 4, borderRadius: spacing.xxl },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: spacing.xl, backgroundColor: 'rgba(9, 9, 11, 0.55)' },
  tag: { position: 'absolute', bottom: -4, paddingHorizontal: spacing.md, paddingVertical: 2, borderRadius: radius.pill },
  leftTag: { left: -4 },
  rightTag: { right: -4 },
})

/** An empty zone shows a figure in its player's colour. It follows the poses on the UI thread. */
function PlayerZone({ poses, playerIndex }: { poses: PoseValues['poses'], playerIndex: PlayerIndex }): ReactNode {
  const { name, color } = SIDE_STYLES[playerIndex]
  const placeholderStyle = useAnimatedStyle(() => {
    const pose = poses.get()[playerIndex]
    return { opacity: pose?.landmarks && pose.presence >= MIN_POSE_PRESENCE ? 0 : 1 }
  })
  return (
    <View style={[styles.zone, { borderColor: color }]}>
      <Animated.View style={[styles.placeholder, placeholderStyle]}>
        <Icon name="human-handsup" size={96} color={color} />
      </Animated.View>
      <View style={[styles.tag, playerIndex === 0 ? styles.leftTag : styles.rightTag, { backgroundColor: color }]}>
        <AppText variant="heading" color="onAccent" allowFontScaling={false}>{name}</AppText>
      </View>
    </View>
  )
}

/** A zone for each player, with what to fix between them, or above them on a tablet that ignores the landscape lock. */
export function TwoPlayerFramingGuide({ prompt, poses }: { prompt: PromptContent, poses: PoseValues['poses'] }): ReactNode {
  const { width, height } = useWindowDimensions()
  const isLandscape = width > height
  return (
    <View style={styles.column}>
      {!isLandscape && <PromptCard {...prompt} />}
      <View style={styles.zones}>
        <PlayerZone poses={poses} playerIndex={0} />
        {isLandscape && <View style={styles.prompt}><PromptCard {...prompt} /></View>}
        <PlayerZone poses={poses} playerIndex={1} />
      </View>
    </View>
  )
}

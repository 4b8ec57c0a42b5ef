import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg'

import { Icon } from '@/components/ui/icon'
import { palette } from '@/theme/colors'
import { useTheme } from '@/theme/theme'

import { BADGE_COLORS, METAL_COLORS } from './badge-colors'

import type { Achievement } from '@/domain/achievements/catalogue'
import type { ReactNode } from 'react'

interface AchievementBadgeProps {
  achievement: Achievement
  size: number
  isLocked?: boolean
}

/** A hexagon with rounded corners and a vertex at the top, centred on the origin. */
function createHexagonPath(radius: number): string {
  const cornerFraction = 0.16
  const vertices = Array.from({ length: 6 }, (_, index) => [radius * Math.sin(index * Math.PI / 3), -radius * Math.cos(index * Math.PI / 3)])
  const corners = vertices.map(([x, y], index) => {
    const [start, end] = [vertices[(index + 5) % 6], vertices[(index + 1) % 6]]
      .map(([otherX, otherY]) => `${(x + (otherX - x) * cornerFraction).toFixed(2)} ${(y + (otherY - y) * cornerFraction).toFixed(2)}`)
    return `${start}Q${x.toFixed(2)} ${y.toFixed(2)} ${end}`
  })
  return `M${corners.join('L')}Z`
}

// Paths are in a 100 by 100 box whose origin is its centre.
const RIM_PATH = createHexagonPath(50)
const FACE_PATH = createHexagonPath(43)
const INNER_LINE_PATH = createHexagonPath(36)
const GLOSS_PATH = 'M-37.2 12V-14.6Q-37.2-21.5-31.3-24.9L-6-39.6Q0-43 6-39.6L31.3-24.9Q-8-20-37.2 12Z'
const SPARKLE_PATH = 'M0-9Q1.4-1.4 9 0Q1.4 1.4 0 9Q-1.4 1.4-9 0Q-1.4-1.4 0-9Z'
const ICON_SIZE_FRACTION = 0.4

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute' },
})

function renderGradient(id: string, stopColors: readonly string[]): ReactNode {
  return (
    <LinearGradient id={id} x1="0.15" y1="0" x2="0.85" y2="1">
      {stopColors.map((stopColor, index) => <Stop key={stopColor} offset={index / (stopColors.length - 1)} stopColor={stopColor} />)}
    </LinearGradient>
  )
}

function UnlockedMedal({ achievement: { color, tier } }: { achievement: Achievement }): ReactNode {
  const faceId = useId()
  const rimId = useId()
  const { light, dark, rim } = BADGE_COLORS[color]
  return (
    <G>
      <Defs>
        {renderGradient(faceId, [light, dark])}
        {renderGradient(rimId, tier === 1 ? [dark, rim] : METAL_COLORS[tier])}
      </Defs>
      <Path d={RIM_PATH} fill={`url(#${rimId})`} />
      <Path d={FACE_PATH} fill={`url(#${faceId})`} stroke={rim} strokeOpacity={0.35} />
      <Path d={GLOSS_PATH} fill={palette.white} opacity={0.16} />
      <Path d={INNER_LINE_PATH} fill="none" stroke={palette.white} strokeOpacity={0.4} strokeWidth={1.4} />
      {tier === 3 && <Path d={SPARKLE_PATH} transform="translate(34 -28)" fill={palette.white} stroke={METAL_COLORS[3][1]} strokeWidth={0.8} />}
    </G>
  )
}

/** Grey, with a trace of the colour that it will have. */
function LockedMedal({ achievement: { color } }: { achievement: Achievement }): ReactNode {
  const { colors } = useTheme()
  return (
    <G>
      <Path d={RIM_PATH} fill={colors.surface3} opacity={0.7} />
      <Path d={FACE_PATH} fill={colors.surface2} />
      <Path d={INNER_LINE_PATH} fill="none" stroke={BADGE_COLORS[color].light} strokeOpacity={0.55} strokeWidth={1.6} />
    </G>
  )
}

/** Decorative: the text beside it names the achievement. */
export function AchievementBadge({ achievement, size, isLocked = false }: AchievementBadgeProps): ReactNode {
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={styles.canvas}>
        {isLocked ? <LockedMedal achievement={achievement} /> : <UnlockedMedal achievement={achievement} />}
      </Svg>
      <Icon name={achievement.icon} size={Math.round(size * ICON_SIZE_FRACTION)} color={isLocked ? palette.neutral[500] : palette.white} />
    </View>
  )
}

import { View } from 'react-native'
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Mascot } from '@/components/ui/mascot'
import { useProfile } from '@/hooks/use-profile'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const SCENE_WIDTH = 252
const SCENE_HEIGHT = 124
const DISTANCE_TEXTS = { metric: '2–3 m', imperial: '7–10 ft' } as const

const useStyles = createThemedStyles(() => ({
  scene: { width: SCENE_WIDTH, height: SCENE_HEIGHT, alignSelf: 'center' },
  mascot: { position: 'absolute', right: 2, bottom: 2 },
  distance: { position: 'absolute', left: 70, bottom: 20, width: 76 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  privacyText: { flex: 1 },
}))

/** How to place the phone. */
export function CameraSetupCard(): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const { unitSystem } = useProfile()
  return (
    <Card>
      <View style={styles.scene}>
        <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT} aria-hidden>
          <Defs>
            <LinearGradient id="field-of-view" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.4} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d="M30 76L252-4V118H180Z" fill="url(#field-of-view)" />
          <Path d="M2 119H250" stroke={colors.surface3} strokeWidth={2} strokeLinecap="round" />
          <G transform="rotate(-8 26 118)">
            <Rect x={16} y={68} width={28} height={50} rx={6} fill={colors.text} />
            <Rect x={19} y={71} width={22} height={44} rx={4} fill={colors.accent} />
            <Circle cx={30} cy={76} r={2} fill={colors.onAccent} />
          </G>
        </Svg>
        <View style={styles.mascot}><Mascot size={112} /></View>
        <AppText variant="captionStrong" align="center" allowFontScaling={false} style={styles.distance}>{DISTANCE_TEXTS[unitSystem]}</AppText>
      </View>
      <View>
        <AppText variant="bodyStrong">Prop your phone up and step back</AppText>
        <AppText variant="small" color="textSecondary">Counting starts by itself once the camera sees you from head to toe.</AppText>
      </View>
      <View style={styles.privacy}>
        <Icon name="shield-check-outline" size={18} color={colors.success} />
        <AppText variant="caption" color="textSecondary" style={styles.privacyText}>Video never leaves your phone.</AppText>
      </View>
    </Card>
  )
}

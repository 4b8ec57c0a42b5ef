import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconBadge } from '@/components/ui/icon-badge'
import { Mascot } from '@/components/ui/mascot'
import { palette } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const BENEFITS = [
  { icon: 'camera-account', tint: 'orange', title: 'Any rope will do', detail: 'Count by camera, watch or earbuds' },
  { icon: 'gamepad-variant-outline', tint: 'violet', title: 'Train or play', detail: 'Intervals, skills, games and duels' },
  { icon: 'shield-check-outline', tint: 'green', title: 'Private by design', detail: 'Video never leaves your phone' },
] as const

const RINGS = [{ scale: 2, opacity: 0.1 }, { scale: 1.55, opacity: 0.2 }, { scale: 1.15, opacity: 1 }]

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: spacing.xxl, paddingTop: spacing.md },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xxl, borderRadius: spacing.xxxl, overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: radius.pill, backgroundColor: palette.orange[50] },
  text: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
})

export function WelcomeStep(): ReactNode {
  const mascotSize = useWindowDimensions().height * 0.25
  return (
    <View style={styles.step}>
      <LinearGradient colors={[palette.orange[400], palette.orange[600]]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.hero}>
        {RINGS.map(({ scale, opacity }) => <View key={scale} style={[styles.ring, { width: mascotSize * scale, height: mascotSize * scale, opacity }]} />)}
        <View><Mascot size={mascotSize} /></View>
      </LinearGradient>
      <View style={styles.text}>
        <AppText role="heading" variant="display">{'You jump.\nSkipline counts.'}</AppText>
        {BENEFITS.map(({ icon, tint, title, detail }) => (
          <View key={title} style={styles.benefit}>
            <IconBadge icon={icon} tint={tint} />
            <View style={styles.benefitText}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="small" color="textSecondary">{detail}</AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  )
}

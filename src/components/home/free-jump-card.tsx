import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Mascot } from '@/components/ui/mascot'
import { useIsLargeText } from '@/hooks/use-large-text'
import { palette } from '@/theme/colors'
import { ThemeContext, THEMES } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { minHeight: 140, flexDirection: 'row', alignItems: 'center', borderRadius: radius.lg, overflow: 'hidden' },
  text: { flex: 1, alignItems: 'flex-start', paddingLeft: spacing.lg, paddingVertical: spacing.lg },
  button: { marginTop: spacing.md, paddingRight: spacing.xxl },
  illustration: { paddingRight: spacing.sm },
  disc: { position: 'absolute', right: -72, width: 216, height: 216, borderRadius: radius.pill, backgroundColor: palette.orange[950], opacity: 0.45 },
})

export function FreeJumpCard({ onStart }: { onStart: () => void }): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <ThemeContext value={THEMES.dark}>
      <LinearGradient colors={['#B93C0B', palette.orange[700], palette.orange[500]]} locations={[0, 0.45, 1]} start={{ x: 0, y: 0.3 }} end={{ x: 1, y: 0.7 }} style={styles.card}>
        <View style={styles.disc} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">Free Jump</AppText>
          <AppText variant="small">No target. Just jump.</AppText>
          <Button label="Start" aria-label="Start Free Jump" icon="play" size="small" onPress={onStart} style={styles.button} />
        </View>
        {!isLargeText && <View style={styles.illustration}><Mascot size={120} /></View>}
      </LinearGradient>
    </ThemeContext>
  )
}

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Numeral } from '@/components/ui/numeral'
import { darkColors } from '@/theme/colors'
import { radius } from '@/theme/tokens'

import { PulseView } from './pulse-view'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkColors.accent,
    boxShadow: '0 0 0 14px rgba(249, 115, 22, 0.28)',
  },
})

export function CountdownDisc({ countdownSec }: { countdownSec: number }): ReactNode {
  const { width, height } = useWindowDimensions()
  const size = 0.56 * Math.min(width, height)
  return (
    <PulseView value={countdownSec} peakScale={1.12}>
      <View accessible role="timer" aria-live="assertive" aria-label={`Starting in ${countdownSec}`} style={[styles.disc, { width: size, height: size }]}>
        <Numeral text={String(countdownSec)} color="onAccent" maxFontSize={0.72 * size} maxWidth={size} />
      </View>
    </PulseView>
  )
}

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Numeral } from '@/components/ui/numeral'
import { ProgressRing } from '@/components/ui/progress-ring'
import { radius } from '@/theme/tokens'

import type { IntervalConfig } from '@contracts/workout'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, backgroundColor: 'rgba(9, 9, 11, 0.82)' },
})

/** The seconds left of a rest, large enough to read from jumping distance. */
export function RestTimer({ intervalConfig, round, remainingSec }: { intervalConfig: IntervalConfig, round: number, remainingSec: number }): ReactNode {
  const size = Math.round(0.3 * useWindowDimensions().height)
  return (
    <View style={styles.disc}>
      <ProgressRing progress={remainingSec / intervalConfig.restSec} size={size} strokeWidth={0.055 * size}>
        <Numeral text={String(remainingSec)} maxFontSize={Math.round(0.42 * size)} maxWidth={0.7 * size} />
        <AppText variant="smallStrong" allowFontScaling={false}>{round === intervalConfig.rounds ? 'Cool down' : `Next: round ${round + 1}`}</AppText>
      </ProgressRing>
    </View>
  )
}

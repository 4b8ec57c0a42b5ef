import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

import { palette } from '@/theme/colors'

import type { ReactNode } from 'react'

export function PaywallBackdrop(): ReactNode {
  const gradientId = useId()
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={18} r={62} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={palette.orange[600]} stopOpacity={0.42} />
          <Stop offset={0.5} stopColor={palette.orange[700]} stopOpacity={0.16} />
          <Stop offset={1} stopColor={palette.orange[900]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  )
}

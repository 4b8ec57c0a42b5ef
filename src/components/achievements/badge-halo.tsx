import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg'

import type { ReactNode } from 'react'

const RAY_COUNT = 12

const styles = StyleSheet.create({
  halo: { position: 'absolute', pointerEvents: 'none' },
})

/** A glow with rays, behind the centre of its parent. */
export function BadgeHalo({ color, size }: { color: string, size: number }): ReactNode {
  const gradientId = useId()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100" style={styles.halo}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0.3} stopColor={color} stopOpacity={0.4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={50} fill={`url(#${gradientId})`} />
      {Array.from({ length: RAY_COUNT }, (_, rayIndex) => (
        <Path key={rayIndex} d="M0 0L-6-50H6Z" transform={`rotate(${rayIndex * 360 / RAY_COUNT})`} fill={`url(#${gradientId})`} />
      ))}
    </Svg>
  )
}

import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { palette } from '@/theme/colors'

import type { ReactNode } from 'react'

export type MascotPose = keyof typeof POSES

const INK = '#1C1917'
const FUR = palette.orange

/** Path data in a 160 by 160 box whose origin is the fox's chest. */
const POSES = {
  jumping: {
    rope: 'M-40 14C-92-112 92-112 40 14',
    arms: 'M-14 10L-38 15M14 10L38 15',
    legs: 'M-9 38L-13 53M9 38L13 53',
    eyes: 'open',
    mouth: 'M-5-2Q0 2 5-2',
    shadowRadius: 20,
  },
  cheering: {
    rope: null,
    arms: 'M-14 12L-43-6M14 12L43-6',
    legs: 'M-9 38L-19 51M9 38L19 51',
    eyes: 'M-17-18Q-13-25-9-18M9-18Q13-25 17-18',
    mouth: 'M-5-2Q0 6 5-2Z',
    shadowRadius: 22,
  },
  resting: {
    rope: 'M-27 33C-58 46-72 63-40 63C-20 63-30 54-46 58',
    arms: 'M-14 10L-26 30M14 10L24 30',
    legs: 'M-8 38L-9 58M8 38L9 58',
    eyes: 'M-17-20Q-13-16-9-20M9-20Q13-16 17-20',
    mouth: 'M-4-2Q0 1 4-2',
    shadowRadius: 30,
  },
  tangled: {
    rope: 'M-38 24C-66 50-20 66 22 46C40 36-36 40-22 52C-8 64 62 62 38 24',
    arms: 'M-14 10L-36 22M14 10L36 22',
    legs: 'M-8 38L-5 58M8 38L5 58',
    eyes: 'open',
    mouth: 'M-5 0Q0-4 5 0',
    shadowRadius: 30,
  },
} as const

function MascotHead({ pose }: { pose: MascotPose }): ReactNode {
  const { eyes, mouth } = POSES[pose]
  return (
    <G transform={pose === 'tangled' ? 'rotate(-8)' : undefined}>
      <Path d="M-29-26L-27-60L-5-42ZM29-26L27-60L5-42Z" fill={FUR[500]} stroke={FUR[500]} strokeWidth={5} strokeLinejoin="round" />
      <Path d="M-24-36L-24-52L-13-42ZM24-36L24-52L13-42Z" fill={FUR[900]} />
      <Ellipse cy={-19} rx={33} ry={26} fill={FUR[400]} />
      <Path d="M-33-17C-22-22-8-16 0-8C8-16 22-22 33-17C31 0 14 7 0 7S-31 0-33-17Z" fill={FUR[50]} />
      <Path d="M-28-32Q0-42 28-32" stroke="#2563EB" strokeWidth={7} strokeLinecap="round" fill="none" />
      <Ellipse cx={-21} cy={-10} rx={4.5} ry={2.8} fill="#FDA4AF" opacity={0.7} />
      <Ellipse cx={21} cy={-10} rx={4.5} ry={2.8} fill="#FDA4AF" opacity={0.7} />
      {eyes === 'open'
        ? [-13, 13].map(x => (
            <G key={x}>
              <Circle cx={x} cy={-20} r={3.8} fill={INK} />
              <Circle cx={x + 1.2} cy={-21.3} r={1.2} fill={palette.white} />
            </G>
          ))
        : <Path d={eyes} stroke={INK} strokeWidth={2.4} strokeLinecap="round" fill="none" />}
      <Ellipse cy={-8} rx={4.2} ry={3} fill={INK} />
      <Path d={mouth} stroke={INK} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round" fill={pose === 'cheering' ? FUR[900] : 'none'} />
    </G>
  )
}

export function Mascot({ pose = 'jumping', size }: { pose?: MascotPose, size: number }): ReactNode {
  const { rope, arms, legs, shadowRadius } = POSES[pose]
  return (
    <Svg width={size} height={size} viewBox="-80 -88 160 160" aria-hidden>
      <Ellipse cy={65} rx={shadowRadius} ry={4.5} fill={palette.black} opacity={0.18} />
      <Path d="M14 36C52 44 62 14 52-2C44 14 30 18 14 20Z" fill={FUR[600]} />
      <Path d="M52-2C57 6 58 16 54 24C48 20 45 14 45 9Z" fill={FUR[50]} />
      <Path d={legs} stroke={FUR[900]} strokeWidth={8} strokeLinecap="round" />
      <Path d={arms} stroke={FUR[600]} strokeWidth={8} strokeLinecap="round" />
      <Rect x={-19} y={-2} width={38} height={46} rx={18} fill={FUR[500]} />
      <Ellipse cy={25} rx={11} ry={15} fill={FUR[50]} />
      {rope && <Path d={rope} fill="none" stroke="#FBBF24" strokeWidth={3} strokeLinecap="round" />}
      <MascotHead pose={pose} />
    </Svg>
  )
}

import { Image } from 'expo-image'

import type { ReactNode } from 'react'

/** Rendered by scripts/render-mascot-images.ts. */
const POSE_IMAGES = {
  jumping: require('@/assets/images/mascot-jumping.png'),
  cheering: require('@/assets/images/mascot-cheering.png'),
  resting: require('@/assets/images/mascot-resting.png'),
  tangled: require('@/assets/images/mascot-tangled.png'),
}

export type MascotPose = keyof typeof POSE_IMAGES

export function Mascot({ pose = 'jumping', size }: { pose?: MascotPose, size: number }): ReactNode {
  return <Image source={POSE_IMAGES[pose]} aria-hidden style={{ width: size, height: size }} />
}

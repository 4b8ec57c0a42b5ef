import { useSharedValue } from 'react-native-reanimated'

import type { PoseFrame } from '@/counting/pose-frame'
import type { CameraSample } from '@/services/pose-camera/pose-camera'
import type { SharedValue } from 'react-native-reanimated'

export interface PoseValues {
  /** The latest pose of each player, left to right. */
  poses: SharedValue<PoseFrame[]>
  /** Call from `onSample`. It causes no React render. */
  updatePoses: (sample: CameraSample) => void
}

export function usePoseValues(): PoseValues {
  const poses = useSharedValue<PoseFrame[]>([])
  return { poses, updatePoses: sample => poses.set(sample.players.map(player => player.pose)) }
}

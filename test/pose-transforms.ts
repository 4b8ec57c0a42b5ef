import type { Landmark, PoseFrame } from '@/counting/pose-frame'

export function mapLandmarks(frame: PoseFrame, transform: (landmark: Landmark, index: number) => Landmark): PoseFrame {
  return { ...frame, landmarks: frame.landmarks && frame.landmarks.map(transform) }
}

/** After the nose, each left landmark is followed by its right counterpart. */
function getOppositeIndex(index: number): number {
  if (index === 0)
    return 0
  return index % 2 === 1 ? index + 1 : index - 1
}

/** The frame as the pose model reports a mirror image: x is reflected, and left and right are exchanged. */
export function mirrorFrame(frame: PoseFrame): PoseFrame {
  return mapLandmarks(frame, (_, index) => {
    const opposite = frame.landmarks![getOppositeIndex(index)]
    return { ...opposite, x: 1 - opposite.x }
  })
}

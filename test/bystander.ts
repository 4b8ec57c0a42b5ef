import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'

/** Walks across a landscape frame from `startMs`, nearer to the camera than the players. */
export function createBystander(startMs: number, durationMs: number) {
  const person = createSyntheticJumper({ aspectRatio: 16 / 9, bodyHeight: 0.8, floorY: 0.95 })
  return {
    sampleFrame(timestampMs: number) {
      const progress = (timestampMs - startMs) / durationMs
      person.setInView(progress >= 0 && progress <= 1)
      person.setFraming({ centreX: progress })
      return person.sampleFrame(timestampMs)
    },
  }
}

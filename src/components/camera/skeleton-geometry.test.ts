import { LANDMARK_COUNT } from '@/counting/pose-frame'
import { FRAMING_PRESETS } from '@dev/synthetic-jumper/projection'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'

import { BONES, buildBonesPath, EMPTY_PATH, getFootPoint, projectPose } from './skeleton-geometry'

const PHONE_SIZE = { width: 390, height: 844 }

function projectJumper(options) {
  return projectPose(createSyntheticJumper(options).sampleFrame(0), PHONE_SIZE)
}

function countLines(path) {
  return path.split('L').length - 1
}

describe('projectPose', () => {
  it.each([
    ['cuts the sides of a wider frame', 2, { x: -150, y: 0 }],
    ['cuts the top and bottom of a narrower frame', 0.25, { x: 0, y: -100 }],
  ])('%s', (_, aspectRatio, expectedTopLeft) => {
    const landmarks = Array.from({ length: LANDMARK_COUNT }, () => ({ x: 0, y: 0, visibility: 1 }))

    expect(projectPose({ aspectRatio, landmarks }, { width: 100, height: 200 }).points[0]).toMatchObject(expectedTopLeft)
  })
})

describe('skeleton paths', () => {
  it('draws every bone of a body in full view', () => {
    expect(countLines(buildBonesPath(projectJumper()))).toBe(BONES.length)
  })

  it('omits the shins when the feet are out of frame', () => {
    expect(countLines(buildBonesPath(projectJumper(FRAMING_PRESETS.feetHidden)))).toBe(BONES.length - 2)
  })

  it('has no floor point when the feet are out of frame', () => {
    expect(getFootPoint(projectJumper(FRAMING_PRESETS.feetHidden))).toBeNull()
  })

  it('draws nothing without a person', () => {
    expect(buildBonesPath(projectPose({ aspectRatio: 1, landmarks: null }, PHONE_SIZE))).toBe(EMPTY_PATH)
  })
})

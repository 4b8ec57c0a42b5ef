import { SKILLS } from '@/domain/skill-catalogue'

import { createCamera } from './camera'
import { CHOREOGRAPHIES, countLoopFrames } from './choreography'
import { computeRopePoints } from './rope'
import { computeSkeleton, FOREARM_LENGTH, HEEL_LENGTH, locateOnFoot, locateOnSpine, SHIN_LENGTH, THIGH_LENGTH, TOE_LENGTH, UPPER_ARM_LENGTH } from './skeleton'
import { computeDistance, createFractions, interpolateVector } from './vector'

function createBoneSpheres(from, to, radius) {
  return createFractions(6).map(fraction => ({ centre: interpolateVector(from, to, fraction), radius }))
}

function createBodySpheres(skeleton) {
  return [
    ...createBoneSpheres(skeleton.pelvis, locateOnSpine(skeleton, [0, 0.66, 0]), 0.14),
    ...skeleton.legs.flatMap(leg => [
      ...createBoneSpheres(leg.root, leg.joint, 0.08),
      ...createBoneSpheres(leg.joint, leg.end, 0.055),
      ...createBoneSpheres(locateOnFoot(leg.foot, -HEEL_LENGTH, 0.035), locateOnFoot(leg.foot, TOE_LENGTH, 0.035), 0.04),
    ]),
  ]
}

describe.each(SKILLS)('$name demo', ({ id }) => {
  const { keyframes, view } = CHOREOGRAPHIES[id]
  const frameCount = countLoopFrames(keyframes)
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => ({
    skeleton: computeSkeleton(keyframes, frameIndex),
    ropePoints: computeRopePoints(keyframes, frameIndex),
  }))
  const getNextFrame = frameIndex => frames[(frameIndex + 1) % frameCount]

  it('stretches no limb by more than 1 cm', () => {
    const overreaches = frames.flatMap(({ skeleton }) => [
      ...skeleton.legs.map(leg => computeDistance(leg.root, leg.end) - THIGH_LENGTH - SHIN_LENGTH),
      ...skeleton.arms.map(arm => computeDistance(arm.root, arm.end) - UPPER_ARM_LENGTH - FOREARM_LENGTH),
    ])

    expect(Math.max(...overreaches)).toBeLessThan(0.01)
  })

  it('never passes the rope through the body, also between frames', () => {
    const clearances = createFractions(frameCount * 3).map((fraction) => {
      const ropePoints = computeRopePoints(keyframes, fraction * frameCount)
      const spheres = createBodySpheres(computeSkeleton(keyframes, fraction * frameCount))
      return Math.min(...spheres.map(({ centre, radius }) => Math.min(...ropePoints.map(point => computeDistance(point, centre))) - radius))
    })

    expect(Math.min(...clearances)).toBeGreaterThan(0)
  })

  it('slides no foot along the floor', () => {
    const slideDistances = frames.flatMap(({ skeleton }, frameIndex) => skeleton.legs.flatMap(({ foot }, legIndex) => {
      const nextFoot = getNextFrame(frameIndex).skeleton.legs[legIndex].foot
      return foot.clearance === 0 && nextFoot.clearance === 0 ? [Math.hypot(foot.ball[0] - nextFoot.ball[0], foot.ball[2] - nextFoot.ball[2])] : []
    }))

    expect(Math.max(...slideDistances)).toBeLessThan(0.001)
  })

  it('keeps the rope inside the picture', () => {
    const camera = createCamera(view)
    const offsets = frames.flatMap(({ ropePoints }) => ropePoints.flatMap(point => camera.project(point).slice(0, 2)))

    expect(offsets.filter(offset => offset < 0 || offset > 1)).toEqual([])
  })
})

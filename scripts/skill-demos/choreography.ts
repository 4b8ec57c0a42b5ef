import type { CameraView } from './camera'
import type { SkillId } from '@/domain/skill-catalogue'

/** The ball of one foot. `outward` is measured from the centre line toward that foot's own side. */
export interface FootKey {
  outward: number
  forward: number
  /** Height of the sole's lowest point; 0 is on the floor. */
  clearance: number
  /** Positive raises the heel, negative raises the toes. */
  pitchDeg: number
  /** False for a raised or tapping foot, which rises and falls with the hips. */
  bearsWeight: boolean
}

/** The pose at the lowest point of one landing, and the hop that follows it. */
export interface Keyframe {
  left: FootKey
  right: FootKey
  hipX: number
  hipZ: number
  /** Lowers the hips, so that the legs reach a wide stance. */
  hipDrop: number
  frameCount: number
  hopHeight: number
  ropeTurnCount: number
  isCrossed: boolean
}

export interface Choreography {
  view: CameraView
  posterFrameIndex: number
  keyframes: Keyframe[]
}

const STANCE: FootKey = { outward: 0.068, forward: 0.1, clearance: 0, pitchDeg: 13, bearsWeight: true }

function createFootKey(overrides: Partial<FootKey>): FootKey {
  return { ...STANCE, ...overrides }
}

function createKeyframe(overrides: Partial<Keyframe> = {}): Keyframe {
  return { left: STANCE, right: STANCE, hipX: 0, hipZ: 0, hipDrop: 0, frameCount: 30, hopHeight: 0.07, ropeTurnCount: 1, isCrossed: false, ...overrides }
}

/** `keyframes`, then the same on the other side. */
function appendMirrorImage(...keyframes: Keyframe[]): Keyframe[] {
  return [...keyframes, ...keyframes.map(key => ({ ...key, left: key.right, right: key.left, hipX: -key.hipX }))]
}

/** The left foot bears the weight while the right foot takes `freeFoot`. */
function createLeftFootKeyframe(freeFoot: Partial<FootKey>, overrides: Partial<Keyframe> = {}): Keyframe {
  return createKeyframe({ left: createFootKey({ outward: 0.06 }), right: createFootKey({ ...freeFoot, bearsWeight: false }), hipX: 0.02, ...overrides })
}

function createBellKeyframe(offset: number): Keyframe {
  const foot = createFootKey({ forward: STANCE.forward + offset })
  return createKeyframe({ left: foot, right: foot, hipZ: offset * 0.45, hipDrop: 0.012, hopHeight: 0.085 })
}

const BOXER_KEYFRAME = createKeyframe({
  left: createFootKey({ outward: 0.13 }),
  right: createFootKey({ outward: 0.11, forward: 0.21, pitchDeg: 54 }),
  hipX: 0.1,
  frameCount: 26,
  hopHeight: 0.055,
})
const STRADDLE_FOOT = createFootKey({ outward: 0.29 })
const SINGLE_LEG_KEYFRAME = createLeftFootKeyframe({ outward: 0.08, forward: -0.06, clearance: 0.26, pitchDeg: 62 }, { hipX: 0.035 })

export const CHOREOGRAPHIES: Record<SkillId, Choreography> = {
  basicBounce: { view: { yawDeg: 24 }, posterFrameIndex: 28, keyframes: [createKeyframe()] },
  alternateFoot: {
    view: { yawDeg: 48 },
    posterFrameIndex: 3,
    keyframes: appendMirrorImage(createLeftFootKeyframe({ forward: 0.13, clearance: 0.15, pitchDeg: 36 }, { frameCount: 26, hopHeight: 0.05 })),
  },
  skier: {
    view: { yawDeg: 0 },
    posterFrameIndex: 1,
    keyframes: appendMirrorImage(createKeyframe({
      left: createFootKey({ outward: 0.28 }),
      right: createFootKey({ outward: -0.16 }),
      hipX: 0.095,
      hipDrop: 0.02,
      hopHeight: 0.09,
    })),
  },
  bell: { view: { yawDeg: 60, fieldHeight: 2.5 }, posterFrameIndex: 2, keyframes: [createBellKeyframe(0.18), createBellKeyframe(-0.18)] },
  boxerStep: { view: { yawDeg: 12 }, posterFrameIndex: 1, keyframes: appendMirrorImage(BOXER_KEYFRAME, BOXER_KEYFRAME) },
  sideStraddle: {
    view: { yawDeg: 0 },
    posterFrameIndex: 1,
    keyframes: [createKeyframe({ left: STRADDLE_FOOT, right: STRADDLE_FOOT, hipDrop: 0.025, hopHeight: 0.085 }), createKeyframe({ hopHeight: 0.085 })],
  },
  scissors: {
    view: { yawDeg: 64 },
    posterFrameIndex: 3,
    keyframes: appendMirrorImage(createKeyframe({
      left: createFootKey({ outward: 0.08, forward: 0.34, pitchDeg: 6 }),
      right: createFootKey({ outward: 0.08, forward: -0.17, pitchDeg: 28 }),
      hipDrop: 0.03,
      hopHeight: 0.085,
    })),
  },
  highKnees: {
    view: { yawDeg: 56 },
    posterFrameIndex: 3,
    keyframes: appendMirrorImage(createLeftFootKeyframe({ outward: 0.08, forward: 0.42, clearance: 0.38, pitchDeg: 32 }, { frameCount: 28 })),
  },
  heelToe: {
    view: { yawDeg: -62 },
    posterFrameIndex: 2,
    keyframes: appendMirrorImage(
      createLeftFootKeyframe({ outward: 0.09, forward: 0.47, pitchDeg: -34 }, { hipDrop: 0.03, frameCount: 32 }),
      createLeftFootKeyframe({ outward: 0.09, forward: -0.32, pitchDeg: 74 }, { hipDrop: 0.01, frameCount: 32 }),
    ),
  },
  singleLeg: {
    view: { yawDeg: -46 },
    posterFrameIndex: 33,
    keyframes: appendMirrorImage(SINGLE_LEG_KEYFRAME, SINGLE_LEG_KEYFRAME, SINGLE_LEG_KEYFRAME, SINGLE_LEG_KEYFRAME),
  },
  crissCross: {
    view: { yawDeg: 10, fieldHeight: 2.55 },
    posterFrameIndex: 34,
    keyframes: [createKeyframe({ isCrossed: true, frameCount: 36, hopHeight: 0.1 }), createKeyframe({ frameCount: 36, hopHeight: 0.1 })],
  },
  doubleUnder: {
    view: { yawDeg: 38, fieldHeight: 2.62 },
    posterFrameIndex: 80,
    keyframes: [createKeyframe(), createKeyframe(), createKeyframe({ frameCount: 42, hopHeight: 0.25, ropeTurnCount: 2 })],
  },
}

export function countLoopFrames(keyframes: Keyframe[]): number {
  return keyframes.reduce((frameCount, keyframe) => frameCount + keyframe.frameCount, 0)
}

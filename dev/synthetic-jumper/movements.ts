import { STANDING_POSE } from './body-pose'

import type { BodyPose } from './body-pose'

/** A moment within one repetition of a movement. */
export interface Cycle {
  index: number
  /** 0 to 1. A hop starts and ends at the lowest point of ground contact, with its apex at 0.5. */
  phase: number
  periodSec: number
  /** The movement's amplitude, in metres. */
  amplitudeM: number
}

export interface Movement {
  /** Whether each repetition is one jump. */
  isJump: boolean
  defaultPacePerMin: number
  defaultAmplitudeM: number
  getPose: (cycle: Cycle) => BodyPose
}

const GRAVITY_M_PER_SEC2 = 9.81
const MAX_FLIGHT_FRACTION = 0.7
const MAX_LANDING_DIP_M = 0.07

/** Rises smoothly from 0 at `phase` 0 to 1 at 0.5, and returns to 0 at 1. */
function getPulse(phase: number): number {
  return Math.sin(Math.PI * phase) ** 2
}

/** Height of the hip above standing: a parabola in flight and a half sine on the ground. */
function getHopHeight({ phase, periodSec, amplitudeM }: Cycle): number {
  const flightSec = Math.min(Math.sqrt(8 * amplitudeM / GRAVITY_M_PER_SEC2), MAX_FLIGHT_FRACTION * periodSec)
  const secFromApex = Math.abs(phase - 0.5) * periodSec
  if (secFromApex < flightSec / 2)
    return amplitudeM * (1 - (2 * secFromApex / flightSec) ** 2)
  const contactSec = periodSec - flightSec
  const dipM = Math.min(MAX_LANDING_DIP_M, 0.6 * amplitudeM, 4 * amplitudeM * contactSec / (Math.PI * flightSec))
  return -dipM * Math.sin(Math.PI * (secFromApex - flightSec / 2) / contactSec)
}

function getRopeArms(phase: number): Partial<BodyPose> {
  return { armSpread: 1, handY: 0.03 * Math.cos(2 * Math.PI * phase), handZ: 0.04 * Math.sin(2 * Math.PI * phase) }
}

function getBouncePose(cycle: Cycle): BodyPose {
  const hipY = getHopHeight(cycle)
  // The ankle extends before the toe leaves the ground.
  const heelY = Math.min(0.03, Math.max(0, 0.4 * hipY))
  const footY = Math.max(0, hipY - 0.75 * heelY)
  return { ...STANDING_POSE, ...getRopeArms(cycle.phase), hipY, leftFootY: footY, rightFootY: footY, leftHeelY: heelY, rightHeelY: heelY }
}

/** Takes off from one foot and lands on the other; the free foot is raised by `freeFootM`. */
function getAlternatingPose(cycle: Cycle, freeFootM: number, swayM: number): BodyPose {
  const pose = getBouncePose(cycle)
  const leftWeight = Math.cos(Math.PI * (cycle.index + cycle.phase))
  return {
    ...pose,
    hipX: -swayM * leftWeight,
    leftFootY: pose.leftFootY + freeFootM * Math.min(0, leftWeight) ** 2,
    rightFootY: pose.rightFootY + freeFootM * Math.max(0, leftWeight) ** 2,
  }
}

function getSquatPose({ phase, amplitudeM }: Cycle): BodyPose {
  const depthM = amplitudeM * getPulse(phase)
  return { ...STANDING_POSE, hipY: -depthM, hipZ: -0.5 * depthM, torsoLean: 1.5 * depthM, stanceX: 0.06, handY: depthM, handZ: depthM }
}

function getKneeBouncePose({ phase, amplitudeM }: Cycle): BodyPose {
  return { ...STANDING_POSE, hipY: -amplitudeM * (1 - getPulse(phase)) }
}

function getSideSwingPose(cycle: Cycle): BodyPose {
  return { ...getKneeBouncePose(cycle), ...getRopeArms(cycle.phase), handX: 0.25 * Math.cos(Math.PI * (cycle.index + cycle.phase)) }
}

function getHeelRaisePose({ phase, amplitudeM }: Cycle): BodyPose {
  const heelY = amplitudeM * getPulse(phase)
  return { ...STANDING_POSE, hipY: 0.75 * heelY, leftHeelY: heelY, rightHeelY: heelY }
}

/** Raises the left foot in even repetitions and the right foot in odd ones, with the other planted. */
function getLegRaisePose({ index, phase, amplitudeM }: Cycle, reachM: number, hipDipM: number): BodyPose {
  const pulse = getPulse(phase)
  const foot = index % 2 === 0
    ? { leftFootY: amplitudeM * pulse, leftFootZ: reachM * pulse }
    : { rightFootY: amplitudeM * pulse, rightFootZ: reachM * pulse }
  return { ...STANDING_POSE, ...foot, hipY: -hipDipM * (1 - pulse) }
}

/** One step of `amplitudeM` along z; `direction` is 1 toward the camera. */
function getWalkPose(cycle: Cycle, direction: 1 | -1): BodyPose {
  const stepM = direction * cycle.amplitudeM
  const leftFootZ = (cycle.index % 2 === 0 ? 1 : -1) * stepM * (cycle.phase - 0.5)
  return {
    ...getLegRaisePose({ ...cycle, amplitudeM: 0.08 }, 0, 0.04),
    bodyZ: stepM * (cycle.index + cycle.phase),
    leftFootZ,
    rightFootZ: -leftFootZ,
  }
}

function getPickUpPose({ phase, amplitudeM }: Cycle): BodyPose {
  const pulse = getPulse(phase)
  return { ...STANDING_POSE, hipY: -amplitudeM * pulse, hipZ: -0.2 * pulse, torsoLean: 1.35 * pulse }
}

export const MOVEMENTS = {
  bounce: { isJump: true, defaultPacePerMin: 120, defaultAmplitudeM: 0.11, getPose: getBouncePose },
  alternateFoot: { isJump: true, defaultPacePerMin: 160, defaultAmplitudeM: 0.05, getPose: cycle => getAlternatingPose(cycle, 0.18, 0.015) },
  boxerStep: { isJump: true, defaultPacePerMin: 140, defaultAmplitudeM: 0.03, getPose: cycle => getAlternatingPose(cycle, 0.02, 0.04) },
  stand: { isJump: false, defaultPacePerMin: 60, defaultAmplitudeM: 0, getPose: () => STANDING_POSE },
  squat: { isJump: false, defaultPacePerMin: 35, defaultAmplitudeM: 0.38, getPose: getSquatPose },
  kneeBounce: { isJump: false, defaultPacePerMin: 120, defaultAmplitudeM: 0.1, getPose: getKneeBouncePose },
  sideSwing: { isJump: false, defaultPacePerMin: 120, defaultAmplitudeM: 0.06, getPose: getSideSwingPose },
  heelRaise: { isJump: false, defaultPacePerMin: 60, defaultAmplitudeM: 0.08, getPose: getHeelRaisePose },
  kick: { isJump: false, defaultPacePerMin: 70, defaultAmplitudeM: 0.6, getPose: cycle => getLegRaisePose(cycle, 0.55, 0.08) },
  march: { isJump: false, defaultPacePerMin: 110, defaultAmplitudeM: 0.22, getPose: cycle => getLegRaisePose(cycle, 0.1, 0.03) },
  walkToward: { isJump: false, defaultPacePerMin: 105, defaultAmplitudeM: 0.45, getPose: cycle => getWalkPose(cycle, 1) },
  walkAway: { isJump: false, defaultPacePerMin: 105, defaultAmplitudeM: 0.45, getPose: cycle => getWalkPose(cycle, -1) },
  pickUpRope: { isJump: false, defaultPacePerMin: 30, defaultAmplitudeM: 0.3, getPose: getPickUpPose },
} satisfies Record<string, Movement>

export type MovementName = keyof typeof MOVEMENTS

interface Vector {
  x: number
  y: number
  z: number
}

/** Acceleration in g, gravity included. x and y lie in the screen's plane. Only the axes matter, not their signs. */
export interface PhoneMotionSample extends Vector {
  timestampMs: number
}

export interface PhonePosture {
  timestampMs: number
  /** Follows hand movement, but not the vibration of a floor. */
  fastAverage: Vector
  /** Follows gravity. */
  slowAverage: Vector
  /** Smoothed distance between the two averages, in g. */
  movementLevel: number
  isCarried: boolean
}

const FAST_TIME_CONSTANT_MS = 120
const SLOW_TIME_CONSTANT_MS = 500
const LEVEL_TIME_CONSTANT_MS = 200
const CARRIED_LEVEL_G = 0.05
const SETTLED_LEVEL_G = 0.03
/** A phone propped against a bottle leans by about 20°. */
const MAX_LEAN_DEGREES = 40
const MAX_ROLL_DEGREES = 15

function smoothValue(average: number, value: number, deltaMs: number, timeConstantMs: number): number {
  return average + (value - average) * (1 - Math.exp(-deltaMs / timeConstantMs))
}

function smoothVector(average: Vector, value: Vector, deltaMs: number, timeConstantMs: number): Vector {
  return {
    x: smoothValue(average.x, value.x, deltaMs, timeConstantMs),
    y: smoothValue(average.y, value.y, deltaMs, timeConstantMs),
    z: smoothValue(average.z, value.z, deltaMs, timeConstantMs),
  }
}

/** Picking up turns the phone and walking swings it. Both separate the two averages; vibration and tremor do not. */
export function updatePhonePosture(posture: PhonePosture | null, sample: PhoneMotionSample): PhonePosture {
  const { timestampMs } = sample
  if (posture === null)
    return { timestampMs, fastAverage: sample, slowAverage: sample, movementLevel: 0, isCarried: false }
  const deltaMs = Math.max(0, timestampMs - posture.timestampMs)
  const fastAverage = smoothVector(posture.fastAverage, sample, deltaMs, FAST_TIME_CONSTANT_MS)
  const slowAverage = smoothVector(posture.slowAverage, sample, deltaMs, SLOW_TIME_CONSTANT_MS)
  const distance = Math.hypot(fastAverage.x - slowAverage.x, fastAverage.y - slowAverage.y, fastAverage.z - slowAverage.z)
  const movementLevel = smoothValue(posture.movementLevel, distance, deltaMs, LEVEL_TIME_CONSTANT_MS)
  const isCarried = movementLevel > (posture.isCarried ? SETTLED_LEVEL_G : CARRIED_LEVEL_G)
  return { timestampMs, fastAverage, slowAverage, movementLevel, isCarried }
}

/** Portrait and landscape are both upright. */
export function isPhoneTilted({ slowAverage: { x, y, z } }: PhonePosture): boolean {
  const leanRadians = Math.atan2(Math.abs(z), Math.hypot(x, y))
  const rollRadians = Math.atan2(Math.min(Math.abs(x), Math.abs(y)), Math.max(Math.abs(x), Math.abs(y)))
  return leanRadians > MAX_LEAN_DEGREES * Math.PI / 180 || rollRadians > MAX_ROLL_DEGREES * Math.PI / 180
}

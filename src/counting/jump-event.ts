import type { JumpSource } from '@contracts/workout'

/** A jump as a detector reports it. A jump confirmed late keeps the time at which it happened. */
export interface DetectedJump {
  /** Time of the apex (camera) or of the acceleration peak (motion), in ms. */
  t: number
  /** 0 to 1. */
  confidence: number
}

/** A jump whose `t` is on the app's monotonic `Clock`. */
export interface JumpEvent extends DetectedJump {
  source: JumpSource
}

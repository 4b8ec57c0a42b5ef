/** A jump as a detector reports it. A jump confirmed late keeps the time at which it happened. The workout holds the source. */
export interface JumpEvent {
  /** Time of the apex (camera) or of the acceleration peak (motion), in ms. */
  t: number
  /** 0 to 1. */
  confidence: number
}

export interface Speech {
  /** Replaces any utterance in progress. `volume` is 0 to 1. */
  speak: (text: string, volume: number) => void
}

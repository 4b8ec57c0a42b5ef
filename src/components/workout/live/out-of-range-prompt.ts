/** Ending on the phone replaces the watch's copy of the workout, which may hold jumps that the phone lacks. */
export const OUT_OF_RANGE_PROMPT = {
  icon: 'watch-vibrate-off',
  title: 'End without your watch?',
  message: 'Jumps since it went out of range won’t be saved. To keep them, bring it closer and open Skipline on it.',
  confirmLabel: 'End anyway',
  cancelLabel: 'Wait for it',
} as const

import { ConfirmDialog } from '@/components/ui/confirm-dialog'

import { OUT_OF_RANGE_PROMPT } from './out-of-range-prompt'

import type { LiveWorkoutExit } from '@/hooks/workout/use-live-workout-exit'
import type { ReactNode } from 'react'

const TEXTS = {
  notStarted: { title: 'Leave this workout?', message: 'Nothing has been counted yet.', confirmLabel: 'Leave', cancelLabel: 'Stay' },
  workout: { title: 'End this workout?', message: 'You can save your jumps on the next screen.', confirmLabel: 'End workout', cancelLabel: 'Keep going' },
  duel: { title: 'End the duel early?', message: 'You have one attempt, so your count so far will be your result. The clock is still running.', confirmLabel: 'End duel', cancelLabel: 'Keep going' },
}

interface EndWorkoutDialogProps {
  exit: LiveWorkoutExit
  hasStarted: boolean
  isDuel: boolean
  isWatchOutOfRange: boolean
}

export function EndWorkoutDialog({ exit, hasStarted, isDuel, isWatchOutOfRange }: EndWorkoutDialogProps): ReactNode {
  const startedTexts = isDuel ? TEXTS.duel : TEXTS.workout
  const texts = hasStarted ? startedTexts : TEXTS.notStarted
  return <ConfirmDialog isVisible={exit.isConfirming} icon="flag-checkered" {...isWatchOutOfRange ? OUT_OF_RANGE_PROMPT : texts} onConfirm={exit.confirm} onCancel={exit.cancel} />
}

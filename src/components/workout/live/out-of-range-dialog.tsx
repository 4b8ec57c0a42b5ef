import { ConfirmDialog } from '@/components/ui/confirm-dialog'

import type { ReactNode } from 'react'

/** Ending on the phone replaces the watch's copy of the workout, which may hold jumps that the phone lacks. */
export function OutOfRangeDialog({ isVisible, onEnd, onCancel }: { isVisible: boolean, onEnd: () => void, onCancel: () => void }): ReactNode {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="watch-vibrate-off"
      title="End without your watch?"
      message="Jumps since it went out of range won’t be saved. To keep them, bring it closer and open Skipline on it."
      confirmLabel="End anyway"
      cancelLabel="Wait for it"
      onConfirm={onEnd}
      onCancel={onCancel}
    />
  )
}

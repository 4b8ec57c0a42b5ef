import { ConfirmDialog } from '@/components/ui/confirm-dialog'

import type { ReactNode } from 'react'

/** Asks before a Local Versus round is left without choosing the owner's side. */
export function LeaveRoundDialog(props: { isVisible: boolean, onConfirm: () => void, onCancel: () => void }): ReactNode {
  return <ConfirmDialog title="Leave without saving?" message="Pick your side first to keep your jumps." confirmLabel="Leave" cancelLabel="Stay" isDestructive {...props} />
}

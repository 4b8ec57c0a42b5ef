import { useState } from 'react'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { useSetMembership } from '@/hooks/queries/leaderboard-queries'
import { showRequestError } from '@/hooks/queries/show-request-error'

import type { ReactNode } from 'react'

export function LeaveButton({ accountId }: { accountId: string }): ReactNode {
  const membership = useSetMembership(accountId)
  const [isConfirming, setIsConfirming] = useState(false)
  const closeDialog = (): void => setIsConfirming(false)

  return (
    <>
      <IconButton icon="exit-to-app" label="Leave the leaderboards" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="podium"
        title="Leave the leaderboards?"
        message="Your name and scores come off every board. Your workouts stay, and you can join again at any time."
        confirmLabel="Leave"
        isDestructive
        isLoading={membership.isPending}
        onConfirm={() => membership.mutate(false, { onError: showRequestError, onSettled: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  )
}

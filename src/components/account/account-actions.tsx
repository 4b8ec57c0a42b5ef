import { useState } from 'react'

import { describeRequestError } from '@/api/error-messages'
import { Banner } from '@/components/ui/banner'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ListRow } from '@/components/ui/list-row'
import { useDeleteAccount } from '@/hooks/queries/account-queries'
import { useAppContext } from '@/hooks/use-app-context'
import { saveOrNotify } from '@/stores/save-or-notify'
import { showToast } from '@/stores/toast-store'
import { signOut } from '@/sync/account/session'

import type { ReactNode } from 'react'

export function SignOutRow(): ReactNode {
  const context = useAppContext()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmSignOut(): void {
    setIsConfirming(false)
    if (saveOrNotify(() => signOut(context)))
      showToast('You’re signed out')
  }

  return (
    <>
      <ListRow icon="logout" tint="neutral" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="logout"
        title="Sign out?"
        message="Your workouts stay on this phone. Anything still waiting to be sent goes when you sign in again."
        confirmLabel="Sign out"
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

export function DeleteAccountRow({ accountId }: { accountId: string }): ReactNode {
  const deletion = useDeleteAccount(accountId)
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion(): void {
    // The row unmounts on success, which would drop a callback passed to mutate. The dialog shows a failure.
    deletion.mutateAsync().then(() => showToast('Account deleted'), () => {})
  }

  function cancelDeletion(): void {
    deletion.reset()
    setIsConfirming(false)
  }

  return (
    <>
      <ListRow icon="account-remove-outline" tint="rose" title="Delete account" titleColor="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="account-remove-outline"
        title="Delete your account?"
        message={'Your cloud copy, scores, duels and name go for good.\n\nThe workouts on this phone stay. A Pro subscription carries on until you cancel it in the store.'}
        confirmLabel="Delete account"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={confirmDeletion}
        onCancel={cancelDeletion}
      >
        {deletion.isError && <Banner icon="alert-circle-outline" tint="rose" message={describeRequestError(deletion.error)} />}
      </ConfirmDialog>
    </>
  )
}

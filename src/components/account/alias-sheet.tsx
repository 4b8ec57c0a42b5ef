import { useState } from 'react'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Sheet } from '@/components/ui/sheet'

import { AliasForm } from './alias-form'

import type { Account } from '@contracts/account'
import type { ReactNode } from 'react'

export function AliasSheet({ account, onClose }: { account: Account, onClose: () => void }): ReactNode {
  const [typedAlias, setTypedAlias] = useState(account.alias)
  const [isConfirmingClose, setIsConfirmingClose] = useState(false)
  return (
    <Sheet isVisible title="Your name" onClose={() => typedAlias === account.alias ? onClose() : setIsConfirmingClose(true)}>
      <AliasForm account={account} onChangeText={setTypedAlias} onSaved={onClose} />
      <ConfirmDialog
        isVisible={isConfirmingClose}
        title="Discard this change?"
        message="The name you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </Sheet>
  )
}

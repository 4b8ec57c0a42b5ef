import { useState } from 'react'

import { Sheet } from '@/components/ui/sheet'

import { AliasForm } from './alias-form'

import type { Account } from '@contracts/account'
import type { ReactNode } from 'react'

export function AliasSheet({ account, onClose }: { account: Account, onClose: () => void }): ReactNode {
  const [typedAlias, setTypedAlias] = useState(account.alias)
  return (
    <Sheet isVisible title="Your name" discardMessage={typedAlias === account.alias ? undefined : 'The name you typed has not been saved.'} onClose={onClose}>
      <AliasForm account={account} onChangeText={setTypedAlias} onSaved={onClose} />
    </Sheet>
  )
}

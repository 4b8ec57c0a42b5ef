import { DuelList } from '@/components/duels/duel-list'
import { DuelsSignedOut } from '@/components/duels/duels-signed-out'
import { Screen } from '@/components/ui/screen'
import { useSignedInAccount } from '@/hooks/use-account'

import type { ReactNode } from 'react'

export default function DuelsScreen(): ReactNode {
  const account = useSignedInAccount()
  return (
    <Screen title="Duels" leading="menu" isScrollable={account === null}>
      {account === null ? <DuelsSignedOut /> : <DuelList accountId={account.id} />}
    </Screen>
  )
}

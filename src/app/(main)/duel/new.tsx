import { DuelsSignedOut } from '@/components/duels/duels-signed-out'
import { OpponentPicker } from '@/components/duels/opponent-picker'
import { Screen } from '@/components/ui/screen'
import { useSignedInAccount } from '@/hooks/use-account'

import type { ReactNode } from 'react'

export default function NewDuelScreen(): ReactNode {
  const account = useSignedInAccount()
  return account === null ? <Screen title="New duel" leading="back"><DuelsSignedOut /></Screen> : <OpponentPicker accountId={account.id} />
}

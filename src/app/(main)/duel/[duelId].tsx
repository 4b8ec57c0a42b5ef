import { useLocalSearchParams } from 'expo-router'

import { DuelDetail } from '@/components/duels/duel-detail'
import { DuelsSignedOut } from '@/components/duels/duels-signed-out'
import { Screen } from '@/components/ui/screen'
import { useSignedInAccount } from '@/hooks/use-account'

import type { ReactNode } from 'react'

export default function DuelScreen(): ReactNode {
  const { duelId } = useLocalSearchParams()
  const account = useSignedInAccount()
  return account === null ? <Screen title="Duel" leading="back"><DuelsSignedOut /></Screen> : <DuelDetail account={account} duelId={String(duelId)} />
}

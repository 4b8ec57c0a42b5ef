import { useLocalSearchParams } from 'expo-router'

import { ProConfirmation } from '@/components/pro/pro-confirmation'
import { ProOffer } from '@/components/pro/pro-offer'
import { DarkScope } from '@/components/ui/dark-scope'
import { findGame } from '@/domain/game-catalogue'
import { useIsPro } from '@/hooks/use-entitlement'
import { useProPurchase } from '@/hooks/use-pro-purchase'

import type { ReactNode } from 'react'

/** `gameId` names the locked game that led here. */
export default function PaywallScreen(): ReactNode {
  const linkedGame = findGame(useLocalSearchParams<{ gameId?: string }>().gameId)
  const game = linkedGame?.requiresPro ? linkedGame : undefined
  const purchase = useProPurchase()
  const isPro = useIsPro()

  return <DarkScope>{isPro ? <ProConfirmation game={game} status={purchase.status} /> : <ProOffer game={game} purchase={purchase} />}</DarkScope>
}

import { useRouter } from 'expo-router'

import { Button } from '@/components/ui/button'
import { Confetti } from '@/components/ui/confetti'
import { useEntitlement } from '@/hooks/use-entitlement'
import { useGoBack } from '@/hooks/use-go-back'

import { ManageSubscriptionButton } from './manage-subscription-button'
import { PaywallLayout } from './paywall-layout'
import { ProBenefits } from './pro-benefits'
import { describeSubscription } from './pro-copy'

import type { Game } from '@/domain/game-catalogue'
import type { PurchaseStatus } from '@/hooks/use-pro-purchase'
import type { ReactNode } from 'react'

/** The store can report a purchase before `buy` or `restore` resolves, and long after `pending`. */
const SUCCESS_TITLE_PREFIXES: Partial<Record<PurchaseStatus, string>> = {
  buying: 'Welcome to',
  pending: 'Welcome to',
  purchased: 'Welcome to',
  restoring: 'Welcome back to',
  restored: 'Welcome back to',
}

/** The Paywall of a user with Pro: just bought, just restored, or already there. */
export function ProConfirmation({ game, status }: { game: Game | undefined, status: PurchaseStatus }): ReactNode {
  const router = useRouter()
  const goBack = useGoBack()
  const subscriptionText = describeSubscription(useEntitlement())
  const successPrefix = SUCCESS_TITLE_PREFIXES[status]
  const actions = (
    <>
      {game
        ? <Button label={`Play ${game.name}`} icon="play" variant="accent" onPress={() => router.replace(`/games/${game.id}`)} />
        : <Button label="Done" onPress={goBack} />}
      <ManageSubscriptionButton variant="ghost" size="small" />
    </>
  )
  return (
    <>
      <PaywallLayout frontGameId={game?.id} titlePrefix={successPrefix ?? 'You have'} subtitle={subscriptionText} actions={actions}>
        <ProBenefits isUnlocked />
      </PaywallLayout>
      {successPrefix !== undefined && <Confetti />}
    </>
  )
}

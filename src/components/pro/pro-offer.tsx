import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { SkeletonBlock } from '@/components/ui/skeleton-block'
import { useServices } from '@/hooks/use-app-context'
import { useProProduct } from '@/hooks/use-pro-product'
import { spacing } from '@/theme/tokens'

import { PaywallLayout } from './paywall-layout'
import { PaywallLinks } from './paywall-links'
import { ProBenefits } from './pro-benefits'
import { PURCHASE_NOTICES, STORE_NAMES } from './pro-copy'

import type { Game } from '@/domain/game-catalogue'
import type { ProPurchaseFlow } from '@/hooks/use-pro-purchase'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  price: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  billingTerms: { marginTop: spacing.sm },
  priceSkeleton: { gap: spacing.sm },
})

function Price({ displayPrice }: { displayPrice: string | undefined }): ReactNode {
  if (displayPrice === undefined) {
    return (
      <View accessible role="progressbar" aria-label="Loading the price" style={[styles.price, styles.priceSkeleton]}>
        <SkeletonBlock width={132} height={22} />
        <SkeletonBlock width={200} height={12} />
      </View>
    )
  }
  return (
    <View style={styles.price}>
      <AppText variant="heading" align="center">{`${displayPrice} a year`}</AppText>
      <AppText variant="small" color="textSecondary" align="center">Renews every year until you cancel.</AppText>
    </View>
  )
}

function OfferActions({ purchase }: { purchase: ProPurchaseFlow }): ReactNode {
  const { productState, retry } = useProProduct()
  const notice = PURCHASE_NOTICES[purchase.status]

  if (productState.status === 'unavailable') {
    return (
      <>
        <Banner {...notice ?? { icon: 'store-alert-outline', title: 'The store isn’t available', message: 'Check your connection and that you’re signed in to the store.' }} />
        <Button label="Try again" icon="refresh" onPress={retry} />
      </>
    )
  }
  const displayPrice = productState.status === 'ready' ? productState.product.displayPrice : undefined
  return (
    <>
      {notice && <Banner {...notice} />}
      <Price displayPrice={displayPrice} />
      <Button label="Buy Pro" isLoading={purchase.status === 'buying'} disabled={displayPrice === undefined || purchase.isBusy || purchase.status === 'pending'} onPress={purchase.buy} />
    </>
  )
}

/** The Paywall of a user without Pro. `game` is the locked game that led here. */
export function ProOffer({ game, purchase }: { game: Game | undefined, purchase: ProPurchaseFlow }): ReactNode {
  const storeName = STORE_NAMES[useServices().billing.store]
  const actions = (
    <>
      <OfferActions purchase={purchase} />
      <PaywallLinks purchase={purchase} />
    </>
  )
  return (
    <PaywallLayout frontGameId={game?.id} titlePrefix="Skipline" subtitle={game ? `Unlock ${game.name} and more.` : 'More to play, on every phone.'} actions={actions}>
      <ProBenefits isUnlocked={false} />
      <AppText variant="caption" color="textSecondary" align="center" style={styles.billingTerms}>
        {`Charged to your ${storeName} account. To stop a renewal, cancel there at least 24 hours before it is due.`}
      </AppText>
    </PaywallLayout>
  )
}

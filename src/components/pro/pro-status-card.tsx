import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { Pill } from '@/components/ui/pill'
import { useEntitlement } from '@/hooks/use-entitlement'
import { useProPurchase } from '@/hooks/use-pro-purchase'
import { spacing } from '@/theme/tokens'

import { ManageSubscriptionButton } from './manage-subscription-button'
import { describeSubscription, PURCHASE_NOTICES } from './pro-copy'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
})

/** The subscription's status, with Get Pro or Manage subscription, and Restore. */
export function ProStatusCard(): ReactNode {
  const router = useRouter()
  const entitlementState = useEntitlement()
  const { status, restore } = useProPurchase()
  const notice = PURCHASE_NOTICES[status]
  return (
    <Card>
      <View style={styles.summary}>
        <IconBadge icon="crown" size={48} />
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="bodyStrong">Skipline Pro</AppText>
            {entitlementState.isPro && <Pill label="Active" tint="green" />}
          </View>
          <AppText variant="small" color="textSecondary">{describeSubscription(entitlementState)}</AppText>
        </View>
      </View>
      {notice && <Banner {...notice} />}
      {status === 'restored' && entitlementState.isPro && <Banner icon="check-circle-outline" tint="green" message="Your purchase is restored." />}
      <View style={styles.actions}>
        {entitlementState.isPro
          ? <ManageSubscriptionButton variant="secondary" size="small" style={styles.action} />
          : <Button label="Get Pro" variant="accent" size="small" style={styles.action} onPress={() => router.navigate('/paywall')} />}
        <Button label="Restore" variant="secondary" size="small" style={styles.action} isLoading={status === 'restoring'} onPress={restore} />
      </View>
    </Card>
  )
}

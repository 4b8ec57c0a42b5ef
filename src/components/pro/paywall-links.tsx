import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens'

import type { ProPurchaseFlow } from '@/hooks/use-pro-purchase'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
})

function LegalLink({ label, href }: { label: string, href: '/terms' | '/privacy' }): ReactNode {
  const router = useRouter()
  return (
    <Touchable role="link" onPress={() => router.navigate(href)} style={styles.link}>
      <AppText variant="small" color="textSecondary">{label}</AppText>
    </Touchable>
  )
}

export function PaywallLinks({ purchase }: { purchase: ProPurchaseFlow }): ReactNode {
  return (
    <View style={styles.row}>
      <LegalLink label="Terms" href="/terms" />
      <Button label="Restore" variant="ghost" size="small" isLoading={purchase.status === 'restoring'} disabled={purchase.isBusy} onPress={purchase.restore} />
      <LegalLink label="Privacy" href="/privacy" />
    </View>
  )
}

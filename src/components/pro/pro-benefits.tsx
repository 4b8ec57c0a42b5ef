import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { IconBadge } from '@/components/ui/icon-badge'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { useIsShortScreen } from './use-is-short-screen'

import type { ReactNode } from 'react'

const BENEFITS = [
  { icon: 'gamepad-variant-outline', title: 'Three more games', detail: 'On the Beat, Summit and Lift-off' },
  { icon: 'cloud-sync-outline', title: 'Private cloud sync', detail: 'Workouts and badges follow you' },
  { icon: 'shield-check-outline', title: 'Yours to keep', detail: 'Your history stays if Pro ends' },
] as const

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})

export function ProBenefits({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const { colors } = useTheme()
  const isShortScreen = useIsShortScreen()
  return (
    <View style={{ gap: isShortScreen ? spacing.sm : spacing.lg }}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" color="textSecondary">{detail}</AppText>
          </View>
          {isUnlocked && !isShortScreen && <Icon name="check-circle" color={colors.success} />}
        </View>
      ))}
    </View>
  )
}

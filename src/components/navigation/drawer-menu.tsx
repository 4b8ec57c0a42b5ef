import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Mascot } from '@/components/ui/mascot'
import { Touchable } from '@/components/ui/touchable'
import { formatQuantity } from '@/domain/format'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { DRAWER_ITEMS, DRAWER_SECTIONS } from './drawer-items'

import type { DrawerItem } from './drawer-items'
import type { DrawerContentComponentProps } from 'expo-router/drawer'
import type { ReactNode } from 'react'

/** The longest label fits the drawer's width up to this text scale. */
const MAX_LABEL_FONT_SCALE = 1.75

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { gap: spacing.sm, paddingHorizontal: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  logo: { padding: spacing.xs, borderRadius: radius.lg, backgroundColor: colors.tints.orange.background },
  brandText: { flex: 1 },
  section: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  item: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md, borderRadius: radius.md },
  currentItem: { backgroundColor: colors.tints.orange.background },
}))

function DrawerMenuItem({ item, isCurrent, onPress }: { item: DrawerItem, isCurrent: boolean, onPress: () => void }): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Touchable role="menuitem" aria-selected={isCurrent} onPress={onPress} style={[styles.item, isCurrent && styles.currentItem]}>
      <Icon name={item.icon} color={isCurrent ? colors.accentText : colors.textSecondary} />
      <AppText variant="bodyStrong" color={isCurrent ? 'accentText' : 'text'} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>{item.label}</AppText>
    </Touchable>
  )
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { jumpCount } = useWorkoutHistory().getStatistics('all')
  const currentRouteName = state.routes[state.index].name

  function openRoute(routeName: string): void {
    navigation.navigate(routeName)
    navigation.closeDrawer()
  }

  return (
    <ScrollView contentContainerStyle={[styles.menu, { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.lg }]}>
      <View style={styles.brand}>
        <View style={styles.logo}><Mascot size={48} /></View>
        <View style={styles.brandText}>
          <AppText variant="heading">Skipline</AppText>
          <AppText variant="small" color="textSecondary">{jumpCount > 0 ? `${formatQuantity(jumpCount, 'jump')} so far` : 'Jump Rope Counter'}</AppText>
        </View>
      </View>
      {DRAWER_SECTIONS.map(section => (
        <View key={section} role="menu" aria-label={section} style={styles.section}>
          {DRAWER_ITEMS.filter(item => item.section === section).map(item => (
            <DrawerMenuItem key={item.routeName} item={item} isCurrent={item.routeName === currentRouteName} onPress={() => openRoute(item.routeName)} />
          ))}
        </View>
      ))}
    </ScrollView>
  )
}

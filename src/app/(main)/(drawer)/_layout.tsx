import { Drawer } from 'expo-router/drawer'

import { DrawerMenu } from '@/components/navigation/drawer-menu'
import { useTheme } from '@/theme/theme'

import type { ReactNode } from 'react'

const DRAWER_WIDTH = 280

export default function DrawerLayout(): ReactNode {
  const { colors } = useTheme()
  return (
    <Drawer
      drawerContent={props => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH, backgroundColor: colors.surface1 },
        overlayColor: colors.scrim,
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  )
}

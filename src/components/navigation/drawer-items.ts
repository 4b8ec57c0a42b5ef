import type { IconName } from '@/components/ui/icon'

export interface DrawerItem {
  /** The route's name within the drawer group. */
  routeName: string
  label: string
  icon: IconName
  section: typeof DRAWER_SECTIONS[number]
}

export const DRAWER_SECTIONS = ['Train', 'Play', 'Progress', 'App'] as const

export const DRAWER_ITEMS: DrawerItem[] = [
  { routeName: 'index', label: 'Home', icon: 'home-variant-outline', section: 'Train' },
  { routeName: 'games', label: 'Games', icon: 'gamepad-variant-outline', section: 'Play' },
  { routeName: 'duels', label: 'Duels', icon: 'sword-cross', section: 'Play' },
  { routeName: 'leaderboards', label: 'Leaderboards', icon: 'podium', section: 'Play' },
  { routeName: 'history', label: 'History', icon: 'chart-bar', section: 'Progress' },
  { routeName: 'heatmap', label: 'Heatmap', icon: 'calendar-month-outline', section: 'Progress' },
  { routeName: 'achievements', label: 'Achievements', icon: 'trophy-outline', section: 'Progress' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline', section: 'App' },
  { routeName: 'skills', label: 'Skills', icon: 'jump-rope', section: 'Train' },
  { routeName: 'plans', label: 'Plans', icon: 'bullseye-arrow', section: 'Train' },
]

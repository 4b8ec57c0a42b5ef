import { useRouter } from 'expo-router'

import { IconButton } from '@/components/ui/icon-button'

import type { ReactNode } from 'react'

export function AchievementsButton(): ReactNode {
  const router = useRouter()
  return <IconButton icon="trophy-outline" label="Achievements" onPress={() => router.navigate('/achievements')} />
}

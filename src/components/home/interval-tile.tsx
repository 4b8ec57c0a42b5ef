import { useRouter } from 'expo-router'
import { useStore } from 'zustand'

import { formatIntervalPhases, MODE_APPEARANCE } from '@/components/workout/workout-labels'
import { useStores } from '@/hooks/use-app-context'

import { HomeTile } from './home-tile'

import type { ReactNode } from 'react'

export function IntervalTile(): ReactNode {
  const router = useRouter()
  const lastInterval = useStore(useStores().lastInterval)
  return <HomeTile {...MODE_APPEARANCE.interval} detail={formatIntervalPhases(lastInterval)} onPress={() => router.navigate('/workout/interval')} />
}

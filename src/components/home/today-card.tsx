import { useRouter } from 'expo-router'

import { PlanProgressCard } from '@/components/plans/plan-progress-card'

import type { ReactNode } from 'react'

export function TodayCard(): ReactNode {
  const router = useRouter()
  return <PlanProgressCard onPress={() => router.navigate('/plans')} />
}

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { formatQuantity } from '@/domain/format'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import type { ReactNode } from 'react'

export function TodayCard(): ReactNode {
  const { jumpCount } = useWorkoutHistory().getStatistics(useToday())
  return (
    <Card>
      <AppText variant="heading">{jumpCount === 0 ? 'No jumps yet today' : `${formatQuantity(jumpCount, 'jump')} today`}</AppText>
    </Card>
  )
}

import { HomeTileGrid } from '@/components/home/home-tile'
import { TodayCard } from '@/components/home/today-card'
import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

export default function HomeScreen(): ReactNode {
  return (
    <Screen title="Skipline" leading="menu">
      <TodayCard />
      <HomeTileGrid>
      </HomeTileGrid>
    </Screen>
  )
}

import { useRouter } from 'expo-router'

import { GameCardGrid } from '@/components/games/hub/game-card-grid'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

export default function GamesScreen(): ReactNode {
  const router = useRouter()
  return (
    <Screen title="Games" leading="menu">
      <GameCardGrid />
      <ListCard>
        <ListRow icon="account-multiple" tint="rose" title="Local Versus" subtitle="Two players, one phone" onPress={() => router.navigate('/versus')} />
      </ListCard>
    </Screen>
  )
}

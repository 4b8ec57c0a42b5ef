import { AchievementsButton } from '@/components/achievements/achievements-button'
import { DuelsTile } from '@/components/duels/duels-tile'
import { FreeJumpCard } from '@/components/home/free-jump-card'
import { GamesTile } from '@/components/home/games-tile'
import { HomeTileGrid } from '@/components/home/home-tile'
import { IntervalTile } from '@/components/home/interval-tile'
import { TodayCard } from '@/components/home/today-card'
import { WatchDraftBanner } from '@/components/home/watch-draft-banner'
import { SkillTile } from '@/components/skills/skill-tile'
import { Screen } from '@/components/ui/screen'
import { useDraftRecovery } from '@/hooks/workout/use-draft-recovery'
import { useStartWorkout } from '@/hooks/workout/use-start-workout'

import type { ReactNode } from 'react'

export default function HomeScreen(): ReactNode {
  const startWorkout = useStartWorkout()
  useDraftRecovery()

  return (
    <Screen title="Skipline" leading="menu" trailing={<AchievementsButton />}>
      <WatchDraftBanner />
      <TodayCard />
      <FreeJumpCard onStart={() => void startWorkout({ mode: 'free' })} />
      <HomeTileGrid>
        <IntervalTile />
        <SkillTile />
        <GamesTile />
        <DuelsTile />
      </HomeTileGrid>
    </Screen>
  )
}

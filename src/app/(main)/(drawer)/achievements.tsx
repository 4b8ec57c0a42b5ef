import { useState } from 'react'

import { AchievementList } from '@/components/achievements/achievement-list'
import { AchievementSheet } from '@/components/achievements/achievement-sheet'
import { Screen } from '@/components/ui/screen'
import { useAchievementProgress } from '@/hooks/use-achievements'

import type { ReactNode } from 'react'

export default function AchievementsScreen(): ReactNode {
  const progressList = useAchievementProgress()
  // The id outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState({ achievementId: '', isOpen: false })
  const selectedProgress = progressList.find(({ achievement }) => achievement.id === selection.achievementId)

  return (
    <Screen title="Achievements" leading="menu" isScrollable={false}>
      <AchievementList progressList={progressList} onSelect={achievementId => setSelection({ achievementId, isOpen: true })} />
      {selectedProgress && <AchievementSheet progress={selectedProgress} isVisible={selection.isOpen} onClose={() => setSelection({ ...selection, isOpen: false })} />}
    </Screen>
  )
}

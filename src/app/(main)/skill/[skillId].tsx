import { useLocalSearchParams, useRouter } from 'expo-router'

import { SkillBestCard } from '@/components/skills/skill-best-card'
import { SkillDemo } from '@/components/skills/skill-demo'
import { SkillTipsCard } from '@/components/skills/skill-tips-card'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { findSkill } from '@/domain/skill-catalogue'
import { useStartWorkout } from '@/hooks/workout/use-start-workout'

import type { ReactNode } from 'react'

export default function SkillDetailScreen(): ReactNode {
  const router = useRouter()
  const startWorkout = useStartWorkout()
  const skill = findSkill(useLocalSearchParams<{ skillId: string }>().skillId)

  if (!skill) {
    return (
      <Screen title="Skills" leading="back">
        <StateView pose="tangled" title="Skill not found" message="That link doesn’t lead to a skill." action={{ label: 'See all skills', onPress: () => router.dismissTo('/skills') }} />
      </Screen>
    )
  }

  return (
    <Screen title={skill.name} leading="back" footer={<Button label="Practise" icon="play" onPress={() => void startWorkout({ mode: 'skill', skillId: skill.id })} />}>
      <SkillDemo key={skill.id} skill={skill} />
      <SkillTipsCard skill={skill} />
      <SkillBestCard skill={skill} />
    </Screen>
  )
}

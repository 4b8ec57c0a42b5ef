import { useRouter } from 'expo-router'

import { HomeTile } from '@/components/home/home-tile'
import { SKILLS } from '@/domain/skill-catalogue'
import { listPractisedSkills } from '@/domain/skill-progress'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import type { ReactNode } from 'react'

export function SkillTile(): ReactNode {
  const router = useRouter()
  const practisedCount = listPractisedSkills(useWorkoutHistory()).length
  return <HomeTile icon="jump-rope" tint="green" title="Skill" detail={`${practisedCount} of ${SKILLS.length} practised`} onPress={() => router.navigate('/skills')} />
}

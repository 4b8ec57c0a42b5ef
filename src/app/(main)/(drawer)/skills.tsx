import { SkillLibrary } from '@/components/skills/skill-library'
import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

export default function SkillLibraryScreen(): ReactNode {
  return (
    <Screen title="Skills" leading="menu">
      <SkillLibrary />
    </Screen>
  )
}

import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { ProgressBar } from '@/components/ui/progress-bar'
import { SectionHeader } from '@/components/ui/section-header'
import { SKILL_LEVEL_NAMES, SKILL_LEVELS, SKILLS } from '@/domain/skill-catalogue'
import { listPractisedSkills } from '@/domain/skill-progress'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { spacing } from '@/theme/tokens'

import { SkillCard } from './skill-card'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})

export function SkillLibrary(): ReactNode {
  const practisedSkills = listPractisedSkills(useWorkoutHistory())
  const nextSkill = SKILLS.find(skill => !practisedSkills.includes(skill))

  return (
    <>
      <Card>
        <View style={styles.summary}>
          <IconBadge icon="jump-rope" tint="green" size={48} />
          <View style={styles.summaryText}>
            <AppText variant="heading">{`${practisedSkills.length} of ${SKILLS.length} practised`}</AppText>
            <AppText variant="small" color="textSecondary">{nextSkill ? `Up next: ${nextSkill.name}` : 'Now go for longer streaks.'}</AppText>
          </View>
        </View>
        <ProgressBar label="Skills practised" progress={practisedSkills.length / SKILLS.length} />
      </Card>
      {SKILL_LEVELS.map((level) => {
        const skills = SKILLS.filter(skill => skill.level === level)
        const practisedCount = practisedSkills.filter(skill => skill.level === level).length
        return (
          <Fragment key={level}>
            <SectionHeader title={SKILL_LEVEL_NAMES[level]} detail={`${practisedCount} of ${skills.length}`} />
            <View style={styles.grid}>{skills.map(skill => <SkillCard key={skill.id} skill={skill} />)}</View>
          </Fragment>
        )
      })}
    </>
  )
}

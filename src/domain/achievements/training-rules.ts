import { toLocalDate } from '@/domain/local-date'
import { countMetDayRun } from '@/domain/plans/plan-progress'
import { SKILLS } from '@/domain/skill-catalogue'

import { createVarietyRule } from './rules'

import type { AchievementRule } from './achievement'
import type { SkillLevel } from '@/domain/skill-catalogue'

/** A watch may hand a workout over days later, after the run that it completed has ended. */
const LATE_WORKOUT_DAY_COUNT = 7

/** A workout in every skill of `level`, or without one in every skill. */
export function createSkillSetRule(level?: SkillLevel): AchievementRule {
  const skills = SKILLS.filter(skill => level === undefined || skill.level === level)
  return createVarietyRule(skills.map(skill => `skill:${skill.id}` as const), 'skill')
}

/** A run of met plan days. */
export function createPlanRunRule(target: number): AchievementRule {
  return {
    kind: 'facts',
    target,
    unit: 'day',
    progressLabel: 'Best recent run',
    measure: ({ goalPeriods, history, wallTimeMs }) =>
      countMetDayRun({ goalPeriods, history, today: toLocalDate(wallTimeMs) }, { lookBackDayCount: LATE_WORKOUT_DAY_COUNT, maxDayCount: target }),
  }
}

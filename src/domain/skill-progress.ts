import { SKILLS } from './skill-catalogue'

import type { Skill } from './skill-catalogue'
import type { WorkoutHistory } from './workout-history'

/** The skills that have a saved workout. */
export function listPractisedSkills(history: Pick<WorkoutHistory, 'getStatistics'>): Skill[] {
  return SKILLS.filter(skill => history.getStatistics('all', `skill:${skill.id}`).workoutCount > 0)
}

import { addLocalDays } from '@/domain/local-date'
import { SKILLS } from '@/domain/skill-catalogue'
import { createAppStores } from '@/stores/app-stores'
import { startAchievementUnlocking } from '@/sync/achievement-unlocking'
import { createManualClock } from '@test/manual-clock'
import { createMemoryStorage } from '@test/memory-storage'
import { createPlanFields } from '@test/plan-fixture'
import { createWorkoutFixture } from '@test/workout-fixture'

const FIRST_MONDAY = '2027-01-11'

/** An installation with a plan of 100 jumps on Monday to Friday. */
function startInstallation() {
  const clock = createManualClock(Date.parse(`${FIRST_MONDAY}T12:00`))
  const stores = createAppStores({ clock, createId: () => crypto.randomUUID(), storage: createMemoryStorage() })
  startAchievementUnlocking({ services: { clock }, stores })
  stores.plans.createPlan(createPlanFields())
  return {
    isUnlocked: achievementId => stores.achievements.getState().has(achievementId),
    saveWorkout({ localDate = FIRST_MONDAY, ...overrides }, arrivalDate = localDate) {
      clock.setWallTimeMs(Date.parse(`${arrivalDate}T12:00`))
      stores.workouts.saveWorkout(createWorkoutFixture({ localDate, ...overrides }))
    },
  }
}

function listSkillWorkouts(skills) {
  return skills.map(skill => ({ mode: 'skill', skillId: skill.id }))
}

/** Meets `dayCount` training days in turn, the last of them with a final workout of one jump. */
function listPlanWorkouts(dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) => addLocalDays(FIRST_MONDAY, 7 * Math.floor(index / 5) + index % 5))
  return dates.flatMap(localDate => [{ localDate, jumps: 99 }, { localDate, jumps: 1 }])
}

describe('skill and plan achievements', () => {
  it.each([
    ['first-skill', [{ mode: 'free' }, ...listSkillWorkouts([SKILLS[0]])]],
    ['beginner-skills', listSkillWorkouts([SKILLS[11], SKILLS[0], ...SKILLS.filter(skill => skill.level === 1)])],
    ['intermediate-skills', listSkillWorkouts(SKILLS.filter(skill => skill.level <= 2))],
    ['all-skills', listSkillWorkouts(SKILLS)],
    ['double-under-streak-10', [{ mode: 'skill', skillId: 'bell', bestStreak: 50 }, ...[9, 10].map(bestStreak => ({ mode: 'skill', skillId: 'doubleUnder', bestStreak }))]],
    ['skill-jumps-10000', [{ mode: 'free' }, ...[9999, 1].map(jumps => ({ mode: 'skill', skillId: 'bell', jumps }))]],
    ['plan-run-1', listPlanWorkouts(1)],
    ['plan-run-7', listPlanWorkouts(7)],
    ['plan-run-30', listPlanWorkouts(30)],
  ])('%s is locked just below its threshold and unlocks at it', (achievementId, workouts) => {
    const { saveWorkout, isUnlocked } = startInstallation()
    workouts.slice(0, -1).forEach(workout => saveWorkout(workout))
    expect(isUnlocked(achievementId)).toBe(false)

    saveWorkout(workouts.at(-1))

    expect(isUnlocked(achievementId)).toBe(true)
  })

  it('does not join two runs across a missed day', () => {
    const { saveWorkout, isUnlocked } = startInstallation()

    listPlanWorkouts(8).filter(({ localDate }) => localDate !== '2027-01-15').forEach(workout => saveWorkout(workout))

    expect(isUnlocked('plan-run-7')).toBe(false)
  })

  it('counts a workout that arrives after its run has ended', () => {
    const { saveWorkout, isUnlocked } = startInstallation()

    saveWorkout({ localDate: FIRST_MONDAY, jumps: 100 }, addLocalDays(FIRST_MONDAY, 3))

    expect(isUnlocked('plan-run-1')).toBe(true)
  })
})

import { parseISO } from 'date-fns'
import { useStore } from 'zustand'

import { listNewAchievements } from '@/domain/achievements/preview'
import { listAchievementProgress } from '@/domain/achievements/progress'

import { useStores } from './use-app-context'
import { useToday } from './use-today'

import type { AchievementFacts } from '@/domain/achievements/achievement'
import type { Achievement } from '@/domain/achievements/catalogue'
import type { AchievementProgress } from '@/domain/achievements/progress'
import type { Workout } from '@/domain/workout'

/** Progress and previews depend on the day only, so `wallTimeMs` is today's midnight. */
function useAchievementFacts(): AchievementFacts {
  return { ...useStore(useStores().achievementFacts), wallTimeMs: parseISO(useToday()).getTime() }
}

export function useAchievementProgress(): AchievementProgress[] {
  return listAchievementProgress(useAchievementFacts(), useStore(useStores().achievements))
}

/** What a workout that has just ended unlocks. The list is the same before and after its save. */
export function useNewAchievements(workout: Workout): Achievement[] {
  return listNewAchievements(useAchievementFacts(), useStore(useStores().achievements), workout)
}

import { z } from 'zod'

import { JUMP_SOURCES } from '@contracts/workout'

export const WEIGHT_LIMITS_KG = { min: 20, max: 300 } as const

export const profileSchema = z.object({
  id: z.uuid(),
  hasCompletedOnboarding: z.boolean(),
  unitSystem: z.enum(['metric', 'imperial']),
  weightKg: z.number().min(WEIGHT_LIMITS_KG.min).max(WEIGHT_LIMITS_KG.max).nullable(),
  defaultSource: z.enum(JUMP_SOURCES),
  healthSaveOn: z.boolean(),
  cloudSyncOn: z.boolean(),
  soundOn: z.boolean(),
  soundVolume: z.number().min(0).max(1),
  spokenCountOn: z.boolean(),
  themePreference: z.enum(['system', 'light', 'dark']),
})

export type Profile = z.infer<typeof profileSchema>
export type UnitSystem = Profile['unitSystem']

export function createDefaultProfile(id: string): Profile {
  return {
    id,
    hasCompletedOnboarding: false,
    unitSystem: 'metric',
    weightKg: null,
    defaultSource: 'frontCam',
    healthSaveOn: false,
    cloudSyncOn: false,
    soundOn: true,
    soundVolume: 0.8,
    spokenCountOn: true,
    themePreference: 'system',
  }
}

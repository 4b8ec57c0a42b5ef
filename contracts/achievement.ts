import { z } from 'zod'

import { catalogueIdSchema, timestampSchema } from './workout'

export const achievementUnlockSchema = z.object({
  id: catalogueIdSchema,
  unlockedAt: timestampSchema,
})

export type AchievementUnlock = z.infer<typeof achievementUnlockSchema>

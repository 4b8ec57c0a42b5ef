import type { SkillVideoKey } from '@/domain/skill-catalogue'

/** Bundled assets, rendered by scripts/render-skill-demos.ts. */
export const SKILL_MEDIA: Record<SkillVideoKey, { video: number, poster: number }> = {
  'basic-bounce': { video: require('@/assets/skills/basic-bounce.mp4'), poster: require('@/assets/skills/basic-bounce-poster.jpg') },
  'alternate-foot': { video: require('@/assets/skills/alternate-foot.mp4'), poster: require('@/assets/skills/alternate-foot-poster.jpg') },
  'skier': { video: require('@/assets/skills/skier.mp4'), poster: require('@/assets/skills/skier-poster.jpg') },
  'bell': { video: require('@/assets/skills/bell.mp4'), poster: require('@/assets/skills/bell-poster.jpg') },
  'boxer-step': { video: require('@/assets/skills/boxer-step.mp4'), poster: require('@/assets/skills/boxer-step-poster.jpg') },
  'side-straddle': { video: require('@/assets/skills/side-straddle.mp4'), poster: require('@/assets/skills/side-straddle-poster.jpg') },
  'scissors': { video: require('@/assets/skills/scissors.mp4'), poster: require('@/assets/skills/scissors-poster.jpg') },
  'high-knees': { video: require('@/assets/skills/high-knees.mp4'), poster: require('@/assets/skills/high-knees-poster.jpg') },
  'heel-toe': { video: require('@/assets/skills/heel-toe.mp4'), poster: require('@/assets/skills/heel-toe-poster.jpg') },
  'single-leg': { video: require('@/assets/skills/single-leg.mp4'), poster: require('@/assets/skills/single-leg-poster.jpg') },
  'criss-cross': { video: require('@/assets/skills/criss-cross.mp4'), poster: require('@/assets/skills/criss-cross-poster.jpg') },
  'double-under': { video: require('@/assets/skills/double-under.mp4'), poster: require('@/assets/skills/double-under-poster.jpg') },
}

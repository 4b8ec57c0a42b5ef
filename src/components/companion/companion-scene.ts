import { computeDecay, easeOut } from '@/components/games/scene/animation'
import { drawBurst, drawFlash, drawRing } from '@/components/games/scene/effects'
import { mixColors } from '@/components/games/scene/paint-style'
import { drawSky, drawStars } from '@/components/games/scene/scenery'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { isRevealed, REVEAL_JUMP_COUNT } from '@/domain/companion/reveal'
import { interpolateNumber } from '@/games/math'

import { drawCompanionFigure } from './companion-figure'
import { drawFireflies, drawPlants, drawPodium, drawStageDisc, drawStageGround, drawStageSky } from './companion-scenery'
import { MYSTERY_PALETTE } from './companions'

import type { Companion, StagePalette } from './companions'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneContext } from '@/components/games/scene/scene'
import type { CompanionMotion } from '@/domain/companion/companion-motion'

/** What the companion does when it is not hopping. `interrupted`: the source has a problem. */
export type CompanionActivity = 'ready' | 'resting' | 'interrupted' | 'finished'

export interface CompanionFrame extends SceneContext {
  companion: Companion
  motion: CompanionMotion
  activity: CompanionActivity
  /** The part of the screen that the overlay leaves free, in points from its top. */
  freeArea: { top: number, bottom: number }
}

/** In stage units: from the top of a hop, with its rope, to the feet, and from the feet to the edge of the podium. */
const HEIGHT_ABOVE_FLOOR = 158
const DEPTH_BELOW_FLOOR = 19
const MAX_STAGE_SCALE = 2
/** The companion's own colours tint the stage this much before it is revealed. */
const MAX_MYSTERY_TINT = 0.2
const REVEAL_FADE_MS = 500
/** Dims the stars behind the figures. */
const STAR_SCRIM_COLORS = ['#00000099', '#00000099', '#00000000']
const CONFETTI_COLORS = ['#F97316', '#FBBF24', '#34D399', '#38BDF8', '#F472B6', '#FFFFFF']

function computeTint({ motion }: CompanionFrame): number {
  if (!isRevealed(motion.jumpCount))
    return MAX_MYSTERY_TINT * motion.revealFraction
  const isFirstCelebration = motion.jumpCount < 2 * REVEAL_JUMP_COUNT
  return isFirstCelebration ? interpolateNumber(1, MAX_MYSTERY_TINT, computeDecay(motion.timeMs - motion.celebrationStartMs, REVEAL_FADE_MS)) : 1
}

function drawCelebration(painter: Painter, { motion, companion, isReducedMotion }: CompanionFrame): void {
  const effect = { id: 1, type: 'celebration', x: 0, y: -72, timeMs: motion.celebrationStartMs, ageMs: motion.timeMs - motion.celebrationStartMs, isReducedMotion }
  if (isReducedMotion)
    return
  drawFlash(painter, effect, { color: '#FFFFFF', radius: 130, durationMs: 450 })
  drawRing(painter, effect, { color: companion.palette.light, radius: 92, durationMs: 700 })
  drawBurst(painter, effect, { colors: CONFETTI_COLORS, count: 64, distance: 140, size: 4.4, durationMs: 2000, shape: 'shard', fallDistance: 60 })
  drawBurst(painter, { ...effect, id: 2 }, { colors: ['#FFFFFF', '#FDE68A'], count: 14, distance: 105, size: 8, durationMs: 1200, shape: 'star' })
}

function drawLandingRipple(painter: Painter, { motion, isReducedMotion }: CompanionFrame): void {
  const spread = interpolateNumber(0.4, 0.96, easeOut(motion.phase))
  if (motion.isHopping && !isReducedMotion)
    painter.drawOval({ x: 0, y: 0, radiusX: 66 * spread, radiusY: 13 * spread }, { color: '#FFFFFF', opacity: 0.7 * (1 - motion.phase), strokeWidth: 1.4 })
}

export function drawCompanionScene(painter: Painter, frame: CompanionFrame): void {
  const { viewport, freeArea, companion, motion, ambientMs } = frame
  const scale = Math.min(MAX_STAGE_SCALE, (freeArea.bottom - freeArea.top) / viewport.scale / (HEIGHT_ABOVE_FLOOR + DEPTH_BELOW_FLOOR))
  const stage = { x: PORTRAIT_WORLD.width / 2, y: viewport.top + freeArea.bottom / viewport.scale - DEPTH_BELOW_FLOOR * scale, scale }
  const tint = computeTint(frame)
  const pulse = motion.isHopping && !frame.isReducedMotion ? (1 - motion.phase) ** 2 : 0

  function crossFade(draw: (palette: StagePalette, opacity: number) => void): void {
    if (tint < 1)
      draw(MYSTERY_PALETTE, 1)
    draw(companion.palette, tint)
  }

  drawSky(painter, viewport, ['#000000', '#000000'])
  painter.drawGroup(stage, () => crossFade((palette, opacity) => drawStageSky(painter, palette, opacity)))
  drawStars(painter, frame, PORTRAIT_WORLD.height * 0.6)
  painter.drawGradientRect({ x: viewport.left, y: viewport.top, width: viewport.width, height: 0.45 * viewport.height }, STAR_SCRIM_COLORS)
  painter.drawGroup(stage, () => {
    crossFade((palette, opacity) => drawStageDisc(painter, palette, { opacity, pulse }))
    crossFade((palette, opacity) => drawStageGround(painter, palette, opacity))
    // Rounded, because each colour is cached.
    const plantColor = mixColors(MYSTERY_PALETTE.ground, companion.palette.ground, Math.round(tint * 10) / 10)
    drawPlants(painter, companion.plantPath, { color: plantColor, growth: easeOut(motion.revealFraction), ambientMs })
    crossFade((palette, opacity) => drawPodium(painter, palette, opacity))
    drawFireflies(painter, isRevealed(motion.jumpCount) ? companion.palette.light : MYSTERY_PALETTE.light, ambientMs)
    drawLandingRipple(painter, frame)
    drawCelebration(painter, frame)
    drawCompanionFigure(painter, frame)
  })
}

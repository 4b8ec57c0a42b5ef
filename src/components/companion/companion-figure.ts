import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createRopePath, drawCharacter } from '@/components/games/scene/character'
import { SPARKLE_PATH } from '@/components/games/scene/effects'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { isRevealed } from '@/domain/companion/reveal'
import { computeProgress, FULL_TURN, interpolateNumber } from '@/games/math'

import { MYSTERY_PALETTE } from './companions'

import type { CompanionFrame } from './companion-scene'
import type { Hop } from '@/components/games/scene/animation'
import type { CharacterOptions } from '@/components/games/scene/character'
import type { Painter } from '@/components/games/scene/painter'

const HOP_HEIGHT = 20
/** The part of a cycle, on each side of phase 0, that is spent on the ground. */
const CONTACT_FRACTION = 0.17
const CHEER_PERIOD_MS = 560
/** How long the companion drops its rope to cheer at a milestone. */
const CHEER_DURATION_MS = 1700
/** Bounds the offscreen layers of the silhouette. */
const FIGURE_BOUNDS = { x: -95, y: -185, width: 190, height: 205 }
/** The colour rises to the chin, and the face appears at once. */
const COLOR_LEVELS = { start: 6, end: -50 }
const WAVE_PATH = 'M-120 0Q-110-4-100 0T-80 0T-60 0T-40 0T-20 0T0 0T20 0T40 0T60 0T80 0T100 0T120 0'
const WAVELENGTH = 40
const SILHOUETTE_GRADIENT = createVerticalGradient(-130, 0, ['#0B0826', '#251A63'])
/** Just in front of the feet, where no tail hides it. */
const IDLE_ROPE_PHASE = 0.99
const ROPE_TRAIL_OPACITIES = [0.3, 0.16, 0.07]
const ROPE_TRAIL_STEP = 0.022

function computeCycleHop(phase: number): Hop {
  const flightProgress = computeProgress(phase, CONTACT_FRACTION, 1 - CONTACT_FRACTION)
  const contactDepth = 1 - computeProgress(Math.min(phase, 1 - phase), 0, CONTACT_FRACTION)
  const flightStretch = 0.1 * Math.abs(1 - 2 * flightProgress)
  return { height: 4 * flightProgress * (1 - flightProgress), stretch: interpolateNumber(flightStretch, -0.15, Math.sin(contactDepth * FULL_TURN / 4)) }
}

type Posture = Hop & Pick<CharacterOptions, 'pose' | 'expression' | 'ropePhase' | 'rotation' | 'gazeX'>

function getPosture({ activity, motion, ambientMs }: CompanionFrame): Posture {
  if (activity === 'finished' || motion.timeMs - motion.celebrationStartMs < CHEER_DURATION_MS) {
    const phase = motion.isHopping ? motion.phase : motion.timeMs / CHEER_PERIOD_MS % 1
    return { ...computeCycleHop(phase), pose: 'cheer', rotation: 4 * computeOscillation(ambientMs, 2 * CHEER_PERIOD_MS) }
  }
  if (motion.isHopping) {
    const hop = computeCycleHop(motion.phase)
    return { ...hop, pose: hop.height > 0 ? 'jump' : 'idle', expression: 'grin', ropePhase: motion.phase + motion.ropeOffset }
  }
  if (activity === 'resting')
    return { height: 0, stretch: 0.02 * computeOscillation(ambientMs, 2400), pose: 'sit' }
  // The landing squash relaxes as the rope falls.
  const stretch = motion.ropeOffset > 0 ? -0.3 * (1 - motion.ropeOffset) : 0
  const expression = activity === 'interrupted' ? 'worried' : 'smile'
  return { height: 0, stretch, expression, ropePhase: motion.ropeOffset || IDLE_ROPE_PHASE, gazeX: 0.5 * Math.max(0, computeOscillation(ambientMs, 7000)) }
}

function drawSilhouette(painter: Painter, { motion, ambientMs }: CompanionFrame, faceY: number): void {
  const levelY = interpolateNumber(COLOR_LEVELS.start, COLOR_LEVELS.end, motion.revealFraction)
  painter.drawGroup({ x: ambientMs / 40 % WAVELENGTH - WAVELENGTH / 2, y: levelY }, () => {
    painter.drawPath(`${WAVE_PATH}V-200H-120Z`, { color: SILHOUETTE_GRADIENT })
    painter.drawPath(WAVE_PATH, { color: '#FDE68A', strokeWidth: 1.6 })
  })
  for (let index = 0; index < 9; index++) {
    const position = { x: (index % 2 === 0 ? -1 : 1) * (15 + 14 * computeNoise(index, 21)), y: faceY + 16 - 44 * computeNoise(index, 22) }
    painter.drawGroup({ ...position, scale: 1.7 + computeOscillation(ambientMs, 1500, computeNoise(index, 23)) }, () => painter.drawPath(SPARKLE_PATH, '#C7D2FE'))
  }
  painter.drawText('?', 0, faceY, { size: 36, color: '#FDE68A' })
}

function drawRestProps(painter: Painter, ropeColor: string): void {
  painter.drawPath('M-58 3C-66-3-40-6-37 0S-56 8-52 2S-34 4-30 8', { color: ropeColor, strokeWidth: 2.2 })
  painter.drawRect({ x: 46, y: -24, width: 6, height: 7, cornerRadius: 1.5 }, '#F97316')
  painter.drawRect({ x: 43, y: -19, width: 12, height: 23, cornerRadius: 4 }, '#E0F2FE')
  painter.drawRect({ x: 44.5, y: -10, width: 9, height: 12.5, cornerRadius: 3 }, '#38BDF8')
}

/** In stage coordinates. Reduced motion keeps a low hop, which is the feedback, and drops the squash and the rope's trail. */
export function drawCompanionFigure(painter: Painter, frame: CompanionFrame): void {
  const { companion, motion, ambientMs, isReducedMotion } = frame
  const { height, stretch, ...posture } = getPosture(frame)
  const y = -HOP_HEIGHT * height * (isReducedMotion ? 0.3 : 1)
  const { ropePhase, pose } = posture
  const ropeColor = (isRevealed(motion.jumpCount) ? companion.palette : MYSTERY_PALETTE).rope

  painter.drawOval({ x: 0, y: 0, radiusX: 30 - 10 * height, radiusY: 5.5 - 1.5 * height }, { color: '#000000', opacity: 0.38 - 0.16 * height })
  if (ropePhase !== undefined && motion.isHopping && !isReducedMotion) {
    painter.drawGroup({ y, scaleX: 1 - 0.7 * stretch, scaleY: 1 + stretch }, () => ROPE_TRAIL_OPACITIES.forEach((opacity, index) => {
      painter.drawDynamicPath(createRopePath(ropePhase - ROPE_TRAIL_STEP * (index + 1)), { color: ropeColor, opacity, strokeWidth: 3 })
    }))
  }
  painter.drawClipped(FIGURE_BOUNDS, () => drawCharacter(painter, companion.character, {
    ...posture,
    x: 0,
    y,
    ambientMs,
    ropeColor,
    stretch: isReducedMotion ? 0 : stretch,
    drawOverlay: isRevealed(motion.jumpCount) ? undefined : () => drawSilhouette(painter, frame, pose === 'sit' ? -61 : -72),
  }))
  if (pose === 'sit')
    drawRestProps(painter, ropeColor)
}

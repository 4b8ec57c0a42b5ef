import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'

import type { StagePalette } from './companions'
import type { Painter } from '@/components/games/scene/painter'

// Stage coordinates: the origin is between the companion's feet, and the fox is 116 tall.
const DISC = { y: -70, radius: 78 }
const HORIZON_Y = -14
/** Past the edge of any screen. */
const STAGE_EXTENT = 1200
const SKY_HEIGHT = 250
const FAR_HILLS_PATH = 'M-1200 0V-40Q-600-70-260-34Q-190-74-128-58Q-84-46-52-30Q0-16 48-32Q96-66 150-54Q210-40 262-30Q600-70 1200-40V0Z'
const GROUND_PATH = 'M-1200 1200V-10Q-300-8-130-18Q0-24 130-18Q300-8 1200-10V1200Z'
/** x and scale. The outer ones show on a wide or short screen. */
const PLANTS = [[-196, 0.7], [-158, 0.5], [-124, 0.82], [-88, 0.62], [-68, 0.34], [70, 0.3], [91, 0.68], [126, 0.48], [160, 0.8], [200, 0.56]]
const FIREFLY_COUNT = 14

export function drawStageSky(painter: Painter, { sky }: StagePalette, opacity: number): void {
  const rect = { x: -STAGE_EXTENT, y: -STAGE_EXTENT, width: 2 * STAGE_EXTENT, height: STAGE_EXTENT }
  painter.drawRect(rect, { color: createVerticalGradient(HORIZON_Y - SKY_HEIGHT, HORIZON_Y, sky, [0, 0.5, 1]), opacity })
}

/** `pulse`, from 0 to 1, swells the rings on each landing. */
export function drawStageDisc(painter: Painter, { disc, light }: StagePalette, { opacity, pulse }: { opacity: number, pulse: number }): void {
  painter.drawCircle(0, DISC.y, DISC.radius + 24 + 6 * pulse, { color: light, opacity: 0.07 * opacity })
  painter.drawCircle(0, DISC.y, DISC.radius + 11 + 3 * pulse, { color: light, opacity: 0.13 * opacity })
  painter.drawCircle(0, DISC.y, DISC.radius, { color: createVerticalGradient(DISC.y - DISC.radius, HORIZON_Y, disc), opacity })
}

export function drawStageGround(painter: Painter, { farHills, ground }: StagePalette, opacity: number): void {
  painter.drawPath(FAR_HILLS_PATH, { color: farHills, opacity })
  painter.drawPath(GROUND_PATH, { color: createVerticalGradient(HORIZON_Y, 90, [ground, ground, '#000000'], [0, 0.3, 1]), opacity })
}

export function drawPodium(painter: Painter, { farHills, light, disc }: StagePalette, opacity: number): void {
  painter.drawOval({ x: 0, y: 5, radiusX: 66, radiusY: 13 }, { color: farHills, opacity })
  painter.drawOval({ x: 0, y: 0, radiusX: 66, radiusY: 13 }, { color: createVerticalGradient(-13, 13, [disc[1], farHills], [0, 1]), opacity })
  painter.drawOval({ x: 0, y: 0, radiusX: 66, radiusY: 13 }, { color: light, opacity: 0.9 * opacity, strokeWidth: 1.2 })
}

/** They are a clue: `growth`, from 0 to 1, raises them as the companion is revealed. */
export function drawPlants(painter: Painter, plantPath: string, { color, growth, ambientMs }: { color: string, growth: number, ambientMs: number }): void {
  PLANTS.forEach(([x, scale], index) => {
    const rotation = 1.5 * computeOscillation(ambientMs, 3800, computeNoise(index))
    painter.drawGroup({ x, y: HORIZON_Y + 9, rotation, scale: scale * growth, scaleX: Math.sign(x) }, () => painter.drawPath(plantPath, color))
  })
}

export function drawFireflies(painter: Painter, color: string, ambientMs: number): void {
  for (let index = 0; index < FIREFLY_COUNT; index++) {
    const x = (index % 2 === 0 ? -1 : 1) * (58 + 80 * computeNoise(index, 1)) + 6 * computeOscillation(ambientMs, 5200, computeNoise(index, 2))
    const y = -8 - 140 * computeNoise(index, 3) + 7 * computeOscillation(ambientMs, 4100, computeNoise(index, 4))
    const opacity = 0.6 + 0.4 * computeOscillation(ambientMs, 1900, computeNoise(index, 5))
    painter.drawGlow(x, y, 6, { color, opacity })
    painter.drawCircle(x, y, 0.9, { color: '#FFFFFF', opacity })
  }
}

import { computeNoise, easeOut } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { CLOUD_PATH, drawSky, drawStars } from '@/components/games/scene/scenery'
import { MILESTONES } from '@/games/launch/launch-milestones'
import { ROCKET_POSITION } from '@/games/launch/launch-simulation'
import { computeModulo, computeProgress } from '@/games/math'

import { LANDMARK_DRAWERS } from './launch-landmarks'

import type { LaunchFrame } from './launch-rocket'
import type { Painter } from '@/components/games/scene/painter'

const DUSK_SKY = ['#1E1B5B', '#5B3AB8', '#E0679B', '#FDBA74']
const HIGH_SKY = ['#0B1145', '#2743B8', '#6AA8F7']
const SPACE_SKY = ['#020617', '#120F3D', '#2B1F74']
const NEBULA_COLORS = ['#7C3AED', '#DB2777', '#0891B2']
/** A landmark moves this far when the distance grows by a factor of e, so that early and late ones pass alike. */
const LANDMARK_SCROLL_PER_LOG = 820
const STREAK_COUNT = 30

function drawNebulae(painter: Painter, { state, viewport }: LaunchFrame, opacity: number): void {
  NEBULA_COLORS.forEach((color, index) => {
    const y = viewport.top - 300 + computeModulo(index * 500 + 14 * Math.sqrt(state.distance), 1500)
    painter.drawGlow(index % 2 === 0 ? 50 : 350, y, 300, { color, opacity: 0.4 * opacity })
  })
}

/** Dust that stretches into lines with the speed. */
function drawSpeedStreaks(painter: Painter, { state, viewport, isReducedMotion }: LaunchFrame): void {
  if (state.distance === 0 || isReducedMotion)
    return
  for (let index = 0; index < STREAK_COUNT; index++) {
    const depth = 0.3 + computeNoise(index, 41)
    const x = viewport.left + viewport.width * computeNoise(index, 42)
    const y = viewport.top + computeModulo(2000 * computeNoise(index, 43) + depth * 38 * state.distance ** 0.75, viewport.height + 120)
    painter.drawLine({ x, y }, { x, y: y - depth * 4.5 * Math.sqrt(state.speed) }, { color: '#DBEAFE', opacity: 0.45 * depth, strokeWidth: 1.8 * depth })
  }
}

function drawEarth(painter: Painter, distance: number): void {
  const rise = easeOut(computeProgress(distance, 40, 170))
  const retreat = computeProgress(distance, 260, 1100)
  if (rise === 0 || retreat === 1)
    return
  painter.drawGroup({ x: 150, y: 1290 - 270 * rise - 190 * easeOut(retreat) + 60 * retreat, scale: 1 - 0.7 * easeOut(retreat) }, () => painter.drawCached('launch-earth', () => {
    painter.drawCircle(0, 0, 540, { color: { type: 'radial', x: 0, y: 0, radius: 540, colors: ['#7DD3FC', '#38BDF855', '#38BDF800'], positions: [0.85, 0.9, 1] } })
    painter.drawCircle(0, 0, 462, { color: createVerticalGradient(-460, -200, ['#38BDF8', '#075985']) })
    painter.drawPath('M-170-410Q-110-446-50-430T10-392T-50-350T-110-300T-190-340ZM90-420Q170-420 230-370T200-290T120-330T70-370Z', '#4ADE80')
    painter.drawPath('M-60-404H10M-20-384H70M130-396H180M-210-370H-140', { color: '#FFFFFFCC', strokeWidth: 10 })
  }))
}

function drawLandmarks(painter: Painter, { state, viewport }: LaunchFrame): void {
  MILESTONES.forEach(({ id, distance }, index) => {
    const y = ROCKET_POSITION.y + LANDMARK_SCROLL_PER_LOG * Math.log(state.distance / distance)
    if (y > viewport.top - 260 && y < viewport.bottom + 300)
      painter.drawGroup({ x: index % 2 === 0 ? 66 : 324, y }, () => painter.drawCached(`launch-landmark:${id}`, () => LANDMARK_DRAWERS[id](painter)))
  })
}

export function drawLaunchSky(painter: Painter, frame: LaunchFrame): void {
  const { state, viewport, ambientMs } = frame
  const space = computeProgress(state.distance, 90, 300)
  if (space < 1) {
    drawSky(painter, viewport, DUSK_SKY)
    drawSky(painter, viewport, HIGH_SKY, computeProgress(state.distance, 10, 70))
  }
  drawSky(painter, viewport, SPACE_SKY, space)
  drawNebulae(painter, frame, space)
  drawStars(painter, frame, space < 0.5 ? 420 : 1100)
  for (let index = 0; index < 4 && state.distance < 120; index++) {
    const x = viewport.left - 80 + computeModulo(index * 170 + ambientMs * 0.006, viewport.width + 160)
    painter.drawGroup({ x, y: 420 - 130 * index + 11 * state.distance, scale: 1.1 - 0.12 * index }, () => painter.drawPath(CLOUD_PATH, '#FBCFE84D'))
  }
  drawEarth(painter, state.distance)
  drawSpeedStreaks(painter, frame)
  drawLandmarks(painter, frame)
}

import { computeNoise, computeOscillation, easeInOut } from '@/components/games/scene/animation'
import { mixColors } from '@/components/games/scene/paint-style'
import { CLOUD_PATH, drawMoon, drawSky, drawStars, getTileOffsets, OVERSCAN } from '@/components/games/scene/scenery'
import { COURSE_LENGTH, getStageIndex, STAGE_LENGTH } from '@/games/chase/chase-course'
import { CHASE_LAYOUT } from '@/games/chase/chase-simulation'
import { computeModulo, computeProgress, FULL_TURN, interpolateNumber } from '@/games/math'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { ChaseState } from '@/games/chase/chase-simulation'

type Frame = SceneFrame<ChaseState>

const { groundY, leapLength } = CHASE_LAYOUT

/** One per stage. */
const SKIES = [
  ['#3B1A8C', '#7C3AED', '#E0569B', '#FB923C', '#FDE68A', '#FDE68A'],
  ['#140F3F', '#3B1F8A', '#8B2FA8', '#EC5A8C', '#FB923C', '#FB923C'],
  ['#040720', '#0C1750', '#17338A', '#2563C9', '#5EC8E5', '#5EC8E5'],
]
const LAYER_COLORS = {
  cloud: ['#FFC2B8', '#E77BB4', '#6C93E0'],
  peak: ['#E2688A', '#8F3596', '#234A9E'],
  peakLight: ['#FFB08A', '#E8709E', '#BFE3FA'],
  farHill: ['#BE3F7E', '#6B2489', '#1E408E'],
  nearHill: ['#8E2672', '#4E1B76', '#183476'],
  prop: ['#5E1A63', '#33135E', '#0F2154'],
  grass: ['#F59E6B', '#D9609C', '#67C7E8'],
  trail: ['#7A2A6B', '#47206F', '#1B3675'],
  soil: ['#3B1259', '#21104B', '#0C1A47'],
  foreground: ['#210A3D', '#110830', '#060D2B'],
}
/** Half the length of the cross-fade between two stages, in leaps. */
const FADE_LEAPS = 14
const TILE_WIDTH = 780

function createHillPath(baseY: number, amplitude: number, phase: number): string {
  const points = Array.from({ length: 66 }, (_, index) => {
    const turn = index / 65 * FULL_TURN
    return `${index * 12} ${(baseY - amplitude * (Math.sin(2 * turn + phase) + 0.45 * Math.sin(5 * turn + 2 * phase))).toFixed(1)}`
  })
  return `M${points.join('L')}H781V${groundY}H0Z`
}

const PEAKS_PATH = `M0 410L52 362L84 380L160 282L214 346L246 326L330 416L402 352L428 368L520 256L584 338L612 320L690 398L728 378L781 410V${groundY}H0Z`
const PEAK_LIGHT_PATH = 'M160 282L214 346L188 338L180 366L164 330L152 326ZM520 256L584 338L556 326L548 362L526 314L510 304ZM402 352L428 368L412 392L400 374ZM52 362L84 380L64 398Z'
const FAR_HILL_PATH = createHillPath(446, 18, 1)
const NEAR_HILL_PATH = createHillPath(492, 15, 3.4)

const OAK_PATH = 'M-5 0L-4-44A22 22 0 0 1-33-70A24 24 0 0 1-12-104A24 24 0 0 1 28-90A23 23 0 0 1 22-47A20 20 0 0 1 4-44L6 0Z'
const FENCE_PATH = 'M-30 0V-30L-26-35L-22-30V-26H-4V-30L0-35L4-30V-26H22V-30L26-35L30-30V0H22V-8H4V0H-4V-8H-22V0ZM-22-14H-4V-20H-22ZM4-14H22V-20H4Z'
const BUSH_PATH = 'M-32 0A16 16 0 0 1-17-22A18 18 0 0 1 15-26A16 16 0 0 1 32 0Z'
const PINE_PATH = 'M-5 0V-22L-42-18L-19-58L-33-56L-13-96L-24-94L-8-128L-14-127L0-168L14-127L8-128L24-94L13-96L33-56L19-58L42-18L5-22V0Z'
const ROCK_PATH = 'M-40 0L-30-34L-16-42L-6-84L12-92L24-46L34-38L44 0Z'
const BARE_TREE_PATH = 'M-8 0L-4-48L-28-74L-42-76L-27-80L-26-100L-21-78L-3-64L0-98L-12-122L3-106L16-134L7-98L6-72L26-88L30-108L32-90L46-92L7-58L9 0Z'
const STAGE_PROPS = [[OAK_PATH, FENCE_PATH, BUSH_PATH, OAK_PATH], [PINE_PATH, PINE_PATH, PINE_PATH, BUSH_PATH], [ROCK_PATH, BARE_TREE_PATH, ROCK_PATH, PINE_PATH]]
const GRASS_PATH = 'M-22 0Q-24-22-36-34Q-16-28-11-8Q-12-36-4-56Q4-34 2-10Q10-32 28-42Q16-22 16 0Z'

/** 0, 1 and 2 within the stages, and fractional across their boundaries. */
function getStageBlend(position: number): number {
  return [STAGE_LENGTH, 2 * STAGE_LENGTH].reduce((sum, boundary) => sum + easeInOut(computeProgress(position, boundary - FADE_LEAPS, boundary + FADE_LEAPS)), 0)
}

function getLayerColor({ state }: Frame, layer: keyof typeof LAYER_COLORS): string {
  const blend = getStageBlend(state.cameraPosition)
  return mixColors(LAYER_COLORS[layer][Math.floor(blend)], LAYER_COLORS[layer][Math.ceil(blend)], blend % 1)
}

function drawSkyAndLights(painter: Painter, frame: Frame): void {
  const { viewport, state } = frame
  const blend = getStageBlend(state.cameraPosition)
  const progress = state.cameraPosition / COURSE_LENGTH
  // Each earlier sky lies over the later one, so the stars come through as it fades.
  if (blend > 0) {
    drawSky(painter, viewport, SKIES[2])
    if (blend < 2)
      drawSky(painter, viewport, SKIES[1], Math.min(1, 2 - blend))
    drawStars(painter, frame, 340)
    drawMoon(painter, 292, interpolateNumber(520, 250, computeProgress(progress, 0.55, 0.76)), 52)
  }
  if (blend < 1)
    drawSky(painter, viewport, SKIES[0], 1 - blend)
  if (progress < 0.65) {
    const sunY = 292 + 300 * progress
    painter.drawGlow(250, sunY, 260, { color: '#FB923C', opacity: 0.75 * (1 - computeProgress(progress, 0.4, 0.65)) })
    painter.drawCircle(250, sunY, 88, '#FFF7D61F')
    painter.drawCircle(250, sunY, 70, '#FFF1BF')
  }
}

function drawClouds(painter: Painter, frame: Frame): void {
  const color = getLayerColor(frame, 'cloud')
  for (let index = 0; index < 5; index++) {
    const drift = (frame.state.cameraPosition * 4 + frame.ambientMs / 260) * (0.6 + index * 0.12)
    const x = frame.viewport.left - 110 + computeModulo(index * 257 - drift, frame.viewport.width + 220)
    const scale = 0.7 + 0.8 * computeNoise(index, 3)
    painter.drawGroup({ x, y: 50 + index * 66, scaleX: scale * 1.2, scaleY: scale * 0.7 }, () => painter.drawPath(CLOUD_PATH, { color, opacity: 0.2 + 0.07 * index }))
  }
}

function drawRidge(painter: Painter, frame: Frame, parallax: number, shapes: [string, keyof typeof LAYER_COLORS][]): void {
  for (const x of getTileOffsets(frame.viewport, TILE_WIDTH, frame.state.cameraPosition * leapLength * parallax))
    painter.drawGroup({ x }, () => shapes.forEach(([path, layer]) => painter.drawPath(path, getLayerColor(frame, layer))))
}

/** Calls `draw` for each evenly spaced item of a scrolling layer that is on screen. */
function forEachItem({ viewport, state }: Frame, { spacing, parallax }: { spacing: number, parallax: number }, draw: (index: number, x: number) => void): void {
  const scrollX = state.cameraPosition * leapLength * parallax
  for (let index = Math.floor((viewport.left + scrollX) / spacing) - 2; index * spacing - scrollX < viewport.right + spacing; index++)
    draw(index, (index + 0.6 * computeNoise(index, spacing)) * spacing - scrollX)
}

function drawProps(painter: Painter, frame: Frame, layer: { spacing: number, parallax: number, y: number, scale: number, color: string }): void {
  forEachItem(frame, layer, (index, x) => {
    const props = STAGE_PROPS[getStageIndex(Math.max(0, (index * layer.spacing - 390) / layer.parallax / leapLength))]
    const scale = layer.scale * interpolateNumber(0.7, 1.15, computeNoise(index, 5))
    painter.drawGroup({ x, y: layer.y, scale }, () => painter.drawPath(props[Math.floor(computeNoise(index, 6) * props.length)], layer.color))
  })
}

function drawGround(painter: Painter, frame: Frame): void {
  const { viewport } = frame
  const drawBand = (y: number, height: number, color: string) => painter.drawRect({ x: viewport.left - OVERSCAN, y, width: viewport.width + 2 * OVERSCAN, height }, color)
  const trailColor = getLayerColor(frame, 'trail')
  const grassColor = getLayerColor(frame, 'grass')
  drawBand(groundY, viewport.bottom + OVERSCAN - groundY, getLayerColor(frame, 'soil'))
  drawBand(groundY - 14, 40, trailColor)
  drawBand(groundY - 16, 3.5, grassColor)
  forEachItem(frame, { spacing: 46, parallax: 1 }, (index, x) => {
    painter.drawOval({ x, y: groundY + 25, radiusX: 34, radiusY: 4 + 7 * computeNoise(index, 7) }, trailColor)
    painter.drawRect({ x, y: groundY - 6 + 24 * computeNoise(index, 8), width: 8 + 20 * computeNoise(index, 9), height: 3, cornerRadius: 1.5 }, { color: grassColor, opacity: 0.28 })
    if (computeNoise(index, 10) < 0.45)
      painter.drawGroup({ x, y: groundY - 14, scale: 0.26 }, () => painter.drawPath(GRASS_PATH, grassColor))
  })
}

export function drawChaseBackground(painter: Painter, frame: Frame): void {
  drawSkyAndLights(painter, frame)
  drawClouds(painter, frame)
  drawRidge(painter, frame, 0.05, [[PEAKS_PATH, 'peak'], [PEAK_LIGHT_PATH, 'peakLight']])
  drawRidge(painter, frame, 0.14, [[FAR_HILL_PATH, 'farHill']])
  drawProps(painter, frame, { spacing: 44, parallax: 0.3, y: 508, scale: 0.52, color: getLayerColor(frame, 'nearHill') })
  drawRidge(painter, frame, 0.3, [[NEAR_HILL_PATH, 'nearHill']])
  drawProps(painter, frame, { spacing: 118, parallax: 0.62, y: groundY - 14, scale: 1.05, color: getLayerColor(frame, 'prop') })
  drawGround(painter, frame)
}

export function drawChaseForeground(painter: Painter, frame: Frame): void {
  const color = getLayerColor(frame, 'foreground')
  forEachItem(frame, { spacing: 58, parallax: 1.45 }, (index, x) => {
    const path = computeNoise(index, 11) < 0.5 ? GRASS_PATH : BUSH_PATH
    painter.drawGroup({ x, y: frame.viewport.bottom + 10, scale: 1.5 + computeNoise(index, 12) * 0.7 }, () => painter.drawPath(path, color))
  })
  forEachItem(frame, { spacing: 75, parallax: 0.8 }, (index, x) => {
    const y = 380 + 230 * computeNoise(index, 13) + 10 * computeOscillation(frame.ambientMs, 2900, computeNoise(index, 14))
    painter.drawGlow(x, y, 11 + 4 * computeOscillation(frame.ambientMs, 1100, computeNoise(index, 15)), { color: '#FDE68A', opacity: 0.8 })
  })
}

import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient, mixColors } from '@/components/games/scene/paint-style'
import { CLOUD_PATH, drawSky, drawStars, OVERSCAN } from '@/components/games/scene/scenery'
import { getZoneIndex, LEDGES_PER_ZONE, SUMMIT_LEDGE_INDEX } from '@/games/climbing/climbing-course'
import { getCourseY, LEDGE_SPACING } from '@/games/climbing/climbing-simulation'
import { computeModulo, computeProgress, interpolateNumber } from '@/games/math'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { ClimbingState } from '@/games/climbing/climbing-simulation'

export type ClimbingFrame = SceneFrame<ClimbingState>

export interface ZonePalette {
  sky: readonly string[]
  range: string
  rock: string
  rockShade: string
  /** The top of a ledge: grass, sand or snow. */
  cover: string
  coverShade: string
}

/** One per entry of `CLIMBING_ZONES`. */
export const ZONE_PALETTES: ZonePalette[] = [
  { sky: ['#0369A1', '#38BDF8', '#CFFAFE'], range: '#3BA7B8', rock: '#5B7590', rockShade: '#3A4E68', cover: '#A3E635', coverShade: '#4D9E1E' },
  { sky: ['#075985', '#22B8CF', '#ECFCCB'], range: '#2A9D8F', rock: '#14766B', rockShade: '#0B4A47', cover: '#86EFAC', coverShade: '#22A85A' },
  { sky: ['#7E22CE', '#F4645F', '#FDE68A'], range: '#C2507A', rock: '#9A3B2A', rockShade: '#63221F', cover: '#FDE68A', coverShade: '#E5A23C' },
  { sky: ['#1E1B4B', '#6D5BD0', '#FBCFE8'], range: '#7C7BD6', rock: '#4673B8', rockShade: '#2A4483', cover: '#FFFFFF', coverShade: '#BFDBFE' },
  { sky: ['#020617', '#131A4A', '#1E4E79'], range: '#27407A', rock: '#3D3A7C', rockShade: '#23204F', cover: '#F5F3FF', coverShade: '#B7B2F5' },
]

/** Screen y of the height that the camera follows. */
export const CAMERA_ANCHOR_Y = 440
export const CENTRE_X = 195

const CLIFF_HALF_WIDTH = 132
const LEDGES_PER_TILE = 5
const TILE_HEIGHT = LEDGES_PER_TILE * LEDGE_SPACING
const TILE_VARIANT_COUNT = 3
const SKY_FADE_LEDGE_COUNT = 12
const RANGE_PATH = 'M-330 900V120L-200 10L-110 90L-10-70L70 50L150-10L240 70L385-110L480 40L560-20L720 120V900Z'
const RANGE_SNOW_PATH = 'M-10-70L18-28L2-36L-10-20L-22-34L-38-25ZM385-110L416-61L398-70L384-52L370-72L346-62Z'
const AURORA_PATH = 'M-300 0Q-150-80 0-10T300-30T700-20V-260H-300Z'

/** The heights, in ledges, at the bottom and the top of the screen. */
export function getVisibleHeights({ state, viewport }: ClimbingFrame): [number, number] {
  return [viewport.bottom, viewport.top].map(y => state.cameraHeight + (CAMERA_ANCHOR_Y - y) / LEDGE_SPACING) as [number, number]
}

function drawAurora(painter: Painter, { ambientMs }: ClimbingFrame, opacity: number): void {
  ['#34D399', '#A78BFA', '#22D3EE'].forEach((color, index) => {
    painter.drawGroup({ x: 50 * computeOscillation(ambientMs, 9000, index / 3), y: 130 + 95 * index, rotation: -14 + 5 * index }, () => {
      painter.drawPath(AURORA_PATH, { color: createVerticalGradient(-190, 20, [`${color}00`, `${color}80`]), opacity, isAdditive: true })
    })
  })
}

export function drawBackdrop(painter: Painter, frame: ClimbingFrame): void {
  const { state, viewport, ambientMs } = frame
  const zoneIndex = getZoneIndex(state.cameraHeight)
  const palette = ZONE_PALETTES[zoneIndex]
  const nextPalette = ZONE_PALETTES[getZoneIndex(state.cameraHeight + LEDGES_PER_ZONE)]
  const fade = computeProgress(state.cameraHeight - zoneIndex * LEDGES_PER_ZONE, LEDGES_PER_ZONE - SKY_FADE_LEDGE_COUNT, LEDGES_PER_ZONE)
  const progress = state.cameraHeight / SUMMIT_LEDGE_INDEX
  const night = computeProgress(progress, 0.68, 0.8)

  drawSky(painter, viewport, palette.sky)
  if (fade > 0)
    drawSky(painter, viewport, nextPalette.sky, fade)
  painter.drawGroup({ opacity: night }, () => drawStars(painter, frame, 560))
  if (night > 0)
    drawAurora(painter, frame, night)
  const sunY = interpolateNumber(130, 640, progress)
  painter.drawGlow(24, sunY, 150, { color: '#FEF3C7', opacity: 0.9 * (1 - night), isAdditive: false })
  painter.drawCircle(24, sunY, 32, { color: '#FFFBEB', opacity: 1 - night })

  const rangeColor = mixColors(palette.range, nextPalette.range, fade)
  painter.drawGroup({ y: 380 + 230 * progress }, () => {
    painter.drawPath(RANGE_PATH, { color: rangeColor, opacity: 0.75 })
    painter.drawPath(RANGE_SNOW_PATH, '#FFFFFFCC')
  })
  painter.drawGroup({ x: 400, y: 500 + 260 * progress, scaleX: -1 }, () => painter.drawPath(RANGE_PATH, mixColors(rangeColor, '#0F2447', 0.3)))
  for (let index = 0; index < 6; index++) {
    const x = (index % 2 === 0 ? 14 : 376) + 26 * computeOscillation(ambientMs, 14_000, computeNoise(index, 1))
    const y = viewport.top + computeModulo(index * 170 + state.cameraHeight * 20, 1020)
    painter.drawGroup({ x, y, scale: 0.7 + 0.5 * computeNoise(index, 2) }, () => painter.drawPath(CLOUD_PATH, { color: '#FFFFFF', opacity: 0.85 - 0.65 * night }))
  }
}

export function drawPine(painter: Painter, color: string, tipColor: string): void {
  painter.drawRect({ x: -3, y: -10, width: 6, height: 12 }, '#5A3418')
  painter.drawPath('M0-62L14-38H8L20-22H12L25-6H-25L-12-22H-20L-8-38H-14Z', color)
  painter.drawPath('M0-62L10-45L3-48L0-42L-4-48L-10-45Z', tipColor)
}

function drawCrystals(painter: Painter, color: string): void {
  painter.drawGlow(0, -16, 44, { color, opacity: 0.5 })
  painter.drawPath('M-6 0L-8-30L0-44L8-30L6 0ZM6 0L12-22L22-27L22-15L12 0ZM-6 0L-18-10L-20-21L-10-17Z', color)
  painter.drawPath('M0 0V-44L8-30L6 0Z', '#FFFFFF80')
}

/** What grows on the cliff's edge in each zone. Each stands on the origin. */
const PLANT_DRAWERS: ((painter: Painter) => void)[] = [
  (painter) => {
    painter.drawPath('M-20 0A11 11 0 0 1-13-19A14 14 0 0 1 13-20A11 11 0 0 1 20 0Z', '#3F9B2F')
    for (const [x, y] of [[-10, -10], [2, -20], [11, -8]])
      painter.drawCircle(x, y, 3.2, '#FBCFE8')
  },
  painter => drawPine(painter, '#15803D', '#4ADE80'),
  painter => painter.drawPath('M0 0V-42M0-14H-12V-28M0-22H12V-35', { color: '#4D9E57', strokeWidth: 8 }),
  painter => drawPine(painter, '#1E4E79', '#FFFFFF'),
  painter => drawCrystals(painter, '#5EEAD4'),
]

function drawVine(painter: Painter, color: string): void {
  painter.drawPath('M0-40Q12-14 0 10T4 64', { color, strokeWidth: 3 })
  for (let index = 0; index < 6; index++)
    painter.drawGroup({ x: index < 3 ? 5 : -3, y: index * 17 - 28, scaleX: index % 2 === 0 ? 1 : -1 }, () => painter.drawPath('M0 0Q6-10 17-4Q11 6 0 0Z', color))
}

/** What marks the cliff's face in each zone. It is low in contrast, so that it is not mistaken for a ledge. */
const WALL_DETAIL_DRAWERS: ((painter: Painter) => void)[] = [
  painter => drawVine(painter, '#5FA36C'),
  painter => drawVine(painter, '#2FA97C'),
  painter => painter.drawPath('M0 0A3 3 0 0 1 6 0A6 6 0 0 1-6 0A10 10 0 0 1 14 0A14 14 0 0 1-14 0A18 18 0 0 1 18-11', { color: '#C9714F', strokeWidth: 3 }),
  painter => painter.drawPath('M-10-44L4-16L-6 4L10 40M4-16L26-8M-6 4L-26 18', { color: '#8FC0F0', strokeWidth: 2.5 }),
  painter => painter.drawGroup({ rotation: 24, scale: 0.6 }, () => drawCrystals(painter, '#8B7CF6')),
]

/** One tile of cliff, from y 0 up to `-TILE_HEIGHT`. Its edges meet those of any other tile. */
function drawCliffTile(painter: Painter, zoneIndex: number, variantIndex: number): void {
  const { rock, rockShade, cover } = ZONE_PALETTES[zoneIndex]
  const getNoise = (index: number, channel: number): number => computeNoise(variantIndex * 40 + index, channel)
  const getEdge = (side: number, inset: number): string[] => Array.from({ length: 9 }, (_, index) => {
    const bulge = index % 8 === 0 ? 0 : 22 * getNoise(index, side + inset) - 8
    return `${CENTRE_X + side * (CLIFF_HALF_WIDTH - inset + bulge)} ${1 - index * (TILE_HEIGHT + 1) / 8}`
  })
  const drawBand = (first: string[], second: string[], color: string): void => painter.drawDynamicPath(`M${[...first, ...second.reverse()].join('L')}Z`, color)

  drawBand(getEdge(-1, 0), getEdge(1, 0), rock)
  drawBand(getEdge(-1, 0), getEdge(-1, 24), mixColors(rock, '#FFFFFF', 0.16))
  drawBand(getEdge(1, 0), getEdge(1, 44), mixColors(rock, rockShade, 0.7))
  for (let index = 0; index < 9; index++) {
    const position = { x: CENTRE_X - 78 + 140 * getNoise(index, 5), y: -20 - index * 34 }
    painter.drawGroup({ ...position, scale: 0.6 + 0.7 * getNoise(index, 6), scaleX: index % 2 === 0 ? 1 : -1 }, () => {
      painter.drawPath('M-26-2L-12-12L18-10L28 2L14 11L-18 9Z', mixColors(rock, index % 3 === 0 ? '#FFFFFF' : rockShade, index % 3 === 0 ? 0.08 : 0.35))
      painter.drawPath('M-18 9L14 11L28 2', { color: rockShade, opacity: 0.55, strokeWidth: 2.5 })
    })
  }
  for (let index = 0; index < 2; index++) {
    const placement = { x: CENTRE_X - 90 + 170 * getNoise(index, 8), y: -110 - index * 160, scaleX: index === 0 ? 1 : -1 }
    painter.drawGroup(placement, () => WALL_DETAIL_DRAWERS[zoneIndex](painter))
  }
  for (const side of [-1, 1]) {
    painter.drawGroup({ x: CENTRE_X + side * (CLIFF_HALF_WIDTH + 14), y: -150 + side * 70 + 40 * getNoise(side, 7), scaleX: side }, () => {
      painter.drawPath('M-26 0H24L14 14L-26 44Z', mixColors(rock, side < 0 ? '#FFFFFF' : rockShade, side < 0 ? 0.16 : 0.7))
      painter.drawGroup({ x: 2 }, () => PLANT_DRAWERS[zoneIndex](painter))
      painter.drawLine({ x: -20, y: 1 }, { x: 23, y: 1 }, { color: cover, opacity: 0.7, strokeWidth: 4 })
    })
  }
}

/** In course coordinates. */
export function drawCliff(painter: Painter, frame: ClimbingFrame): void {
  const [bottomHeight, topHeight] = getVisibleHeights(frame)
  const endHeight = Math.min(topHeight + OVERSCAN / LEDGE_SPACING, SUMMIT_LEDGE_INDEX)
  for (let tileIndex = Math.floor((bottomHeight - 1) / LEDGES_PER_TILE); tileIndex * LEDGES_PER_TILE < endHeight; tileIndex++) {
    const zoneIndex = getZoneIndex(tileIndex * LEDGES_PER_TILE)
    const variantIndex = computeModulo(tileIndex, TILE_VARIANT_COUNT)
    painter.drawGroup({ y: getCourseY(tileIndex * LEDGES_PER_TILE) }, () => {
      painter.drawCached(`climbing-cliff:${zoneIndex}:${variantIndex}`, () => drawCliffTile(painter, zoneIndex, variantIndex))
    })
  }
}

const FIRST_SNOW_ZONE_INDEX = 3

export function drawSnowfall(painter: Painter, { state, viewport, ambientMs }: ClimbingFrame): void {
  if (getZoneIndex(state.cameraHeight) < FIRST_SNOW_ZONE_INDEX)
    return
  for (let index = 0; index < 26; index++) {
    const depth = 0.5 + computeNoise(index, 21)
    const x = viewport.left + computeModulo(viewport.width * computeNoise(index, 22) - ambientMs * 0.03 * depth, viewport.width)
    const y = viewport.top + computeModulo(viewport.height * computeNoise(index, 23) + (ambientMs * 0.06 + state.cameraHeight * 50) * depth, viewport.height)
    painter.drawCircle(x, y, 2 * depth, '#FFFFFFB3')
  }
}

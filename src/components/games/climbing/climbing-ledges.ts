import { computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient, mixColors } from '@/components/games/scene/paint-style'
import { formatCount } from '@/domain/format'
import { getZoneIndex, METRES_PER_LEDGE, SUMMIT_LEDGE_INDEX } from '@/games/climbing/climbing-course'
import { CRUMBLE_DELAY_MS, getCourseY } from '@/games/climbing/climbing-simulation'

import { drawPine, getVisibleHeights, ZONE_PALETTES } from './climbing-scenery'

import type { ClimbingFrame, ZonePalette } from './climbing-scenery'
import type { Painter } from '@/components/games/scene/painter'
import type { Ledge } from '@/games/climbing/climbing-course'

const LEDGE_BODY_PATH = 'M-46 2H46L40 17L20 22L6 31L-14 23L-38 18Z'
const LEDGE_COVER_PATH = 'M-43-2H43A6 6 0 0 1 43 10Q36 15 28 10Q18 17 8 10Q-2 15-12 10Q-24 17-32 10Q-38 13-43 10A6 6 0 0 1-43-2Z'
const FLAME_PATH = 'M0 0C-16 0-14-16-6-24C-5-18-2-18-1-36C12-26 17 0 0 0Z'

function drawRockLedge(painter: Painter, { rockShade, cover, coverShade }: ZonePalette): void {
  painter.drawGroup({ x: 5, y: 9 }, () => painter.drawPath(LEDGE_BODY_PATH, '#00000030'))
  painter.drawPath(LEDGE_BODY_PATH, mixColors(rockShade, '#000000', 0.25))
  painter.drawPath('M-46 2H-4L-14 23L-38 18Z', mixColors(rockShade, '#FFFFFF', 0.08))
  painter.drawPath(LEDGE_COVER_PATH, { color: createVerticalGradient(0, 14, [cover, coverShade]) })
}

function drawCrumblingLedge(painter: Painter): void {
  const blocksPath = 'M-46-2H-19L-15 8L-21 19L-41 15ZM-13-2H12L17 7L10 23L-15 19L-10 8ZM18-2H46L41 14L17 19L22 7Z'
  painter.drawGroup({ x: 5, y: 9 }, () => painter.drawPath(blocksPath, '#00000030'))
  painter.drawPath(blocksPath, { color: createVerticalGradient(-2, 22, ['#F5B885', '#B8622F']) })
  painter.drawPath(blocksPath, { color: '#4A1A14', strokeWidth: 1.6 })
}

function drawIceLedge(painter: Painter): void {
  const icePath = 'M-48-2H48L44 12L38 26L32 13L22 14L15 36L8 14H-6L-12 27L-18 14L-28 13L-34 32L-41 12Z'
  painter.drawPath(icePath, { color: createVerticalGradient(-2, 34, ['#A5F3FC', '#22D3EE', '#0EA5E9']) })
  painter.drawPath(icePath, { color: '#ECFEFF', strokeWidth: 1.6 })
  painter.drawPath('M-30 8L-24 2M-19 8L-13 2M20 8L26 2', { color: '#FFFFFF', strokeWidth: 2.4 })
}

function drawTerrace(painter: Painter, palette: ZonePalette): void {
  painter.drawPath('M-168 4H168L150 26L90 34L40 46L-30 36L-96 42L-150 26Z', mixColors(palette.rockShade, '#000000', 0.25))
  for (const x of [-126, -42, 42, 126])
    painter.drawGroup({ x }, () => painter.drawPath(LEDGE_COVER_PATH, { color: createVerticalGradient(0, 14, [palette.cover, palette.coverShade]) }))
}

function drawCamp(painter: Painter, palette: ZonePalette, ledgeIndex: number): void {
  painter.drawPath('M-156 0L-112-66L-68 0Z', '#FACC15')
  painter.drawPath('M-112-66L-68 0H-44L-84-62Z', '#CA8A04')
  painter.drawPath('M-128 0L-112-42L-96 0Z', '#422006')
  drawTerrace(painter, palette)
  painter.drawRect({ x: -46, y: 19, width: 92, height: 28, cornerRadius: 6 }, '#FEF3C7')
  painter.drawText(`${formatCount(ledgeIndex * METRES_PER_LEDGE)} m`, 0, 33, { size: 19, color: '#5A3418' })
  painter.drawPath('M72-2L96-7M72-7L96-2', { color: '#5A3418', strokeWidth: 6 })
}

function drawCampfire(painter: Painter, ambientMs: number): void {
  painter.drawGlow(84, -16, 60, { color: '#FB923C', opacity: 0.55 + 0.1 * computeOscillation(ambientMs, 310) })
  painter.drawGroup({ x: 84, y: -5, scale: 0.75, scaleY: 1 + 0.12 * computeOscillation(ambientMs, 260), rotation: 5 * computeOscillation(ambientMs, 470) }, () => {
    painter.drawPath(FLAME_PATH, '#F97316')
    painter.drawGroup({ scale: 0.58 }, () => painter.drawPath(FLAME_PATH, '#FEF08A'))
  })
}

function drawSummit(painter: Painter, palette: ZonePalette, ambientMs: number): void {
  painter.drawGroup({ x: -112 }, () => drawPine(painter, '#1E4E79', '#FFFFFF'))
  painter.drawLine({ x: 76, y: 0 }, { x: 76, y: -140 }, { color: '#E2E8F0', strokeWidth: 5 })
  painter.drawGroup({ x: 78, y: -138, scaleX: 1 + 0.08 * computeOscillation(ambientMs, 600), rotation: 3 * computeOscillation(ambientMs, 900) }, () => {
    painter.drawPath('M0 0Q20-8 38 2T76 4L62 24L76 44Q56 52 38 42T0 42Z', '#F97316')
  })
  drawTerrace(painter, palette)
}

function drawGem(painter: Painter): void {
  painter.drawGlow(0, 0, 34, { color: '#F472B6', opacity: 0.7 })
  painter.drawPath('M-9-11H9L16-3L0 15L-16-3Z', '#EC4899')
  painter.drawPath('M-9-11H9L6-3H-6ZM-6-3H6L0 15Z', '#F9A8D4')
  painter.drawPath('M-9-11H9L16-3L0 15L-16-3Z', { color: '#FFFFFF', strokeWidth: 1.8 })
}

function drawLedge(painter: Painter, { kind }: Ledge, ledgeIndex: number, ambientMs: number): void {
  const zoneIndex = getZoneIndex(ledgeIndex)
  const palette = ZONE_PALETTES[zoneIndex]
  if (kind === 'summit') {
    drawSummit(painter, palette, ambientMs)
  }
  else if (kind === 'rest') {
    painter.drawCached(`climbing-camp:${zoneIndex}`, () => drawCamp(painter, palette, ledgeIndex))
    drawCampfire(painter, ambientMs)
  }
  else {
    const drawShape = { rock: drawRockLedge, crumbling: drawCrumblingLedge, ice: drawIceLedge }[kind]
    painter.drawCached(`climbing-ledge:${kind}:${zoneIndex}`, () => drawShape(painter, palette))
  }
}

/** In course coordinates. */
export function drawLedges(painter: Painter, frame: ClimbingFrame): void {
  const { state, ambientMs } = frame
  const [bottomHeight, topHeight] = getVisibleHeights(frame)
  for (let index = Math.min(SUMMIT_LEDGE_INDEX, Math.ceil(topHeight)); index >= Math.max(0, bottomHeight - 2); index--) {
    const ledge = state.ledges[index]
    const strain = index === state.ledgeIndex && ledge.kind === 'crumbling' ? Math.min(1, (state.timeMs - state.moveTimeMs) / CRUMBLE_DELAY_MS) : 0
    painter.drawGroup({ x: ledge.x + 4 * strain * computeOscillation(ambientMs, 80), y: getCourseY(index) }, () => {
      drawLedge(painter, ledge, index, ambientMs)
      if (ledge.hasGem)
        painter.drawGroup({ y: -28 + 4 * computeOscillation(ambientMs, 1200, index / 3) }, () => painter.drawCached('climbing-gem', () => drawGem(painter)))
    })
  }
}

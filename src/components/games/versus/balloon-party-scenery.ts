import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { drawSky, drawStars } from '@/components/games/scene/scenery'
import { computeModulo, FULL_TURN } from '@/games/math'
import { ARENA_CENTRE } from '@/games/versus/versus-match'

import { BALLOON_COLORS, drawBalloon } from './balloon'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneContext } from '@/components/games/scene/scene'

export const FLOOR_Y = 318

const SKY_COLORS = ['#150C3F', '#3B1C7A', '#8E3596', '#F2789A', '#F2789A']
const WHEEL = { x: ARENA_CENTRE.x, y: 196, radius: 96, cabinCount: 10 }
const SILHOUETTE_COLOR = '#43206F'
const LIGHT_COLORS = ['#FDE047', '#F9A8D4', '#67E8F9', '#86EFAC']
const GARLAND_SPAN = 230

function drawFerrisWheel(painter: Painter, ambientMs: number): void {
  const style = { color: '#C99BEA', opacity: 0.45, strokeWidth: 2 }
  painter.drawCircle(WHEEL.x, WHEEL.y, WHEEL.radius, { ...style, strokeWidth: 4 })
  painter.drawCircle(WHEEL.x, WHEEL.y, WHEEL.radius * 0.6, style)
  for (let index = 0; index < WHEEL.cabinCount; index++) {
    const angle = (index / WHEEL.cabinCount + ambientMs / 50_000) * FULL_TURN
    const rim = { x: WHEEL.x + WHEEL.radius * Math.cos(angle), y: WHEEL.y + WHEEL.radius * Math.sin(angle) }
    painter.drawLine(WHEEL, rim, style)
    painter.drawRect({ x: rim.x - 8, y: rim.y + 2, width: 16, height: 14, cornerRadius: 5 }, { color: LIGHT_COLORS[index % LIGHT_COLORS.length], opacity: 0.6 })
  }
  painter.drawPath(`M${WHEEL.x - 46} ${FLOOR_Y}L${WHEEL.x} ${WHEEL.y}L${WHEEL.x + 46} ${FLOOR_Y}`, { color: SILHOUETTE_COLOR, strokeWidth: 7 })
  painter.drawCircle(WHEEL.x, WHEEL.y, 8, '#FDE68A')
}

function drawFairground(painter: Painter): void {
  painter.drawPath('M-200 330V262Q-40 214 90 268T345 284T600 268T890 250V330Z', '#6B2C86')
  for (const [x, scale] of [[-10, 1.15], [190, 0.6], [500, 0.6], [700, 1.15]]) {
    painter.drawGroup({ x, y: FLOOR_Y, scale }, () => {
      painter.drawPath('M-62 0V-52Q-20-68 0-104Q20-68 62-52V0Z', SILHOUETTE_COLOR)
      painter.drawPath('M0-104Q-10-70-38-52H-14ZM0-104Q10-70 38-52H14ZM0-104V-124L18-118L1-111Z', '#B0509E')
      painter.drawPath('M-18 0Q-4-20 0-42Q4-20 18 0Z', '#FCD34D')
    })
  }
  painter.drawRect({ x: -300, y: FLOOR_Y, width: 1300, height: 700 }, { color: createVerticalGradient(FLOOR_Y, 400, ['#7A3F6E', '#2E1650']) })
  for (let index = -12; index <= 12; index++)
    painter.drawLine({ x: ARENA_CENTRE.x + index * 44, y: FLOOR_Y }, { x: ARENA_CENTRE.x + index * 110, y: FLOOR_Y + 160 }, { color: '#1E0F3A', opacity: 0.35, strokeWidth: 1.5 })
  painter.drawLine({ x: -300, y: FLOOR_Y }, { x: 1000, y: FLOOR_Y }, { color: '#F0ABFC', opacity: 0.6, strokeWidth: 2 })
  for (let index = 0; index < 70; index++)
    painter.drawOval({ x: -90 + 870 * computeNoise(index, 1), y: FLOOR_Y + 8 + 66 * computeNoise(index, 2), radiusX: 3.5, radiusY: 1.6 }, `${LIGHT_COLORS[index % LIGHT_COLORS.length]}99`)
}

function drawGarlands(painter: Painter): void {
  for (let spanIndex = -1; spanIndex < 4; spanIndex++) {
    painter.drawGroup({ x: spanIndex * GARLAND_SPAN, y: 62 }, () => {
      painter.drawPath(`M0 0Q${GARLAND_SPAN / 2} 76 ${GARLAND_SPAN} 0`, { color: '#E9D5FF99', strokeWidth: 1.5 })
      for (let index = 1; index < 10; index++) {
        const fraction = index / 10
        const color = LIGHT_COLORS[computeModulo(index + spanIndex, LIGHT_COLORS.length)]
        painter.drawGroup({ x: GARLAND_SPAN * fraction, y: 152 * fraction * (1 - fraction), rotation: 34 * (1 - 2 * fraction) }, () => {
          if (index % 2 === 1)
            return painter.drawPath('M-10 0H10L0 22Z', `${color}CC`)
          painter.drawGlow(0, 5, 20, { color: '#FDE68A', opacity: 0.8 })
          painter.drawCircle(0, 5, 3.5, '#FFFBEB')
        })
      }
    })
  }
}

export function drawPartyScenery(painter: Painter, context: SceneContext): void {
  const { viewport, ambientMs } = context
  drawSky(painter, viewport, SKY_COLORS)
  drawStars(painter, context, 220)
  for (let index = 0; index < 8; index++) {
    const x = viewport.left + viewport.width * (index + 0.5) / 8 + 10 * computeOscillation(ambientMs, 4000, index / 5)
    const y = 350 - computeModulo(ambientMs * 0.014 + 420 * computeNoise(index, 3), 420)
    painter.drawGroup({ x, y, scale: 0.15 }, () => drawBalloon(painter, BALLOON_COLORS[index % BALLOON_COLORS.length]))
  }
  drawFerrisWheel(painter, ambientMs)
  painter.drawCached('party-fairground', () => {
    drawFairground(painter)
    drawGarlands(painter)
  })
}

import { computeDecay, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient, mixColors } from '@/components/games/scene/paint-style'
import { INVADER_TYPES } from '@/games/sky-defence/sky-invaders'

import type { Painter } from '@/components/games/scene/painter'
import type { Invader, InvaderKind } from '@/games/sky-defence/sky-defence-state'

export const INVADER_COLORS: Record<InvaderKind, string> = { scout: '#F472B6', darter: '#34D399', armoured: '#A78BFA', boss: '#FBBF24' }

const GLASS_GRADIENT = createVerticalGradient(-26, 0, ['#E0F2FEE6', '#7DD3FC99'])
const INK_COLOR = '#1E1038'
const HIT_FLASH_MS = 160

function createHullStyle(kind: InvaderKind, halfHeight: number) {
  const color = INVADER_COLORS[kind]
  return { color: createVerticalGradient(-halfHeight, halfHeight, [mixColors(color, '#FFFFFF', 0.4), color, mixColors(color, INK_COLOR, 0.35)]) }
}

/** A one-eyed pilot under a glass dome whose base is at the origin. */
function drawCockpit(painter: Painter, skinColor: string): void {
  painter.drawPath('M-16 0V-7A16 17 0 0 1 16-7V0Z', { color: GLASS_GRADIENT })
  painter.drawPath('M-10 0V-7A10 10 0 0 1 10-7V0Z', skinColor)
  painter.drawCircle(0, -9, 5.4, '#FFFFFF')
  painter.drawCircle(0, -8, 2.7, INK_COLOR)
  painter.drawPath('M-6-15L0-12.5L6-15', { color: INK_COLOR, strokeWidth: 1.8 })
  painter.drawPath('M-12-12Q-10-19-4-21', { color: '#FFFFFF', strokeWidth: 1.8 })
}

const HULL_DRAWERS: Record<InvaderKind, (painter: Painter) => void> = {
  scout(painter) {
    painter.drawOval({ x: 0, y: 9, radiusX: 15, radiusY: 6 }, '#9D174D')
    drawCockpit(painter, '#65D13A')
    painter.drawPath('M-30 4Q-26-5-15-5Q0 0 15-5Q26-5 30 4Q24 12 0 12T-30 4Z', createHullStyle('scout', 9))
  },
  darter(painter) {
    painter.drawPath('M0 22L-12 8L-25-16L-9-6H9L25-16L12 8Z', createHullStyle('darter', 18))
    painter.drawPath('M0 22V0H9L25-16L12 8Z', '#064E3B40')
    painter.drawGroup({ y: 4, scale: 0.72 }, () => drawCockpit(painter, '#FB923C'))
  },
  armoured(painter) {
    painter.drawPath('M-24 8L-28 22L-16 12ZM24 8L28 22L16 12Z', '#CBD5E1')
    painter.drawGroup({ y: -6, scale: 1.1 }, () => drawCockpit(painter, '#FACC15'))
    painter.drawPath('M-37 2L-26-11L-16-7H16L26-11L37 2L24 16H-24Z', createHullStyle('armoured', 14))
    painter.drawRect({ x: -20, y: -2, width: 40, height: 13, cornerRadius: 6.5 }, INK_COLOR)
  },
  boss(painter) {
    painter.drawPath('M-70 16L-84 58L-48 28ZM70 16L84 58L48 28Z', '#CBD5E1')
    painter.drawPath('M-34 26H34L22 48H-22Z', '#4C0D2E')
    painter.drawPath('M-46-20L-62-58M46-20L62-58', { color: '#CBD5E1', strokeWidth: 4 })
    painter.drawCircle(-62, -58, 6, '#FDE047')
    painter.drawCircle(62, -58, 6, '#FDE047')
    painter.drawGroup({ y: -12, scale: 2.7 }, () => drawCockpit(painter, '#8B5CF6'))
    painter.drawPath('M-104 8Q-88-24-44-24Q0-10 44-24Q88-24 104 8Q80 36 0 36T-104 8Z', createHullStyle('boss', 30))
    painter.drawPath('M-98 6Q0 30 98 6', { color: '#4C0D2E', strokeWidth: 13 })
  },
}

/** x and y of each running light. An armoured invader shows one per point of health. */
const LIGHTS: Record<InvaderKind, number[][]> = {
  scout: [[-18, 3.5], [0, 6], [18, 3.5]],
  darter: [[0, 12]],
  armoured: [[-11, 4.5], [0, 4.5], [11, 4.5]],
  boss: [[-84, 9], [-56, 14], [-28, 17], [0, 18], [28, 17], [56, 14], [84, 9]],
}

export function drawInvader(painter: Painter, invader: Invader, timeMs: number, ambientMs: number): void {
  const { kind, x, y, swayPhase } = invader
  const { radius, swayPeriodMs, swayDistance } = INVADER_TYPES[kind]
  const hit = computeDecay(timeMs - invader.lastHitMs, HIT_FLASH_MS)
  const bankAngle = 9 * swayDistance / radius * computeOscillation(timeMs, swayPeriodMs, swayPhase + 0.25)
  const lights = kind === 'armoured' ? LIGHTS.armoured.slice(0, invader.health) : LIGHTS[kind]

  painter.drawGlow(x, y + radius * 0.45, radius * 1.9, { color: INVADER_COLORS[kind], opacity: 0.6 })
  painter.drawGroup({ x, y: y - 6 * hit, rotation: bankAngle, scale: kind === 'darter' ? 1.25 : 1 }, () => {
    painter.drawCached(`invader:${kind}`, () => HULL_DRAWERS[kind](painter))
    lights.forEach(([lightX, lightY], index) => {
      painter.drawCircle(lightX, lightY, 2.2 + radius / 30, { color: '#FEF9C3', opacity: 0.75 + 0.25 * computeOscillation(ambientMs, 700, -index / 4) })
    })
  })
  if (hit > 0)
    painter.drawGlow(x, y, radius * 1.8, { color: '#FFFFFF', opacity: 0.8 * hit })
}

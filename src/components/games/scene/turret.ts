import { convertToDegrees } from '@/games/math'

import { computeHop } from './animation'
import { drawFox } from './fox'
import { createVerticalGradient } from './paint-style'

import type { Gradient } from './paint-style'
import type { Painter } from './painter'
import type { SceneFrame } from './scene'
import type { Point } from '@/games/math'

export interface TurretOptions extends Point {
  /** Radians clockwise from straight up. */
  angle: number
  barrelLength: number
  /** 1 at a shot, 0 at rest. */
  recoil: number
  /** Of its lights. */
  color: string
}

const BARREL_GRADIENT: Gradient = { type: 'linear', x1: -12, y1: 0, x2: 12, y2: 0, colors: ['#94A3B8', '#FFFFFF', '#CBD5E1', '#64748B'] }
const DOME_GRADIENT = createVerticalGradient(-32, 4, ['#FDBA74', '#F97316', '#C2410C'])

/** A cannon whose dome stands on (`x`, `y`). */
export function drawTurret(painter: Painter, { x, y, angle, barrelLength, recoil, color }: TurretOptions): void {
  painter.drawGroup({ x, y }, () => {
    painter.drawGroup({ rotation: convertToDegrees(angle), scaleX: 1 + 0.16 * recoil }, () => {
      const muzzleY = 12 * recoil - barrelLength
      painter.drawRect({ x: -10, y: muzzleY, width: 20, height: -muzzleY - 10 }, { color: BARREL_GRADIENT })
      painter.drawRect({ x: -13, y: muzzleY - 2, width: 26, height: 12, cornerRadius: 4 }, { color: BARREL_GRADIENT })
      painter.drawRect({ x: -11, y: muzzleY + 14, width: 22, height: 5, cornerRadius: 2 }, color)
    })
    painter.drawCached('turret-dome', () => {
      painter.drawPath('M-34 0A34 32 0 0 1 34 0Z', { color: DOME_GRADIENT })
      painter.drawPath('M-25-12Q-20-24-8-27', { color: '#FFFFFF99', strokeWidth: 3 })
      painter.drawCircle(0, -13, 9, '#1E293B')
      painter.drawRect({ x: -41, y: -3, width: 82, height: 9, cornerRadius: 4.5 }, '#475569')
    })
    painter.drawCircle(0, -13, 5.5, color)
    painter.drawGlow(0, -13, 18 + 14 * recoil, { color, opacity: 0.8 })
  })
}

export interface GunnerOptions extends Point {
  scale: number
  shotAgeMs: number
  hasWon: boolean
}

const HOP_DURATION_MS = 320
const HOP_HEIGHT = 34

/** The fox beside a turret. It hops with each shot, and shows how the round ended. */
export function drawGunner(painter: Painter, { state, timeMs, ambientMs }: SceneFrame, { x, y, scale, shotAgeMs, hasWon }: GunnerOptions): void {
  const hop = computeHop(hasWon ? (timeMs - state.timeMs) % 500 : shotAgeMs, HOP_DURATION_MS)
  const playingPose = hop.height > 0 ? 'jump' : 'idle'
  const finalPose = hasWon ? 'cheer' : 'hurt'
  painter.drawOval({ x, y, radiusX: 30 * scale, radiusY: 5 * scale }, '#00000059')
  drawFox(painter, { x, y: y - HOP_HEIGHT * scale * hop.height, scale, stretch: hop.stretch, pose: state.isOver ? finalPose : playingPose, gazeX: 0.5, ambientMs })
}

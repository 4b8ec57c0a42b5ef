import { computeDecay, computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { drawFoxHead } from '@/components/games/scene/fox-head'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { computeModulo, computeProgress } from '@/games/math'
import { AIRCRAFT_X, getAircraftY, MAX_HEALTH, SHIELD_STRENGTH } from '@/games/versus/aircraft-duel-simulation'
import { mirrorX, VERSUS_SIDES } from '@/games/versus/versus-match'

import { SIDE_STYLES } from './versus-sides'

import type { SideStyle } from './versus-sides'
import type { FoxExpression } from '@/components/games/scene/fox-head'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { AircraftDuelState } from '@/games/versus/aircraft-duel-simulation'
import type { PlayerIndex } from '@/games/versus/versus-match'

export type DuelFrame = SceneFrame<AircraftDuelState>

export const SHIELD_COLOR = '#C084FC'
const SHIELD_RADIUS = 92
export const OUTLINE_COLOR = '#1B2447'
const FIN_PATH = 'M-78 0L-84-36Q-72-44-62-32L-48-8Z'
const FUSELAGE_PATH = 'M-76-8L-30-14Q-22 0-6-2Q8-3 12-20H46Q62-18 62 0T46 22H0Q-40 18-76 2Z'

/** Faces right. */
function drawAirframe(painter: Painter, { color, light, dark }: SideStyle): void {
  painter.drawPath(`${FIN_PATH}${FUSELAGE_PATH}`, { color: OUTLINE_COLOR, strokeWidth: 5 })
  painter.drawPath(FIN_PATH, dark)
  painter.drawPath('M-81-20L-56-22L-52-14L-80-12Z', '#FFFFFF')
  painter.drawPath('M22 20L30 40L40 20', { color: '#334155', strokeWidth: 4 })
  painter.drawCircle(30, 41, 10, '#1E293B')
  painter.drawCircle(30, 41, 4, '#E2E8F0')
  painter.drawPath(FUSELAGE_PATH, { color: createVerticalGradient(-20, 22, [light, color, dark], [0, 0.35, 1]) })
  painter.drawPath('M46-20Q62-18 62 0T46 22Z', '#F1F5F9')
  painter.drawPath('M61-8Q76-4 76 1T61 9Z', '#FACC15')
  painter.drawCircle(-34, 2, 9, '#FFFFFF')
  painter.drawCircle(-34, 2, 4.5, dark)
  painter.drawLine({ x: -86, y: 1 }, { x: -60, y: 1 }, { color: light, strokeWidth: 6 })
  painter.drawPath('M22-42L12 12M46-42L36 12M22-42L36 12', { color: '#5A3418', strokeWidth: 2.6 })
  for (const [x, y] of [[-8, 10], [12, -49]]) {
    painter.drawRect({ x: x - 2, y: y - 2, width: 60, height: 16, cornerRadius: 8 }, OUTLINE_COLOR)
    painter.drawRect({ x, y: y + 2, width: 56, height: 10, cornerRadius: 5 }, color)
    painter.drawRect({ x, y, width: 56, height: 8, cornerRadius: 4 }, '#FFF7ED')
  }
}

function getPilotExpression({ state, timeMs }: DuelFrame, playerIndex: PlayerIndex): FoxExpression {
  const aircraft = state.aircraft[playerIndex]
  if (state.winner)
    return state.winner === VERSUS_SIDES[playerIndex] ? 'joy' : 'dizzy'
  if (aircraft.health < MAX_HEALTH / 4)
    return 'worried'
  return timeMs - aircraft.lastFireTimeMs < 1000 ? 'determined' : 'smile'
}

function drawSmokeTrail(painter: Painter, ambientMs: number, healthFraction: number): void {
  const damage = computeProgress(healthFraction, 0.6, 0.1)
  for (let index = 0; index < 9; index++) {
    const progress = computeModulo(ambientMs / 900 + index / 9, 1)
    const y = -22 * progress * damage + 10 * (computeNoise(index, 2) - 0.5)
    painter.drawCircle(-70 - 150 * progress, y, 4 + (7 + 16 * damage) * progress, { color: damage > 0 ? '#3F3550' : '#FFFFFF', opacity: 0.6 * (1 - progress) })
  }
}

function drawShield(painter: Painter, strength: number, flash: number): void {
  const opacity = 0.55 + 0.45 * strength / SHIELD_STRENGTH
  painter.drawCircle(0, -6, SHIELD_RADIUS, { color: { type: 'radial', x: 0, y: -6, radius: SHIELD_RADIUS, colors: ['#A855F710', '#A855F7A0'], positions: [0.6, 1] }, opacity })
  painter.drawCircle(0, -6, SHIELD_RADIUS, { color: '#9333EA', opacity, strokeWidth: 4 + 5 * flash })
  painter.drawArc({ x: 0, y: -6, radius: SHIELD_RADIUS - 11, startAngle: -75, sweepAngle: 40 }, { color: '#FFFFFF', opacity, strokeWidth: 5 })
}

export function drawAircraft(painter: Painter, frame: DuelFrame, playerIndex: PlayerIndex): void {
  const { state, timeMs, ambientMs } = frame
  const aircraft = state.aircraft[playerIndex]
  const side = SIDE_STYLES[playerIndex]
  const recoil = computeDecay(timeMs - aircraft.lastFireTimeMs, 160)
  const hit = computeDecay(timeMs - aircraft.lastHitTimeMs, 200)
  const isDefeated = state.winner !== null && state.winner !== VERSUS_SIDES[playerIndex]
  const dive = isDefeated ? computeProgress(timeMs - state.phaseStartMs, 0, 2600) : 0
  const y = getAircraftY(timeMs, playerIndex)
  const pitch = 1.6 * (getAircraftY(timeMs + 100, playerIndex) - y)

  painter.drawGroup({ x: mirrorX(AIRCRAFT_X, playerIndex), y, scaleX: playerIndex === 0 ? 1 : -1 }, () => {
    painter.drawGroup({ x: 90 * dive - 7 * recoil, y: 330 * dive ** 2, rotation: pitch - 4 * hit + 70 * dive }, () => {
      drawSmokeTrail(painter, ambientMs, aircraft.health / MAX_HEALTH)
      painter.drawGroup({ x: -22, y: -10, rotation: 9 * computeOscillation(ambientMs, 240) }, () => painter.drawPath('M0 0Q-14-12-36-8L-31-2L-38 3Q-14 0 0 6Z', '#E11D48'))
      painter.drawGroup({ x: -10, y: -22, scale: 0.62 }, () => drawFoxHead(painter, { expression: getPilotExpression(frame, playerIndex), ambientMs, gazeX: 1 }))
      painter.drawCached(`aircraft:${playerIndex}`, () => drawAirframe(painter, side))
      painter.drawOval({ x: 68, y: 1, radiusX: 5, radiusY: 36 }, '#FFFFFF55')
      painter.drawOval({ x: 68, y: 1, radiusX: 2.6, radiusY: 8 + 28 * Math.abs(computeOscillation(ambientMs, 130)) }, '#3F2A1A')
      if (recoil > 0)
        painter.drawGlow(84, 0, 44, { color: '#F59E0B', opacity: recoil, isAdditive: false })
      if (aircraft.shield > 0 && !isDefeated)
        drawShield(painter, aircraft.shield, hit)
    })
  })
}

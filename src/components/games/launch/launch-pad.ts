import { computeDecay, computeHop, computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { drawFox } from '@/components/games/scene/fox'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { isSuperFuelTime, PUMP_POSITION, ROCKET_POSITION } from '@/games/launch/launch-simulation'
import { computeModulo, computeProgress } from '@/games/math'

import { FUEL_COLOR } from './launch-rocket'

import type { LaunchFrame } from './launch-rocket'
import type { Painter } from '@/components/games/scene/painter'

const GROUND_Y = 604
const STEEL_COLOR = '#2A1F55'
const HOSE_PATH = 'M92 612Q130 640 160 620T195 586'
const HOP_DURATION_MS = 300

function drawHills(painter: Painter): void {
  painter.drawGlow(90, 540, 260, { color: '#FDBA74', opacity: 0.6 })
  painter.drawCircle(70, 508, 44, '#FEF3C7')
  painter.drawPath('M-300 900V520L-120 470L-10 530L50 505L130 545L250 480L330 520L420 462L700 540V900Z', '#8B3A8F')
  painter.drawPath('M-300 900V570Q-60 520 70 562T330 556T700 560V900Z', '#53257A')
}

function drawTower(painter: Painter): void {
  const braces = Array.from({ length: 9 }, (_, index) => `M304 ${GROUND_Y - index * 34}l40-34h-40l40 34`).join('')
  painter.drawPath(braces, { color: '#B4335B', strokeWidth: 3 })
  painter.drawPath(`M304 ${GROUND_Y}V298H344V${GROUND_Y}`, { color: '#E11D48', strokeWidth: 6 })
  painter.drawRect({ x: 294, y: 286, width: 60, height: 14, cornerRadius: 4 }, STEEL_COLOR)
  painter.drawLine({ x: 324, y: 286 }, { x: 324, y: 250 }, { color: STEEL_COLOR, strokeWidth: 4 })
}

function drawGround(painter: Painter): void {
  painter.drawRect({ x: -300, y: GROUND_Y, width: 1000, height: 300 }, { color: createVerticalGradient(GROUND_Y, 700, ['#33206B', '#150D36']) })
  painter.drawPath('M122 584H268L284 610H106Z', '#4C4680')
  painter.drawClipped({ x: 104, y: 604, width: 260, height: 13, cornerRadius: 3 }, () => {
    painter.drawRect({ x: 104, y: 604, width: 260, height: 13 }, '#FACC15')
    for (let x = 104; x < 370; x += 24)
      painter.drawLine({ x, y: 620 }, { x: x + 14, y: 601 }, { color: '#1E1038', strokeWidth: 9 })
  })
}

function drawPump(painter: Painter, { state, timeMs, ambientMs }: LaunchFrame): void {
  const isFuelling = state.phase === 'fuelling'
  const ageMs = isFuelling ? timeMs - state.lastInputTimeMs : Infinity
  const hop = computeHop(ageMs, HOP_DURATION_MS)
  const color = isSuperFuelTime(state, timeMs) ? '#FDE047' : FUEL_COLOR
  const plateY = PUMP_POSITION.y - 8 - 10 * hop.height
  painter.drawPath(HOSE_PATH, { color: '#0F172A', strokeWidth: 13 })
  painter.drawPath(HOSE_PATH, { color, opacity: 0.3 + 0.7 * computeDecay(ageMs, 450), strokeWidth: 6 })
  painter.drawRect({ x: PUMP_POSITION.x - 8, y: plateY, width: 16, height: 24 }, '#CBD5E1')
  painter.drawRect({ x: PUMP_POSITION.x - 32, y: PUMP_POSITION.y + 2, width: 64, height: 24, cornerRadius: 7 }, color)
  painter.drawRect({ x: PUMP_POSITION.x - 40, y: plateY - 4, width: 80, height: 9, cornerRadius: 4 }, '#F1F5F9')
  if (isFuelling) {
    drawFox(painter, { x: PUMP_POSITION.x, y: plateY - 3 - 34 * hop.height, scale: 0.85, pose: hop.height > 0 ? 'jump' : 'idle', stretch: hop.stretch, gazeX: 0.7, ambientMs })
  }
  else if (state.phase === 'countdown') {
    const leap = computeProgress(timeMs - state.phaseStartMs, 0, 450)
    const position = { x: PUMP_POSITION.x + (ROCKET_POSITION.x - PUMP_POSITION.x) * leap, y: plateY - 180 * leap - 300 * leap * (1 - leap) }
    drawFox(painter, { ...position, scale: 0.85 - 0.45 * leap, pose: 'reach', ambientMs })
  }
}

/** Steam vents in the countdown and billows at lift-off. */
export function drawExhaustCloud(painter: Painter, { state, timeMs, ambientMs }: LaunchFrame): void {
  const { burnStartMs } = state.stages[0]
  const strength = 0.4 * computeProgress(timeMs, burnStartMs - 2500, burnStartMs - 1000) + computeProgress(timeMs, burnStartMs, burnStartMs + 600)
  if (strength === 0 || state.fuel === 0)
    return
  for (let index = 0; index < 20; index++) {
    const progress = computeModulo(ambientMs / 1400 + index / 20, 1)
    const x = ROCKET_POSITION.x + (index % 2 === 0 ? -1 : 1) * (24 + 170 * progress * Math.sqrt(strength))
    const radius = strength * (24 + 26 * computeNoise(index, 1)) * Math.sin(Math.PI * progress ** 0.7)
    painter.drawCircle(x, GROUND_Y - radius * computeNoise(index, 2), radius, index % 3 === 0 ? '#DDD6FE' : '#FFF7ED')
  }
}

export function drawLaunchPad(painter: Painter, frame: LaunchFrame, offsetY: number): void {
  const { state, timeMs, ambientMs } = frame
  const armRetraction = computeProgress(timeMs, state.stages[0].burnStartMs - 2000, state.stages[0].burnStartMs - 600)
  painter.drawGroup({ y: offsetY * 0.45 }, () => painter.drawCached('launch-hills', () => drawHills(painter)))
  painter.drawGroup({ y: offsetY }, () => {
    for (const y of [372, 440])
      painter.drawGroup({ x: 304, y, rotation: 75 * armRetraction }, () => painter.drawRect({ x: -72, y: -5, width: 76, height: 10, cornerRadius: 3 }, STEEL_COLOR))
    painter.drawCached('launch-pad', () => {
      drawTower(painter)
      drawGround(painter)
    })
    painter.drawGlow(324, 248, 26, { color: '#F87171', opacity: 0.6 + 0.4 * computeOscillation(ambientMs, 1200) })
    painter.drawCircle(324, 248, 4.5, '#FECACA')
    drawPump(painter, frame)
  })
}

import { computeDecay, computeOscillation, easeInOut } from '@/components/games/scene/animation'
import { drawFoxHead } from '@/components/games/scene/fox-head'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { FULL_TANK_FUEL, ROCKET_POSITION, STAGE_COUNT } from '@/games/launch/launch-simulation'
import { computeProgress } from '@/games/math'

import type { FoxExpression } from '@/components/games/scene/fox-head'
import type { Gradient } from '@/components/games/scene/paint-style'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { LaunchPhase, LaunchState } from '@/games/launch/launch-simulation'

export type LaunchFrame = SceneFrame<LaunchState>

export const FUEL_COLOR = '#4ADE80'

function createCylinderGradient(halfWidth: number, colors: string[]): Gradient {
  return { type: 'linear', x1: -halfWidth, y1: 0, x2: halfWidth, y2: 0, colors, positions: [0, 0.3, 1] }
}

const HULL = { color: createCylinderGradient(42, ['#DDE5F2', '#FFFFFF', '#94A3C4']) }
const TRIM = { color: createCylinderGradient(42, ['#F43F5E', '#FB7185', '#BE123C']) }
const METAL = { color: createCylinderGradient(30, ['#475569', '#64748B', '#1E293B']) }
const SEPARATION_DURATION_MS = 2200
const FLAME_PATH = 'M-1 0C-1.5 .25-.7 .7 0 1C.7 .7 1.5 .25 1 0Z'
const FLAME_COLORS = [['#FDBA74', '#F97316', '#EF444400'], ['#A5F3FC', '#38BDF8', '#6366F100']]
/** The nozzles that burn in each stage, relative to `ROCKET_POSITION`. */
const STAGE_NOZZLES = [
  [{ x: -57, y: 204, width: 12 }, { x: 57, y: 204, width: 12 }, { x: 0, y: 204, width: 22 }],
  [{ x: 0, y: 204, width: 26 }],
  [{ x: 0, y: 132, width: 25 }],
  [{ x: 0, y: 78, width: 24 }],
]
const PILOT_EXPRESSIONS: Record<LaunchPhase, FoxExpression> = { fuelling: 'smile', countdown: 'determined', burn: 'grin', coast: 'smile', glide: 'joy', ending: 'joy' }

function drawNozzle(painter: Painter, y: number): void {
  painter.drawGroup({ y }, () => painter.drawPath('M-17-16H17L26 0H-26Z', METAL))
}

function drawBooster(painter: Painter): void {
  painter.drawPath('M-9 190H9L13 204H-13Z', '#334155')
  painter.drawPath('M12 156L30 186V202L12 192Z', '#BE123C')
  painter.drawRect({ x: -15, y: 104, width: 30, height: 88, cornerRadius: 4 }, { color: createCylinderGradient(15, ['#DDE5F2', '#FFFFFF', '#94A3C4']) })
  painter.drawPath('M-15 108Q-14 86 0 72Q14 86 15 108Z', '#F97316')
  painter.drawRect({ x: -15, y: 170, width: 30, height: 7 }, '#F97316')
}

/** The hull of each stage after the boosters, bottom first. */
const TANK_DRAWERS: ((painter: Painter) => void)[] = [
  (painter) => {
    drawNozzle(painter, 204)
    painter.drawRect({ x: -40, y: 118, width: 80, height: 72, cornerRadius: 6 }, HULL)
    painter.drawRect({ x: -40, y: 174, width: 80, height: 9 }, TRIM)
    painter.drawRect({ x: -40, y: 116, width: 80, height: 6 }, METAL)
  },
  (painter) => {
    drawNozzle(painter, 132)
    painter.drawRect({ x: -40, y: 64, width: 80, height: 54, cornerRadius: 4 }, HULL)
    painter.drawRect({ x: -40, y: 62, width: 80, height: 6 }, METAL)
    painter.drawPath('M-40 82H-20V94H-40ZM-20 94H0V106H-20ZM0 82H20V94H0ZM20 94H40V106H20Z', '#1E293B')
  },
  (painter) => {
    drawNozzle(painter, 78)
    painter.drawRect({ x: -40, y: 38, width: 80, height: 26, cornerRadius: 4 }, TRIM)
  },
]

function drawCapsule(painter: Painter): void {
  painter.drawPath('M-38-4Q-64 14-64 56L-38 38ZM38-4Q64 14 64 56L38 38Z', '#E11D48')
  painter.drawPath('M-30 38H30L22 48H-22Z', '#475569')
  painter.drawPath('M0-104C34-76 46-28 40 40H-40C-46-28-34-76 0-104Z', HULL)
  painter.drawPath('M0-104C15-92 25-76 31-58Q0-68-31-58C-25-76-15-92 0-104Z', TRIM)
  painter.drawCircle(0, -12, 32, '#64748B')
  painter.drawCircle(0, -12, 28, { color: createVerticalGradient(-40, 16, ['#0C4A6E', '#38BDF8']) })
}

function drawPilot(painter: Painter, { state, ambientMs }: LaunchFrame): void {
  if (state.phase !== 'fuelling') {
    painter.drawClipped({ x: -28, y: -40, width: 56, height: 56, cornerRadius: 28 }, () => {
      const y = -5 + 50 * (1 - computeProgress(state.phase === 'countdown' ? state.timeMs - state.phaseStartMs : Infinity, 400, 700))
      const expression = state.fuel === 0 ? 'worried' : PILOT_EXPRESSIONS[state.phase]
      painter.drawGroup({ y, scale: 0.68 }, () => drawFoxHead(painter, { expression, ambientMs }))
    })
  }
  painter.drawArc({ x: 0, y: -12, radius: 23, startAngle: 205, sweepAngle: 45 }, { color: '#FFFFFF99', strokeWidth: 3 })
}

function drawFlames(painter: Painter, { state, timeMs, ambientMs }: LaunchFrame): void {
  const kick = computeDecay(timeMs - state.lastInputTimeMs, 520)
  const colors = FLAME_COLORS[state.stages[state.stageIndex].ignition === 'perfect' ? 1 : 0]
  STAGE_NOZZLES[state.stageIndex].forEach(({ x, y, width }, index) => {
    const length = width * (4.5 + 5 * kick + 0.5 * computeOscillation(ambientMs, 90, index / 3))
    painter.drawGlow(x, y + 30, width * (4 + 2 * kick), { color: colors[1], opacity: 0.75 })
    painter.drawGroup({ x, y: y - 2, scaleX: width, scaleY: length }, () => {
      painter.drawPath(FLAME_PATH, { color: createVerticalGradient(0, 1.1, colors) })
      painter.drawGroup({ scale: 0.58 }, () => painter.drawPath(FLAME_PATH, '#FFFBEB'))
    })
  })
}

/** Draws a stage in place or, once it has burnt out, tumbling away towards `side`. */
function drawStage(painter: Painter, { state, timeMs }: LaunchFrame, part: { stageIndex: number, side: number }, draw: () => void): void {
  const { stageIndex, side } = part
  const fall = state.stageIndex > stageIndex ? computeProgress(timeMs - state.stages[stageIndex].burnEndMs, 0, SEPARATION_DURATION_MS) : 0
  if (fall < 1)
    painter.drawGroup({ x: side * 190 * fall, y: 60 * fall + 520 * fall ** 2, rotation: side * 50 * fall }, draw)
}

/** The window in the tanks, which fills as the player pumps. */
function drawSightGlass(painter: Painter, fuel: number): void {
  const height = 112 * Math.min(1, fuel / FULL_TANK_FUEL)
  painter.drawRect({ x: -15, y: 54, width: 30, height: 120, cornerRadius: 15 }, '#0F172A')
  painter.drawClipped({ x: -11, y: 58, width: 22, height: 112, cornerRadius: 11 }, () => {
    painter.drawGradientRect({ x: -11, y: 170 - height, width: 22, height }, ['#D9F99D', FUEL_COLOR, '#16A34A'])
  })
  painter.drawLine({ x: -5, y: 68 }, { x: -5, y: 160 }, { color: '#FFFFFF55', strokeWidth: 3 })
}

export function drawRocket(painter: Painter, frame: LaunchFrame): void {
  const { state, ambientMs } = frame
  const flight = easeInOut(computeProgress(state.distance, 0, 30))
  // The camera pulls back to show the flames of the whole stack, and closes in as it sheds stages.
  const attachedFraction = 1 - computeProgress(state.timeMs, state.stages[1].burnEndMs, state.stages[2].burnEndMs)
  const rumble = state.phase === 'burn' || (state.phase === 'countdown' && state.fuel > 0) ? 1.3 * computeOscillation(ambientMs, 67) : 0
  const placement = { x: ROCKET_POSITION.x + rumble + 9 * flight * computeOscillation(ambientMs, 4300), y: ROCKET_POSITION.y - 22 * flight * attachedFraction, scale: 1 - 0.26 * flight * attachedFraction, rotation: 2.5 * flight * computeOscillation(ambientMs, 4300, 0.25) }
  painter.drawGroup(placement, () => {
    if (state.phase === 'burn')
      drawFlames(painter, frame)
    for (const side of [-1, 1])
      drawStage(painter, frame, { stageIndex: 0, side }, () => painter.drawGroup({ x: 57 * side, scaleX: side }, () => painter.drawCached('launch-booster', () => drawBooster(painter))))
    for (let stageIndex = STAGE_COUNT - 1; stageIndex > 0; stageIndex--) {
      drawStage(painter, frame, { stageIndex, side: stageIndex % 2 === 0 ? 0.4 : -0.4 }, () => {
        painter.drawCached(`launch-tank:${stageIndex}`, () => TANK_DRAWERS[stageIndex - 1](painter))
      })
    }
    painter.drawCached('launch-capsule', () => drawCapsule(painter))
    drawPilot(painter, frame)
    if (state.stageIndex === 0)
      drawSightGlass(painter, state.fuel * (1 - computeProgress(state.timeMs, state.stages[0].burnStartMs, state.stages[0].burnEndMs)))
  })
}

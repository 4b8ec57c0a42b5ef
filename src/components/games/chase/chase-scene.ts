import { computeHop, computeOscillation, easeOut } from '@/components/games/scene/animation'
import { computeShake, drawBanner, drawBurst, drawEffects, drawFlash, drawFloatingText, drawRing } from '@/components/games/scene/effects'
import { drawFox } from '@/components/games/scene/fox'
import { drawFoxHead } from '@/components/games/scene/fox-head'
import { drawMeter } from '@/components/games/scene/meter'
import { COURSE_LENGTH, STAGES } from '@/games/chase/chase-course'
import { MAX_LEAD } from '@/games/chase/chase-pursuer'
import { CHASE_LAYOUT, getFoxX, getPickupY } from '@/games/chase/chase-simulation'
import { computeProgress, interpolateNumber } from '@/games/math'

import { PICKUP_DRAWERS } from './chase-pickups'
import { drawRunner } from './chase-runner'
import { drawChaseBackground, drawChaseForeground } from './chase-scenery'
import { drawWolf } from './chase-wolf'

import type { EffectDrawers } from '@/components/games/scene/effects'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { ChaseState } from '@/games/chase/chase-simulation'

type Frame = SceneFrame<ChaseState>

const { foxX, groundY, leapLength } = CHASE_LAYOUT
/** Of the wolf's nose at the greatest lead, so that it never leaves the screen. */
const WOLF_MIN_X = 108
const DANGER_LEAD = 3.5
const COURSE_BAR = { x: 187, width: 290, bottomMargin: 52 }
const GOLD_COLORS = ['#FEF9C3', '#FDE047', '#FBBF24']

const EFFECT_DRAWERS: EffectDrawers = {
  leap: (painter, effect) => drawBurst(painter, effect, { colors: ['#FFE4E699', '#FFFFFF66'], count: 6, distance: 70, size: 8, durationMs: 450, direction: 198, spread: 36 }),
  coin(painter, effect) {
    drawRing(painter, effect, { color: '#FDE047', radius: 36, durationMs: 300 })
    drawBurst(painter, effect, { colors: GOLD_COLORS, count: 7, distance: 58, size: 8, durationMs: 480, shape: 'star' })
  },
  gem(painter, effect) {
    drawBurst(painter, effect, { colors: ['#ECFEFF', '#67E8F9'], count: 10, distance: 76, size: 10, durationMs: 560, shape: 'star' })
    drawFloatingText(painter, { ...effect, y: effect.y - 34 }, { color: '#A5F3FC' })
  },
  lantern(painter, effect) {
    drawFlash(painter, effect, { color: '#FBBF24', radius: 130, durationMs: 600 })
    drawBanner(painter, { ...effect, x: 195, y: 356, label: 'Lantern!', points: undefined }, { color: '#FDE68A', size: 34 })
  },
  lanternFlash(painter, effect) {
    drawFlash(painter, effect, { color: '#FDE68A', radius: 380, durationMs: 900 })
    drawRing(painter, effect, { color: '#FFFBEB', radius: 300, durationMs: 800 })
    drawBanner(painter, { ...effect, x: 195, y: 356, label: 'Close one!' }, { color: '#FDE68A', size: 40 })
  },
  warning: (painter, effect) => drawBanner(painter, effect, { color: '#FDA4AF', size: 60 }),
  surgeSurvived: (painter, effect) => drawBanner(painter, effect, { color: '#A7F3D0', size: 36 }),
  stage: drawBanner,
  finish(painter, effect) {
    drawBurst(painter, effect, { colors: GOLD_COLORS, count: 26, distance: 220, size: 13, durationMs: 1600, shape: 'star', fallDistance: 90 })
    drawBanner(painter, effect)
  },
  caught: (painter, effect) => drawBurst(painter, effect, { colors: ['#A78BFA', '#FDE047'], count: 14, distance: 130, size: 12, durationMs: 900, shape: 'star' }),
}

function getCourseX(state: ChaseState, position: number): number {
  return foxX + (position - state.cameraPosition) * leapLength
}

function drawPickups(painter: Painter, { state, viewport, ambientMs }: Frame): void {
  const firstIndex = Math.max(0, Math.floor(state.cameraPosition + (viewport.left - foxX) / leapLength) - 1)
  for (let index = firstIndex; getCourseX(state, index) < viewport.right; index++) {
    const pickup = state.pickups[index]
    if (pickup) {
      const y = getPickupY(pickup) + 4 * computeOscillation(ambientMs, 1400, index / 5)
      painter.drawGroup({ x: getCourseX(state, index + 0.5), y }, () => PICKUP_DRAWERS[pickup](painter, ambientMs, index / 7))
    }
  }
}

function drawFinishLine(painter: Painter, { state, viewport, ambientMs }: Frame): void {
  const x = getCourseX(state, COURSE_LENGTH)
  if (x > viewport.right + 120)
    return
  painter.drawGroup({ x, y: groundY - 10 }, () => {
    painter.drawGlow(0, -70, 190, { color: '#F59E0B', opacity: 0.6 })
    painter.drawCached('finish-gate', () => {
      painter.drawPath('M-80 0V-196M80 0V-196', { color: '#7C2D12', strokeWidth: 9 })
      for (let index = 0; index < 33; index++)
        painter.drawRect({ x: -77 + index % 11 * 14, y: -190 + Math.floor(index / 11) * 14, width: 14, height: 14 }, index % 2 === 0 ? '#FFFFFF' : '#1E1038')
    })
    for (const side of [-1, 1])
      painter.drawGroup({ x: 80 * side, y: -212, scale: 0.8 }, () => PICKUP_DRAWERS.lantern(painter, ambientMs, side / 4))
  })
}

function drawPursuer(painter: Painter, { state, timeMs, ambientMs }: Frame): void {
  const { pursuer } = state
  const retreat = state.hasEscaped ? 420 * easeOut(computeProgress(timeMs - state.timeMs, 0, 1400)) : 0
  const x = interpolateNumber(getFoxX(state) - 24, WOLF_MIN_X, state.smoothedLead / MAX_LEAD) - retreat
  const isAttacking = pursuer.phase === 'warning' || (state.isOver && !state.hasEscaped)
  const ferocity = isAttacking ? 1 : computeProgress(pursuer.speedFactor, 0.8, 1.3)
  drawWolf(painter, { x, y: groundY + 2, stridePhase: state.isOver ? 0 : timeMs / 520, ferocity, ambientMs })
}

function drawPlayer(painter: Painter, { state, timeMs, ambientMs }: Frame): void {
  const x = getFoxX(state)
  const leapProgress = state.position % 1
  const height = 4 * leapProgress * (1 - leapProgress) * (state.isHighLeap ? CHASE_LAYOUT.highLeapHeight : CHASE_LAYOUT.leapHeight)
  painter.drawOval({ x, y: groundY + 3, radiusX: 38 - height / 7, radiusY: 6 }, '#00000047')
  if (state.hasEscaped) {
    const hop = computeHop((timeMs - state.timeMs) % 620, 480)
    drawFox(painter, { x, y: groundY - 36 * hop.height, scale: 0.9, pose: 'cheer', stretch: hop.stretch, ambientMs })
  }
  else if (state.isOver) {
    drawFox(painter, { x: x + 22, y: groundY + 2, scale: 0.9, pose: 'hurt', rotation: 8 + 5 * computeOscillation(ambientMs, 900), ambientMs })
  }
  else {
    const isInDanger = state.smoothedLead < DANGER_LEAD || state.pursuer.phase === 'surging'
    drawRunner(painter, { x, y: groundY - height, leapProgress, expression: isInDanger ? 'worried' : 'grin', ambientMs })
  }
}

function drawCourseBar(painter: Painter, { state, viewport, ambientMs }: Frame): void {
  const { x, width } = COURSE_BAR
  const y = viewport.bottom - COURSE_BAR.bottomMargin
  const left = x - width / 2
  const fraction = state.position / COURSE_LENGTH
  drawMeter(painter, { x, y, width, fraction, color: '#FB923C' })
  painter.drawCached('course-markers', () => {
    for (let index = 1; index < STAGES.length; index++)
      painter.drawCircle(left + width * index / STAGES.length, y, 4, '#FFFFFF')
    painter.drawGroup({ x: left + width + 10, y }, () => {
      painter.drawPath('M0 8V-22', { color: '#FFFFFF', strokeWidth: 3 })
      painter.drawPath('M0-22H21V-6H0Z', '#FFFFFF')
      painter.drawPath('M7-22H14V-14H7ZM1-14H7V-7H1ZM14-14H20V-7H14Z', '#1E1038')
    })
  })
  painter.drawGroup({ x: left + width * fraction, y, scale: 0.46 }, () => drawFoxHead(painter, { expression: 'smile', ambientMs: 0 }))
  for (let index = 0; index < state.lanternCount; index++)
    painter.drawGroup({ x: 195 + 38 * (index - (state.lanternCount - 1) / 2), y: y - 34, scale: 0.66 }, () => PICKUP_DRAWERS.lantern(painter, ambientMs, index / 3))
}

export function drawChaseScene(painter: Painter, frame: Frame): void {
  const danger = frame.state.hasEscaped ? 0 : computeProgress(frame.state.smoothedLead, DANGER_LEAD + 1, 0.5)
  painter.drawGroup(computeShake(frame, { warning: 4, lanternFlash: 7, caught: 10 }), () => {
    drawChaseBackground(painter, frame)
    drawFinishLine(painter, frame)
    drawPickups(painter, frame)
    if (danger > 0)
      painter.drawGlow(frame.viewport.left, groundY - 110, 380, { color: '#E11D48', opacity: 0.8 * danger })
    drawPursuer(painter, frame)
    drawPlayer(painter, frame)
    drawChaseForeground(painter, frame)
    drawEffects(painter, frame, EFFECT_DRAWERS)
  })
  drawCourseBar(painter, frame)
}

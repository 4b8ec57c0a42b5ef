import { computeDecay, computeOscillation } from '@/components/games/scene/animation'
import { computeShake, drawBurst, drawEffects, drawFlash, drawFloatingText, drawRing, TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { clampNumber, interpolateNumber } from '@/games/math'
import { AIRCRAFT_X, CRATE_DURATION_MS, CRATE_OPEN_Y, DUEL_DURATION_MS, getAircraftY, getHealthPercent, isCrateFalling, MAX_HEALTH, SHOT_FLIGHT_MS, STREAK_PER_SHIELD } from '@/games/versus/aircraft-duel-simulation'
import { ARENA_CENTRE, getOpponentIndex, mirrorX, PLAYER_INDICES } from '@/games/versus/versus-match'

import { drawAircraft, OUTLINE_COLOR, SHIELD_COLOR } from './aircraft'
import { drawDuelScenery } from './aircraft-duel-scenery'
import { drawTimer, drawVerdict, PANEL_COLOR } from './versus-scoreboard'
import { SIDE_STYLES } from './versus-sides'

import type { DuelFrame } from './aircraft'
import type { EffectDrawers } from '@/components/games/scene/effects'
import type { Painter } from '@/components/games/scene/painter'
import type { Shot } from '@/games/versus/aircraft-duel-simulation'
import type { PlayerIndex } from '@/games/versus/versus-match'

const FIRE_COLORS = ['#FACC15', '#F97316', '#DC2626']
const MUZZLE_OFFSET = 70
/** Of the left player; it is mirrored for the right. */
const HEALTH_BAR = { outerX: 160, innerX: 282, y: 36 }
const BULLET_PATH = 'M0-9A9 9 0 0 1 0 9L-58 0Z'
const SHIELD_ICON_PATH = 'M0-9L8-6V0Q8 7 0 10Q-8 7-8 0V-6Z'

const EFFECT_DRAWERS: EffectDrawers = {
  hit: (painter, effect) => {
    drawFlash(painter, effect, { color: '#FDBA74', radius: 60, durationMs: 180 })
    drawBurst(painter, effect, { colors: FIRE_COLORS, count: 8, distance: 70, size: 4, durationMs: 340, shape: 'spark' })
  },
  block: (painter, effect) => drawBurst(painter, effect, { colors: [SHIELD_COLOR, '#FFFFFF'], count: 8, distance: 120, size: 8, durationMs: 380, shape: 'star' }),
  shield: (painter, effect) => {
    drawRing(painter, effect, { color: SHIELD_COLOR, radius: 130, durationMs: 500 })
    drawFloatingText(painter, { ...effect, y: effect.y - 30, label: 'Shield!' }, { color: SHIELD_COLOR, size: 32 })
  },
  explosion: (painter, effect) => {
    drawFlash(painter, effect, { color: '#FB923C', radius: 190, durationMs: 600 })
    drawRing(painter, effect, { color: '#F97316', radius: 150, durationMs: 550 })
    drawBurst(painter, effect, { colors: FIRE_COLORS, count: 22, distance: 130, size: 17, durationMs: 750, fallDistance: 30 })
  },
  crate: (painter, effect) => drawBurst(painter, effect, { colors: ['#D9A05B', '#8A5526'], count: 12, distance: 90, size: 9, durationMs: 700, shape: 'shard', fallDistance: 90 }),
}

/** Faces right. */
function drawRocketShell(painter: Painter, color: string): void {
  painter.drawPath('M-14-7L-26-16V16L-14 7Z', color)
  painter.drawRect({ x: -22, y: -8, width: 36, height: 16, cornerRadius: 3 }, OUTLINE_COLOR)
  painter.drawPath('M12-8Q26-6 32 0Q26 6 12 8Z', color)
}

function drawShot(painter: Painter, { kind, ownerIndex, fireTimeMs }: Shot, timeMs: number): void {
  const progress = (timeMs - fireTimeMs) / SHOT_FLIGHT_MS[kind]
  if (progress > 1)
    return
  const { color } = SIDE_STYLES[ownerIndex]
  const x = mirrorX(interpolateNumber(AIRCRAFT_X + MUZZLE_OFFSET, mirrorX(AIRCRAFT_X + MUZZLE_OFFSET / 2, 1), progress), ownerIndex)
  const y = interpolateNumber(getAircraftY(fireTimeMs, ownerIndex), getAircraftY(fireTimeMs + SHOT_FLIGHT_MS[kind], getOpponentIndex(ownerIndex)), progress)
  painter.drawGroup({ x, y, scaleX: ownerIndex === 0 ? 1 : -1 }, () => {
    if (kind === 'rocket') {
      painter.drawGlow(-40, 0, 56, { color: '#FB923C', isAdditive: false })
      painter.drawPath('M-24-7Q-50-9-84 0Q-50 9-24 7Z', '#F97316')
      painter.drawGroup({ scale: 1.3 }, () => drawRocketShell(painter, color))
      return
    }
    painter.drawPath(BULLET_PATH, { color: OUTLINE_COLOR, strokeWidth: 4 })
    painter.drawPath(BULLET_PATH, color)
    painter.drawPath('M0-4.5A4.5 4.5 0 0 1 0 4.5L-28 0Z', '#FFFFFF')
  })
}

/** It drifts towards the player who is jumping more. */
function drawCrate(painter: Painter, { state, ambientMs }: DuelFrame): void {
  const progress = (state.timeMs - state.crateTimesMs[0]) / CRATE_DURATION_MS
  const rightLead = clampNumber(state.aircraft[1].cratePullCount - state.aircraft[0].cratePullCount, -4, 4)
  const canopyColor = rightLead === 0 ? '#F43F5E' : SIDE_STYLES[rightLead < 0 ? 0 : 1].color
  painter.drawGroup({ x: ARENA_CENTRE.x + 12 * rightLead, y: interpolateNumber(60, CRATE_OPEN_Y, progress), rotation: 7 * computeOscillation(ambientMs, 1500) }, () => {
    painter.drawPath('M-42-52L-18-16M42-52L18-16M-14-52L-6-16M14-52L6-16', { color: '#FFFFFFCC', strokeWidth: 1.5 })
    painter.drawPath('M-44-50C-40-98 40-98 44-50Q29-60 15-50Q0-60-15-50Q-29-60-44-50Z', canopyColor)
    painter.drawPath('M-15-50Q-14-78 0-86Q14-78 15-50Q0-60-15-50Z', '#FFFFFF')
    painter.drawRect({ x: -23, y: -19, width: 46, height: 42, cornerRadius: 5 }, '#8A5526')
    painter.drawRect({ x: -18, y: -14, width: 36, height: 32, cornerRadius: 2 }, '#D9A05B')
    painter.drawGroup({ y: 2, rotation: -45, scale: 0.55 }, () => drawRocketShell(painter, '#E11D48'))
  })
  painter.drawText('Sprint for the rocket!', ARENA_CENTRE.x, 108, { size: 28, color: '#FDE047', outlineColor: TEXT_OUTLINE_COLOR })
}

function drawGauges(painter: Painter, { state, timeMs }: DuelFrame, playerIndex: PlayerIndex): void {
  const { health, streak, lastHitTimeMs, shield } = state.aircraft[playerIndex]
  const { outerX, innerX, y } = HEALTH_BAR
  const { color } = SIDE_STYLES[playerIndex]
  const drawBar = (barY: number, startX: number, fraction: number, style: { color: string, strokeWidth: number }): void => {
    const from = { x: mirrorX(startX, playerIndex), y: barY }
    painter.drawLine(from, { x: mirrorX(innerX, playerIndex), y: barY }, { ...style, color: '#FFFFFF26' })
    if (fraction > 0)
      painter.drawLine(from, { x: mirrorX(interpolateNumber(startX, innerX, fraction), playerIndex), y: barY }, style)
  }
  const isFlashing = shield === 0 && computeDecay(timeMs - lastHitTimeMs, 90) > 0
  painter.drawRect({ x: mirrorX(191, playerIndex) - 111, y: 14, width: 222, height: 64, cornerRadius: 20 }, PANEL_COLOR)
  painter.drawText(String(getHealthPercent(state.aircraft[playerIndex])), mirrorX(116, playerIndex), 46, { size: health === MAX_HEALTH ? 30 : 40, color: isFlashing ? '#FFFFFF' : color })
  drawBar(y, outerX, health / MAX_HEALTH, { color, strokeWidth: 20 })
  drawBar(y + 26, outerX + 18, streak.length % STREAK_PER_SHIELD / STREAK_PER_SHIELD, { color: SHIELD_COLOR, strokeWidth: 8 })
  painter.drawGroup({ x: mirrorX(outerX, playerIndex), y: y + 26 }, () => painter.drawPath(SHIELD_ICON_PATH, SHIELD_COLOR))
}

/** The scene without its scoreboard. */
export function drawDuelAction(painter: Painter, frame: DuelFrame): void {
  const { state } = frame
  painter.drawGroup(computeShake(frame, { explosion: 9 }), () => {
    drawDuelScenery(painter, frame)
    for (const playerIndex of PLAYER_INDICES)
      drawAircraft(painter, frame, playerIndex)
    if (state.phase === 'playing' && isCrateFalling(state))
      drawCrate(painter, frame)
    for (const shot of state.shots)
      drawShot(painter, shot, frame.timeMs)
    drawEffects(painter, frame, EFFECT_DRAWERS)
  })
}

export function drawAircraftDuelScene(painter: Painter, frame: DuelFrame): void {
  drawDuelAction(painter, frame)
  drawVerdict(painter, frame)
  for (const playerIndex of PLAYER_INDICES)
    drawGauges(painter, frame, playerIndex)
  drawTimer(painter, frame, DUEL_DURATION_MS)
}

import { computeDecay, computeOscillation } from '@/components/games/scene/animation'
import { computeShake, drawBanner, drawBurst, drawEffects, drawFlash, drawFloatingText, drawRing, TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { drawMeter } from '@/components/games/scene/meter'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { getEffectAgeMs } from '@/components/games/scene/scene'
import { drawGunner, drawTurret } from '@/components/games/scene/turret'
import { computeProgress, convertToDegrees } from '@/games/math'
import { isResting, REST_DURATION_MS } from '@/games/sky-defence/sky-defence-simulation'
import { INVADER_KINDS, SKY_LAYOUT } from '@/games/sky-defence/sky-defence-state'
import { INVADER_TYPES, WAVES } from '@/games/sky-defence/sky-invaders'
import { findTarget, MAX_SHOCK_WAVE_RADIUS, SHOCK_WAVE_STREAK } from '@/games/sky-defence/sky-weapons'

import { drawInvader, INVADER_COLORS } from './invader-art'
import { drawSkyBackground } from './sky-scenery'

import type { ActiveEffect, EffectDrawers } from '@/components/games/scene/effects'
import type { Gradient } from '@/components/games/scene/paint-style'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { Shot, SkyDefenceState } from '@/games/sky-defence/sky-defence-state'

type Frame = SceneFrame<SkyDefenceState>

const { turret, cityY } = SKY_LAYOUT
const ENERGY_COLOR = '#38BDF8'
const FIRE_COLORS = ['#FEF9C3', '#FDE68A', '#FB923C']
const FIREWORK_COLORS = ['#F9A8D4', '#FDE68A', '#7DD3FC', '#86EFAC']
const SHOT_GRADIENT = createVerticalGradient(-10, 54, ['#FFFFFF', '#FDE047', '#F9731600'], [0, 0.3, 1])
const TOWER_GRADIENT = createVerticalGradient(618, 700, ['#1E2A5E', '#090E2C'])
const SHOCK_WAVE_GRADIENT: Gradient = { type: 'radial', x: 0, y: 0, radius: 1, colors: ['#38BDF800', '#38BDF880', '#FFFFFF', '#38BDF800'], positions: [0.66, 0.94, 0.98, 1] }

function drawExplosion(painter: Painter, effect: ActiveEffect, scale = 1): void {
  const hullColor = INVADER_COLORS[INVADER_KINDS[effect.variant ?? 0]]
  drawFlash(painter, effect, { color: '#FB923C', radius: 84 * scale, durationMs: 460 * scale })
  drawBurst(painter, effect, { colors: FIRE_COLORS, count: 7, distance: 30 * scale, size: 15 * scale, durationMs: 340 * scale })
  drawFlash(painter, effect, { color: '#FEF9C3', radius: 52 * scale, durationMs: 380 * scale })
  drawRing(painter, effect, { color: '#FDE68A', radius: 56 * scale, durationMs: 380 * scale })
  drawBurst(painter, effect, { colors: [hullColor, hullColor, '#FDE68A'], count: 9, distance: 76 * scale, size: 6.5 * Math.sqrt(scale), durationMs: 720 * scale, shape: 'shard', fallDistance: 56 })
}

const EFFECT_DRAWERS: EffectDrawers = {
  shot: (painter, effect) => drawFlash(painter, effect, { color: '#FDE68A', radius: 48, durationMs: 150 }),
  hit: (painter, effect) => drawBurst(painter, effect, { colors: FIRE_COLORS, count: 7, distance: 52, size: 3.5, durationMs: 300, shape: 'spark', direction: 90, spread: 200 }),
  kill(painter, effect) {
    drawExplosion(painter, effect)
    drawFloatingText(painter, effect)
  },
  repelled: drawExplosion,
  bossKill(painter, effect) {
    drawExplosion(painter, effect, 3)
    drawFloatingText(painter, effect, { size: 44 })
  },
  firework(painter, effect) {
    const color = FIREWORK_COLORS[effect.id % FIREWORK_COLORS.length]
    drawFlash(painter, effect, { color, radius: 54, durationMs: 380 })
    drawBurst(painter, effect, { colors: [color, '#FFFFFF'], count: 18, distance: 74, size: 3.2, durationMs: 850, shape: 'spark', fallDistance: 22 })
  },
  cityHit(painter, effect) {
    drawFlash(painter, effect, { color: '#F43F5E', radius: 300, durationMs: 1100 })
    drawRing(painter, effect, { color: '#FECDD3', radius: 230, durationMs: 700 })
  },
  wave: drawBanner,
  bossWave: (painter, effect) => drawBanner(painter, { ...effect, y: 380 }, { color: '#FECDD3' }),
  waveCleared: (painter, effect) => drawBanner(painter, effect, { color: '#A7F3D0', size: 40 }),
  victory: drawBanner,
}

function drawShield(painter: Painter, { state, viewport, ambientMs }: Frame): void {
  const lowestY = Math.max(0, ...state.invaders.map(invader => invader.y))
  const isThreatened = lowestY > cityY - 110
  const color = isThreatened ? '#FB7185' : ENERGY_COLOR
  const opacity = isThreatened ? 0.75 + 0.25 * computeOscillation(ambientMs, 600) : 0.55
  const dome = { x: 195, y: cityY + 214, radiusX: viewport.width * 1.1, radiusY: 204 }
  painter.drawOval(dome, { color, opacity: 0.25 * opacity, strokeWidth: 12, isAdditive: true })
  painter.drawOval(dome, { color, opacity, strokeWidth: 2.5, isAdditive: true })
}

function drawReticle(painter: Painter, { state, ambientMs }: Frame): void {
  const target = findTarget(state)
  if (!target || target.kind === 'boss' || state.isOver)
    return
  const radius = INVADER_TYPES[target.kind].radius + 13
  for (let index = 0; index < 4; index++)
    painter.drawArc({ x: target.x, y: target.y - 2, radius, startAngle: 90 * index + 25 + ambientMs / 22 % 90, sweepAngle: 40 }, { color: '#FDE68ACC', strokeWidth: 2.5 })
}

function drawShot(painter: Painter, shot: Shot): void {
  painter.drawGlow(shot.x, shot.y, 32, { color: '#FB923C' })
  painter.drawGroup({ x: shot.x, y: shot.y, rotation: convertToDegrees(shot.angle) }, () => painter.drawPath('M-6-4A6 6 0 0 1 6-4L0 54Z', { color: SHOT_GRADIENT }))
}

function drawShockWave(painter: Painter, { state: { shockWave, isOver } }: Frame): void {
  if (!shockWave || isOver)
    return
  const opacity = computeProgress(shockWave.radius, MAX_SHOCK_WAVE_RADIUS, 0.7 * MAX_SHOCK_WAVE_RADIUS)
  painter.drawGroup({ ...turret, scale: shockWave.radius }, () => painter.drawCircle(0, 0, 1, { color: SHOCK_WAVE_GRADIENT, opacity, isAdditive: true }))
}

function drawTower(painter: Painter, frame: Frame): void {
  const { state } = frame
  const shotAgeMs = getEffectAgeMs(frame, 'shot')
  const charge = state.streak.length % SHOCK_WAVE_STREAK
  painter.drawGlow(195, 610, 130, { color: ENERGY_COLOR, opacity: 0.2 + 0.5 * charge / SHOCK_WAVE_STREAK })
  painter.drawCached('tower', () => {
    painter.drawPath('M92 622H298L272 780H118Z', { color: TOWER_GRADIENT })
    painter.drawRect({ x: 82, y: 615, width: 226, height: 11, cornerRadius: 5.5 }, '#33478F')
    painter.drawRect({ x: 86, y: 615, width: 218, height: 3, cornerRadius: 1.5 }, ENERGY_COLOR)
  })
  drawTurret(painter, { ...turret, angle: state.turretAngle, barrelLength: SKY_LAYOUT.barrelLength, recoil: computeDecay(shotAgeMs, 200), color: ENERGY_COLOR })
  drawGunner(painter, frame, { x: 130, y: 616, scale: 0.68, shotAgeMs, hasWon: state.hasWon })
  drawMeter(painter, { x: 195, y: 668, width: 150, fraction: charge / SHOCK_WAVE_STREAK, color: ENERGY_COLOR, label: `Shock wave ${charge}/${SHOCK_WAVE_STREAK}` })
}

function drawRestCountdown(painter: Painter, { state }: Frame): void {
  const remainingMs = state.restEndMs - state.timeMs
  const centre = { x: 195, y: 428, radius: 34 }
  painter.drawCircle(centre.x, centre.y, centre.radius, '#0B1140B3')
  painter.drawArc({ ...centre, startAngle: -90, sweepAngle: 360 * remainingMs / REST_DURATION_MS }, { color: '#A7F3D0', strokeWidth: 6 })
  painter.drawText(String(Math.ceil(remainingMs / 1000)), centre.x, centre.y, { size: 38, color: '#FFFFFF' })
  painter.drawText('Catch your breath', centre.x, centre.y + 60, { size: 24, color: '#FFFFFF', outlineColor: TEXT_OUTLINE_COLOR })
}

function drawInvaders(painter: Painter, { state, timeMs, ambientMs }: Frame): void {
  for (const invader of state.invaders) {
    drawInvader(painter, invader, timeMs, ambientMs)
    if (invader.kind === 'boss')
      drawMeter(painter, { x: invader.x, y: invader.y + 72, width: 130, fraction: invader.health / INVADER_TYPES.boss.health, color: '#86EFAC' })
  }
}

function getAlarm({ state, timeMs }: Frame): number {
  if (!WAVES[state.waveIndex].hasBoss)
    return 0
  return state.hasWon ? computeProgress(timeMs, state.timeMs + 1500, state.timeMs) : computeProgress(timeMs, state.restEndMs - 2500, state.restEndMs)
}

export function drawSkyDefenceScene(painter: Painter, frame: Frame): void {
  const { state } = frame
  painter.drawGroup(computeShake(frame, { shockWave: 4, cityHit: 11, bossKill: 12 }), () => {
    drawSkyBackground(painter, frame, getAlarm(frame))
    drawShield(painter, frame)
    drawShockWave(painter, frame)
    drawInvaders(painter, frame)
    drawReticle(painter, frame)
    if (!state.isOver)
      state.shots.forEach(shot => drawShot(painter, shot))
    drawTower(painter, frame)
    drawEffects(painter, frame, EFFECT_DRAWERS)
    if (isResting(state))
      drawRestCountdown(painter, frame)
  })
}

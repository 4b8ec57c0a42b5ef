import { computeDecay, computeOscillation } from '@/components/games/scene/animation'
import { computeShake, drawBanner, drawBurst, drawEffects, drawFlash, drawFloatingText, drawRing } from '@/components/games/scene/effects'
import { drawMeter } from '@/components/games/scene/meter'
import { getEffectAgeMs } from '@/components/games/scene/scene'
import { drawGunner, drawTurret } from '@/components/games/scene/turret'
import { BALL_RADIUS, BARREL_LENGTH } from '@/games/brick-breaker/brick-balls'
import { BARRIER_HEALTH, getActivePowerUp, getLauncherAngle, getNextPowerUp, JUMPS_PER_POWER_UP, POWER_UP_NAMES, SHOTS_PER_POWER_UP } from '@/games/brick-breaker/brick-breaker-simulation'
import { BRICK_LAYOUT, findLowestRowIndex, getCellAt, getCellCentre, getRowBottomY } from '@/games/brick-breaker/brick-wall'
import { computeDistance, computeProgress } from '@/games/math'

import { drawBrick, getRowColor } from './brick-art'
import { drawBrickBackground, drawFieldFrame } from './brick-scenery'

import type { EffectDrawers } from '@/components/games/scene/effects'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { Ball, BrickBreakerState } from '@/games/brick-breaker/brick-breaker-state'

type Frame = SceneFrame<BrickBreakerState>

const { launcher, barrierY, cellWidth, cellHeight } = BRICK_LAYOUT
const SHOT_COLORS = { plain: '#22D3EE', multiBall: '#F472B6', piercing: '#FBBF24' }
const FIRE_COLORS = ['#FEF9C3', '#FDBA74', '#F97316']
/** Rows above this line are hidden by the field's frame. */
const WALL_TOP_Y = -20
const TRAIL_LENGTH = 74
const AIM_DOT_COUNT = 6

const EFFECT_DRAWERS: EffectDrawers = {
  shot: (painter, effect) => drawFlash(painter, effect, { color: '#A5F3FC', radius: 44, durationMs: 160 }),
  crack: (painter, effect) => drawBurst(painter, effect, { colors: ['#FFFFFF', '#CBD5E1'], count: 6, distance: 42, size: 3, durationMs: 280, shape: 'spark' }),
  break(painter, effect) {
    const color = getRowColor(effect.variant ?? 0)
    drawFlash(painter, effect, { color, radius: 60, durationMs: 260 })
    drawBurst(painter, effect, { colors: [color, color, '#FFFFFF'], count: 7, distance: 52, size: 8, durationMs: 700, shape: 'shard', fallDistance: 110 })
    // Bricks break several times a second, so only every third one shows its points.
    if (effect.id % 3 === 0)
      drawFloatingText(painter, effect, { color: '#FFFFFF', size: 22 })
  },
  bomb(painter, effect) {
    drawFlash(painter, effect, { color: '#F97316', radius: 150, durationMs: 520 })
    drawRing(painter, effect, { color: '#FED7AA', radius: 104, durationMs: 480 })
    drawBurst(painter, effect, { colors: FIRE_COLORS, count: 14, distance: 120, size: 5, durationMs: 560, shape: 'spark' })
  },
  barrierHit(painter, effect) {
    drawFlash(painter, effect, { color: '#F43F5E', radius: 90, durationMs: 460 })
    drawBurst(painter, effect, { colors: ['#FECDD3', '#FB7185'], count: 10, distance: 80, size: 4, durationMs: 520, shape: 'spark', direction: -90, spread: 170 })
  },
  breach(painter, effect) {
    drawFlash(painter, effect, { color: '#F43F5E', radius: 240, durationMs: 1400 })
    drawBurst(painter, effect, { colors: FIRE_COLORS, count: 18, distance: 170, size: 10, durationMs: 1200, shape: 'shard', fallDistance: 80 })
  },
  powerUp(painter, effect) {
    drawRing(painter, { ...effect, y: launcher.y }, { color: '#FDE68A', radius: 150, durationMs: 520 })
    drawBanner(painter, { ...effect, y: barrierY - 34 }, { color: '#FDE68A', size: 32 })
  },
  level: drawBanner,
  wallCleared: drawBanner,
}

function drawWall(painter: Painter, { state: { wall }, ambientMs }: Frame): void {
  const topRowIndex = Math.min(wall.rows.length - 1, getCellAt(wall, { x: 0, y: WALL_TOP_Y }).rowIndex)
  for (let rowIndex = Math.max(0, findLowestRowIndex(wall)); rowIndex <= topRowIndex; rowIndex++) {
    wall.rows[rowIndex].forEach((brick, columnIndex) => {
      if (brick)
        painter.drawGroup(getCellCentre(wall, { rowIndex, columnIndex }), () => drawBrick(painter, brick, rowIndex, ambientMs))
    })
  }
}

function drawBarrier(painter: Painter, { state, ambientMs }: Frame): void {
  const lowestRowIndex = findLowestRowIndex(state.wall)
  const danger = lowestRowIndex === -1 ? 0 : computeProgress(getRowBottomY(state.wall, lowestRowIndex), barrierY - 4 * cellHeight, barrierY - cellHeight)
  if (danger > 0) {
    const rect = { x: BRICK_LAYOUT.left, y: barrierY - 120, width: BRICK_LAYOUT.right - BRICK_LAYOUT.left, height: 120 }
    painter.drawGradientRect(rect, ['#F43F5E00', '#F43F5E'], danger * (0.4 + 0.12 * computeOscillation(ambientMs, 800)))
  }
  state.barrierHealths.forEach((health, columnIndex) => {
    const from = { x: BRICK_LAYOUT.left + columnIndex * cellWidth + 8, y: barrierY + 5 }
    const to = { x: from.x + cellWidth - 16, y: from.y }
    const color = health === BARRIER_HEALTH ? '#67E8F9' : '#FB923C'
    painter.drawLine(from, to, { color: health > 0 ? color : '#F43F5E', opacity: 0.28, strokeWidth: health > 0 ? 15 : 2 })
    if (health > 0)
      painter.drawLine(from, to, { color, strokeWidth: 3.5 * health })
  })
}

function drawBall(painter: Painter, ball: Ball): void {
  const color = ball.isPiercing ? SHOT_COLORS.piercing : SHOT_COLORS.plain
  const trailSec = Math.min(TRAIL_LENGTH, computeDistance(ball, ball.lastBounce)) / Math.hypot(ball.velocityX, ball.velocityY)
  for (const fraction of [1, 0.66, 0.33]) {
    const tail = { x: ball.x - ball.velocityX * trailSec * fraction, y: ball.y - ball.velocityY * trailSec * fraction }
    painter.drawLine(tail, ball, { color, opacity: 0.3, strokeWidth: 2 * BALL_RADIUS * (1.25 - fraction), isAdditive: true })
  }
  painter.drawGlow(ball.x, ball.y, ball.isPiercing ? 46 : 32, { color })
  painter.drawCircle(ball.x, ball.y, BALL_RADIUS, '#FFFFFF')
}

function drawLauncher(painter: Painter, frame: Frame): void {
  const { state } = frame
  const angle = getLauncherAngle(state.timeMs)
  const color = SHOT_COLORS[getActivePowerUp(state) ?? 'plain']
  for (let index = 0; index < AIM_DOT_COUNT && !state.isOver; index++) {
    const distance = BARREL_LENGTH + 30 + 22 * index
    painter.drawCircle(launcher.x + Math.sin(angle) * distance, launcher.y - Math.cos(angle) * distance, 3.4 - 0.3 * index, { color: '#FFFFFF', opacity: 0.7 - 0.1 * index })
  }
  const shotAgeMs = getEffectAgeMs(frame, 'shot')
  drawGunner(painter, frame, { x: 104, y: 630, scale: 0.62, shotAgeMs, hasWon: state.hasClearedWall })
  drawTurret(painter, { ...launcher, angle, barrelLength: BARREL_LENGTH + 8, recoil: computeDecay(shotAgeMs, 200), color })
}

function drawPowerUpMeter(painter: Painter, { state }: Frame): void {
  const activePowerUp = getActivePowerUp(state)
  const powerUp = activePowerUp ?? getNextPowerUp(state.streak.length)
  const charge = state.streak.length % JUMPS_PER_POWER_UP
  drawMeter(painter, {
    x: launcher.x,
    y: 668,
    width: 170,
    color: SHOT_COLORS[powerUp],
    fraction: activePowerUp ? state.poweredShotCount / SHOTS_PER_POWER_UP : charge / JUMPS_PER_POWER_UP,
    label: `${POWER_UP_NAMES[powerUp]} ${activePowerUp ? `×${state.poweredShotCount}` : `${charge}/${JUMPS_PER_POWER_UP}`}`,
  })
}

export function drawBrickBreakerScene(painter: Painter, frame: Frame): void {
  painter.drawGroup(computeShake(frame, { bomb: 4, barrierHit: 5, breach: 11 }), () => {
    drawBrickBackground(painter, frame, frame.state.levelIndex)
    drawBarrier(painter, frame)
    drawWall(painter, frame)
    drawFieldFrame(painter, frame.viewport, frame.state.levelIndex)
    if (!frame.state.isOver)
      frame.state.balls.forEach(ball => drawBall(painter, ball))
    drawLauncher(painter, frame)
    drawPowerUpMeter(painter, frame)
    drawEffects(painter, frame, EFFECT_DRAWERS)
  })
}

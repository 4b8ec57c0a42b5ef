import { computeHop, computeOscillation, easeOut } from '@/components/games/scene/animation'
import { computeShake, drawBanner, drawBurst, drawEffects, drawFloatingText, drawRing, TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { drawFox } from '@/components/games/scene/fox'
import { drawSky } from '@/components/games/scene/scenery'
import { CLIMBING_ZONES, getZoneIndex, SUMMIT_LEDGE_INDEX } from '@/games/climbing/climbing-course'
import { getCourseY, isResting, STEADY_JUMPS_PER_LEAP, WAVE_WARNING_MS } from '@/games/climbing/climbing-simulation'
import { clampNumber, computeProgress, interpolateNumber } from '@/games/math'

import { drawLedges } from './climbing-ledges'
import { CAMERA_ANCHOR_Y, CENTRE_X, drawBackdrop, drawCliff, drawSnowfall, ZONE_PALETTES } from './climbing-scenery'
import { drawTide } from './climbing-tide'

import type { ClimbingFrame } from './climbing-scenery'
import type { EffectDrawers } from '@/components/games/scene/effects'
import type { FoxPose } from '@/components/games/scene/fox'
import type { Painter } from '@/components/games/scene/painter'
import type { Point } from '@/games/math'

const FOX_SCALE = 0.8
const MOVE_DURATION_MS = 290
const BANNER_POSITION = { x: CENTRE_X, y: 220 }
const PANEL_COLOR = '#0B1B33D9'
const LEAP_COLOR = '#FDE047'
/** Dims the ledges that scroll behind the score. */
const HUD_SHADE_COLORS = ['#07122BE6', '#07122BB3', '#07122B00']
const HUD_SHADE_HEIGHT = 230
const PROGRESS_TRACK = { x: 372, top: 200, bottom: 500 }

const COURSE_EFFECT_DRAWERS: EffectDrawers = {
  climb: (painter, effect) => drawBurst(painter, effect, { colors: ['#FFFFFFCC'], count: 6, distance: 42, size: 6, durationMs: 380, direction: -90, spread: 200 }),
  leap: (painter, effect) => {
    drawRing(painter, effect, { color: LEAP_COLOR, radius: 80, durationMs: 450 })
    drawBurst(painter, effect, { colors: [LEAP_COLOR, '#FFFFFF'], count: 12, distance: 170, size: 11, durationMs: 600, shape: 'star', direction: -90, spread: 80 })
  },
  gem: (painter, effect) => {
    drawBurst(painter, { ...effect, y: effect.y - 28 }, { colors: ['#F9A8D4', '#FFFFFF'], count: 10, distance: 70, size: 10, durationMs: 550, shape: 'star' })
    drawFloatingText(painter, { ...effect, y: effect.y - 70 }, { color: '#FBCFE8' })
  },
  slip: (painter, effect) => {
    drawBurst(painter, effect, { colors: ['#A5F3FC', '#FFFFFF'], count: 10, distance: 70, size: 6, durationMs: 500, shape: 'shard', fallDistance: 50 })
    drawFloatingText(painter, { ...effect, y: effect.y - 80, label: 'Slip!' }, { color: '#A5F3FC', size: 34 })
  },
  crumble: (painter, effect) => drawBurst(painter, effect, { colors: ['#F5B885', '#B8622F'], count: 12, distance: 60, size: 11, durationMs: 800, shape: 'shard', fallDistance: 190 }),
  summit: (painter, effect) => drawBurst(painter, effect, { colors: [LEAP_COLOR, '#F472B6', '#5EEAD4'], count: 40, distance: 330, size: 13, durationMs: 2200, shape: 'star', direction: -90, spread: 140, fallDistance: 120 }),
}

const SCREEN_EFFECT_DRAWERS: EffectDrawers = {
  summit: (painter, effect) => drawBanner(painter, { ...effect, ...BANNER_POSITION, label: 'Summit!' }, { size: 56 }),
  caught: (painter, effect) => {
    drawBurst(painter, { ...effect, y: CAMERA_ANCHOR_Y - 30 }, { colors: ['#BAE6FD', '#FFFFFF'], count: 24, distance: 190, size: 9, durationMs: 1000, direction: -90, spread: 120, fallDistance: 130 })
    drawBanner(painter, { ...effect, ...BANNER_POSITION, label: 'Splash!' }, { size: 56 })
  },
}

function getClimberPosition({ state }: ClimbingFrame, ageMs: number): Point {
  const progress = computeProgress(ageMs, 0, MOVE_DURATION_MS)
  return {
    x: interpolateNumber(state.ledges[state.previousLedgeIndex].x, state.ledges[state.ledgeIndex].x, progress),
    y: getCourseY(interpolateNumber(state.previousLedgeIndex, state.ledgeIndex, easeOut(progress))) - 20 * computeHop(ageMs, MOVE_DURATION_MS).height,
  }
}

function getClimberPose({ state }: ClimbingFrame, isAirborne: boolean): FoxPose {
  const ledgeCount = state.ledgeIndex - state.previousLedgeIndex
  if (state.outcome === 'summit')
    return 'cheer'
  if (!isAirborne)
    return 'idle'
  if (ledgeCount <= 0 && !isResting(state))
    return 'hurt'
  return ledgeCount > 1 ? 'reach' : 'jump'
}

function drawClimber(painter: Painter, frame: ClimbingFrame): void {
  const { state, timeMs, ambientMs } = frame
  const ageMs = timeMs - state.moveTimeMs
  const hop = computeHop(ageMs, MOVE_DURATION_MS)
  const position = getClimberPosition(frame, ageMs)
  const heading = Math.sign(state.ledges[state.ledgeIndex].x - state.ledges[state.previousLedgeIndex].x)
  const pose = getClimberPose(frame, ageMs < MOVE_DURATION_MS)
  if (pose === 'reach') {
    for (let index = 1; index <= 5; index++) {
      const { x, y } = getClimberPosition(frame, Math.max(0, ageMs - 28 * index))
      painter.drawGlow(x, y - 40, 56 - 6 * index, { color: LEAP_COLOR, opacity: 0.55 - 0.08 * index })
    }
  }
  drawFox(painter, { ...position, scale: FOX_SCALE, pose, stretch: hop.stretch, rotation: 14 * heading * hop.height, gazeX: Math.sign(CENTRE_X - position.x) * 0.6, ambientMs })
}

function drawSwimmer(painter: Painter, { state, ambientMs }: ClimbingFrame): void {
  painter.drawGroup({ x: state.ledges[state.ledgeIndex].x, y: -16 + 4 * computeOscillation(ambientMs, 1100), rotation: 7 * computeOscillation(ambientMs, 1500) }, () => {
    drawFox(painter, { x: 0, y: 18, scale: FOX_SCALE, pose: 'hurt', ambientMs })
    painter.drawRect({ x: -40, y: -12, width: 80, height: 22, cornerRadius: 11 }, '#EF4444')
    painter.drawPath('M-26-12H-12V10H-26ZM12-12H26V10H12Z', '#FFFFFF')
  })
}

function drawProgressTrack(painter: Painter, { state }: ClimbingFrame): void {
  const { x, top, bottom } = PROGRESS_TRACK
  const getY = (height: number): number => interpolateNumber(bottom, top, clampNumber(height / SUMMIT_LEDGE_INDEX, 0, 1))
  painter.drawCached('climbing-progress', () => {
    const zoneHeight = (bottom - top) / ZONE_PALETTES.length
    painter.drawLine({ x, y: top }, { x, y: bottom }, { color: PANEL_COLOR, strokeWidth: 16 })
    ZONE_PALETTES.forEach(({ coverShade }, index) => {
      painter.drawLine({ x, y: bottom - index * zoneHeight - 4 }, { x, y: bottom - (index + 1) * zoneHeight + 4 }, { color: coverShade, strokeWidth: 6 })
    })
    painter.drawPath(`M${x} ${top - 8}v-22l14 6l-14 6`, { color: '#FFFFFF', strokeWidth: 3 })
  })
  painter.drawCircle(x, getY(state.cameraHeight), 10, '#FFFFFF')
  painter.drawCircle(x, getY(state.cameraHeight), 7, '#F97316')
}

function drawSteadyMeter(painter: Painter, { state }: ClimbingFrame): void {
  painter.drawRect({ x: 60, y: 622, width: 270, height: 42, cornerRadius: 21 }, PANEL_COLOR)
  painter.drawText('Steady', 78, 643, { size: 21, color: '#FFFFFF', align: 'left' })
  for (let index = 0; index < STEADY_JUMPS_PER_LEAP - 1; index++)
    painter.drawCircle(172 + index * 26, 643, 10, index < state.steadyJumpCount ? LEAP_COLOR : '#FFFFFF30')
  const isLeapNext = state.steadyJumpCount === STEADY_JUMPS_PER_LEAP - 1
  painter.drawPath('M296 642L306 633L316 642M296 653L306 644L316 653', { color: isLeapNext ? LEAP_COLOR : '#FFFFFF66', strokeWidth: 4.5 })
}

function drawPrompt(painter: Painter, { state }: ClimbingFrame): void {
  const { x, y } = BANNER_POSITION
  if (isResting(state)) {
    const remainingSec = Math.ceil((state.restEndTimeMs - state.timeMs) / 1000)
    painter.drawRect({ x: 50, y: y - 44, width: 290, height: 104, cornerRadius: 22 }, PANEL_COLOR)
    painter.drawText(CLIMBING_ZONES[getZoneIndex(state.ledgeIndex)].name, x, y - 12, { size: 38, color: '#FFFFFF' })
    painter.drawText(`Rest · ${remainingSec}`, x, y + 30, { size: 32, color: LEAP_COLOR })
  }
  else if (state.timeMs >= state.nextWaveTimeMs - WAVE_WARNING_MS) {
    const text = state.timeMs < state.nextWaveTimeMs ? 'Wave coming!' : 'Climb!'
    painter.drawText(text, x, y, { size: 44, color: '#BAE6FD', outlineColor: TEXT_OUTLINE_COLOR })
  }
}

/** The scene without its meters and prompts. */
export function drawClimbingAction(painter: Painter, frame: ClimbingFrame): void {
  const { state } = frame
  const isCaught = state.outcome === 'caught'
  drawBackdrop(painter, frame)
  painter.drawGroup(computeShake(frame, { crumble: 6, caught: 10 }), () => {
    painter.drawGroup({ y: CAMERA_ANCHOR_Y - getCourseY(state.cameraHeight) }, () => {
      drawCliff(painter, frame)
      drawLedges(painter, frame)
      if (!isCaught)
        drawClimber(painter, frame)
      drawEffects(painter, frame, COURSE_EFFECT_DRAWERS)
    })
    drawTide(painter, frame, () => isCaught && drawSwimmer(painter, frame))
  })
  drawSnowfall(painter, frame)
}

export function drawClimbingScene(painter: Painter, frame: ClimbingFrame): void {
  drawClimbingAction(painter, frame)
  drawSky(painter, { ...frame.viewport, height: HUD_SHADE_HEIGHT }, HUD_SHADE_COLORS)
  drawProgressTrack(painter, frame)
  if (frame.state.outcome === null) {
    drawSteadyMeter(painter, frame)
    drawPrompt(painter, frame)
  }
  drawEffects(painter, frame, SCREEN_EFFECT_DRAWERS)
}

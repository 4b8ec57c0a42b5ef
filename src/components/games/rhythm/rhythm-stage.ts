import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { drawFox } from '@/components/games/scene/fox'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { drawSky, drawStars } from '@/components/games/scene/scenery'
import { clampNumber, computeModulo, computeProgress, interpolateNumber } from '@/games/math'
import { getMultiplier, getSectionKind, TARGET_POSITION } from '@/games/rhythm/rhythm-simulation'

import type { FoxPose } from '@/components/games/scene/fox'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { RhythmState } from '@/games/rhythm/rhythm-simulation'
import type { RhythmTrackId } from '@/games/rhythm/rhythm-tracks'

export type RhythmFrame = SceneFrame<RhythmState>

export interface RhythmPalette {
  sky: readonly string[]
  sun: readonly string[]
  floor: readonly string[]
  silhouette: string
  neon: string
  note: string
}

export const RHYTHM_PALETTES: Record<RhythmTrackId, RhythmPalette> = {
  sunrise: { sky: ['#2E1065', '#7E22CE', '#F43F5E', '#FDBA74'], sun: ['#FEF9C3', '#FDE047', '#FB7185'], floor: ['#9D174D', '#3B0A45', '#1A0530'], silhouette: '#4A0D4F', neon: '#FB923C', note: '#67E8F9' },
  neon: { sky: ['#12032B', '#4A044E', '#A21CAF', '#F472B6'], sun: ['#FDE68A', '#F472B6', '#A855F7'], floor: ['#701A75', '#2A0845', '#10031F'], silhouette: '#260740', neon: '#F472B6', note: '#67E8F9' },
  overdrive: { sky: ['#020617', '#172554', '#0E7490', '#5EEAD4'], sun: ['#F0FDFA', '#67E8F9', '#6366F1'], floor: ['#155E75', '#0C1B45', '#03071C'], silhouette: '#0A1A3D', neon: '#22D3EE', note: '#F9A8D4' },
}

export const HORIZON_Y = 300
const CENTRE_X = TARGET_POSITION.x
const SUN_RADIUS = 118
const STAGE_Y = 286
const BAND_SHELL_PATH = 'M-82 62V0A82 82 0 0 1 82 0V62Z'
const BUILDING_WIDTH = 30
const PALM_FRONDS_PATH = 'M0 0Q-22-22-48-4Q-22-10 0 0Q-34-4-44 26Q-24 4 0 0Q-8-30-30-34Q-10-20 0 0Q10-30 34-30Q14-18 0 0Q28-16 50 4Q24-6 0 0Q28 4 36 32Q20 10 0 0Z'

export function getBeatPosition({ state, timeMs }: RhythmFrame): number {
  return Math.min(timeMs, state.durationMs) / state.beatDurationMs
}

/** 1 on each beat, falling to 0 before the next. Zero under reduced motion. */
export function computeBeatPulse(frame: RhythmFrame): number {
  return frame.isReducedMotion ? 0 : (1 - computeModulo(getBeatPosition(frame), 1)) ** 3
}

function drawSun(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const pulse = computeBeatPulse(frame)
  // The sun sits lower on a short screen, where it would be behind the score.
  const sunY = interpolateNumber(250, 164, computeProgress(frame.viewport.top, 0, -150))
  painter.drawGlow(CENTRE_X, sunY, 230, { color: palette.neon, opacity: 0.45 + 0.12 * pulse })
  painter.drawGroup({ x: CENTRE_X, y: sunY, scale: 1 + 0.025 * pulse }, () => painter.drawCached(`rhythm-sun:${frame.state.trackId}`, () => {
    const color = createVerticalGradient(-SUN_RADIUS, SUN_RADIUS, palette.sun)
    const bands = [[-SUN_RADIUS, 112], [3, 17], [24, 14], [43, 12], [61, 10], [78, 8]]
    for (const [y, height] of bands)
      painter.drawClipped({ x: -SUN_RADIUS, y, width: 2 * SUN_RADIUS, height }, () => painter.drawCircle(0, 0, SUN_RADIUS, { color }))
  }))
}

/** More beams light up as the multiplier rises. */
function drawSearchlights(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const sweep = frame.isReducedMotion ? 0 : getBeatPosition(frame)
  for (let index = 0; index < getMultiplier(frame.state.combo); index++) {
    const color = createVerticalGradient(-520, 0, [`${palette.note}00`, index % 2 === 0 ? `${palette.note}70` : '#FFFFFF55'])
    for (const side of [-1, 1]) {
      const rotation = side * (4 + 7 * index + 20 * computeOscillation(sweep, 8, index * 0.23))
      painter.drawGroup({ x: CENTRE_X + side * (165 - 24 * index), y: HORIZON_Y, rotation }, () => {
        painter.drawPath('M-3 0L-40-520H40L3 0Z', { color, isAdditive: true })
      })
    }
  }
}

function drawPalms(painter: Painter, palette: RhythmPalette): void {
  painter.drawPath('M-300 301V270Q-120 220 0 258T150 301ZM240 301Q320 240 400 250T700 270V301Z', { color: palette.silhouette, opacity: 0.6 })
  for (const [x, scale, scaleX] of [[14, 1.05, 1], [52, 0.7, 1], [378, 1.15, -1], [342, 0.62, -1]]) {
    painter.drawGroup({ x, y: HORIZON_Y, scale, scaleX }, () => {
      painter.drawPath('M-5 0Q-4-70 16-124L20-123Q4-66 5 0Z', palette.silhouette)
      painter.drawGroup({ x: 18, y: -124 }, () => painter.drawPath(PALM_FRONDS_PATH, palette.silhouette))
    })
  }
}

function drawCity(painter: Painter, palette: RhythmPalette): void {
  for (let index = -6; index < 19; index++) {
    const x = index * BUILDING_WIDTH
    const height = 24 + Math.min(190, Math.abs(x + BUILDING_WIDTH / 2 - CENTRE_X)) * (0.25 + 0.45 * computeNoise(index, 1))
    painter.drawRect({ x, y: HORIZON_Y - height, width: BUILDING_WIDTH - 2, height }, palette.silhouette)
    for (let windowIndex = 0; windowIndex < height / 4 - 6; windowIndex++) {
      const rect = { x: x + 5 + windowIndex % 3 * 7, y: HORIZON_Y - height + 7 + Math.floor(windowIndex / 3) * 12, width: 4, height: 5 }
      if (computeNoise(index * 50 + windowIndex, 2) > 0.55)
        painter.drawRect(rect, { color: index % 2 === 0 ? palette.note : '#FDE68A', opacity: 0.75 })
    }
  }
}

function drawMountains(painter: Painter, palette: RhythmPalette): void {
  for (const scaleX of [-1, 1]) {
    painter.drawGroup({ x: CENTRE_X, y: HORIZON_Y, scaleX }, () => {
      const ridgePath = 'M30 0L92-62L116-44L166-132L214-70L262-110L420 0Z'
      painter.drawPath(ridgePath, palette.silhouette)
      painter.drawPath(`${ridgePath}M92-62L100 0L116-44L150-58L166-132L186-50L214-70M150-58L138 0L186-50L200 0`, { color: palette.neon, opacity: 0.65, strokeWidth: 1.4 })
    })
  }
}

const SKYLINE_DRAWERS = { sunrise: drawPalms, neon: drawCity, overdrive: drawMountains }

export function drawBackdrop(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const { viewport, state } = frame
  drawSky(painter, { ...viewport, height: HORIZON_Y - viewport.top }, palette.sky)
  drawStars(painter, frame, 200)
  drawSun(painter, frame, palette)
  drawSearchlights(painter, frame, palette)
  painter.drawCached(`rhythm-skyline:${state.trackId}`, () => SKYLINE_DRAWERS[state.trackId](painter, palette))
}

function drawSpeaker(painter: Painter, pulse: number, palette: RhythmPalette): void {
  const cabinet = { x: -20, y: -66, width: 40, height: 66, cornerRadius: 7 }
  painter.drawRect(cabinet, '#150A2B')
  painter.drawRect(cabinet, { color: palette.neon, strokeWidth: 2 })
  for (const [y, radius] of [[-21, 13], [-50, 7.5]]) {
    painter.drawCircle(0, y, radius * (1 + 0.18 * pulse), '#312E5C')
    painter.drawCircle(0, y, radius * (1 + 0.18 * pulse), { color: palette.note, strokeWidth: 1.6 })
    painter.drawCircle(0, y, radius * (0.35 + 0.2 * pulse), palette.note)
  }
}

/** The band shell behind the fox: a dark half disc ringed by level meters. */
function drawBandShell(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const pulse = computeBeatPulse(frame)
  const beatIndex = Math.floor(getBeatPosition(frame))
  painter.drawGroup({ x: CENTRE_X, y: STAGE_Y - 62 }, () => {
    for (let index = 0; index <= 20; index++) {
      const length = 5 + (8 + 22 * computeNoise(index + 21 * beatIndex, 4)) * pulse
      painter.drawGroup({ rotation: 9 * index - 90 }, () => painter.drawLine({ x: 0, y: -84 }, { x: 0, y: -88 - length }, { color: palette.silhouette, strokeWidth: 7 }))
    }
    painter.drawPath(BAND_SHELL_PATH, { color: createVerticalGradient(-82, 62, ['#150A2B', palette.silhouette]) })
    painter.drawGlow(0, 20, 84, { color: palette.note, opacity: 0.3 + 0.2 * pulse })
    painter.drawPath(BAND_SHELL_PATH, { color: palette.neon, strokeWidth: 3 })
  })
}

function getDancerPose({ state, timeMs }: RhythmFrame, isSkipping: boolean): FoxPose {
  if (getSectionKind(state, timeMs) === 'ending' && state.hitCount > 0)
    return 'cheer'
  return isSkipping ? 'jump' : 'idle'
}

/** The fox lands on each beat that asks for a jump, as a metronome that needs no sound. */
function drawDancer(painter: Painter, frame: RhythmFrame): void {
  const { state, ambientMs } = frame
  const beatPosition = getBeatPosition(frame)
  const nextBeatMs = Math.ceil(beatPosition) * state.beatDurationMs
  const isSkipping = getSectionKind(state, nextBeatMs + 1) === 'countIn' || state.notes.some(note => Math.abs(note.timeMs - nextBeatMs) < 1)
  const phase = computeModulo(beatPosition, 1)
  const height = isSkipping ? 4 * phase * (1 - phase) : 0
  painter.drawOval({ x: CENTRE_X, y: STAGE_Y, radiusX: 30 - 10 * height, radiusY: 4 }, '#00000066')
  drawFox(painter, {
    x: CENTRE_X,
    y: STAGE_Y - 26 * height,
    scale: 0.92,
    pose: getDancerPose(frame, isSkipping),
    stretch: 0.06 * height - 0.12 * computeBeatPulse(frame),
    ropePhase: isSkipping ? phase + 0.5 : undefined,
    ambientMs,
  })
}

/** The strip of lights on its front shows the progress through the track. */
export function drawStage(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const pulse = computeBeatPulse(frame)
  const platform = { x: CENTRE_X - 124, y: STAGE_Y - 2, width: 248, height: 22, cornerRadius: 8 }
  drawBandShell(painter, frame, palette)
  for (const side of [-1, 1])
    painter.drawGroup({ x: CENTRE_X + 100 * side, y: STAGE_Y - 2, scaleY: 1 + 0.05 * pulse }, () => drawSpeaker(painter, pulse, palette))
  painter.drawRect(platform, '#150A2B')
  painter.drawRect(platform, { color: palette.neon, strokeWidth: 2 })
  const lightCount = 20
  const litCount = clampNumber(frame.timeMs / frame.state.durationMs, 0, 1) * lightCount
  for (let index = 0; index < lightCount; index++)
    painter.drawRect({ x: CENTRE_X - 114 + index * 11.5, y: STAGE_Y + 5, width: 9, height: 8, cornerRadius: 2 }, index < litCount ? '#FDE047' : '#FFFFFF26')
  drawDancer(painter, frame)
}

import { computeDecay, computeNoise } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { OVERSCAN } from '@/components/games/scene/scenery'
import { computeModulo, computeProgress } from '@/games/math'
import { getSectionKind, TARGET_POSITION } from '@/games/rhythm/rhythm-simulation'

import { computeBeatPulse, getBeatPosition, HORIZON_Y } from './rhythm-stage'

import type { RhythmFrame, RhythmPalette } from './rhythm-stage'
import type { Painter } from '@/components/games/scene/painter'

const CENTRE_X = TARGET_POSITION.x
const VISIBLE_BEAT_COUNT = 4
const DEPTH_PER_BEAT = 0.55
/** At the target, where the perspective scale is 1. */
const ROAD_HALF_WIDTH = 124
const NOTE_RADIUS = { x: 74, y: 24 }
const NOTE_FADE_BEATS = 0.3
const NEAREST_BEAT = -0.6
const STAR_COLOR = '#FDE047'
const STAR_PATH = 'M0-1L.29-.4L.95-.31L.48 .15L.59 .81L0 .5L-.59 .81L-.48 .15L-.95-.31L-.29-.4Z'

const FAR_SCALE = 1 / (1 + DEPTH_PER_BEAT * VISIBLE_BEAT_COUNT)
const VANISHING_Y = (HORIZON_Y - FAR_SCALE * TARGET_POSITION.y) / (1 - FAR_SCALE)

/** Where a point on the road appears, `beatsAhead` before it reaches the target. */
function projectBeat(beatsAhead: number): { y: number, scale: number } {
  const scale = 1 / (1 + DEPTH_PER_BEAT * beatsAhead)
  return { y: VANISHING_Y + (TARGET_POSITION.y - VANISHING_Y) * scale, scale }
}

function drawRoad(painter: Painter, { viewport }: RhythmFrame, palette: RhythmPalette): void {
  const near = projectBeat(NEAREST_BEAT)
  const getEdge = (offsetX: number) => [{ x: CENTRE_X + offsetX * FAR_SCALE, y: HORIZON_Y }, { x: CENTRE_X + offsetX * near.scale, y: near.y }] as const
  painter.drawGradientRect({ x: viewport.left - OVERSCAN, y: HORIZON_Y, width: viewport.width + 2 * OVERSCAN, height: viewport.bottom + OVERSCAN - HORIZON_Y }, palette.floor)
  for (let index = -14; index <= 14; index++)
    painter.drawLine(...getEdge(index * ROAD_HALF_WIDTH * 0.75), { color: palette.neon, opacity: 0.3, strokeWidth: 1.2 })
  painter.drawLine({ x: viewport.left, y: HORIZON_Y }, { x: viewport.right, y: HORIZON_Y }, { color: palette.neon, strokeWidth: 2 })

  const [leftEdge, rightEdge] = [getEdge(-ROAD_HALF_WIDTH), getEdge(ROAD_HALF_WIDTH)]
  const corners = [...leftEdge, rightEdge[1], rightEdge[0]].map(({ x, y }) => `${x} ${y}`)
  painter.drawPath(`M${corners.join('L')}Z`, { color: createVerticalGradient(HORIZON_Y, near.y, [palette.silhouette, '#0B0318']) })
  for (const [from, to] of [leftEdge, rightEdge]) {
    painter.drawLine(from, to, { color: palette.neon, opacity: 0.18, strokeWidth: 18, isAdditive: true })
    painter.drawLine(from, to, { color: palette.neon, strokeWidth: 6 })
    painter.drawLine(from, to, { color: '#FFFFFF', opacity: 0.85, strokeWidth: 2 })
  }
}

/** The lines that cross the floor on each beat, each with a pair of level meters beside the road. */
function drawBeatLines(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const beatPosition = frame.isReducedMotion ? 0 : getBeatPosition(frame)
  const pulse = computeBeatPulse(frame)
  for (let index = 2 * VISIBLE_BEAT_COUNT; index >= 0; index--) {
    const beatsAhead = (index - computeModulo(2 * beatPosition, 1)) / 2
    const { y, scale } = projectBeat(beatsAhead)
    const opacity = computeProgress(beatsAhead, VISIBLE_BEAT_COUNT, VISIBLE_BEAT_COUNT - 1)
    painter.drawLine({ x: frame.viewport.left, y }, { x: frame.viewport.right, y }, { color: palette.neon, opacity: 0.28 * opacity, strokeWidth: 1.6 * scale })
    const height = scale * (12 + 44 * pulse * computeNoise(index + Math.floor(2 * beatPosition), 3))
    for (const side of [-1, 1]) {
      const x = CENTRE_X + side * (ROAD_HALF_WIDTH + 26) * scale
      painter.drawLine({ x, y }, { x, y: y - height }, { color: palette.note, opacity: 0.75 * opacity, strokeWidth: 9 * scale })
    }
  }
}

function drawNoteDisc(painter: Painter, color: string, isStar: boolean): void {
  const disc = { x: 0, y: -5, radiusX: NOTE_RADIUS.x, radiusY: NOTE_RADIUS.y }
  painter.drawGroup({ scaleY: 0.42 }, () => painter.drawGlow(0, 0, 135, { color, opacity: 0.7 }))
  painter.drawOval({ ...disc, y: 5 }, color)
  painter.drawOval({ ...disc, y: 5 }, '#1E103880')
  painter.drawOval(disc, { color: createVerticalGradient(-34, 14, ['#FFFFFF', color]) })
  painter.drawOval({ ...disc, radiusX: 50, radiusY: 14 }, { color: '#FFFFFF', opacity: 0.9, strokeWidth: 3 })
  if (isStar) {
    painter.drawGroup({ y: -34, scale: 30 }, () => {
      painter.drawPath(STAR_PATH, { color: '#B45309', strokeWidth: 0.26 })
      painter.drawPath(STAR_PATH, '#FEF08A')
    })
  }
}

function drawNote(painter: Painter, beatsAhead: number, color: string, isStar = false): void {
  const { y, scale } = projectBeat(Math.max(0, beatsAhead))
  const opacity = computeProgress(beatsAhead, -NOTE_FADE_BEATS, 0)
  painter.drawGroup({ x: CENTRE_X, y, scale, opacity }, () => painter.drawCached(`rhythm-note:${color}:${isStar}`, () => drawNoteDisc(painter, color, isStar)))
}

/** A note stops in the ring on its beat and fades, however it is judged: the judgement arrives later, with the detector's report. */
function drawNotes(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  const { state } = frame
  const beatPosition = getBeatPosition(frame)
  for (let beatIndex = Math.floor(beatPosition) + VISIBLE_BEAT_COUNT; beatIndex > beatPosition - NOTE_FADE_BEATS; beatIndex--) {
    const beatTimeMs = beatIndex * state.beatDurationMs
    const note = state.notes.find(({ timeMs }) => Math.abs(timeMs - beatTimeMs) < 1)
    if (note)
      drawNote(painter, beatIndex - beatPosition, note.isStar ? STAR_COLOR : palette.note, note.isStar)
    else if (getSectionKind(state, beatTimeMs + 1) === 'countIn')
      drawNote(painter, beatIndex - beatPosition, '#C4B5FD')
  }
}

function drawTarget(painter: Painter, frame: RhythmFrame): void {
  const pulse = computeBeatPulse(frame)
  const inputGlow = computeDecay(frame.timeMs - frame.state.lastInputTimeMs, 260)
  const ring = { x: 0, y: 0, radiusX: NOTE_RADIUS.x + 12, radiusY: NOTE_RADIUS.y + 7 }
  painter.drawGroup({ ...TARGET_POSITION, scale: 1 + 0.07 * pulse }, () => {
    painter.drawGroup({ scaleY: 0.38 }, () => painter.drawGlow(0, 0, 150, { color: STAR_COLOR, opacity: 0.3 + 0.25 * pulse + 0.45 * inputGlow }))
    painter.drawOval(ring, { color: STAR_COLOR, opacity: 0.35, strokeWidth: 13, isAdditive: true })
    painter.drawOval(ring, { color: '#FFFFFF', strokeWidth: 5 })
  })
}

export function drawHighway(painter: Painter, frame: RhythmFrame, palette: RhythmPalette): void {
  painter.drawCached(`rhythm-road:${frame.state.trackId}`, () => drawRoad(painter, frame, palette))
  drawBeatLines(painter, frame, palette)
  drawTarget(painter, frame)
  drawNotes(painter, frame, palette)
}

import { computeDecay, easeOut } from '@/components/games/scene/animation'
import { drawBurst, drawEffects, drawFloatingText, TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { getEffectAgeMs } from '@/components/games/scene/scene'
import { COMBO_PER_MULTIPLIER, getMultiplier, getSectionKind, MAX_MULTIPLIER, TARGET_POSITION } from '@/games/rhythm/rhythm-simulation'
import { BEATS_PER_BAR } from '@/games/rhythm/rhythm-tracks'

import { drawHighway } from './rhythm-highway'
import { drawBackdrop, drawStage, getBeatPosition, RHYTHM_PALETTES } from './rhythm-stage'

import type { RhythmFrame } from './rhythm-stage'
import type { ActiveEffect, EffectDrawers } from '@/components/games/scene/effects'
import type { Painter } from '@/components/games/scene/painter'
import type { Judgement } from '@/games/rhythm/rhythm-simulation'
import type { SectionKind } from '@/games/rhythm/rhythm-tracks'

const CAPTION_Y = 628
const BADGE_Y = 372
const BADGE_RADIUS = 37
const JUDGEMENT_DURATION_MS = 700
const MULTIPLIER_COLORS = ['#E9D5FF', '#67E8F9', '#86EFAC', '#FDE047']

const JUDGEMENT_STYLES: Record<Judgement, { text: string, color: string }> = {
  perfect: { text: 'Perfect!', color: '#FDE047' },
  great: { text: 'Great', color: '#86EFAC' },
  good: { text: 'Good', color: '#7DD3FC' },
  miss: { text: 'Miss', color: '#FDA4AF' },
  offBeat: { text: 'Off beat', color: '#FDA4AF' },
}

const SECTION_CAPTIONS: Partial<Record<SectionKind, string>> = {
  listen: 'Feel the beat',
  countIn: 'Jump with the fox',
  rest: 'Catch your breath',
  ending: 'That’s a wrap!',
}

function drawHit(painter: Painter, effect: ActiveEffect, color: string, particleCount: number): void {
  const decay = computeDecay(effect.ageMs, 380)
  if (decay === 0 || effect.isReducedMotion)
    return
  const spread = 1 + 0.7 * easeOut(1 - decay)
  painter.drawGroup({ x: effect.x, y: effect.y }, () => {
    painter.drawOval({ x: 0, y: 0, radiusX: 86 * spread, radiusY: 31 * spread }, { color, opacity: decay, strokeWidth: 7 * decay })
    painter.drawPath('M-86 0A86 31 0 0 0 86 0L100-170H-100Z', { color: createVerticalGradient(-170, 30, [`${color}00`, `${color}99`]), opacity: decay, isAdditive: true })
  })
  drawBurst(painter, effect, { colors: [color, '#FFFFFF'], count: particleCount, distance: 170, size: 12, durationMs: 380, shape: 'star', direction: -90, spread: 200 })
}

const EFFECT_DRAWERS: EffectDrawers = {
  calibration: (painter, effect) => drawHit(painter, effect, '#C4B5FD', 5),
  perfect: (painter, effect) => drawHit(painter, effect, JUDGEMENT_STYLES.perfect.color, 12),
  great: (painter, effect) => drawHit(painter, effect, JUDGEMENT_STYLES.great.color, 7),
  good: (painter, effect) => drawHit(painter, effect, JUDGEMENT_STYLES.good.color, 3),
  star: (painter, effect) => {
    drawHit(painter, effect, '#FDE047', 22)
    drawFloatingText(painter, { ...effect, y: effect.y - 30 }, { size: 38 })
  },
  multiplier: (painter, effect) => {
    drawBurst(painter, { ...effect, x: 338, y: BADGE_Y }, { colors: MULTIPLIER_COLORS, count: 18, distance: 100, size: 7, durationMs: 800, shape: 'shard', fallDistance: 50 })
  },
}

function drawComboBadges(painter: Painter, frame: RhythmFrame): void {
  const { combo, lastJudgement } = frame.state
  const multiplier = getMultiplier(combo)
  const color = MULTIPLIER_COLORS[multiplier - 1]
  const charge = multiplier === MAX_MULTIPLIER ? 1 : combo % COMBO_PER_MULTIPLIER / COMBO_PER_MULTIPLIER
  const getScale = (ageMs: number): number => frame.isReducedMotion ? 1 : 1 + 0.2 * computeDecay(ageMs, 200)

  painter.drawGroup({ x: 52, y: BADGE_Y, scale: getScale(combo > 0 && lastJudgement ? frame.timeMs - lastJudgement.timeMs : Infinity) }, () => {
    painter.drawCircle(0, 0, BADGE_RADIUS + 3, '#150A2BE6')
    painter.drawCircle(0, 0, BADGE_RADIUS, { color: '#FFFFFF33', strokeWidth: 2 })
    painter.drawText(String(combo), 0, -7, { size: combo < 100 ? 36 : 30, color: '#FFFFFF' })
    painter.drawText('COMBO', 0, 19, { size: 12, color: '#E9D5FF' })
  })
  painter.drawGroup({ x: 338, y: BADGE_Y, scale: getScale(getEffectAgeMs(frame, 'multiplier')) }, () => {
    painter.drawCircle(0, 0, BADGE_RADIUS + 3, '#150A2BE6')
    painter.drawCircle(0, 0, BADGE_RADIUS - 2, { color: '#FFFFFF26', strokeWidth: 6 })
    painter.drawArc({ x: 0, y: 0, radius: BADGE_RADIUS - 2, startAngle: -90, sweepAngle: 360 * charge }, { color, strokeWidth: 6 })
    painter.drawText(`×${multiplier}`, 0, 0, { size: 34, color })
  })
}

/** In the bar before the notes start or resume, the caption counts its beats down. */
function getSectionCaption(frame: RhythmFrame): string | undefined {
  const { state, timeMs } = frame
  const sectionKind = getSectionKind(state, timeMs)
  const isLeadIn = ['countIn', 'rest'].includes(sectionKind) && getSectionKind(state, timeMs + BEATS_PER_BAR * state.beatDurationMs) === 'verse'
  return isLeadIn ? `Ready… ${BEATS_PER_BAR - Math.floor(getBeatPosition(frame)) % BEATS_PER_BAR}` : SECTION_CAPTIONS[sectionKind]
}

function drawCaption(painter: Painter, frame: RhythmFrame): void {
  const { lastJudgement } = frame.state
  const ageMs = frame.timeMs - (lastJudgement?.timeMs ?? -Infinity)
  if (!lastJudgement || ageMs > JUDGEMENT_DURATION_MS) {
    painter.drawText(getSectionCaption(frame) ?? '', TARGET_POSITION.x, CAPTION_Y, { size: 31, color: '#FFFFFF', outlineColor: TEXT_OUTLINE_COLOR })
    return
  }
  const { text, color } = JUDGEMENT_STYLES[lastJudgement.judgement]
  const timingHint = lastJudgement.errorMs < 0 ? 'Early' : 'Late'
  const size = 48 * (frame.isReducedMotion ? 1 : 1 + 0.22 * computeDecay(ageMs, 140))
  painter.drawText(lastJudgement.judgement === 'good' ? timingHint : text, TARGET_POSITION.x, CAPTION_Y, { size, color, outlineColor: TEXT_OUTLINE_COLOR })
}

/** The scene without its badges and captions. */
export function drawRhythmAction(painter: Painter, frame: RhythmFrame): void {
  const palette = RHYTHM_PALETTES[frame.state.trackId]
  drawBackdrop(painter, frame, palette)
  drawHighway(painter, frame, palette)
  drawStage(painter, frame, palette)
}

export function drawRhythmScene(painter: Painter, frame: RhythmFrame): void {
  drawRhythmAction(painter, frame)
  drawComboBadges(painter, frame)
  drawEffects(painter, frame, EFFECT_DRAWERS)
  drawCaption(painter, frame)
}

import { computeDecay, easeOutBack } from '@/components/games/scene/animation'
import { TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { drawSky } from '@/components/games/scene/scenery'
import { computeProgress } from '@/games/math'
import { ARENA_CENTRE, TIE_BREAK_DURATION_MS, VERSUS_SIDES } from '@/games/versus/versus-match'

import { SIDE_STYLES } from './versus-sides'

import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { VersusState } from '@/games/versus/versus-match'

export const PANEL_COLOR = '#160F33E0'
const TIMER = { y: 46, radius: 33 }
const URGENT_REMAINING_MS = 10_000
const SCRIM_COLORS = ['#160F33', '#160F33']

/** Counts down regular play of `durationMs`, then the tie-break. */
export function drawTimer(painter: Painter, { state, isReducedMotion }: SceneFrame<VersusState>, durationMs: number): void {
  if (state.phase === 'decided')
    return
  const totalMs = state.phase === 'playing' ? durationMs : TIE_BREAK_DURATION_MS
  const remainingMs = Math.max(0, totalMs - (state.timeMs - state.phaseStartMs))
  const isUrgent = remainingMs <= URGENT_REMAINING_MS
  const color = isUrgent ? '#FDE047' : '#FFFFFF'
  const scale = isUrgent && !isReducedMotion ? 1 + 0.15 * computeDecay(1000 - remainingMs % 1000, 250) : 1
  painter.drawGroup({ x: ARENA_CENTRE.x, y: TIMER.y, scale }, () => {
    painter.drawCircle(0, 0, TIMER.radius + 5, PANEL_COLOR)
    painter.drawArc({ x: 0, y: 0, radius: TIMER.radius, startAngle: -90, sweepAngle: 360 * remainingMs / totalMs }, { color, strokeWidth: 4.5 })
    painter.drawText(String(Math.ceil(remainingMs / 1000)), 0, 0, { size: 34, color })
  })
}

/** The tie-break's instruction, or the winner. */
export function drawVerdict(painter: Painter, { state, viewport, timeMs, isReducedMotion }: SceneFrame<VersusState>): void {
  if (state.phase === 'playing')
    return
  const scale = isReducedMotion ? 1 : easeOutBack(computeProgress(timeMs - state.phaseStartMs, 0, 320))
  if (state.phase === 'tieBreak') {
    drawSky(painter, viewport, SCRIM_COLORS, 0.55)
    painter.drawGroup({ ...ARENA_CENTRE, scale }, () => {
      painter.drawText('It’s a tie!', 0, -34, { size: 44, color: '#FFFFFF', outlineColor: TEXT_OUTLINE_COLOR })
      painter.drawText('Next jump wins', 0, 28, { size: 66, color: '#FDE047', outlineColor: TEXT_OUTLINE_COLOR })
    })
    return
  }
  const side = state.winner && SIDE_STYLES[VERSUS_SIDES.indexOf(state.winner)]
  painter.drawText(side ? `${side.name} wins!` : 'A draw', ARENA_CENTRE.x, 126, { size: 66 * scale, color: side?.color ?? '#FFFFFF', outlineColor: TEXT_OUTLINE_COLOR })
}

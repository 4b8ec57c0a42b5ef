import { computeDecay, computeHop, computeOscillation, easeOutBack } from '@/components/games/scene/animation'
import { drawBanner, drawBurst, drawEffects, drawFlash, drawFloatingText, drawRing, TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { drawFox } from '@/components/games/scene/fox'
import { computeProgress, interpolateNumber } from '@/games/math'
import { FRENZY_START_MS, getCurrentBalloon, GOLDEN_LIFETIME_MS, NOZZLE_POSITION, PARTY_DURATION_MS } from '@/games/versus/balloon-party-simulation'
import { ARENA_CENTRE, mirrorX, PLAYER_INDICES, VERSUS_SIDES } from '@/games/versus/versus-match'

import { BALLOON_COLORS, drawBalloon, GOLDEN_COLOR } from './balloon'
import { drawPartyScenery } from './balloon-party-scenery'
import { drawTimer, drawVerdict, PANEL_COLOR } from './versus-scoreboard'
import { SIDE_STYLES } from './versus-sides'

import type { ActiveEffect, EffectDrawers } from '@/components/games/scene/effects'
import type { FoxPose } from '@/components/games/scene/fox'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { BalloonPartyState } from '@/games/versus/balloon-party-simulation'
import type { PlayerIndex } from '@/games/versus/versus-match'

type PartyFrame = SceneFrame<BalloonPartyState>

/** The left player's bellows. */
const BELLOWS = { x: 138, y: 346 }
const HOSE_PATH = `M${BELLOWS.x + 30} ${BELLOWS.y - 6}Q214 372 240 356T${NOZZLE_POSITION.x} 320`
const HOP_DURATION_MS = 300
const INFLATION_DURATION_MS = 220
const BALLOON_SCALE_RANGE = [0.32, 1.62] as const
const CONFETTI_COLORS = ['#FDE047', '#F9A8D4', '#67E8F9', '#FFFFFF']

function drawPop(painter: Painter, effect: ActiveEffect, color: string): void {
  drawFlash(painter, effect, { color, radius: 150, durationMs: 260 })
  drawRing(painter, effect, { color: '#FFFFFF', radius: 115, durationMs: 360 })
  drawBurst(painter, effect, { colors: [color], count: 9, distance: 120, size: 17, durationMs: 520, shape: 'shard', fallDistance: 40 })
  drawBurst(painter, { ...effect, id: effect.id + 1 }, { colors: CONFETTI_COLORS, count: 24, distance: 150, size: 6, durationMs: 1300, shape: 'shard', fallDistance: 130 })
  drawFloatingText(painter, effect, { size: 42 })
}

const EFFECT_DRAWERS: EffectDrawers = {
  pop: (painter, effect) => drawPop(painter, effect, BALLOON_COLORS[effect.variant ?? 0]),
  goldenPop: (painter, effect) => drawPop(painter, effect, GOLDEN_COLOR),
  escape: (painter, effect) => {
    const progress = computeProgress(effect.ageMs, 0, 1100)
    const placement = { x: effect.x + 50 * computeOscillation(effect.ageMs, 480), y: NOZZLE_POSITION.y - 420 * progress, rotation: 35 * computeOscillation(effect.ageMs, 480, 0.25), scale: 1.1 * (1 - progress) }
    painter.drawGroup(placement, () => drawBalloon(painter, GOLDEN_COLOR))
  },
  frenzy: (painter, effect) => drawBanner(painter, { ...effect, x: ARENA_CENTRE.x, y: 128, label: 'Double points!' }, { color: '#FDE047', size: 52 }),
}

function getFoxPose({ winner }: BalloonPartyState, playerIndex: PlayerIndex, isAirborne: boolean): FoxPose {
  if (winner)
    return winner === VERSUS_SIDES[playerIndex] ? 'cheer' : 'hurt'
  return isAirborne ? 'jump' : 'idle'
}

/** Drawn for the left half; the caller mirrors it for the right. */
function drawPumpStation(painter: Painter, { state, timeMs, ambientMs }: PartyFrame, playerIndex: PlayerIndex): void {
  const { color, light, dark } = SIDE_STYLES[playerIndex]
  const ageMs = timeMs - state.players[playerIndex].lastPumpTimeMs
  const hop = computeHop(ageMs, HOP_DURATION_MS)
  const bellowsHeight = 20 + 14 * hop.height
  painter.drawGroup({ x: 180, y: BELLOWS.y + 2, scaleY: 0.22 }, () => painter.drawGlow(0, 0, 190, { color, opacity: 0.7 }))
  painter.drawPath(HOSE_PATH, { color: dark, strokeWidth: 10 })
  painter.drawPath(HOSE_PATH, { color: light, opacity: 0.25 + 0.75 * computeDecay(ageMs, 300), strokeWidth: 4 })
  painter.drawRect({ x: NOZZLE_POSITION.x - 5, y: NOZZLE_POSITION.y, width: 10, height: 22 }, '#E2E8F0')
  painter.drawRect({ x: NOZZLE_POSITION.x - 17, y: NOZZLE_POSITION.y + 16, width: 34, height: 46, cornerRadius: 12 }, color)
  painter.drawCircle(NOZZLE_POSITION.x, NOZZLE_POSITION.y + 36, 10, '#FFFFFF')
  painter.drawGroup({ x: NOZZLE_POSITION.x, y: NOZZLE_POSITION.y + 36, rotation: -60 + 130 * computeDecay(ageMs, 400) }, () => painter.drawPath('M0 0V-7', { color: dark, strokeWidth: 2.5 }))
  for (let index = 0; index < 3; index++)
    painter.drawRect({ x: BELLOWS.x - 36, y: BELLOWS.y - bellowsHeight * (index + 1) / 3, width: 72, height: bellowsHeight / 3 + 1, cornerRadius: 6 }, index === 1 ? dark : color)
  for (const y of [BELLOWS.y, BELLOWS.y - bellowsHeight - 6])
    painter.drawRect({ x: BELLOWS.x - 44, y, width: 88, height: 8, cornerRadius: 4 }, light)

  const footY = BELLOWS.y - bellowsHeight - 5 - 40 * hop.height
  drawFox(painter, { x: BELLOWS.x, y: footY, pose: getFoxPose(state, playerIndex, hop.height > 0), stretch: hop.stretch, gazeX: 0.8, ambientMs })
  painter.drawGroup({ x: BELLOWS.x, y: footY - 95 * (1 + hop.stretch) }, () => {
    painter.drawPath('M-14 0Q0 5 14 0L0-36Z', color)
    painter.drawPath('M-10-9L7-16M-5-21L3-25', { color: '#FFFFFF', strokeWidth: 3 })
    painter.drawCircle(0, -37, 5, light)
  })
}

function drawCurrentBalloon(painter: Painter, { state, timeMs, ambientMs }: PartyFrame, playerIndex: PlayerIndex): void {
  const { air, lastPumpTimeMs, firstPumpTimeMs } = state.players[playerIndex]
  const balloon = getCurrentBalloon(state, playerIndex)
  const shownAir = air - 1 + easeOutBack(computeProgress(timeMs - lastPumpTimeMs, 0, INFLATION_DURATION_MS))
  const fullness = Math.max(0, shownAir) / (balloon.pumpCount - 1)
  const scale = interpolateNumber(BALLOON_SCALE_RANGE[0], BALLOON_SCALE_RANGE[1] * (0.6 + 0.05 * balloon.pumpCount), fullness)
  const rotation = 3 * computeOscillation(ambientMs, 1900, playerIndex / 2) + (fullness > 0.9 ? 1.5 * computeOscillation(ambientMs, 90) : 0)
  const x = mirrorX(NOZZLE_POSITION.x, playerIndex)
  painter.drawGroup({ x, y: NOZZLE_POSITION.y, scale, rotation }, () => {
    if (balloon.isGolden)
      painter.drawGlow(0, -62, 120, { color: GOLDEN_COLOR, opacity: 0.7 })
    drawBalloon(painter, balloon.isGolden ? GOLDEN_COLOR : BALLOON_COLORS[balloon.colorIndex])
    if (balloon.isGolden && firstPumpTimeMs !== null) {
      const sweepAngle = 360 * (1 - (state.timeMs - firstPumpTimeMs) / GOLDEN_LIFETIME_MS)
      painter.drawCircle(0, -64, 25, '#FFFBEB')
      painter.drawArc({ x: 0, y: -64, radius: 25, startAngle: -90, sweepAngle }, { color: '#E11D48', strokeWidth: 6 })
      painter.drawText(String(Math.ceil(balloon.pumpCount - air)), 0, -64, { size: 30, color: '#78350F' })
    }
  })
  if (balloon.isGolden)
    painter.drawText('Quick!', mirrorX(BELLOWS.x, playerIndex), 128, { size: 32, color: '#FDE047', outlineColor: TEXT_OUTLINE_COLOR })
}

function drawScore(painter: Painter, { state }: PartyFrame, playerIndex: PlayerIndex): void {
  const x = mirrorX(206, playerIndex)
  const { color } = SIDE_STYLES[playerIndex]
  const panel = { x: x - 88, y: 12, width: 176, height: 68, cornerRadius: 22 }
  painter.drawRect(panel, PANEL_COLOR)
  painter.drawRect(panel, { color: state.timeMs >= FRENZY_START_MS ? '#FDE047' : color, strokeWidth: 3 })
  painter.drawText(String(state.scores[playerIndex]), x, 46, { size: 56, color })
}

/** The scene without its scoreboard. */
export function drawPartyAction(painter: Painter, frame: PartyFrame): void {
  drawPartyScenery(painter, frame)
  for (const playerIndex of PLAYER_INDICES) {
    painter.drawGroup({ x: mirrorX(0, playerIndex), scaleX: playerIndex === 0 ? 1 : -1 }, () => drawPumpStation(painter, frame, playerIndex))
    if (frame.state.phase === 'playing')
      drawCurrentBalloon(painter, frame, playerIndex)
  }
  drawEffects(painter, frame, EFFECT_DRAWERS)
}

export function drawBalloonPartyScene(painter: Painter, frame: PartyFrame): void {
  drawPartyAction(painter, frame)
  drawVerdict(painter, frame)
  for (const playerIndex of PLAYER_INDICES)
    drawScore(painter, frame, playerIndex)
  drawTimer(painter, frame, PARTY_DURATION_MS)
}

import { computeShake, drawBurst, drawEffects, drawFlash, drawFloatingText, drawRing, TEXT_OUTLINE_COLOR } from '@/components/games/scene/effects'
import { MILESTONES } from '@/games/launch/launch-milestones'
import { BURN_DURATION_MS, COUNTDOWN_DURATION_MS, FUELLING_DURATION_MS, isSuperFuelTime, ROCKET_POSITION, STAGE_COUNT } from '@/games/launch/launch-simulation'
import { computeProgress } from '@/games/math'

import { drawExhaustCloud, drawLaunchPad } from './launch-pad'
import { drawRocket, FUEL_COLOR } from './launch-rocket'
import { drawLaunchSky } from './launch-sky'

import type { LaunchFrame } from './launch-rocket'
import type { ActiveEffect, EffectDrawers } from '@/components/games/scene/effects'
import type { Painter } from '@/components/games/scene/painter'
import type { Ignition, LaunchPhase, LaunchState } from '@/games/launch/launch-simulation'

const CENTRE_X = ROCKET_POSITION.x
const PROMPT_Y = 184
const GOLD = '#FDE047'
const GROUND_SCROLL_PER_DISTANCE = 9
const GROUND_VISIBLE_DISTANCE = 75
const TARGET_RING_RADIUS = 112
const MILESTONE_HIGHLIGHT_MS = 2400

const IGNITION_TEXTS: Record<Ignition, string> = { perfect: 'Perfect ignition!', good: 'Good ignition', early: 'Early ignition', late: 'Late ignition' }

interface Prompt {
  title: string
  color: string
  detail: string
  /** Fills the bar under the prompt, 0 to 1. */
  remainingFraction?: number
}

function drawFuelSplash(painter: Painter, effect: ActiveEffect, color: string, label: string): void {
  drawBurst(painter, effect, { colors: [color, '#FFFFFF'], count: 8, distance: 64, size: 5, durationMs: 420, direction: -90, spread: 220, fallDistance: 24 })
  drawFloatingText(painter, { ...effect, y: effect.y - 130, label }, { color })
}

const EFFECT_DRAWERS: EffectDrawers = {
  fuel: (painter, effect) => drawFuelSplash(painter, effect, FUEL_COLOR, '+1'),
  superFuel: (painter, effect) => drawFuelSplash(painter, effect, GOLD, '+2'),
  thrust: (painter, effect) => drawBurst(painter, { ...effect, y: effect.y + 190 }, { colors: ['#FDBA74', '#FEF9C3'], count: 9, distance: 190, size: 4, durationMs: 480, shape: 'spark', direction: 90, spread: 70 }),
  ignition: (painter, effect) => drawRing(painter, effect, { color: '#FDBA74', radius: 190, durationMs: 500 }),
  perfectIgnition: (painter, effect) => {
    drawFlash(painter, effect, { color: '#38BDF8', radius: 280, durationMs: 500 })
    drawRing(painter, effect, { color: '#A5F3FC', radius: 280, durationMs: 650 })
  },
  separation: (painter, effect) => drawBurst(painter, { ...effect, y: effect.y + 110 }, { colors: ['#FFFFFF', '#C7D2FE'], count: 16, distance: 130, size: 11, durationMs: 700, fallDistance: 120 }),
  milestone: (painter, effect) => drawBurst(painter, { ...effect, y: 640 }, { colors: [GOLD, '#FFFFFF'], count: 20, distance: 210, size: 11, durationMs: 900, shape: 'star', direction: -90, spread: 190 }),
  arrival: (painter, effect) => drawBurst(painter, effect, { colors: [GOLD, '#F472B6', '#67E8F9'], count: 36, distance: 280, size: 13, durationMs: 1600, shape: 'star' }),
}

function getTimeToBurnMs(state: LaunchState): number {
  return state.stages[state.stageIndex].burnStartMs - state.timeMs
}

function getCoastPrompt(state: LaunchState): Prompt {
  const timeToBurnMs = getTimeToBurnMs(state)
  if (state.stages[state.stageIndex].ignition === 'early')
    return { title: 'Too early', color: '#FDA4AF', detail: 'Wait for the ring' }
  return timeToBurnMs > COUNTDOWN_DURATION_MS
    ? { title: 'Rest', color: '#BAE6FD', detail: `Stage ${state.stageIndex + 1} is next` }
    : { title: `Wait… ${Math.ceil(timeToBurnMs / 1000)}`, color: '#FFFFFF', detail: 'Jump as the ring closes' }
}

const PROMPT_FACTORIES: Record<LaunchPhase, (state: LaunchState) => Prompt> = {
  fuelling: state => ({
    ...isSuperFuelTime(state, state.timeMs) ? { title: 'Double fuel!', color: GOLD } : { title: 'Fuel up!', color: FUEL_COLOR },
    detail: `${Math.ceil((FUELLING_DURATION_MS - state.timeMs) / 1000)} s left`,
    remainingFraction: 1 - state.timeMs / FUELLING_DURATION_MS,
  }),
  countdown: getCoastPrompt,
  coast: getCoastPrompt,
  burn: (state) => {
    const { ignition, burnEndMs } = state.stages[state.stageIndex]
    return { title: 'Jump!', color: GOLD, detail: ignition ? IGNITION_TEXTS[ignition] : '', remainingFraction: (burnEndMs - state.timeMs) / BURN_DURATION_MS }
  },
  glide: () => ({ title: 'Gliding', color: '#BAE6FD', detail: 'Enjoy the view' }),
  ending: state => ({ title: state.fuel === 0 ? 'No fuel!' : 'What a ride!', color: '#FFFFFF', detail: '' }),
}

function drawPrompt(painter: Painter, { state, viewport }: LaunchFrame): void {
  // A taller screen has room between the score and the rocket.
  const titleY = PROMPT_Y + 0.55 * viewport.top
  const { title, color, detail, remainingFraction } = PROMPT_FACTORIES[state.phase](state)
  painter.drawText(title, CENTRE_X, titleY, { size: 50, color, outlineColor: TEXT_OUTLINE_COLOR })
  painter.drawText(detail, CENTRE_X, titleY + 44, { size: 24, color: '#FFFFFF', outlineColor: TEXT_OUTLINE_COLOR })
  if (remainingFraction === undefined)
    return
  const [from, y] = [CENTRE_X - 90, titleY + 70]
  painter.drawLine({ x: from, y }, { x: from + 180, y }, { color: TEXT_OUTLINE_COLOR, strokeWidth: 15 })
  painter.drawLine({ x: from, y }, { x: from + 180, y }, { color: '#FFFFFF33', strokeWidth: 9 })
  painter.drawLine({ x: from, y }, { x: from + 180 * remainingFraction, y }, { color, strokeWidth: 9 })
}

/** The outer ring meets the inner one at the moment of ignition. */
function drawIgnitionRings(painter: Painter, { state }: LaunchFrame): void {
  if (state.phase !== 'coast' && state.phase !== 'countdown')
    return
  const closure = computeProgress(getTimeToBurnMs(state), COUNTDOWN_DURATION_MS, 0)
  const opacity = computeProgress(closure, 0, 0.15)
  painter.drawCircle(CENTRE_X, ROCKET_POSITION.y, TARGET_RING_RADIUS, { color: '#FFFFFF', opacity: 0.85 * opacity, strokeWidth: 4 })
  painter.drawCircle(CENTRE_X, ROCKET_POSITION.y, TARGET_RING_RADIUS + 130 * (1 - closure), { color: GOLD, opacity: opacity * (0.4 + 0.6 * closure), strokeWidth: 9 })
}

function getFooterText({ state, effects, timeMs }: LaunchFrame): { text: string, color: string } {
  const reached = effects.filter(effect => effect.type === 'milestone' && timeMs - effect.timeMs < MILESTONE_HIGHLIGHT_MS).pop()
  const next = MILESTONES[state.reachedMilestoneCount]
  if (reached)
    return { text: `${reached.label}!`, color: GOLD }
  if (state.distance === 0)
    return { text: `Fuel ${state.fuel}`, color: FUEL_COLOR }
  return { text: next ? `Next: ${next.name}` : 'Deep space', color: '#FFFFFF' }
}

/** The next milestone, with one pip for each stage that is left. */
function drawFooter(painter: Painter, frame: LaunchFrame): void {
  const { text, color } = getFooterText(frame)
  painter.drawRect({ x: 24, y: 626, width: 342, height: 42, cornerRadius: 21 }, '#0B0826D9')
  painter.drawText(text, 42, 647, { size: 21, color, align: 'left' })
  for (let stageIndex = 0; stageIndex < STAGE_COUNT; stageIndex++)
    painter.drawRect({ x: 340 - stageIndex * 15, y: 637, width: 10, height: 20, cornerRadius: 5 }, stageIndex < frame.state.stageIndex ? '#FFFFFF30' : '#FB923C')
}

/** The scene without its prompts. */
export function drawLaunchAction(painter: Painter, frame: LaunchFrame): void {
  const { distance } = frame.state
  const groundOffsetY = distance * GROUND_SCROLL_PER_DISTANCE
  painter.drawGroup(computeShake(frame, { liftOff: 10, perfectIgnition: 7, separation: 4, thrust: 1.5 }), () => {
    drawLaunchSky(painter, frame)
    if (distance < GROUND_VISIBLE_DISTANCE)
      drawLaunchPad(painter, frame, groundOffsetY)
    drawEffects(painter, frame, EFFECT_DRAWERS)
    drawRocket(painter, frame)
    if (distance < GROUND_VISIBLE_DISTANCE)
      painter.drawGroup({ y: groundOffsetY }, () => drawExhaustCloud(painter, frame))
  })
}

export function drawLaunchScene(painter: Painter, frame: LaunchFrame): void {
  drawLaunchAction(painter, frame)
  drawIgnitionRings(painter, frame)
  drawPrompt(painter, frame)
  drawFooter(painter, frame)
}

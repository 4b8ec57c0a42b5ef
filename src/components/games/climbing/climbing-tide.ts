import { computeNoise, computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { drawTiledLayer } from '@/components/games/scene/scenery'
import { LEDGE_SPACING } from '@/games/climbing/climbing-simulation'
import { computeModulo, computeProgress } from '@/games/math'

import { CAMERA_ANCHOR_Y, CENTRE_X } from './climbing-scenery'

import type { ClimbingFrame } from './climbing-scenery'
import type { Painter } from '@/components/games/scene/painter'

/** A distant tide is drawn no lower than this below the camera's anchor, so that it never leaves the screen. */
const MAX_VISIBLE_GAP = 180
const WAVE_TILE_WIDTH = 130
const CREST_PATH = 'M0 0C22 0 30-14 48-14S74 4 96 4S118 0 130 0'
const WAVE_LAYERS = [
  { offsetY: -14, speed: 0.03, colors: ['#38BDF8', '#0284C7'], foamColor: '#BAE6FD' },
  { offsetY: 0, speed: -0.045, colors: ['#0EA5E9', '#0C4A6E'], foamColor: '#FFFFFF' },
  { offsetY: 30, speed: 0.06, colors: ['#0277BD', '#082F49'], foamColor: '#38BDF8' },
]

function getTideY({ state, timeMs }: ClimbingFrame): number {
  const gap = (state.cameraHeight - state.tideHeight) * LEDGE_SPACING
  const floodRise = state.outcome === 'caught' ? 70 * computeProgress(timeMs - state.outcomeTimeMs, 0, 900) : 0
  const ebb = state.outcome === 'summit' ? 130 * computeProgress(timeMs - state.outcomeTimeMs, 0, 1500) : 0
  return CAMERA_ANCHOR_Y + (gap > 0 ? MAX_VISIBLE_GAP * Math.tanh(gap / MAX_VISIBLE_GAP / 1.4) : gap) - floodRise + ebb
}

function drawSharkFin(painter: Painter, ambientMs: number): void {
  const heading = computeOscillation(ambientMs, 7000, 0.25) < 0 ? -1 : 1
  painter.drawGroup({ x: CENTRE_X + 140 * computeOscillation(ambientMs, 7000), y: 2, scaleX: heading }, () => {
    painter.drawPath('M-22 10Q-12-14-20-40Q14-30 26 10Z', '#334155')
    painter.drawPath('M-20-40Q14-30 26 10H17Q10-22-20-40Z', '#64748B')
  })
}

function drawFish(painter: Painter, ambientMs: number): void {
  ['#FDBA74', '#FDE047', '#F9A8D4', '#5EEAD4'].forEach((color, index) => {
    const x = computeModulo(ambientMs * (0.03 + 0.008 * index) + 150 * index, 520) - 65
    painter.drawGroup({ x, y: 100 + 42 * index + 6 * computeOscillation(ambientMs, 1900, index / 4) }, () => {
      painter.drawPath('M18 0Q4-16-12-2L-22-10V10L-12 2Q4 16 18 0Z', color)
      painter.drawCircle(9, -2, 1.8, '#082F49')
    })
  })
}

/** `drawSwimmer` is called between the waves, with the origin on the waterline. */
export function drawTide(painter: Painter, frame: ClimbingFrame, drawSwimmer: () => void): void {
  const { state, viewport, ambientMs } = frame
  const swell = 1 + 0.9 * computeProgress(Math.abs(state.timeMs - state.nextWaveTimeMs - 800), 1700, 700)
  painter.drawGroup({ y: getTideY(frame) }, () => {
    WAVE_LAYERS.forEach(({ offsetY, speed, colors, foamColor }, index) => {
      if (index === 1) {
        drawSharkFin(painter, ambientMs)
        drawSwimmer()
      }
      painter.drawGroup({ y: offsetY + 4 * computeOscillation(ambientMs, 1700, index / 3), scaleY: swell }, () => {
        drawTiledLayer(painter, viewport, { key: `climbing-wave:${index}`, tileWidth: WAVE_TILE_WIDTH, offsetX: ambientMs * speed + 40 * index }, () => {
          painter.drawPath(`${CREST_PATH}H131V420H0Z`, { color: createVerticalGradient(-10, 220, colors) })
          painter.drawPath(CREST_PATH, { color: foamColor, strokeWidth: 5 })
        })
      })
    })
    drawFish(painter, ambientMs)
    for (let index = 0; index < 9; index++) {
      const y = 260 - computeModulo(ambientMs * 0.04 + 220 * computeNoise(index, 31), 220)
      painter.drawCircle(390 * computeNoise(index, 32), y, 2 + 4 * computeNoise(index, 33), { color: '#BAE6FD', opacity: 0.45, strokeWidth: 1.5 })
    }
  })
}

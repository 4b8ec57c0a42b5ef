import { computeOscillation } from '@/components/games/scene/animation'
import { SPARKLE_PATH } from '@/components/games/scene/effects'

import type { Painter } from '@/components/games/scene/painter'
import type { Pickup } from '@/games/chase/chase-course'

/** Each draws about the origin. `phase` is in turns. */
export const PICKUP_DRAWERS: Record<Pickup, (painter: Painter, ambientMs: number, phase: number) => void> = {
  coin(painter, ambientMs, phase) {
    painter.drawGlow(0, 0, 34, { color: '#F59E0B', opacity: 0.5 })
    painter.drawGroup({ scaleX: 0.35 + 0.65 * Math.abs(computeOscillation(ambientMs, 1900, phase + 0.25)) }, () => painter.drawCached('coin', () => {
      painter.drawCircle(1.5, 1.5, 16, '#B45309')
      painter.drawCircle(0, 0, 16, '#FDE047')
      painter.drawCircle(0, 0, 11.5, '#F5B014')
      painter.drawGroup({ scale: 9 }, () => painter.drawPath(SPARKLE_PATH, '#FEF9C3'))
    }))
  },
  gem(painter, ambientMs, phase) {
    painter.drawGlow(0, 0, 40, { color: '#22D3EE', opacity: 0.6 })
    painter.drawGroup({ rotation: 10 * computeOscillation(ambientMs, 1500, phase) }, () => painter.drawCached('gem', () => {
      painter.drawPath('M-10-14H10L19-3L0 19L-19-3Z', '#0EA5E9')
      painter.drawPath('M-10-14H10L19-3H-19Z', '#67E8F9')
      painter.drawPath('M-8-3H8L0 19Z', '#38D3F5')
      painter.drawPath('M0-14L8-3H-8Z', '#ECFEFF')
      painter.drawPath('M-10-14H10L19-3L0 19L-19-3Z', { color: '#ECFEFF', strokeWidth: 1.5 })
    }))
  },
  lantern(painter, ambientMs, phase) {
    painter.drawGlow(0, 0, 54 + 5 * computeOscillation(ambientMs, 700, phase), { color: '#FBBF24', opacity: 0.85 })
    painter.drawCached('lantern', () => {
      painter.drawCircle(0, -22, 6, { color: '#7C2D12', strokeWidth: 2.5 })
      painter.drawRect({ x: -14, y: -14, width: 28, height: 30, cornerRadius: 11 }, '#FCD34D')
      painter.drawPath('M0-9Q9 2 5 8Q0 13-5 8Q-9 2 0-9Z', '#FFFFFF')
      painter.drawRect({ x: -10, y: -19, width: 20, height: 7, cornerRadius: 3 }, '#9A3412')
      painter.drawRect({ x: -10, y: 14, width: 20, height: 6, cornerRadius: 3 }, '#9A3412')
    })
  },
}

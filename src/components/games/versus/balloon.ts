import { mixColors } from '@/components/games/scene/paint-style'

import type { Painter } from '@/components/games/scene/painter'

/** One per `Balloon.colorIndex`. */
export const BALLOON_COLORS = ['#F43F5E', '#A855F7', '#22C55E', '#EC4899', '#3B82F6', '#14B8A6']
export const GOLDEN_COLOR = '#FBBF24'

const BALLOON_PATH = 'M0 0C-22-8-50-36-50-66A50 50 0 0 1 50-66C50-36 22-8 0 0Z'

/** 100 wide and 116 tall, with its knot at the origin. */
export function drawBalloon(painter: Painter, color: string): void {
  painter.drawCached(`balloon:${color}`, () => {
    const shade = mixColors(color, '#2A0A3A', 0.35)
    painter.drawPath('M0-4L-7 7H7Z', shade)
    painter.drawPath(BALLOON_PATH, { color: { type: 'radial', x: -16, y: -82, radius: 88, colors: [mixColors(color, '#FFFFFF', 0.45), color, shade], positions: [0, 0.45, 1] } })
    painter.drawArc({ x: 0, y: -66, radius: 38, startAngle: 200, sweepAngle: 42 }, { color: '#FFFFFFB3', strokeWidth: 7 })
    painter.drawCircle(-38, -64, 3.5, '#FFFFFFB3')
  })
}

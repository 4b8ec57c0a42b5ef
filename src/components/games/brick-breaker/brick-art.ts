import { computeOscillation } from '@/components/games/scene/animation'
import { createVerticalGradient, mixColors } from '@/components/games/scene/paint-style'
import { BRICK_LAYOUT } from '@/games/brick-breaker/brick-wall'

import type { Painter } from '@/components/games/scene/painter'
import type { Brick } from '@/games/brick-breaker/brick-wall'

const ROW_COLORS = ['#34D399', '#FACC15', '#FB923C', '#F43F5E', '#C084FC', '#38BDF8']
/** By `maxHealth`. */
const ARMOUR_COLORS: Record<number, string> = { 2: '#A8B8CC', 3: '#5B6B8C' }
/** By damage taken. */
const CRACK_PATHS = ['', 'M-6-13L-2-5L-8 0L-3 6M-2-5L6-2', 'M-6-13L-2-5L-8 0L-3 6L-6 13M-2-5L6-2L10 5L18 7M6-2L13-9M-8 0L-18 2']

const WIDTH = BRICK_LAYOUT.cellWidth - 4
const HEIGHT = BRICK_LAYOUT.cellHeight - 4
const BRICK_RECT = { x: -WIDTH / 2, y: -HEIGHT / 2, width: WIDTH, height: HEIGHT, cornerRadius: 6 }

export function getRowColor(rowIndex: number): string {
  return ROW_COLORS[rowIndex % ROW_COLORS.length]
}

function drawBlock(painter: Painter, color: string): void {
  painter.drawRect(BRICK_RECT, mixColors(color, '#0B1030', 0.45))
  painter.drawRect({ ...BRICK_RECT, height: HEIGHT - 4 }, { color: createVerticalGradient(-HEIGHT / 2, HEIGHT / 2, [mixColors(color, '#FFFFFF', 0.3), color], [0, 0.7]) })
  painter.drawRect({ x: -WIDTH / 2 + 5, y: -HEIGHT / 2 + 3, width: WIDTH - 18, height: 3.5, cornerRadius: 2 }, '#FFFFFF8C')
  painter.drawCircle(WIDTH / 2 - 8, -HEIGHT / 2 + 4.8, 1.8, '#FFFFFF8C')
}

function drawToughBrick(painter: Painter, { health, maxHealth }: Brick, rowColor: string): void {
  drawBlock(painter, ARMOUR_COLORS[maxHealth])
  // One light per hit that it still takes.
  for (let index = 0; index < maxHealth; index++) {
    const x = 12 * (index - (maxHealth - 1) / 2)
    painter.drawCircle(x, 1, 5, '#111936')
    if (index < health)
      painter.drawCircle(x, 1, 3.4, rowColor)
  }
  if (health < maxHealth)
    painter.drawPath(CRACK_PATHS[maxHealth - health], { color: '#111936', strokeWidth: 1.6 })
}

function drawBomb(painter: Painter): void {
  painter.drawRect(BRICK_RECT, '#450A1A')
  painter.drawRect(BRICK_RECT, { color: '#FB7185', strokeWidth: 2 })
  painter.drawPath('M0-11L3-5L10-8L7-2L16 0L7 3L10 9L3 6L0 11L-3 6L-10 9L-7 3L-16 0L-7-2L-10-8L-3-5Z', '#FB923C')
  painter.drawCircle(0, 0, 4.5, '#FEF9C3')
}

/** Centred on the origin. */
export function drawBrick(painter: Painter, brick: Brick, rowIndex: number, ambientMs: number): void {
  const rowColor = getRowColor(rowIndex)
  if (brick.isBomb) {
    painter.drawCached('bomb-brick', () => drawBomb(painter))
    painter.drawGlow(0, 0, 34, { color: '#F97316', opacity: 0.45 + 0.3 * computeOscillation(ambientMs, 700) })
  }
  else if (brick.maxHealth > 1) {
    painter.drawCached(`tough-brick:${rowColor}:${brick.health}/${brick.maxHealth}`, () => drawToughBrick(painter, brick, rowColor))
  }
  else {
    painter.drawCached(`brick:${rowColor}`, () => drawBlock(painter, rowColor))
  }
}

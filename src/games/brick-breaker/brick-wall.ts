import { sampleChance, sampleInteger, sampleItem } from '@/games/random'

import type { Point } from '@/games/math'
import type { Random } from '@/games/random'

/** World coordinates. */
export const BRICK_LAYOUT = {
  left: 13,
  right: 377,
  /** Balls bounce here. Rows above it cannot be hit yet. */
  ceilingY: 150,
  barrierY: 540,
  launcher: { x: 195, y: 628 },
  columnCount: 7,
  cellWidth: 52,
  cellHeight: 30,
}

export const ROWS_PER_LEVEL = 12

/** `maxHealth` is that of the level's toughest bricks. */
export const LEVELS = [
  { descentPerSec: 8.5, toughProbability: 0.08, maxHealth: 2 },
  { descentPerSec: 12, toughProbability: 0.25, maxHealth: 2 },
  { descentPerSec: 15, toughProbability: 0.35, maxHealth: 3 },
  { descentPerSec: 17, toughProbability: 0.45, maxHealth: 3 },
  { descentPerSec: 19, toughProbability: 0.6, maxHealth: 3 },
] as const

export interface Brick {
  health: number
  maxHealth: number
  /** A bomb damages the eight cells around it when it breaks. */
  isBomb: boolean
}

export interface Cell {
  rowIndex: number
  columnIndex: number
}

export interface Wall {
  /** Row 0 is the lowest. */
  rows: (Brick | null)[][]
  /** Of the bottom edge of row 0. */
  bottomY: number
}

const INITIAL_VISIBLE_ROW_COUNT = 6
const BOMB_PROBABILITY = 0.06
/** From the edge to the centre column; the other half mirrors it. */
const ROW_PATTERNS = ['####', '####', '####', '###.', '.###', '#.##', '##.#']

function createRow(random: Random, level: typeof LEVELS[number]): (Brick | null)[] {
  const half = [...sampleItem(random, ROW_PATTERNS)].map((symbol): Brick | null => {
    if (symbol === '.')
      return null
    const isBomb = sampleChance(random, BOMB_PROBABILITY)
    const health = !isBomb && sampleChance(random, level.toughProbability) ? sampleInteger(random, 2, level.maxHealth) : 1
    return { health, maxHealth: health, isBomb }
  })
  return [...half, ...half.slice(0, -1).reverse().map(brick => brick && { ...brick })]
}

export function createWall(random: Random): Wall {
  return {
    rows: LEVELS.flatMap(level => Array.from({ length: ROWS_PER_LEVEL }, () => createRow(random, level))),
    bottomY: BRICK_LAYOUT.ceilingY + INITIAL_VISIBLE_ROW_COUNT * BRICK_LAYOUT.cellHeight,
  }
}

export function getCellAt(wall: Wall, { x, y }: Point): Cell {
  return {
    rowIndex: Math.floor((wall.bottomY - y) / BRICK_LAYOUT.cellHeight),
    columnIndex: Math.floor((x - BRICK_LAYOUT.left) / BRICK_LAYOUT.cellWidth),
  }
}

export function getCellCentre(wall: Wall, { rowIndex, columnIndex }: Cell): Point {
  return {
    x: BRICK_LAYOUT.left + (columnIndex + 0.5) * BRICK_LAYOUT.cellWidth,
    y: wall.bottomY - (rowIndex + 0.5) * BRICK_LAYOUT.cellHeight,
  }
}

export function getBrick(wall: Wall, { rowIndex, columnIndex }: Cell): Brick | null {
  return wall.rows[rowIndex]?.[columnIndex] ?? null
}

/** -1 when no brick is left. */
export function findLowestRowIndex(wall: Wall): number {
  return wall.rows.findIndex(row => row.some(Boolean))
}

export function getRowBottomY(wall: Wall, rowIndex: number): number {
  return wall.bottomY - rowIndex * BRICK_LAYOUT.cellHeight
}

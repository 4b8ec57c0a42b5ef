interface GradientStops {
  colors: readonly string[]
  /** One per colour, 0 to 1. Evenly spaced by default. */
  positions?: readonly number[]
}

/**
 * Coordinates are those of the shape that it fills. Its shader is cached by value, so keep the
 * values constant and move it with `drawGroup`.
 */
export type Gradient
  = | GradientStops & { type: 'linear', x1: number, y1: number, x2: number, y2: number }
    | GradientStops & { type: 'radial', x: number, y: number, radius: number }

export interface PaintOptions {
  /** `#RRGGBB`, `#RRGGBBAA` or a gradient. */
  color: string | Gradient
  opacity?: number
  /** Strokes the shape, with round caps and joins, instead of filling it. */
  strokeWidth?: number
  /** Adds light to what lies beneath. */
  isAdditive?: boolean
}

/** A string is short for `{ color }`. */
export type PaintStyle = string | PaintOptions

export function createVerticalGradient(top: number, bottom: number, colors: readonly string[], positions?: readonly number[]): Gradient {
  return { type: 'linear', x1: 0, y1: top, x2: 0, y2: bottom, colors, positions }
}

/** A `#RRGGBB` colour between two others. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = Number.parseInt(from.slice(offset, offset + 2), 16)
    const toValue = Number.parseInt(to.slice(offset, offset + 2), 16)
    return Math.round(fromValue + (toValue - fromValue) * fraction).toString(16).padStart(2, '0')
  })
  return `#${channels.join('')}`
}

import type { Painter } from './painter'

export interface Meter {
  /** The centre of the bar. */
  x: number
  y: number
  width: number
  /** 0 to 1. */
  fraction: number
  color: string
  /** Drawn above the bar. */
  label?: string
}

const METER_HEIGHT = 12

export function drawMeter(painter: Painter, { x, y, width, fraction, color, label }: Meter): void {
  const track = { x: x - width / 2, y: y - METER_HEIGHT / 2, width, height: METER_HEIGHT, cornerRadius: METER_HEIGHT / 2 }
  if (label)
    painter.drawText(label, x, y - 21, { size: 17, color: '#FFFFFF' })
  painter.drawRect(track, '#FFFFFF2E')
  if (fraction <= 0)
    return
  const fillWidth = METER_HEIGHT + (width - METER_HEIGHT) * Math.min(1, fraction)
  painter.drawRect({ ...track, width: fillWidth }, color)
  painter.drawRect({ x: track.x + 4, y: track.y + 2, width: fillWidth - 8, height: 3, cornerRadius: 1.5 }, '#FFFFFF66')
}

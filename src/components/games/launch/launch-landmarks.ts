import { computeNoise } from '@/components/games/scene/animation'
import { createVerticalGradient } from '@/components/games/scene/paint-style'
import { CLOUD_PATH } from '@/components/games/scene/scenery'

import type { Painter } from '@/components/games/scene/painter'
import type { MilestoneId } from '@/games/launch/launch-milestones'

interface Planet {
  radius: number
  color: string
  /** Draws the surface on a disc of radius 100. */
  drawSurface: () => void
}

const DISC = { x: -100, y: -100, width: 200, height: 200, cornerRadius: 100 }
const CRATERS = [[-38, -34, 22], [34, 10, 28], [-22, 48, 15], [28, -58, 11], [-70, 16, 10]]

function drawPlanet(painter: Painter, { radius, color, drawSurface }: Planet): void {
  painter.drawGroup({ scale: radius / 100, rotation: -16 }, () => {
    painter.drawGlow(0, 0, 190, { color, opacity: 0.55 })
    painter.drawClipped(DISC, () => {
      painter.drawRect(DISC, color)
      drawSurface()
      painter.drawRect(DISC, { color: { type: 'radial', x: -35, y: -35, radius: 160, colors: ['#FFFFFF33', '#0B082600', '#0B0826B3'], positions: [0, 0.5, 1] } })
    })
  })
}

function drawCraters(painter: Painter, color: string): void {
  for (const [x, y, radius] of CRATERS) {
    painter.drawCircle(x + 2, y + 3, radius, '#FFFFFF55')
    painter.drawCircle(x, y, radius, color)
  }
}

function drawBands(painter: Painter, colors: string[]): void {
  colors.forEach((color, index) => painter.drawGroup({ y: -72 + index * 144 / (colors.length - 1) }, () => {
    painter.drawPath('M-105 0Q-50 12 0 6T105 0', { color, strokeWidth: 10 + 12 * computeNoise(index, 4) })
  }))
}

function drawStation(painter: Painter): void {
  painter.drawGroup({ rotation: -20 }, () => {
    painter.drawLine({ x: -70, y: 0 }, { x: 70, y: 0 }, { color: '#94A3B8', strokeWidth: 5 })
    for (const x of [-76, -50, 30, 56]) {
      painter.drawRect({ x, y: -44, width: 20, height: 88, cornerRadius: 2 }, { color: createVerticalGradient(-44, 44, ['#60A5FA', '#1D4ED8']) })
      painter.drawGroup({ x }, () => painter.drawPath('M10-44V44M0-22H20M0 0H20M0 22H20', { color: '#BFDBFE', strokeWidth: 1 }))
    }
    painter.drawRect({ x: -11, y: -34, width: 22, height: 68, cornerRadius: 9 }, '#E2E8F0')
    painter.drawRect({ x: -22, y: -10, width: 44, height: 20, cornerRadius: 8 }, '#FFFFFF')
    painter.drawCircle(0, 0, 5, '#0EA5E9')
  })
}

function drawSaturn(painter: Painter): void {
  const drawRings = (startAngle: number): void => painter.drawGroup({ rotation: -18, scaleY: 0.28 }, () => {
    painter.drawArc({ x: 0, y: 0, radius: 108, startAngle, sweepAngle: 180 }, { color: '#FDE9B8', strokeWidth: 24 })
    painter.drawArc({ x: 0, y: 0, radius: 134, startAngle, sweepAngle: 180 }, { color: '#C9A46A', strokeWidth: 14 })
  })
  drawRings(180)
  drawPlanet(painter, { radius: 72, color: '#F3CD86', drawSurface: () => drawBands(painter, ['#D9A75B', '#FBE7B5', '#D9A75B', '#C58F49']) })
  drawRings(0)
}

/** Each is centred on the origin and never changes, so that it can be cached. */
export const LANDMARK_DRAWERS: Record<MilestoneId, (painter: Painter) => void> = {
  clouds: (painter) => {
    for (const [x, y, scale] of [[-10, 0, 1.7], [250, 50, 1.9], [120, 110, 1.3], [300, -90, 1], [20, 190, 1.1]])
      painter.drawGroup({ x, y, scale }, () => painter.drawPath(CLOUD_PATH, { color: createVerticalGradient(-40, 0, ['#FFFFFF', '#F0ABFC']), opacity: 0.9 }))
  },
  space: (painter) => {
    painter.drawPath('M-14 26L-4 74M14 26L4 74', { color: '#E2E8F0', strokeWidth: 1.5 })
    painter.drawRect({ x: -11, y: 72, width: 22, height: 18, cornerRadius: 4 }, '#F97316')
    drawPlanet(painter, { radius: 40, color: '#E0E7FF', drawSurface: () => drawBands(painter, ['#E0E7FF', '#FB7185', '#E0E7FF']) })
  },
  station: drawStation,
  moon: painter => drawPlanet(painter, { radius: 78, color: '#E2E8F0', drawSurface: () => drawCraters(painter, '#B4BED1') }),
  mars: painter => drawPlanet(painter, { radius: 72, color: '#F0703C', drawSurface: () => {
    drawCraters(painter, '#C2451E')
    painter.drawOval({ x: 0, y: -98, radiusX: 52, radiusY: 22 }, '#FFF1E6')
  } }),
  asteroids: (painter) => {
    for (let index = 0; index < 18; index++) {
      const placement = { x: -330 + index * 24, y: 190 * (computeNoise(index, 5) - 0.5), rotation: 360 * computeNoise(index, 6), scale: 0.3 + 0.9 * computeNoise(index, 7) }
      painter.drawGroup(placement, () => {
        painter.drawPath('M-24-10L-8-24L16-20L26 2L14 22L-14 20Z', '#8B7E94')
        painter.drawPath('M26 2L14 22L-14 20L-24-10L-8 10L12 10Z', '#5B506B')
        painter.drawCircle(4, -8, 5, '#6E6280')
      })
    }
  },
  jupiter: painter => drawPlanet(painter, { radius: 112, color: '#EBC596', drawSurface: () => {
    drawBands(painter, ['#B9774A', '#FCEBD0', '#C9824F', '#FCEBD0', '#B9774A', '#D9A36F'])
    painter.drawOval({ x: 34, y: 34, radiusX: 22, radiusY: 13 }, '#D2512E')
  } }),
  saturn: drawSaturn,
  neptune: painter => drawPlanet(painter, { radius: 80, color: '#3B82F6', drawSurface: () => drawBands(painter, ['#60A5FA', '#2563EB', '#93C5FD', '#2563EB']) }),
  comet: painter => painter.drawGroup({ rotation: -24 }, () => {
    painter.drawPath('M-26 0L-64-280H64L26 0Z', { color: createVerticalGradient(-280, 0, ['#5EEAD400', '#5EEAD4CC']), isAdditive: true })
    drawPlanet(painter, { radius: 32, color: '#CCFBF1', drawSurface: () => drawCraters(painter, '#7DDCCB') })
  }),
}

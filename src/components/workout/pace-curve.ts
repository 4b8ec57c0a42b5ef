export const CURVE_WIDTH = 300
export const CURVE_HEIGHT = 96

/** More points than this are averaged: the curve is about 300 points wide. */
const MAX_POINT_COUNT = 48
const AXIS_STEP = 50

export interface PaceCurve {
  linePath: string
  areaPath: string
  /** The pace at the top of the chart. */
  axisMaximum: number
}

function downsampleSeries(series: number[]): number[] {
  const pointCount = Math.min(series.length, MAX_POINT_COUNT)
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const values = series.slice(Math.floor(pointIndex * series.length / pointCount), Math.floor((pointIndex + 1) * series.length / pointCount))
    return values.reduce((sum, value) => sum + value, 0) / values.length
  })
}

/** SVG paths in a `CURVE_WIDTH` by `CURVE_HEIGHT` box. Horizontal tangents keep the curve within the range of its values. */
export function buildPaceCurve(paceSeries: number[]): PaceCurve {
  const paces = paceSeries.length > 1 ? downsampleSeries(paceSeries) : [paceSeries[0] ?? 0, paceSeries[0] ?? 0]
  const axisMaximum = (Math.floor(Math.max(...paces) / AXIS_STEP) + 1) * AXIS_STEP
  const stepX = CURVE_WIDTH / (paces.length - 1)
  const yValues = paces.map(pace => CURVE_HEIGHT * (1 - pace / axisMaximum))
  const linePath = yValues.map((y, pointIndex) => {
    const x = pointIndex * stepX
    return pointIndex === 0 ? `M0 ${y}` : `C${x - stepX / 2} ${yValues[pointIndex - 1]} ${x - stepX / 2} ${y} ${x} ${y}`
  }).join('')
  return { linePath, areaPath: `${linePath}V${CURVE_HEIGHT}H0Z`, axisMaximum }
}

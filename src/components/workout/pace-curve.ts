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
  const groupSize = Math.ceil(series.length / MAX_POINT_COUNT)
  return Array.from({ length: Math.ceil(series.length / groupSize) }, (_, pointIndex) => {
    const values = series.slice(pointIndex * groupSize, (pointIndex + 1) * groupSize)
    return values.reduce((sum, value) => sum + value, 0) / values.length
  })
}

/** SVG paths in a `CURVE_WIDTH` by `CURVE_HEIGHT` box. The values are its control points, so it stays within their range. */
export function buildPaceCurve(paceSeries: number[]): PaceCurve {
  const paces = paceSeries.length > 1 ? downsampleSeries(paceSeries) : [paceSeries[0] ?? 0, paceSeries[0] ?? 0]
  const axisMaximum = (Math.floor(Math.max(...paces) / AXIS_STEP) + 1) * AXIS_STEP
  const stepX = CURVE_WIDTH / (paces.length - 1)
  const yValues = paces.map(pace => CURVE_HEIGHT * (1 - pace / axisMaximum))
  const curves = yValues.slice(0, -1).map((y, pointIndex) => `Q${pointIndex * stepX} ${y} ${(pointIndex + 0.5) * stepX} ${(y + yValues[pointIndex + 1]) / 2}`)
  const linePath = `M0 ${yValues[0]}${curves.join('')}L${CURVE_WIDTH} ${yValues.at(-1)}`
  return { linePath, areaPath: `${linePath}V${CURVE_HEIGHT}H0Z`, axisMaximum }
}

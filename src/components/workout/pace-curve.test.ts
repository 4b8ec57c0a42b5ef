import fc from 'fast-check'

import { buildPaceCurve, CURVE_HEIGHT, CURVE_WIDTH } from './pace-curve'

it('stays inside its box for any series', () => {
  fc.assert(fc.property(fc.array(fc.nat(480), { maxLength: 500 }), (paceSeries) => {
    const coordinates = buildPaceCurve(paceSeries).linePath.split(/[MQL ]/).filter(Boolean).map(Number)
    expect(coordinates.filter((value, index) => !(value >= 0 && value <= (index % 2 === 0 ? CURVE_WIDTH : CURVE_HEIGHT)))).toEqual([])
  }), { seed: 1 })
})

it('draws a two-hour workout with at most 48 curves', () => {
  expect(buildPaceCurve(Array.from({ length: 1440 }).fill(120)).linePath.match(/Q/g).length).toBeLessThanOrEqual(48)
})

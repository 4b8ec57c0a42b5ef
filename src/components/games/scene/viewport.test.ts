import fc from 'fast-check'

import { fitViewport, LANDSCAPE_WORLD, PORTRAIT_WORLD } from './viewport'

const EPSILON = 1e-6

it('shows the whole world on any screen', () => {
  const sideArbitrary = fc.integer({ min: 200, max: 1400 })
  fc.assert(fc.property(fc.constantFrom(PORTRAIT_WORLD, LANDSCAPE_WORLD), sideArbitrary, sideArbitrary, (world, width, height) => {
    const { left, top, right, bottom } = fitViewport(world, { width, height })
    return left < EPSILON && top < EPSILON && right > world.width - EPSILON && bottom > world.height - EPSILON
  }), { seed: 1 })
})

it('adds the extra height of a tall screen above a world anchored at the bottom', () => {
  expect(fitViewport(PORTRAIT_WORLD, { width: 390, height: 844 })).toMatchObject({ top: -154, bottom: 690, scale: 1 })
})

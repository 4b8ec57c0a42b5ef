import { renderHook } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { useGridItemStyle } from './use-large-text'

it.each([
  [320, 1, '40%'],
  [320, 1.35, '100%'],
  [390, 1.35, '40%'],
  [390, 2, '100%'],
])('on a %i pt screen at fontScale %d, a grid item has flexBasis %s', (width, fontScale, expectedFlexBasis) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } })

  expect(renderHook(useGridItemStyle).result.current.flexBasis).toBe(expectedFlexBasis)
})

import { updateFrameRate } from './frame-rate'

function createFrameTimes(frameRate, startMs, durationMs) {
  return Array.from({ length: frameRate * durationMs / 1000 }, (_, frameIndex) => startMs + frameIndex * 1000 / frameRate)
}

const isLowAfter = timestampsMs => timestampsMs.reduce(updateFrameRate, null).isLow

it.each([[15, true], [20, false]])('%i frames per second is low: %s', (frameRate, expected) => {
  expect(isLowAfter(createFrameTimes(frameRate, 0, 5000))).toBe(expected)
})

it('recovers when the frame rate does', () => {
  expect(isLowAfter([...createFrameTimes(10, 0, 5000), ...createFrameTimes(30, 5000, 8000)])).toBe(false)
})

it('does not take a stopped camera for a slow one', () => {
  expect(isLowAfter([...createFrameTimes(30, 0, 2000), ...createFrameTimes(30, 40_000, 1000)])).toBe(false)
})

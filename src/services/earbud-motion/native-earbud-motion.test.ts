import { requireNativeModule } from 'expo'

import { createManualClock } from '@test/manual-clock'

import { createNativeEarbudMotion } from './native-earbud-motion'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

function createFixture(permission = 'granted', isConnected = true) {
  const clock = createManualClock(0)
  const listeners = {}
  requireNativeModule.mockReturnValue({
    getPermissionStatus: () => permission,
    isConnected: () => isConnected,
    addListener(eventName, listener) {
      listeners[eventName] = listener
      return { remove: () => delete listeners[eventName] }
    },
  })
  return { clock, listeners, earbudMotion: createNativeEarbudMotion(clock) }
}

describe('native earbud motion', () => {
  it.each([
    ['undetermined', false, 'permissionUndetermined'],
    ['denied', false, 'permissionDenied'],
    ['granted', false, 'disconnected'],
    ['granted', true, 'connected'],
  ])('maps permission %s and isConnected %s to %s', (permission, isConnected, expectedStatus) => {
    expect(createFixture(permission, isConnected).earbudMotion.getStatus()).toBe(expectedStatus)
  })

  it('moves samples to the app’s clock, and keeps the spacing of those that arrive together', () => {
    const { clock, listeners, earbudMotion } = createFixture()
    const timestampsMs = []
    earbudMotion.subscribeToSamples(sample => timestampsMs.push(sample.timestampMs))
    clock.advanceBy(1000)
    listeners.onSample({ timestampMs: 900_000 })
    clock.advanceBy(200)
    listeners.onSample({ timestampMs: 900_040 })
    listeners.onSample({ timestampMs: 900_080 })
    expect(timestampsMs).toEqual([1000, 1040, 1080])
  })

  it('removes the sample listener, which stops the sensors', () => {
    const { listeners, earbudMotion } = createFixture()
    earbudMotion.subscribeToSamples(() => {})()
    expect(listeners).toEqual({})
  })
})

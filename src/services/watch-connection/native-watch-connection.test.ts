import { File } from 'expo-file-system'
import { sendMessage, transferUserInfo, watchEvents } from 'react-native-watch-connectivity'

import { flushPromises } from '@test/app-context'

import { createNativeWatchConnection } from './native-watch-connection'

jest.mock('expo-file-system', () => ({ File: jest.fn() }))
jest.mock('react-native-watch-connectivity', () => ({
  getReachability: async () => true,
  sendMessage: jest.fn(),
  transferUserInfo: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}))

const REQUEST = { workoutId: '00000000-0000-4000-8000-000000000001', jumpIndex: 0 }

function emitEvent(eventName, payload) {
  watchEvents.addListener.mock.calls.find(([name]) => name === eventName)[1](payload)
}

beforeEach(() => jest.resetAllMocks())

describe('native watch connection', () => {
  it('is connected while the watch is reachable', async () => {
    const connection = createNativeWatchConnection()
    connection.subscribe(() => {})
    await flushPromises()
    expect(connection.getStatus()).toBe('connected')
    emitEvent('reachability', false)
    expect(connection.getStatus()).toBe('disconnected')
  })

  it('exchanges a request and its reply as JSON text', async () => {
    sendMessage.mockImplementation((_, resolve) => resolve({ reply: '{"refusal":"busy"}' }))
    expect(await createNativeWatchConnection().sendRequest(REQUEST)).toEqual({ refusal: 'busy' })
    expect(sendMessage.mock.lastCall[0]).toEqual({ request: JSON.stringify(REQUEST) })
  })

  it.each([
    ['fails', (_, __, reject) => reject(new Error('not reachable'))],
    ['gets an empty reply', (_, resolve) => resolve({})],
    ['gets an invalid report', (_, resolve) => resolve({ reply: '{"report":{"jumpCount":-1}}' })],
  ])('rejects a request that %s', async (_, implementation) => {
    sendMessage.mockImplementation(implementation)
    await expect(createNativeWatchConnection().sendRequest(REQUEST)).rejects.toThrow()
  })

  it('reads a handoff from its file, and deletes the file', async () => {
    const file = { text: async () => '{}', delete: jest.fn() }
    const listener = jest.fn()
    File.mockImplementation(() => file)
    createNativeWatchConnection().subscribeToHandoffs(listener)
    emitEvent('file-received', [{ url: 'file:///handoff.json', metadata: { workoutId: REQUEST.workoutId } }])
    await flushPromises()
    expect(listener).toHaveBeenCalledWith({ workoutId: REQUEST.workoutId, json: '{}' })
    expect(file.delete).toHaveBeenCalled()
  })

  it('queues an acknowledgement, so that a watch out of range gets it later', () => {
    const acknowledgement = { workoutId: REQUEST.workoutId, isSaved: true }
    createNativeWatchConnection().sendAcknowledgement(acknowledgement)
    expect(transferUserInfo).toHaveBeenCalledWith({ acknowledgement: JSON.stringify(acknowledgement) })
  })
})

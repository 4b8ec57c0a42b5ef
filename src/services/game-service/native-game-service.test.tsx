import Constants from 'expo-constants'

import { createNativeGameService } from './native-game-service'

const mockModule = { signIn: jest.fn(), loadFriendIds: jest.fn(), submitScore: jest.fn() }
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }))
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }))

const SETTINGS = { leaderboardIds: { daily: 'daily-id', weekly: 'weekly-id', speed: 'speed-id' }, serverClientId: 'client-id' }

function createService(gameService = { gameCenter: SETTINGS, playGames: SETTINGS }) {
  Constants.expoConfig.extra = { gameService }
  return createNativeGameService()
}

describe('native GameService', () => {
  it('is unavailable in a build without ids', () => {
    expect(createService({}).isAvailable).toBe(false)
  })

  it('submits to the period’s leaderboard id', async () => {
    await createService().submit('weekly', 420)
    expect(mockModule.submitScore).toHaveBeenCalledWith('weekly-id', 420)
  })

  it('passes on the identity for the server', async () => {
    const identity = { platform: 'playGames', serverAuthCode: 'code' }
    mockModule.signIn.mockResolvedValue(identity)
    expect(await createService().signIn()).toEqual(identity)
  })

  it.each([['signIn', 'signIn'], ['friends', 'loadFriendIds']])('resolves %s to null for a native nil', async (method, nativeMethod) => {
    mockModule[nativeMethod].mockResolvedValue(undefined)
    expect(await createService()[method]()).toBeNull()
  })
})

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import { createManualClock } from '@test/manual-clock'

import { createNativeSoundPlayer } from './native-sound-player'

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const player = { playing: false, seekTo: jest.fn(async () => {}), release: jest.fn(), play: jest.fn(() => Object.assign(player, { playing: true })) }
    return player
  }),
}))

const getPlayers = () => createAudioPlayer.mock.results.map(result => result.value)

async function playRepeatedly(effect, playCount) {
  for (let playIndex = 0; playIndex < playCount; playIndex++) {
    effect.play(0.5)
    await Promise.resolve()
  }
}

beforeEach(() => jest.clearAllMocks())

it('fault 8: mixes with the user\'s music and ignores the silent switch', () => {
  createNativeSoundPlayer(createManualClock(0))
  expect(setAudioModeAsync).toHaveBeenCalledWith({ interruptionMode: 'mixWithOthers', playsInSilentMode: true })
})

it('overlaps an effect on at most three players, restarting the oldest', async () => {
  await playRepeatedly(createNativeSoundPlayer(createManualClock(0)).loadEffect(1), 4)
  expect(getPlayers().map(player => player.play.mock.calls.length)).toEqual([2, 1, 1])
})

it('replays a finished effect from its start on the same player', async () => {
  const effect = createNativeSoundPlayer(createManualClock(0)).loadEffect(1)
  await playRepeatedly(effect, 1)
  getPlayers()[0].playing = false
  await playRepeatedly(effect, 1)
  expect(getPlayers().map(player => player.seekTo.mock.calls)).toEqual([[[0], [0]]])
})

it('lets an effect finish before freeing it', () => {
  const clock = createManualClock(0)
  createNativeSoundPlayer(clock).loadEffect(1).release()
  expect(getPlayers()[0].release).not.toHaveBeenCalled()
  clock.advanceBy(3000)
  expect(getPlayers()[0].release).toHaveBeenCalledTimes(1)
})

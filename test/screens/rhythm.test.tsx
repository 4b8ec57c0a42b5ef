import { act, fireEvent, screen } from 'expo-router/testing-library'

import { GAME_MUSIC_ASSETS } from '@/components/games/game-music-assets'
import { RHYTHM_TRACKS } from '@/games/rhythm/rhythm-tracks'
import { grantPro } from '@test/grant-pro'
import { renderApp } from '@test/render-app'

// Jest turns every audio file into the same value, which would hide a wrong track.
jest.mock('@/components/games/game-music-assets', () => ({ GAME_MUSIC_ASSETS: { sunrise: 1, neon: 2, overdrive: 3 } }))

/** Framing and the countdown, with a margin. */
const START_DELAY_MS = 4500

function pressControl(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })))
}

async function startTrack(trackName) {
  const track = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), getPositionMs: () => 0, setVolume: jest.fn(), release: jest.fn() }
  const app = await renderApp({ url: '/games/rhythm', prepare: grantPro })
  const loadMusic = jest.spyOn(app.services.soundPlayer, 'loadMusic').mockReturnValue(track)
  await pressControl('radio', new RegExp(trackName))
  await pressControl('button', 'Play')
  await app.advanceClock(START_DELAY_MS)
  return { ...app, track, loadMusic }
}

it('plays the track that the player picked', async () => {
  const { track, loadMusic } = await startTrack('Neon Mile')
  expect(loadMusic.mock.calls).toEqual([[GAME_MUSIC_ASSETS.neon, { isLooping: false }]])
  expect(track.play).toHaveBeenCalledTimes(1)
})

it('hits every note of Sunrise for a jumper seen by the camera at its tempo', async () => {
  const { services, advanceClock } = await startTrack('Sunrise')
  services.poseCamera.jumpEndlessly({ pacePerMin: RHYTHM_TRACKS.sunrise.beatsPerMinute })
  await advanceClock(92_000)
  await advanceClock(3000)
  expect(screen.getByLabelText('Notes hit: 111/111')).toBeOnTheScreen()
})

it('silences the track on Mute', async () => {
  const { track } = await startTrack('Sunrise')
  await pressControl('button', 'Pause')
  await pressControl('button', 'Mute')
  expect(track.setVolume).toHaveBeenLastCalledWith(0)
})

it('releases the track on leaving', async () => {
  const { track } = await startTrack('Sunrise')
  await pressControl('button', 'Pause')
  await pressControl('button', 'End')
  await pressControl('button', 'Done')
  expect(track.release).toHaveBeenCalledTimes(1)
})

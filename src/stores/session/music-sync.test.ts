import { createSessionDriver } from '@test/session-driver'

import { startMusicSync } from './music-sync'

/** A player that stays silent for `latencyMs` after each seek. */
function createFakeTrack(clock, latencyMs) {
  let seekPositionMs = 0
  let soundStartMs = 0
  const track = {
    isPlaying: false,
    seekCount: 0,
    play: () => void (track.isPlaying = true),
    pause: () => void (track.isPlaying = false),
    seekTo(positionMs) {
      track.seekCount += 1
      seekPositionMs = positionMs
      soundStartMs = clock.getMonotonicMs() + latencyMs
    },
    getPositionMs: () => seekPositionMs + Math.max(0, clock.getMonotonicMs() - soundStartMs),
    stall: durationMs => void (soundStartMs += durationMs),
  }
  return track
}

function startGame(latencyMs = 0) {
  const driver = createSessionDriver({ mode: 'game', gameId: 'rhythm' })
  const track = createFakeTrack(driver.clock, latencyMs)
  const stop = startMusicSync(track, driver.session, driver.clock)
  return { ...driver, track, stop, getLagMs: () => driver.session.getClockMs() - track.getPositionMs() }
}

it('is silent in the countdown', () => {
  const game = startGame()
  game.advanceUntilStatus('countdown')
  expect(game.track.isPlaying).toBe(false)
})

it('is silent in a pause', () => {
  const game = startGame()
  game.advanceUntilStatus('running')
  game.session.pause('user')
  expect(game.track.isPlaying).toBe(false)
})

it('resumes at the game clock after a pause', () => {
  const game = startGame()
  game.advanceUntilStatus('running')
  game.clock.advanceBy(7300)
  game.session.pause('user')
  game.clock.advanceBy(20_000)
  game.session.resume()
  game.advanceUntilStatus('running')
  expect(game.track.isPlaying).toBe(true)
  expect(game.getLagMs()).toBeCloseTo(0)
})

it('makes up for a slow player with a single extra seek', () => {
  const game = startGame(180)
  game.advanceUntilStatus('running')
  game.clock.advanceBy(30_000)
  expect(game.getLagMs()).toBeCloseTo(0)
  expect(game.track.seekCount).toBe(2)
})

it('catches up after the player stalls', () => {
  const game = startGame()
  game.advanceUntilStatus('running')
  game.clock.advanceBy(5000)
  game.track.stall(600)
  game.clock.advanceBy(2000)
  expect(game.getLagMs()).toBeCloseTo(0)
})

it('stops when it is released', () => {
  const game = startGame()
  game.advanceUntilStatus('running')
  game.stop()
  expect(game.track.isPlaying).toBe(false)
})

import { useState } from 'react'
import { View } from 'react-native'

function createFakePlayer() {
  const listeners = new Set<(event: { status: string }) => void>()
  const player = {
    status: 'loading',
    playing: false,
    playbackRate: 1,
    audioMixingMode: 'auto',
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener(_eventName: 'statusChange', listener: (event: { status: string }) => void) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitStatus(status: string) {
      player.status = status
      listeners.forEach(listener => listener({ status }))
    },
  }
  return player
}

/** Replaces expo-video in screen tests. A test reaches the player through the view's `player` prop. */
export function useVideoPlayer(_source: unknown, configurePlayer: (player: object) => void) {
  const [player] = useState(() => {
    const newPlayer = createFakePlayer()
    configurePlayer(newPlayer)
    return newPlayer
  })
  return player
}

export const VideoView = View

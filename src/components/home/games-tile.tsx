import { useRouter } from 'expo-router'

import { HomeTile } from './home-tile'

import type { ReactNode } from 'react'

export function GamesTile(): ReactNode {
  const router = useRouter()
  return <HomeTile icon="gamepad-variant" tint="violet" title="Games" detail="Jump to play" onPress={() => router.navigate('/games')} />
}

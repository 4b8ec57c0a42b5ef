import { Redirect, useLocalSearchParams } from 'expo-router'

import { findGameDefinition } from '@/components/games/game-registry'
import { VersusGame } from '@/components/games/versus-shell/versus-game'
import { VERSUS_GAME_IDS } from '@/domain/game-catalogue'

import type { ReactNode } from 'react'

export default function VersusGameScreen(): ReactNode {
  const params = useLocalSearchParams<{ gameId: string }>()
  const definition = findGameDefinition(VERSUS_GAME_IDS.find(gameId => gameId === params.gameId))
  return definition ? <VersusGame key={definition.id} definition={definition} /> : <Redirect href="/versus" />
}

import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'

import { findGameDefinition } from '@/components/games/game-registry'
import { SoloGame } from '@/components/games/shell/solo-game'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { canPlayGame } from '@/domain/entitlement'
import { GAMES, SOLO_GAME_IDS } from '@/domain/game-catalogue'
import { useIsPro } from '@/hooks/use-entitlement'

import type { ReactNode } from 'react'

export default function GameScreen(): ReactNode {
  const router = useRouter()
  // Read once: a link that arrives during a round must not swap the game.
  const [params] = useState(useLocalSearchParams())
  const isPro = useIsPro()
  const gameId = SOLO_GAME_IDS.find(id => id === params.gameId)
  const definition = findGameDefinition(gameId)

  if (!gameId || !definition) {
    return (
      <Screen leading="back">
        <StateView pose="tangled" icon="gamepad-variant" title="We can’t find that game" message="The link may be out of date." action={{ label: 'See all games', onPress: () => router.dismissTo('/games') }} />
      </Screen>
    )
  }
  return <SoloGame gameId={gameId} definition={definition} isLocked={!canPlayGame(GAMES[gameId], isPro)} />
}

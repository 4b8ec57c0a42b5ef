import { Redirect } from 'expo-router'
import { useState } from 'react'

import { DarkScope } from '@/components/ui/dark-scope'

import { GameIntro } from './game-intro'
import { SoloRound } from './solo-round'

import type { GameDefinition } from '@/components/games/game-definition'
import type { SoloGameId } from '@/domain/game-catalogue'
import type { ReactNode } from 'react'

interface SoloGameProps {
  gameId: SoloGameId
  definition: GameDefinition
  /** No round starts while it is locked. A round in progress plays to its end and is saved. */
  isLocked: boolean
}

export function SoloGame({ gameId, definition, isLocked }: SoloGameProps): ReactNode {
  const [variantId, setVariantId] = useState(definition.variants?.[0].id)
  const [roundIndex, setRoundIndex] = useState<number | null>(null)

  if (roundIndex === null && isLocked)
    return <Redirect href={{ pathname: '/paywall', params: { gameId } }} />

  return (
    <DarkScope>
      {roundIndex === null
        ? <GameIntro gameId={gameId} definition={definition} variantId={variantId} onSelectVariant={setVariantId} onPlay={() => setRoundIndex(0)} />
        : (
            <SoloRound
              key={roundIndex}
              definition={definition}
              variantId={variantId}
              onCancel={() => setRoundIndex(null)}
              onPlayAgain={() => setRoundIndex(isLocked ? null : roundIndex + 1)}
            />
          )}
    </DarkScope>
  )
}

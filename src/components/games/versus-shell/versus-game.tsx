import { useState } from 'react'

import { DarkScope } from '@/components/ui/dark-scope'
import { useLandscapeLock } from '@/hooks/use-landscape-lock'

import { VersusIntro } from './versus-intro'
import { VersusRound } from './versus-round'

import type { GameDefinition } from '@/components/games/game-definition'
import type { ReactNode } from 'react'

/** How to play, then one round after another, all in landscape. */
export function VersusGame({ definition }: { definition: GameDefinition }): ReactNode {
  const [roundIndex, setRoundIndex] = useState<number | null>(null)
  useLandscapeLock()

  return (
    <DarkScope>
      {roundIndex === null
        ? <VersusIntro definition={definition} onPlay={() => setRoundIndex(0)} />
        : <VersusRound key={roundIndex} definition={definition} onCancel={() => setRoundIndex(null)} onRematch={() => setRoundIndex(roundIndex + 1)} />}
    </DarkScope>
  )
}

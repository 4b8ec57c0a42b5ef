import { brickBreakerDefinition } from './brick-breaker/brick-breaker-definition'
import { chaseDefinition } from './chase/chase-definition'
import { skyDefenceDefinition } from './sky-defence/sky-defence-definition'

import type { GameDefinition } from './game-definition'

export const GAME_DEFINITIONS: readonly GameDefinition[] = [
  chaseDefinition,
  brickBreakerDefinition,
  skyDefenceDefinition,
]

export function findGameDefinition(gameId: string | undefined): GameDefinition | undefined {
  return GAME_DEFINITIONS.find(definition => definition.id === gameId)
}

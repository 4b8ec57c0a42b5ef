import { brickBreakerDefinition } from './brick-breaker/brick-breaker-definition'
import { chaseDefinition } from './chase/chase-definition'
import { climbingDefinition } from './climbing/climbing-definition'
import { launchDefinition } from './launch/launch-definition'
import { rhythmDefinition } from './rhythm/rhythm-definition'
import { skyDefenceDefinition } from './sky-defence/sky-defence-definition'
import { aircraftDuelDefinition, balloonPartyDefinition } from './versus/versus-definitions'

import type { GameDefinition } from './game-definition'

export const GAME_DEFINITIONS: readonly GameDefinition[] = [
  chaseDefinition,
  brickBreakerDefinition,
  skyDefenceDefinition,
  rhythmDefinition,
  climbingDefinition,
  launchDefinition,
  aircraftDuelDefinition,
  balloonPartyDefinition,
]

export function findGameDefinition(gameId: string | undefined): GameDefinition | undefined {
  return GAME_DEFINITIONS.find(definition => definition.id === gameId)
}

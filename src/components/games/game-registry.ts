import type { GameDefinition } from './game-definition'

export const GAME_DEFINITIONS: readonly GameDefinition[] = [
]

export function findGameDefinition(gameId: string | undefined): GameDefinition | undefined {
  return GAME_DEFINITIONS.find(definition => definition.id === gameId)
}

export const SOLO_GAME_IDS = ['chase', 'brickBreaker', 'skyDefence', 'rhythm', 'climbing', 'launch'] as const
export const VERSUS_GAME_IDS = ['aircraftDuel', 'balloonParty'] as const

export type SoloGameId = typeof SOLO_GAME_IDS[number]
export type VersusGameId = typeof VERSUS_GAME_IDS[number]
export type GameId = SoloGameId | VersusGameId

export interface Game {
  id: GameId
  name: string
  tagline: string
  requiresPro: boolean
}

export const GAMES: Record<GameId, Game> = {
  chase: { id: 'chase', name: 'Dusk Dash', tagline: 'Outrun the shadow', requiresPro: false },
  brickBreaker: { id: 'brickBreaker', name: 'Brickfall', tagline: 'Break the wall', requiresPro: false },
  skyDefence: { id: 'skyDefence', name: 'Sky Guard', tagline: 'Defend the city', requiresPro: false },
  rhythm: { id: 'rhythm', name: 'On the Beat', tagline: 'Land on every note', requiresPro: true },
  climbing: { id: 'climbing', name: 'Summit', tagline: 'Outclimb the tide', requiresPro: true },
  launch: { id: 'launch', name: 'Lift-off', tagline: 'Fuel your rocket', requiresPro: true },
  aircraftDuel: { id: 'aircraftDuel', name: 'Aircraft Duel', tagline: 'Fire, shield, outlast', requiresPro: false },
  balloonParty: { id: 'balloonParty', name: 'Balloon Party', tagline: 'Pop the most in a minute', requiresPro: false },
}

export function findGame(gameId: string | null | undefined): Game | undefined {
  return Object.values(GAMES).find(game => game.id === gameId)
}

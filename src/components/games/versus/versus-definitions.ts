import { defineGame } from '@/components/games/game-definition'
import { LANDSCAPE_WORLD } from '@/components/games/scene/viewport'
import { aircraftDuelSimulation, getHealthPercent, STREAK_PER_SHIELD } from '@/games/versus/aircraft-duel-simulation'
import { balloonPartySimulation } from '@/games/versus/balloon-party-simulation'

import { drawAircraftDuelScene, drawDuelAction } from './aircraft-duel-scene'
import { drawBalloonPartyScene, drawPartyAction } from './balloon-party-scene'

import type { GameOutcome } from '@/components/games/game-definition'
import type { AircraftDuelState } from '@/games/versus/aircraft-duel-simulation'
import type { BalloonPartyState } from '@/games/versus/balloon-party-simulation'
import type { VersusState } from '@/games/versus/versus-match'

const MATCH_SOUNDS = { tieBreak: 'warning' } as const
const WINNER_NAMES = { left: 'Left', right: 'Right' }

/** `facts` are the figures that decided the match: the left player's, then the right player's. */
function createOutcome({ winner, isDecidedByTieBreak }: VersusState, label: string, values: string[]): GameOutcome {
  const title = winner ? `${WINNER_NAMES[winner]} wins${isDecidedByTieBreak ? ' the tie-break' : ''}!` : 'It’s a draw'
  return { title, isVictory: winner !== null, facts: values.map(value => ({ label, value })) }
}

export const aircraftDuelDefinition = defineGame<AircraftDuelState>({
  id: 'aircraftDuel',
  world: LANDSCAPE_WORLD,
  simulation: aircraftDuelSimulation,
  instructions: [
    { icon: 'airplane', text: 'Each jump fires a shot at your rival.' },
    { icon: 'shield', text: `${STREAK_PER_SHIELD} jumps in a row raise a shield.` },
    { icon: 'parachute', text: 'Jump more while a crate falls to win its rocket.' },
  ],
  sounds: { ...MATCH_SOUNDS, bullet: 'shoot', rocket: 'shockWave', hit: 'hit', block: 'pop', shield: 'powerUp', explosion: 'explosion', crate: 'shatter' },
  drawScene: drawAircraftDuelScene,
  drawArtwork: drawDuelAction,
  getHud: ({ aircraft }) => ({ status: `Left ${getHealthPercent(aircraft[0])}%, right ${getHealthPercent(aircraft[1])}%` }),
  getOutcome: state => createOutcome(state, 'health', state.aircraft.map(aircraft => `${getHealthPercent(aircraft)}%`)),
})

export const balloonPartyDefinition = defineGame<BalloonPartyState>({
  id: 'balloonParty',
  world: LANDSCAPE_WORLD,
  simulation: balloonPartySimulation,
  instructions: [
    { icon: 'balloon', text: 'Each jump pumps your balloon until it pops.' },
    { icon: 'star-four-points', text: 'Gold pays triple, but flies off if you’re slow.' },
    { icon: 'timer-outline', text: 'You have a minute. The last 10 seconds count double.' },
  ],
  sounds: { ...MATCH_SOUNDS, pump: 'hop', pop: 'pop', goldenPop: 'coin', escape: 'hurt', frenzy: 'powerUp' },
  drawScene: drawBalloonPartyScene,
  drawArtwork: drawPartyAction,
  getHud: ({ scores }) => ({ status: `Left ${scores[0]}, right ${scores[1]}` }),
  getOutcome: state => createOutcome(state, 'points', state.scores.map(String)),
})

import { defineGame } from '@/components/games/game-definition'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { formatCount } from '@/domain/format'
import { METRES_PER_LEDGE } from '@/games/climbing/climbing-course'
import { climbingSimulation } from '@/games/climbing/climbing-simulation'

import { drawClimbingAction, drawClimbingScene } from './climbing-scene'

import type { ClimbingState } from '@/games/climbing/climbing-simulation'

function formatAltitude(state: ClimbingState): string {
  return `${formatCount(state.highestLedgeIndex * METRES_PER_LEDGE)} m`
}

export const climbingDefinition = defineGame<ClimbingState>({
  id: 'climbing',
  world: PORTRAIT_WORLD,
  simulation: climbingSimulation,
  instructions: [
    { icon: 'waves-arrow-up', text: 'Each jump climbs a ledge. Stay above the tide.' },
    { icon: 'chevron-double-up', text: 'Six steady jumps make a big leap. An uneven one slips on ice.' },
    { icon: 'tent', text: 'Rest at each camp on your way to the summit.' },
  ],
  sounds: { climb: 'hop', leap: 'powerUp', gem: 'coin', slip: 'hurt', crumble: 'shatter', rest: 'milestone', waveWarning: 'warning', caught: 'shockWave' },
  drawScene: drawClimbingScene,
  drawArtwork: drawClimbingAction,
  getHud: state => ({ status: formatAltitude(state) }),
  getOutcome: state => ({
    title: state.outcome === 'summit' ? 'You reached the summit!' : 'The tide caught you',
    isVictory: state.outcome === 'summit',
    facts: [{ label: 'Altitude', value: formatAltitude(state) }, { label: 'Gems', value: String(state.gemCount) }],
  }),
})

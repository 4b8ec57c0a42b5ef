import { defineGame } from '@/components/games/game-definition'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { brickBreakerSimulation, JUMPS_PER_POWER_UP } from '@/games/brick-breaker/brick-breaker-simulation'
import { LEVELS } from '@/games/brick-breaker/brick-wall'

import { drawBrickBreakerScene } from './brick-breaker-scene'

export const brickBreakerDefinition = defineGame({
  id: 'brickBreaker',
  world: { ...PORTRAIT_WORLD, anchorY: 0.82 },
  simulation: brickBreakerSimulation,
  instructions: [
    { icon: 'bullseye-arrow', text: 'Every jump fires a ball where the launcher is pointing.' },
    { icon: 'lightning-bolt', text: `Every ${JUMPS_PER_POWER_UP} jumps in a row earn multi-ball or piercing shots.` },
    { icon: 'wall', text: 'Clear the wall before it breaks through your barrier.' },
  ],
  sounds: { shot: 'shoot', crack: 'hit', break: 'shatter', bomb: 'explosion', powerUp: 'powerUp', barrierHit: 'hurt', breach: 'explosion', level: 'milestone' },
  drawScene: drawBrickBreakerScene,
  getHud: state => ({ status: `Level ${state.levelIndex + 1}` }),
  getOutcome: state => ({
    title: state.hasClearedWall ? 'Wall cleared!' : 'The wall broke through',
    isVictory: state.hasClearedWall,
    facts: [
      { label: 'Level', value: `${state.levelIndex + 1} of ${LEVELS.length}` },
      { label: 'Bricks', value: String(state.brokenBrickCount) },
    ],
  }),
})

import { defineGame } from '@/components/games/game-definition'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { INITIAL_LIFE_COUNT, skyDefenceSimulation } from '@/games/sky-defence/sky-defence-simulation'
import { WAVES } from '@/games/sky-defence/sky-invaders'
import { SHOCK_WAVE_STREAK } from '@/games/sky-defence/sky-weapons'

import { drawSkyDefenceScene } from './sky-defence-scene'

export const skyDefenceDefinition = defineGame({
  id: 'skyDefence',
  world: { ...PORTRAIT_WORLD, anchorY: 0.82 },
  simulation: skyDefenceSimulation,
  instructions: [
    { icon: 'ufo', text: 'Every jump fires at the nearest invader. High hits score more.' },
    { icon: 'access-point', text: `${SHOCK_WAVE_STREAK} jumps in a row release a shock wave.` },
    { icon: 'heart', text: 'You have three lives. Rest between waves, then beat the mothership.' },
  ],
  sounds: { shot: 'shoot', hit: 'hit', kill: 'explosion', bossKill: 'shockWave', firework: 'pop', shockWave: 'shockWave', cityHit: 'hurt', wave: 'warning', bossWave: 'warning', waveCleared: 'milestone' },
  drawScene: drawSkyDefenceScene,
  getHud: state => ({ status: `Wave ${state.waveIndex + 1}`, lives: { remainingCount: state.lifeCount, totalCount: INITIAL_LIFE_COUNT } }),
  getOutcome: state => ({
    title: state.hasWon ? 'City saved!' : 'The invaders landed',
    isVictory: state.hasWon,
    facts: [
      { label: 'Wave', value: `${state.waveIndex + 1} of ${WAVES.length}` },
      { label: 'Invaders', value: String(state.destroyedCount) },
    ],
  }),
})

import { defineGame } from '@/components/games/game-definition'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { COURSE_LENGTH, getStageIndex, STAGES } from '@/games/chase/chase-course'
import { chaseSimulation } from '@/games/chase/chase-simulation'

import { drawChaseScene } from './chase-scene'

export const chaseDefinition = defineGame({
  id: 'chase',
  world: { ...PORTRAIT_WORLD, anchorY: 0.6 },
  simulation: chaseSimulation,
  instructions: [
    { icon: 'run-fast', text: 'Every jump is a leap towards home. Speed up when the shadow surges.' },
    { icon: 'diamond-stone', text: 'Coins are on your way. Quick jumps reach the high gems.' },
    { icon: 'lamp', text: 'A lantern scares the shadow off, once.' },
  ],
  sounds: { leap: 'hop', coin: 'coin', gem: 'coin', lantern: 'powerUp', lanternFlash: 'shockWave', warning: 'warning', surgeSurvived: 'powerUp', stage: 'milestone', caught: 'hurt' },
  drawScene: drawChaseScene,
  getHud: state => ({ status: STAGES[getStageIndex(state.position)].name }),
  getOutcome: state => ({
    title: state.hasEscaped ? 'Home safe!' : 'The shadow caught you',
    isVictory: state.hasEscaped,
    facts: [
      { label: 'Course', value: `${Math.floor(100 * state.position / COURSE_LENGTH)}%` },
      { label: 'Treasure', value: String(state.coinCount) },
    ],
  }),
})

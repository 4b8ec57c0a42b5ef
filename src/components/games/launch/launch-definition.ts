import { defineGame } from '@/components/games/game-definition'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { MILESTONES } from '@/games/launch/launch-milestones'
import { launchSimulation, STAGE_COUNT } from '@/games/launch/launch-simulation'

import { drawLaunchAction, drawLaunchScene } from './launch-scene'

import type { GameOutcome } from '@/components/games/game-definition'
import type { LaunchState } from '@/games/launch/launch-simulation'

const VICTORY_DISTANCE = MILESTONES.find(milestone => milestone.id === 'moon')!.distance

function getOutcome(state: LaunchState): GameOutcome {
  const farthestMilestone = MILESTONES[state.reachedMilestoneCount - 1]
  const perfectCount = state.stages.filter(stage => stage.ignition === 'perfect').length
  return {
    title: farthestMilestone ? `${farthestMilestone.name} reached!` : 'More fuel needed',
    isVictory: state.distance >= VICTORY_DISTANCE,
    facts: [{ label: 'Fuel', value: String(state.fuel) }, { label: 'Perfect starts', value: `${perfectCount}/${STAGE_COUNT}` }],
  }
}

export const launchDefinition = defineGame<LaunchState>({
  id: 'launch',
  world: PORTRAIT_WORLD,
  simulation: launchSimulation,
  instructions: [
    { icon: 'gas-station', text: 'Jump fast for 20 seconds to fuel the rocket.' },
    { icon: 'target', text: 'Hold still, then jump as the ring closes to light each stage.' },
    { icon: 'rocket-launch', text: 'Sprint while a stage burns. How far can you fly?' },
  ],
  sounds: {
    fuel: 'hop',
    superFuel: 'coin',
    tick: 'pop',
    liftOff: 'explosion',
    burnStart: 'shockWave',
    perfectIgnition: 'powerUp',
    thrust: 'shoot',
    separation: 'shatter',
    milestone: 'milestone',
    noFuel: 'hurt',
  },
  drawScene: drawLaunchScene,
  drawArtwork: drawLaunchAction,
  getHud: state => ({ status: state.distance === 0 ? 'Launch pad' : `Stage ${Math.min(STAGE_COUNT, state.stageIndex + 1)}` }),
  getOutcome,
})

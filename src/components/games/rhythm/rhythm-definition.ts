import { defineGame } from '@/components/games/game-definition'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { computeAccuracy, createRhythmSimulation } from '@/games/rhythm/rhythm-simulation'
import { RHYTHM_TRACKS } from '@/games/rhythm/rhythm-tracks'

import { drawRhythmAction, drawRhythmScene } from './rhythm-scene'

import type { GameOutcome } from '@/components/games/game-definition'
import type { RhythmState } from '@/games/rhythm/rhythm-simulation'

const RATINGS = [
  { minAccuracy: 1, title: 'Flawless!', isVictory: true },
  { minAccuracy: 0.85, title: 'Showstopper!', isVictory: true },
  { minAccuracy: 0.6, title: 'In the groove!', isVictory: true },
  { minAccuracy: 0, title: 'Keep practising', isVictory: false },
]

const VARIANTS = Object.values(RHYTHM_TRACKS).map(track => (
  { id: track.id, name: track.name, detail: `${track.beatsPerMinute} BPM`, music: track.id, simulation: createRhythmSimulation(track) }
))

function getOutcome(state: RhythmState): GameOutcome {
  const { hitCount, notes, bestCombo } = state
  const { title, isVictory } = RATINGS.find(rating => computeAccuracy(state) >= rating.minAccuracy)!
  return { title, isVictory, facts: [{ label: 'Notes hit', value: `${hitCount}/${notes.length}` }, { label: 'Best combo', value: String(bestCombo) }] }
}

export const rhythmDefinition = defineGame<RhythmState>({
  id: 'rhythm',
  world: PORTRAIT_WORLD,
  simulation: VARIANTS[0].simulation,
  variants: VARIANTS,
  instructions: [
    { icon: 'metronome', text: 'Jump with the fox in the count-in, so the game learns your timing.' },
    { icon: 'music-note', text: 'Land as each note reaches the ring, and hold still in the gaps.' },
    { icon: 'star-four-points', text: 'Combos multiply your score. Star notes pay triple.' },
  ],
  // An ordinary hit is silent: its report arrives after the beat, so its sound would pull the player off it.
  sounds: { star: 'coin', multiplier: 'powerUp', comboLost: 'hurt' },
  drawScene: drawRhythmScene,
  drawArtwork: drawRhythmAction,
  getHud: state => ({ status: RHYTHM_TRACKS[state.trackId].name }),
  getOutcome,
})

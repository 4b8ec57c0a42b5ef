import type { GameSoundName } from './game-sound-names'
import type { Painter } from './scene/painter'
import type { SceneFrame } from './scene/scene'
import type { World } from './scene/viewport'
import type { GameId } from '@/domain/game-catalogue'
import type { RhythmTrackId } from '@/games/rhythm/rhythm-tracks'
import type { GameSimulation, GameState } from '@/games/simulation'
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

/** What the shell shows beneath the score. React renders when it changes, so it must not change every frame. */
export interface GameHud {
  /** Such as "Wave 3". The shell appends the jump count. */
  status: string
  lives?: { remainingCount: number, totalCount: number }
}

export interface GameInstruction {
  icon: keyof typeof MaterialCommunityIcons.glyphMap
  text: string
}

export interface GameOutcome {
  /** Such as "You escaped!". */
  title: string
  isVictory: boolean
  /** Two facts, shown beside the jump count. */
  facts: { label: string, value: string }[]
}

/** A way to play a game, picked on the how-to-play card. */
export interface GameVariant<State extends GameState = GameState> {
  id: string
  name: string
  detail: string
  /** Plays in step with the game clock. */
  music?: RhythmTrackId
  simulation: GameSimulation<State>
}

/** Everything that the shell needs to run one game. It loads in plain Node: no React Native and no assets. */
export interface GameDefinition<State extends GameState = GameState> {
  id: GameId
  world: World
  /** Runs unless the player picks one of `variants`. */
  simulation: GameSimulation<State>
  variants?: readonly GameVariant<State>[]
  /** Three short steps. */
  instructions: readonly GameInstruction[]
  /** The sound of each effect type. The shell plays `victory` or `defeat` itself. */
  sounds: Record<string, GameSoundName>
  drawScene: (painter: Painter, frame: SceneFrame<State>) => void
  /** The scene without its own scoreboard and captions, for behind the end screen. By default `drawScene` is used. */
  drawArtwork?: (painter: Painter, frame: SceneFrame<State>) => void
  getHud: (state: State) => GameHud
  getOutcome: (state: State) => GameOutcome
}

/** Hides a game's state type. This is safe because a definition only receives states that its own simulation created. */
export function defineGame<State extends GameState>(definition: GameDefinition<State>): GameDefinition {
  return definition as unknown as GameDefinition
}

import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'

import { GAME_MUSIC_ASSETS } from '@/components/games/game-music-assets'
import { GAME_SOUND_ASSETS } from '@/components/games/game-sound-assets'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useSoundEffects } from '@/hooks/use-sound-effects'
import { useSessionCamera } from '@/hooks/workout/use-session-camera'
import { useSessionMusic } from '@/hooks/workout/use-session-music'
import { useWorkoutSession } from '@/hooks/workout/use-workout-session'
import { createGameLoop } from '@/stores/session/game-loop'
import { startCheckpoints } from '@/stores/session/session-checkpoints'

import type { GameDefinition, GameHud, GameOutcome } from '@/components/games/game-definition'
import type { TimedEffect } from '@/games/game-runner'
import type { SessionCamera } from '@/hooks/workout/use-session-camera'
import type { GameLoop } from '@/stores/session/game-loop'
import type { WorkoutSession } from '@/stores/session/workout-session'

/** How long the closing animation plays before the end screen. */
export const CLOSING_DURATION_MS = 2200

export interface GameRound {
  definition: GameDefinition
  session: WorkoutSession
  camera: SessionCamera
  loop: GameLoop
  /** `hud` changes when its content does. `score` is sampled on each jump and each second. */
  hud: GameHud
  score: number
  /** Set from the moment that the game is over or the player ends it. */
  outcome: GameOutcome | null
  /** The closing animation has played, or the player ended the round. */
  isEndScreenVisible: boolean
}

/** A function, so that the React Compiler does not treat the mutable simulation state as a constant. */
function readOutcome(definition: GameDefinition, { runner: { state } }: GameLoop): GameOutcome {
  const outcome = definition.getOutcome(state)
  return state.isOver ? outcome : { ...outcome, title: 'Round ended', isVictory: false }
}

/** Loads only the sounds that the game uses, since each holds a native player. */
function selectSoundAssets({ sounds }: GameDefinition): Record<string, number> {
  return Object.fromEntries([...Object.values(sounds), 'victory' as const, 'defeat' as const].map(name => [name, GAME_SOUND_ASSETS[name]]))
}

/** One round on the workout engine and the front camera. The arguments are read once; remount to play again. */
export function useGameRound(definition: GameDefinition, mode: 'game' | 'localVersus', variantId?: string): GameRound {
  const { clock } = useServices()
  const { drafts } = useStores()
  const session = useWorkoutSession({ mode, gameId: definition.id }, 'frontCam')
  const camera = useSessionCamera(session)
  const [soundAssets] = useState(() => selectSoundAssets(definition))
  const playSound = useSoundEffects(soundAssets)
  const variant = definition.variants?.find(({ id }) => id === variantId)
  const [loop] = useState(() => {
    const { simulation } = variant ?? definition
    return createGameLoop({ session, simulation, clock, seed: clock.getWallTimeMs() % 2 ** 31 })
  })
  const [hud, setHud] = useState(() => definition.getHud(loop.runner.state))
  const [score, setScore] = useState(0)
  const [outcome, setOutcome] = useState<GameOutcome | null>(null)
  const [hasClosed, setHasClosed] = useState(false)
  const finishReason = useStore(session, state => state.finishReason)

  const handleAdvance = useEffectEvent((effects: TimedEffect[]) => {
    new Set(effects.map(effect => definition.sounds[effect.type])).forEach(soundName => soundName && playSound(soundName))
    const nextHud = definition.getHud(loop.runner.state)
    if (nextHud.status !== hud.status || nextHud.lives?.remainingCount !== hud.lives?.remainingCount)
      setHud(nextHud)
  })

  const handleSessionChange = useEffectEvent((isJustFinished: boolean) => {
    setScore(loop.runner.state.score)
    if (!isJustFinished)
      return
    const finalOutcome = readOutcome(definition, loop)
    setOutcome(finalOutcome)
    if (loop.runner.state.isOver)
      playSound(finalOutcome.isVictory ? 'victory' : 'defeat')
  })

  useSessionMusic(session, variant?.music && GAME_MUSIC_ASSETS[variant.music])
  useEffect(() => loop.start(effects => handleAdvance(effects)), [loop])
  useEffect(() => startCheckpoints(session, drafts, clock, loop.getStanding), [clock, drafts, loop, session])
  useEffect(() => session.subscribe((state, previousState) => handleSessionChange(state.finishReason !== previousState.finishReason)), [session])
  useEffect(() => finishReason === 'completed' ? clock.startTimeout(() => setHasClosed(true), CLOSING_DURATION_MS) : undefined, [clock, finishReason])

  return { definition, session, camera, loop, hud, score, outcome, isEndScreenVisible: outcome !== null && (hasClosed || finishReason !== 'completed') }
}

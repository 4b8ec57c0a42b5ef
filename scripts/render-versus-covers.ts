// Draws the covers of the Local Versus games from a moment of simulated play.
import { writeFileSync } from 'node:fs'

import { Painter } from '@/components/games/scene/painter'
import { drawInViewport } from '@/components/games/scene/scene'
import { drawDuelAction } from '@/components/games/versus/aircraft-duel-scene'
import { drawPartyAction } from '@/components/games/versus/balloon-party-scene'
import { createGameRunner } from '@/games/game-runner'
import { aircraftDuelSimulation } from '@/games/versus/aircraft-duel-simulation'
import { balloonPartySimulation } from '@/games/versus/balloon-party-simulation'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'
import { playUntil } from '@test/games/simulated-player'
import { createVersusPlayers } from '@test/games/timed-players'

import type { SceneFrame } from '@/components/games/scene/scene'
import type { GameSimulation, GameState } from '@/games/simulation'

const OUTPUT_DIRECTORY = 'src/assets/game-covers'
const VIEWPORT = { left: 33, top: 62, right: 657, bottom: 374, width: 624, height: 312, scale: 1.75 }

interface Cover<State extends GameState> {
  fileName: string
  simulation: GameSimulation<State>
  timeMs: number
  draw: (painter: Painter, frame: SceneFrame<State>) => void
}

async function renderCover<State extends GameState>({ fileName, simulation, timeMs, draw }: Cover<State>): Promise<void> {
  const skia = await loadHeadlessSkia()
  const surface = skia.Surface.Make(VIEWPORT.width * VIEWPORT.scale, VIEWPORT.height * VIEWPORT.scale)!
  const painter = new Painter(createHeadlessResources(skia))
  const runner = createGameRunner(simulation, 1)
  playUntil(runner, createVersusPlayers({ jumpsPerMinute: 120, seed: 1 }, { jumpsPerMinute: 108, seed: 2 }), timeMs)
  const frame = { state: runner.state, timeMs, effects: runner.recentEffects, viewport: VIEWPORT, ambientMs: timeMs, isReducedMotion: false }
  painter.drawOnCanvas(surface.getCanvas(), () => drawInViewport(painter, VIEWPORT, () => draw(painter, frame)))
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, surface.makeImageSnapshot().encodeToBytes())
}

void renderCover({ fileName: 'aircraft-duel.png', simulation: aircraftDuelSimulation, timeMs: 8480, draw: drawDuelAction })
void renderCover({ fileName: 'balloon-party.png', simulation: balloonPartySimulation, timeMs: 14_750, draw: drawPartyAction })

import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { parseArgs } from 'node:util'

import { findGameDefinition, GAME_DEFINITIONS } from '@/components/games/game-registry'
import { Painter } from '@/components/games/scene/painter'
import { drawInViewport } from '@/components/games/scene/scene'
import { fitViewport } from '@/components/games/scene/viewport'
import { createGameRunner } from '@/games/game-runner'
import { createGamePlayer } from '@test/games/game-players'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'
import { playRound, playUntil } from '@test/games/simulated-player'

const USAGE = `Usage: npm run render:game -- GAME_ID [--at 3,50%,100%] [--pace 120] [--trips 0.01] [--seed 1]
  [--size 390x844] [--density 1] [--variant ID] [--reduced-motion] [--output FILE]
Draws one round's frames side by side. --at takes ascending seconds, or percentages of the round.
GAME_ID is one of: ${GAME_DEFINITIONS.map(definition => definition.id).join(', ')}`

const { values: options, positionals: [gameId] } = parseArgs({
  allowPositionals: true,
  options: {
    'at': { type: 'string', default: '4,25%,50%,85%,100.5%' },
    'pace': { type: 'string', default: '120' },
    'trips': { type: 'string', default: '0.01' },
    'seed': { type: 'string', default: '1' },
    'size': { type: 'string' },
    'density': { type: 'string', default: '1' },
    'variant': { type: 'string' },
    'reduced-motion': { type: 'boolean', default: false },
    'output': { type: 'string' },
  },
})

const FRAME_GAP = 8
const MAX_SHEET_WIDTH = 2000

function parseFrameTimesMs(roundDurationMs: number): number[] {
  return options.at.split(',').map(time => Number.parseFloat(time) * (time.endsWith('%') ? roundDurationMs / 100 : 1000))
}

async function renderFrames(): Promise<void> {
  const definition = findGameDefinition(gameId)
  if (!definition)
    throw new Error(USAGE)
  const { world } = definition
  const { simulation } = definition.variants?.find(variant => variant.id === options.variant) ?? definition
  const seed = Number(options.seed)
  const createPlayer = () => createGamePlayer(definition.id, { jumpsPerMinute: Number(options.pace), tripProbability: Number(options.trips), seed })
  const finalState = playRound(simulation, createPlayer(), seed)
  const frameTimesMs = parseFrameTimesMs(finalState.timeMs)

  const [width, height] = (options.size ?? (world.width > world.height ? '844x390' : '390x844')).split('x').map(Number)
  const density = Number(options.density)
  const viewport = fitViewport(world, { width, height })
  const columnCount = Math.min(frameTimesMs.length, Math.floor(MAX_SHEET_WIDTH / (width + FRAME_GAP)))
  const rowCount = Math.ceil(frameTimesMs.length / columnCount)
  const skia = await loadHeadlessSkia()
  const surface = skia.Surface.Make(columnCount * (width + FRAME_GAP) * density, rowCount * (height + FRAME_GAP) * density)!
  const painter = new Painter(createHeadlessResources(skia))
  const runner = createGameRunner(simulation, seed)
  const player = createPlayer()

  painter.drawOnCanvas(surface.getCanvas(), () => frameTimesMs.forEach((timeMs, index) => {
    playUntil(runner, player, timeMs)
    runner.advanceTo(timeMs)
    const frame = { state: runner.state, timeMs: runner.timeMs, effects: runner.recentEffects, viewport, ambientMs: timeMs, isReducedMotion: options['reduced-motion'] }
    const x = index % columnCount * (width + FRAME_GAP) * density
    const y = Math.floor(index / columnCount) * (height + FRAME_GAP) * density
    painter.drawGroup({ x, y, scale: density }, () => painter.drawClipped({ x: 0, y: 0, width, height }, () => {
      drawInViewport(painter, viewport, () => definition.drawScene(painter, frame))
    }))
  }))

  const outputPath = options.output ?? `screenshots/games/${definition.id}.png`
  mkdirSync(dirname(outputPath), { recursive: true })
  writeFileSync(outputPath, surface.makeImageSnapshot().encodeToBytes())
  console.log(`${outputPath}: ${(finalState.timeMs / 1000).toFixed(1)} s, score ${finalState.score}, "${definition.getOutcome(finalState).title}"`)
}

renderFrames().catch((error: Error) => {
  console.error(error)
  process.exitCode = 1
})

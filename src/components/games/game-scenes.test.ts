import { createGameRunner } from '@/games/game-runner'
import { createGamePlayer } from '@test/games/game-players'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'
import { playUntil } from '@test/games/simulated-player'

import { GAME_DEFINITIONS } from './game-registry'
import { Painter } from './scene/painter'
import { drawInViewport } from './scene/scene'
import { fitViewport } from './scene/viewport'

const PORTRAIT_SCREENS = [{ width: 320, height: 568 }, { width: 390, height: 844 }, { width: 360, height: 840 }]
const FRAME_INTERVAL_MS = 730
/** Far below the number of frames drawn, so that one cached object per frame fails. */
const MAX_NEW_OBJECT_COUNT = 25

let skia

beforeAll(async () => {
  skia = await loadHeadlessSkia()
})

function getScreens({ world }) {
  return PORTRAIT_SCREENS.map(screen => world.width > world.height ? { width: screen.height, height: screen.width } : screen)
}

function drawFrame(painter, definition, runner, viewport) {
  const frame = { state: runner.state, timeMs: runner.timeMs, effects: runner.recentEffects, viewport, ambientMs: runner.timeMs, isReducedMotion: false }
  drawInViewport(painter, viewport, () => definition.drawScene(painter, frame))
}

function drawRound(painter, definition, firstFrameMs) {
  const runner = createGameRunner(definition.simulation, 1)
  const player = createGamePlayer(definition.id, { jumpsPerMinute: 140, seed: 1, tripProbability: 0.02 })
  const viewport = fitViewport(definition.world, getScreens(definition)[1])
  for (let timeMs = firstFrameMs; !runner.state.isOver; timeMs += FRAME_INTERVAL_MS) {
    playUntil(runner, player, timeMs)
    runner.advanceTo(timeMs)
    painter.recordPicture(() => drawFrame(painter, definition, runner, viewport)).dispose()
  }
}

describe.each(GAME_DEFINITIONS)('$id', (definition) => {
  it('caches almost no new Skia objects when it draws a round again at other times', () => {
    const resources = createHeadlessResources(skia)
    const painter = new Painter(resources)
    drawRound(painter, definition, 0)
    const firstObjectCount = resources.objectCount
    drawRound(painter, definition, FRAME_INTERVAL_MS / 2)
    expect(resources.objectCount - firstObjectCount).toBeLessThanOrEqual(MAX_NEW_OBJECT_COUNT)
    resources.dispose()
  })

  it.each(getScreens(definition))('covers every pixel of a $width × $height screen', (screen) => {
    const surface = skia.Surface.Make(screen.width, screen.height)
    const painter = new Painter(createHeadlessResources(skia))
    const runner = createGameRunner(definition.simulation, 1)
    painter.drawOnCanvas(surface.getCanvas(), () => drawFrame(painter, definition, runner, fitViewport(definition.world, screen)))
    const pixels = surface.makeImageSnapshot().readPixels()
    expect(pixels.findIndex((value, index) => index % 4 === 3 && value < 250)).toBe(-1)
  })
})

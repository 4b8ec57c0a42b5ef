import { Painter } from '@/components/games/scene/painter'
import { drawInViewport } from '@/components/games/scene/scene'
import { fitViewport, PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { addCompanionJump, advanceCompanionMotion, createCompanionMotion } from '@/domain/companion/companion-motion'
import { COMPANION_STATES } from '@test/companion-frames'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'

import { drawCompanionScene } from './companion-scene'
import { COMPANIONS } from './companions'

const SCREEN = { width: 195, height: 422 }
const viewport = fitViewport(PORTRAIT_WORLD, SCREEN)
const BASE_FRAME = { viewport, freeArea: { top: 140, bottom: 330 }, ambientMs: 0, isReducedMotion: false }
/** On the right cheek of a standing companion. */
const FACE_PIXEL = { x: 112, y: 255 }

let skia

beforeAll(async () => {
  skia = await loadHeadlessSkia()
})

function drawFrame(painter, frame) {
  drawInViewport(painter, viewport, () => drawCompanionScene(painter, { ...BASE_FRAME, ...frame }))
}

function renderPixels(frame) {
  const surface = skia.Surface.Make(SCREEN.width, SCREEN.height)
  const painter = new Painter(createHeadlessResources(skia))
  painter.drawOnCanvas(surface.getCanvas(), () => drawFrame(painter, frame))
  return surface.makeImageSnapshot().readPixels()
}

function getFaceBrightness(frame) {
  const offset = 4 * (FACE_PIXEL.y * SCREEN.width + FACE_PIXEL.x)
  return Math.max(...renderPixels(frame).slice(offset, offset + 3))
}

function drawWorkout(painter, companion, frameIntervalMs) {
  const motion = createCompanionMotion(0, 0)
  for (let timeMs = 0; timeMs < 210 * frameIntervalMs; timeMs += frameIntervalMs) {
    addCompanionJump(motion, timeMs - 40)
    advanceCompanionMotion(motion, timeMs)
    painter.recordPicture(() => drawFrame(painter, { companion, motion, activity: 'ready', ambientMs: timeMs })).dispose()
  }
}

describe.each(COMPANIONS)('$species', (companion) => {
  it('hides its face until it is revealed', () => {
    expect(getFaceBrightness({ companion, ...COMPANION_STATES.silhouette })).toBeLessThan(90)
    expect(getFaceBrightness({ companion, ...COMPANION_STATES.idle })).toBeGreaterThan(150)
  })

  it('looks different in each state', () => {
    const pictures = Object.values(COMPANION_STATES).map(state => Buffer.from(renderPixels({ companion, ...state })).toString('base64'))
    expect(new Set(pictures).size).toBe(pictures.length)
  })

  it('caches no Skia object per frame', () => {
    const resources = createHeadlessResources(skia)
    const painter = new Painter(resources)
    drawWorkout(painter, companion, 410)
    const firstObjectCount = resources.objectCount
    drawWorkout(painter, companion, 333)
    expect(resources.objectCount - firstObjectCount).toBeLessThan(10)
  })
})

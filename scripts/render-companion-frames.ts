// Usage: npm run render:companions
// Draws every state of every companion into one sheet, a row per companion.
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { drawCompanionScene } from '@/components/companion/companion-scene'
import { COMPANIONS } from '@/components/companion/companions'
import { Painter } from '@/components/games/scene/painter'
import { drawInViewport } from '@/components/games/scene/scene'
import { fitViewport, PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { COMPANION_STATES } from '@test/companion-frames'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'

const OUTPUT_PATH = 'screenshots/companions.png'
const SCREEN = { width: 390, height: 844 }
/** The free area of Live Workout on that screen, which is all that a cell shows. */
const FREE_AREA = { top: 280, bottom: 660 }
const CELL = { width: SCREEN.width, height: FREE_AREA.bottom - FREE_AREA.top + 12 }

async function renderSheet(): Promise<void> {
  const states = Object.values(COMPANION_STATES)
  const skia = await loadHeadlessSkia()
  const surface = skia.Surface.Make(states.length * CELL.width, COMPANIONS.length * CELL.height)!
  const painter = new Painter(createHeadlessResources(skia))
  const viewport = fitViewport(PORTRAIT_WORLD, SCREEN)

  painter.drawOnCanvas(surface.getCanvas(), () => COMPANIONS.forEach((companion, rowIndex) => states.forEach((state, columnIndex) => {
    const frame = { ...state, companion, viewport, freeArea: FREE_AREA, ambientMs: 700 * columnIndex, isReducedMotion: false }
    painter.drawGroup({ x: columnIndex * CELL.width, y: rowIndex * CELL.height - FREE_AREA.top }, () => {
      painter.drawClipped({ x: 0, y: FREE_AREA.top, ...CELL }, () => drawInViewport(painter, viewport, () => drawCompanionScene(painter, frame)))
    })
  })))

  mkdirSync(dirname(OUTPUT_PATH), { recursive: true })
  writeFileSync(OUTPUT_PATH, surface.makeImageSnapshot().encodeToBytes())
  console.log(OUTPUT_PATH)
}

void renderSheet()

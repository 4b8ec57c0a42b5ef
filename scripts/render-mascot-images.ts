// Draws the app icons, the splash image and the screens' mascot poses from the games' fox.
import { writeFileSync } from 'node:fs'

import { BlendMode } from '@shopify/react-native-skia/lib/commonjs/skia/types'

import { drawFox } from '@/components/games/scene/fox'
import { drawFoxHead } from '@/components/games/scene/fox-head'
import { Painter } from '@/components/games/scene/painter'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'

import type { FoxOptions } from '@/components/games/scene/fox'

interface ImageDefinition {
  pixelSize: number
  /** Draws in a square of `WORLD_SIZE` whose origin is its centre. */
  draw: (painter: Painter) => void
  isSilhouette?: boolean
}

const OUTPUT_DIRECTORY = 'src/assets/images'
const WORLD_SIZE = 160
/** A moment at which the fox is neither blinking nor tilted. */
const AMBIENT_MS = 1200
const ROPE_STYLE = { color: '#FBBF24', strokeWidth: 3 }

function drawSkippingFox(painter: Painter, scale: number): void {
  drawFox(painter, { x: 0, y: 66 * scale, scale, pose: 'jump', ambientMs: AMBIENT_MS, ropePhase: 0.5 })
}

function drawIconBackground(painter: Painter): void {
  painter.drawGradientRect({ x: -80, y: -80, width: WORLD_SIZE, height: WORLD_SIZE }, ['#1E1B4B', '#3730A3'])
  painter.drawGlow(0, 20, 92, { color: '#818CF8', opacity: 0.75 })
}

/** `ropePath` is a slack rope in front of the fox. */
function defineMascot(fox: Omit<FoxOptions, 'x' | 'ambientMs'>, ropePath?: string): ImageDefinition {
  return {
    pixelSize: 600,
    draw(painter) {
      painter.drawOval({ x: 0, y: 72, radiusX: 30, radiusY: 4.5 }, { color: '#000000', opacity: 0.16 })
      drawFox(painter, { x: 0, ambientMs: AMBIENT_MS, scale: 1.1, ...fox })
      if (ropePath !== undefined)
        painter.drawPath(ropePath, ROPE_STYLE)
    },
  }
}

const IMAGES: Record<string, ImageDefinition> = {
  'icon': {
    pixelSize: 1024,
    draw(painter) {
      drawIconBackground(painter)
      drawSkippingFox(painter, 0.96)
    },
  },
  'android-icon-background': { pixelSize: 432, draw: drawIconBackground },
  // A launcher's mask keeps only the central 61% of an adaptive icon.
  'android-icon-foreground': { pixelSize: 1024, draw: painter => drawSkippingFox(painter, 0.62) },
  'notification-icon': {
    pixelSize: 96,
    isSilhouette: true,
    draw: painter => painter.drawGroup({ y: 14, scale: 1.5 }, () => drawFoxHead(painter, { expression: 'smile', ambientMs: AMBIENT_MS })),
  },
  'splash': {
    pixelSize: 800,
    draw(painter) {
      painter.drawCircle(0, 0, 76, '#312E81')
      drawSkippingFox(painter, 0.84)
    },
  },
  'mascot-jumping': defineMascot({ y: 64, scale: 1, pose: 'jump', ropePhase: 0.5 }),
  'mascot-cheering': defineMascot({ y: 62, pose: 'cheer' }),
  'mascot-resting': defineMascot({ y: 71, pose: 'idle' }, 'M-33 44C-58 52-74 72-46 72C-26 72-34 62-52 66'),
  'mascot-tangled': defineMascot({ y: 72, pose: 'hurt', expression: 'worried', rotation: -6 }, 'M-52 24C-72 60-20 70 20 52C36 44-38 44-24 58C-8 70 66 66 42 14'),
}

async function renderImages(): Promise<void> {
  const skia = await loadHeadlessSkia()
  for (const [name, { pixelSize, draw, isSilhouette }] of Object.entries(IMAGES)) {
    const surface = skia.Surface.Make(pixelSize, pixelSize)!
    const painter = new Painter(createHeadlessResources(skia))
    const placement = { x: pixelSize / 2, y: pixelSize / 2, scale: pixelSize / WORLD_SIZE }
    painter.drawOnCanvas(surface.getCanvas(), () => painter.drawGroup(placement, () => draw(painter)))
    if (isSilhouette)
      surface.getCanvas().drawColor(skia.Color('#FFFFFF'), BlendMode.SrcIn)
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, surface.makeImageSnapshot().encodeToBytes())
  }
}

void renderImages()

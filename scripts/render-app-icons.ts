// Draws the app icon, Android's adaptive icon and the splash image from the games' fox.
import { mkdirSync, writeFileSync } from 'node:fs'

import { drawFox } from '@/components/games/scene/fox'
import { Painter } from '@/components/games/scene/painter'
import { palette } from '@/theme/colors'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'

const OUTPUT_DIRECTORY = 'src/assets/images'
const IMAGE_SIZE = 1024
const CENTRE = IMAGE_SIZE / 2
/** From the fox's feet to the top of its rope, at scale 1. */
const FIGURE_HEIGHT = 136

/** `heightFraction` is the share of the image height that the fox and its rope fill. */
function drawSkippingFox(painter: Painter, heightFraction: number): void {
  const height = IMAGE_SIZE * heightFraction
  drawFox(painter, { x: CENTRE, y: CENTRE + height / 2, scale: height / FIGURE_HEIGHT, pose: 'jump', ambientMs: 1200, ropePhase: 0.5 })
}

function drawBackground(painter: Painter): void {
  painter.drawGradientRect({ x: 0, y: 0, width: IMAGE_SIZE, height: IMAGE_SIZE }, ['#1E1B4B', '#3730A3'])
  painter.drawGlow(CENTRE, CENTRE * 1.25, CENTRE * 1.15, { color: '#818CF8', opacity: 0.75 })
}

const IMAGES: Record<string, (painter: Painter) => void> = {
  'icon.png': (painter) => {
    drawBackground(painter)
    drawSkippingFox(painter, 0.82)
  },
  'android-icon-background.png': drawBackground,
  // A launcher's mask keeps only the central 61% of an adaptive icon.
  'android-icon-foreground.png': painter => drawSkippingFox(painter, 0.52),
  // Android 12 masks the splash image with a circle.
  'splash.png': (painter) => {
    painter.drawCircle(CENTRE, CENTRE, CENTRE * 0.94, palette.orange[700])
    painter.drawCircle(CENTRE, CENTRE, CENTRE * 0.86, '#312E81')
    drawSkippingFox(painter, 0.66)
  },
}

async function renderImages(): Promise<void> {
  const skia = await loadHeadlessSkia()
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  for (const [fileName, drawImage] of Object.entries(IMAGES)) {
    const surface = skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE)!
    const painter = new Painter(createHeadlessResources(skia))
    painter.drawOnCanvas(surface.getCanvas(), () => drawImage(painter))
    writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, surface.makeImageSnapshot().encodeToBytes())
  }
}

void renderImages()

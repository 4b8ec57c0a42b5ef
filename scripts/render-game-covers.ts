// Usage: npm run assets:games
// Each cover is a crop of one frame of simulated play, so it always shows the game as it is.
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { drawClimbingAction } from '@/components/games/climbing/climbing-scene'
import { GAME_DEFINITIONS } from '@/components/games/game-registry'
import { Painter } from '@/components/games/scene/painter'
import { fitViewport } from '@/components/games/scene/viewport'
import { drawSkyDefenceScene } from '@/components/games/sky-defence/sky-defence-scene'
import { createGameRunner } from '@/games/game-runner'
import { INVADER_TYPES } from '@/games/sky-defence/sky-invaders'
import { createGamePlayer } from '@test/games/game-players'
import { createHeadlessResources, loadHeadlessSkia } from '@test/games/headless-skia'
import { playUntil } from '@test/games/simulated-player'

import type { GameDefinition } from '@/components/games/game-definition'
import type { Rect } from '@/components/games/scene/painter'
import type { SceneFrame } from '@/components/games/scene/scene'
import type { SkiaApi } from '@/components/games/scene/skia-resources'
import type { GameId } from '@/domain/game-catalogue'
import type { ClimbingState } from '@/games/climbing/climbing-simulation'
import type { SkyDefenceState } from '@/games/sky-defence/sky-defence-state'
import type { ImageFormat } from '@shopify/react-native-skia'

const OUTPUT_DIRECTORY = join(__dirname, '../src/assets/game-covers')
const OUTPUT_WIDTH = 1080
const JPEG_FORMAT: ImageFormat.JPEG = 3
const JPEG_QUALITY = 90
const PHONE_SCREEN = { width: 390, height: 844 }

interface Cover {
  fileName: string
  jumpsPerMinute: number
  timeMs: number
  /** In world coordinates. */
  crop: Rect
  /** Replaces the definition's scene. */
  draw?: (painter: Painter, frame: never) => void
}

function createSoloCrop(x: number, y: number, width: number): Rect {
  return { x, y, width, height: width * 140 / 171 }
}

/** In play the invaders are rarely low enough to share a crop with the turret, so they are given fixed positions. */
function drawSkyDefenceCover(painter: Painter, frame: SceneFrame<SkyDefenceState>): void {
  const invaders = ([['scout', 66, 392], ['armoured', 168, 356], ['darter', 92, 470], ['scout', 338, 462]] as const)
    .map(([kind, x, y]) => ({ kind, x, y, centreX: x, swayPhase: x / 100, health: INVADER_TYPES[kind].health, lastHitMs: 0 }))
  const state = { ...frame.state, invaders, turretAngle: 0.3, shots: [{ x: 256, y: 470, angle: 0.3, target: null }] }
  const effects = [
    { type: 'shot', x: 232, y: 549, id: 0, timeMs: frame.timeMs - 90 },
    { type: 'repelled', x: 284, y: 380, id: 1, timeMs: frame.timeMs - 150 },
  ]
  drawSkyDefenceScene(painter, { ...frame, state, effects })
}

/** The tide ebbs at a camp, so it is raised into the crop. */
function drawClimbingCover(painter: Painter, frame: SceneFrame<ClimbingState>): void {
  drawClimbingAction(painter, { ...frame, state: { ...frame.state, tideHeight: frame.state.ledgeIndex - 2.1 } })
}

const VERSUS_CROP = { x: 33, y: 62, width: 624, height: 312 }

const COVERS: Record<GameId, Cover> = {
  chase: { fileName: 'chase.jpg', jumpsPerMinute: 80, timeMs: 12_740, crop: createSoloCrop(0, 250, 390) },
  brickBreaker: { fileName: 'brick-breaker.jpg', jumpsPerMinute: 120, timeMs: 9480, crop: createSoloCrop(14, 154, 362) },
  skyDefence: { fileName: 'sky-defence.jpg', jumpsPerMinute: 120, timeMs: 700, crop: createSoloCrop(0, 304, 390), draw: drawSkyDefenceCover },
  rhythm: { fileName: 'rhythm.jpg', jumpsPerMinute: 130, timeMs: 12_200, crop: createSoloCrop(0, 76, 390) },
  climbing: { fileName: 'climbing.jpg', jumpsPerMinute: 130, timeMs: 28_800, crop: createSoloCrop(0, 252, 390), draw: drawClimbingCover },
  launch: { fileName: 'launch.jpg', jumpsPerMinute: 130, timeMs: 53_500, crop: createSoloCrop(0, 256, 390) },
  aircraftDuel: { fileName: 'aircraft-duel.jpg', jumpsPerMinute: 120, timeMs: 20_000, crop: VERSUS_CROP },
  balloonParty: { fileName: 'balloon-party.jpg', jumpsPerMinute: 120, timeMs: 14_750, crop: VERSUS_CROP },
}

function renderCover(skia: SkiaApi, { id, world, simulation, drawScene, drawArtwork = drawScene }: GameDefinition): void {
  const { fileName, jumpsPerMinute, timeMs, crop, draw = drawArtwork } = COVERS[id]
  const runner = createGameRunner(simulation, 1)
  playUntil(runner, createGamePlayer(id, { jumpsPerMinute, seed: 1 }), timeMs)
  const screen = world.width > world.height ? world : PHONE_SCREEN
  const frame = { state: runner.state, timeMs: runner.timeMs, effects: runner.recentEffects, viewport: fitViewport(world, screen), ambientMs: timeMs, isReducedMotion: false }

  const scale = OUTPUT_WIDTH / crop.width
  const surface = skia.Surface.Make(OUTPUT_WIDTH, Math.floor(crop.height * scale))!
  const painter = new Painter(createHeadlessResources(skia))
  painter.drawOnCanvas(surface.getCanvas(), () => painter.drawGroup({ x: -crop.x * scale, y: -crop.y * scale, scale }, () => draw(painter, frame as never)))
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), surface.makeImageSnapshot().encodeToBytes(JPEG_FORMAT, JPEG_QUALITY))
}

void loadHeadlessSkia().then(skia => GAME_DEFINITIONS.forEach(definition => renderCover(skia, definition)))

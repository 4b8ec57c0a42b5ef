import { CHANNEL_COUNT, MODEL_INPUT_SIZE, RESIZE_SIZES } from '@/counting/pose-crop'
import { MODEL_LANDMARK_INDICES, ROI_CENTER_INDEX, ROI_SCALE_FACTOR, ROI_SCALE_INDEX, VALUES_PER_LANDMARK } from '@/counting/pose-decoder'
import { LANDMARK_INDEX } from '@/counting/pose-frame'

import type { Landmark, PoseFrame } from '@/counting/pose-frame'
import type { PoseEngine } from '@/services/pose-camera/frame-callback'
import type { Frame } from 'react-native-vision-camera'

/** What a fake frame shows: people as a bystander would see them (unmirrored), nearest first. */
export interface FakeFrameOptions {
  people: PoseFrame[]
  timestamp: number
  aspectRatio: number
  isMirrored?: boolean
  isSensorRotated?: boolean
}

export type FakeFrame = Frame & FakeFrameOptions & { isDisposed: boolean }

export interface FakePoseEngine extends PoseEngine {
  getRunCount: () => number
}

const FRAME_HEIGHT = 720
const MODEL_LANDMARK_COUNT = 39
/** The real model finds a person this far from the input's centre, in input sides, and this far off scale. */
const MAX_CENTER_OFFSET = 0.3
const MAX_SCALE_RATIO = 1.8
/** ROI side per torso length, as the real model reports for an adult. */
const ROI_SIDE_PER_TORSO = 4.2
/** The real model reports the most central person, unless a nearer one overlaps them by this offset, in input sides. */
const MAX_OCCLUSION_OFFSET = 0.1
const SCAN_STEP = 5

export function createFakeFrame(options: FakeFrameOptions): FakeFrame {
  const uprightSize = [FRAME_HEIGHT * options.aspectRatio, FRAME_HEIGHT]
  const [width, height] = options.isSensorRotated ? uprightSize.reverse() : uprightSize
  const frame = { ...options, width, height, orientation: options.isSensorRotated ? 'right' : 'up', isDisposed: false }
  return Object.assign(frame, { dispose: () => void (frame.isDisposed = true) }) as unknown as FakeFrame
}

/** A letterboxed frame whose pixels hold their own position in the scene: (x, y, 1). */
function renderCoordinates(size: number, { aspectRatio, isMirrored }: FakeFrameOptions): Float32Array {
  const pixels = new Float32Array(size * size * CHANNEL_COUNT)
  const height = size / Math.max(aspectRatio, 1)
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const x = 0.5 + (column + 0.5 - size / 2) / (height * aspectRatio)
      const y = 0.5 + (row + 0.5 - size / 2) / height
      if (Math.min(x, y) >= 0 && Math.max(x, y) <= 1)
        pixels.set([isMirrored ? 1 - x : x, y, 1], (row * size + column) * CHANNEL_COUNT)
    }
  }
  return pixels
}

/** Recovers from the input's pixels where a scene point appears in it, and which people are not blacked out. */
function readView(input: Float32Array) {
  const samples = []
  for (let row = 0; row < MODEL_INPUT_SIZE; row += SCAN_STEP) {
    for (let column = 0; column < MODEL_INPUT_SIZE; column += SCAN_STEP) {
      const offset = (row * MODEL_INPUT_SIZE + column) * CHANNEL_COUNT
      if (input[offset + 2] === 1)
        samples.push({ column: column + 0.5, row: row + 0.5, x: input[offset], y: input[offset + 1] })
    }
  }
  const [first, last] = [samples[0], samples[samples.length - 1]]
  return {
    isVisible: (point: Landmark) => samples.length > 0 && (point.x - first.x) * (point.x - last.x) <= 0,
    toInput: (point: Landmark): Landmark => ({
      x: first.column + (point.x - first.x) * (last.column - first.column) / (last.x - first.x),
      y: first.row + (point.y - first.y) * (last.row - first.row) / (last.y - first.y),
      visibility: point.visibility,
    }),
  }
}

function measureBody(points: Landmark[]) {
  const getMean = (a: number, b: number, axis: 'x' | 'y') => (points[a][axis] + points[b][axis]) / 2
  const { leftHip, rightHip, leftShoulder, rightShoulder } = LANDMARK_INDEX
  const center = { x: getMean(leftHip, rightHip, 'x'), y: getMean(leftHip, rightHip, 'y'), visibility: 0.5 }
  const torsoLength = Math.hypot(center.x - getMean(leftShoulder, rightShoulder, 'x'), center.y - getMean(leftShoulder, rightShoulder, 'y'))
  return { points, center, side: torsoLength * ROI_SIDE_PER_TORSO }
}

function isDetectable({ center, side }: ReturnType<typeof measureBody>): boolean {
  return Math.hypot(center.x / MODEL_INPUT_SIZE - 0.5, center.y / MODEL_INPUT_SIZE - 0.5) <= MAX_CENTER_OFFSET
    && Math.max(side / MODEL_INPUT_SIZE, MODEL_INPUT_SIZE / side) <= MAX_SCALE_RATIO
}

function writeOutputs(people: PoseFrame[], input: Float32Array, [values, presence]: Float32Array[]): void {
  const view = readView(input)
  const candidates = people
    .filter(person => person.landmarks !== null && view.isVisible(measureBody(person.landmarks).center))
    .map(person => ({ person, body: measureBody(person.landmarks!.map(view.toInput)) }))
    .filter(({ body }) => isDetectable(body))
  const [centralX] = candidates.map(({ body }) => body.center.x).sort((a, b) => Math.abs(a - MODEL_INPUT_SIZE / 2) - Math.abs(b - MODEL_INPUT_SIZE / 2))
  const match = candidates.find(({ body }) => Math.abs(body.center.x - centralX) <= MAX_OCCLUSION_OFFSET * MODEL_INPUT_SIZE)
  presence[0] = match?.person.presence ?? 0
  if (!match)
    return
  const { points, center, side } = match.body
  const writePoint = (index: number, { x, y, visibility }: Landmark) =>
    values.set([x, y, 0, Math.log(visibility / (1 - visibility))], index * VALUES_PER_LANDMARK)
  points.forEach((point, index) => writePoint(MODEL_LANDMARK_INDICES[index], point))
  writePoint(ROI_CENTER_INDEX, center)
  writePoint(ROI_SCALE_INDEX, { ...center, y: center.y - side / ROI_SCALE_FACTOR })
}

const renderedFrames = new Map<string, Float32Array>()

/**
 * Fake resizers and a fake model for `FakeFrame`s. The model knows the crop only from the pixels
 * that it is given, so the crop geometry is under test. Like the real ones, a resizer throws while
 * its previous result is undisposed, and the model reuses its output buffers.
 */
export function createFakePoseEngine(): FakePoseEngine {
  const outputs = [new Float32Array(MODEL_LANDMARK_COUNT * VALUES_PER_LANDMARK), new Float32Array(1)]
  let people: PoseFrame[] = []
  let runCount = 0

  function createResizer(size: number) {
    let isBufferInUse = false
    return {
      resize(frame: FakeFrame) {
        if (isBufferInUse)
          throw new Error(`The previous frame of size ${size} was not disposed`)
        isBufferInUse = true
        people = frame.people
        const key = [size, frame.aspectRatio, frame.isMirrored].join()
        const pixels = renderedFrames.get(key) ?? renderCoordinates(size, frame)
        renderedFrames.set(key, pixels)
        return { getPixelBuffer: () => pixels.buffer, dispose: () => void (isBufferInUse = false) }
      },
    }
  }

  return {
    resizers: Object.fromEntries(RESIZE_SIZES.map(size => [size, createResizer(size)])) as unknown as PoseEngine['resizers'],
    model: {
      runSync([input]) {
        runCount++
        writeOutputs(people, new Float32Array(input), outputs)
        return outputs.map(output => output.buffer)
      },
    },
    getRunCount: () => runCount,
  }
}

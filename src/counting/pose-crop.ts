/** Width and height of the pose model's input, in pixels. */
export const MODEL_INPUT_SIZE = 256
export const CHANNEL_COUNT = 3
export const MODEL_INPUT_LENGTH = MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * CHANNEL_COUNT

/**
 * Sides of the squares into which a frame is letterboxed, in pixels, about 25% apart. The resizer
 * cannot crop, so the size sets the zoom and the model input is copied from the result row by row.
 */
export const RESIZE_SIZES = [160, 200, 256, 320, 400, 512, 640, 800, 1024]

/** A square region of interest. Every value is in frame heights, from the frame's top left corner. */
export interface Roi {
  centerX: number
  centerY: number
  side: number
}

/** The columns of the frame that belong to one player, as fractions of the frame width. */
export interface Lane {
  minX: number
  maxX: number
}

/** A model input as a window on the resized frame. Pixel values are in the resized frame. */
export interface Crop {
  resizeSize: number
  left: number
  top: number
  /** Columns outside `minColumn` (inclusive) to `maxColumn` (exclusive) are blacked out. */
  minColumn: number
  maxColumn: number
  /** The region that the window covers, after rounding to `RESIZE_SIZES` and to whole pixels. */
  roi: Roi
}

function selectResizeSize(idealSize: number): number {
  'worklet'
  let bestSize = RESIZE_SIZES[0]
  for (const size of RESIZE_SIZES) {
    if (Math.abs(Math.log(size / idealSize)) < Math.abs(Math.log(bestSize / idealSize)))
      bestSize = size
  }
  return bestSize
}

export function computeCrop(roi: Roi, aspectRatio: number, lane: Lane): Crop {
  'worklet'
  const longSide = Math.max(aspectRatio, 1)
  const resizeSize = selectResizeSize(MODEL_INPUT_SIZE * longSide / roi.side)
  const frameHeight = resizeSize / longSide
  const frameWidth = frameHeight * aspectRatio
  const frameLeft = (resizeSize - frameWidth) / 2
  const frameTop = (resizeSize - frameHeight) / 2
  const halfInputSize = MODEL_INPUT_SIZE / 2
  const left = Math.round(frameLeft + roi.centerX * frameHeight - halfInputSize)
  const top = Math.round(frameTop + roi.centerY * frameHeight - halfInputSize)
  return {
    resizeSize,
    left,
    top,
    minColumn: Math.round(frameLeft + lane.minX * frameWidth),
    maxColumn: Math.round(frameLeft + lane.maxX * frameWidth),
    roi: {
      centerX: (left + halfInputSize - frameLeft) / frameHeight,
      centerY: (top + halfInputSize - frameTop) / frameHeight,
      side: MODEL_INPUT_SIZE / frameHeight,
    },
  }
}

/** Fills `modelInput` from `resizedPixels`, the interleaved RGB square of side `crop.resizeSize`. */
export function copyCrop(resizedPixels: Float32Array, crop: Crop, modelInput: Float32Array): void {
  'worklet'
  // Filling bytes is one memset; Hermes fills a Float32Array element by element.
  new Uint8Array(modelInput.buffer, modelInput.byteOffset, modelInput.byteLength).fill(0)
  const firstColumn = Math.max(crop.left, crop.minColumn)
  const rowLength = (Math.min(crop.left + MODEL_INPUT_SIZE, crop.maxColumn) - firstColumn) * CHANNEL_COUNT
  if (rowLength <= 0)
    return
  const endRow = Math.min(crop.top + MODEL_INPUT_SIZE, crop.resizeSize)
  for (let row = Math.max(crop.top, 0); row < endRow; row++) {
    const sourceOffset = (row * crop.resizeSize + firstColumn) * CHANNEL_COUNT
    const targetOffset = ((row - crop.top) * MODEL_INPUT_SIZE + firstColumn - crop.left) * CHANNEL_COUNT
    modelInput.set(resizedPixels.subarray(sourceOffset, sourceOffset + rowLength), targetOffset)
  }
}

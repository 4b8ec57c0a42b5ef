import { CHANNEL_COUNT } from '@/counting/pose-crop'

/** An upright RGBA image, shaped like the browser's `ImageData`. */
export interface RgbaImage {
  width: number
  height: number
  data: Uint8Array | Uint8ClampedArray
}

const RGBA_CHANNEL_COUNT = 4
const MAX_CHANNEL_VALUE = 255

/**
 * Does on the CPU what the phone's resizer does on the GPU: letterboxes `image` into a square of
 * side `size` by bilinear sampling, as interleaved RGB from 0 to 1.
 */
export function resizeFrame({ width, height, data }: RgbaImage, size: number): Float32Array {
  const pixels = new Float32Array(size * size * CHANNEL_COUNT)
  const scale = Math.max(width, height) / size
  const frameLeft = (size - width / scale) / 2
  const frameTop = (size - height / scale) / 2
  for (let row = Math.round(frameTop); row < size - Math.round(frameTop); row++) {
    const y = Math.min(Math.max((row + 0.5 - frameTop) * scale - 0.5, 0), height - 1)
    const upperRow = Math.floor(y)
    const lowerWeight = y - upperRow
    const rowStep = lowerWeight > 0 ? width * RGBA_CHANNEL_COUNT : 0
    for (let column = Math.round(frameLeft); column < size - Math.round(frameLeft); column++) {
      const x = Math.min(Math.max((column + 0.5 - frameLeft) * scale - 0.5, 0), width - 1)
      const leftColumn = Math.floor(x)
      const rightWeight = x - leftColumn
      const columnStep = rightWeight > 0 ? RGBA_CHANNEL_COUNT : 0
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const offset = (upperRow * width + leftColumn) * RGBA_CHANNEL_COUNT + channel
        const upper = data[offset] + (data[offset + columnStep] - data[offset]) * rightWeight
        const lower = data[offset + rowStep] + (data[offset + rowStep + columnStep] - data[offset + rowStep]) * rightWeight
        pixels[(row * size + column) * CHANNEL_COUNT + channel] = (upper + (lower - upper) * lowerWeight) / MAX_CHANNEL_VALUE
      }
    }
  }
  return pixels
}

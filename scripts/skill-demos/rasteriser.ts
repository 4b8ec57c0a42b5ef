import { addVectors, computeCrossProduct, computeDotProduct, computeSmoothstep, interpolateNumber, normaliseVector, scaleVector, subtractVectors } from './vector'

import type { Camera } from './camera'
import type { Surface } from './surface'
import type { Vector } from './vector'

const KEY_LIGHT = normaliseVector([-0.5, 0.62, 0.62])
/** Per-channel brightness in full shade. More red than blue keeps skin warm. */
const SHADE_TINT: Vector = [0.66, 0.55, 0.58]

/** A square RGBA picture with one depth per pixel, which decides whether rope or body is in front. */
export interface Framebuffer {
  size: number
  pixels: Uint8ClampedArray
  depths: Float32Array
}

interface Vertex {
  x: number
  y: number
  depth: number
  colour: number[]
}

export function createFramebuffer(size: number): Framebuffer {
  return { size, pixels: new Uint8ClampedArray(size * size * 4), depths: new Float32Array(size * size).fill(-Infinity) }
}

function shadeColour(colour: number[], normal: Vector, depth: number): number[] {
  // Dimming with distance separates the far leg from the near one in side views.
  const light = computeSmoothstep(-0.35, 0.95, computeDotProduct(normal, KEY_LIGHT)) * interpolateNumber(0.6, 1, computeSmoothstep(-0.25, 0.05, depth))
  const rimLight = 60 * computeSmoothstep(0.6, 1, normal[0])
  return colour.map((channel, index) => channel * interpolateNumber(SHADE_TINT[index], 1, light) + rimLight + 20 * light ** 4)
}

function computeVertices({ rings, colour, sideCount }: Surface, camera: Camera, size: number): Vertex[][] {
  const channels = [...Buffer.from(colour.slice(1), 'hex')]
  const points = rings.map(ring => Array.from({ length: sideCount }, (_, sideIndex) => {
    const angle = 2 * Math.PI * sideIndex / sideCount
    return addVectors(ring.centre, scaleVector(ring.widthAxis, Math.cos(angle)), scaleVector(ring.depthAxis, Math.sin(angle)))
  }))

  return points.map((row, ringIndex) => row.map((point, sideIndex) => {
    const along = subtractVectors((points[ringIndex + 1] ?? row)[sideIndex], (points[ringIndex - 1] ?? row)[sideIndex])
    const around = subtractVectors(row[(sideIndex + 1) % sideCount], row[(sideIndex + sideCount - 1) % sideCount])
    const normal = normaliseVector(computeCrossProduct(along, around))
    const outwardSign = Math.sign(computeDotProduct(normal, subtractVectors(point, rings[ringIndex].centre)))
    const [x, y, depth] = camera.project(point)
    return { x: x * size, y: y * size, depth, colour: shadeColour(channels, camera.rotate(scaleVector(normal, outwardSign)), depth) }
  }))
}

function drawTriangle({ size, pixels, depths }: Framebuffer, a: Vertex, b: Vertex, c: Vertex): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)
  const [minX, maxX] = [Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x))), Math.min(size - 1, Math.max(a.x, b.x, c.x))]
  const [minY, maxY] = [Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))), Math.min(size - 1, Math.max(a.y, b.y, c.y))]
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const weightB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area
      const weightC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area
      const weightA = 1 - weightB - weightC
      const depth = weightA * a.depth + weightB * b.depth + weightC * c.depth
      const pixelIndex = y * size + x
      if (Math.min(weightA, weightB, weightC) >= 0 && depth > depths[pixelIndex]) {
        depths[pixelIndex] = depth
        for (let channel = 0; channel < 3; channel++)
          pixels[pixelIndex * 4 + channel] = weightA * a.colour[channel] + weightB * b.colour[channel] + weightC * c.colour[channel]
        pixels[pixelIndex * 4 + 3] = 255
      }
    }
  }
}

export function drawSurface(framebuffer: Framebuffer, surface: Surface, camera: Camera): void {
  const rows = computeVertices(surface, camera, framebuffer.size)
  for (const [ringIndex, nextRow] of rows.slice(1).entries()) {
    for (const [sideIndex, vertex] of rows[ringIndex].entries()) {
      const nextSideIndex = (sideIndex + 1) % surface.sideCount
      drawTriangle(framebuffer, vertex, nextRow[sideIndex], nextRow[nextSideIndex])
      drawTriangle(framebuffer, vertex, nextRow[nextSideIndex], rows[ringIndex][nextSideIndex])
    }
  }
}

/** Blends `framebuffer` over the RGBA `background` of half its size, four samples to a pixel. */
export function compositeSupersampled({ size, pixels }: Framebuffer, background: Uint8Array): void {
  const rowLength = size * 4
  const sumSamples = (offset: number): number => pixels[offset] + pixels[offset + 4] + pixels[offset + rowLength] + pixels[offset + rowLength + 4]
  for (let offset = 0; offset < background.length; offset += 4) {
    const firstSample = (Math.floor(offset / (size * 2)) * rowLength + offset % (size * 2)) * 2
    const coverage = sumSamples(firstSample + 3) / (4 * 255)
    for (let channel = 0; channel < 3; channel++)
      background[offset + channel] = Math.round(sumSamples(firstSample + channel) / 4 + background[offset + channel] * (1 - coverage))
  }
}

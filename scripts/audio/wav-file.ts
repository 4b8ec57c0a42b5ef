import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { SAMPLE_RATE_HZ } from './synthesis'

import type { Samples } from './synthesis'

const HEADER_BYTE_COUNT = 44
const BYTES_PER_SAMPLE = 2

/** 16-bit mono PCM. Samples outside -1 to 1 are clipped. */
export function encodeWav(samples: Samples): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE
  const buffer = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount)
  buffer.write('RIFF', 0)
  buffer.writeUInt32LE(buffer.length - 8, 4)
  buffer.write('WAVEfmt ', 8)
  buffer.writeUInt32LE(16, 16) // Size of the fmt chunk.
  buffer.writeUInt16LE(1, 20) // PCM.
  buffer.writeUInt16LE(1, 22) // Channel count.
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  buffer.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34)
  buffer.write('data', 36)
  buffer.writeUInt32LE(dataByteCount, 40)
  samples.forEach((sample, sampleIndex) => {
    const clippedSample = Math.max(-1, Math.min(1, sample))
    buffer.writeInt16LE(Math.round(clippedSample * 32767), HEADER_BYTE_COUNT + sampleIndex * BYTES_PER_SAMPLE)
  })
  return buffer
}

export function writeWavFile(outputPath: string, samples: Samples): void {
  mkdirSync(dirname(outputPath), { recursive: true })
  writeFileSync(outputPath, encodeWav(samples))
}

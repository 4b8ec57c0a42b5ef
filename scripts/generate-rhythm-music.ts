// Writes the tracks of On the Beat. Needs ffmpeg.
import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import { RHYTHM_TRACKS } from '@/games/rhythm/rhythm-tracks'

import { renderTrack } from './audio/music/arrangement'
import { encodeWav } from './audio/wav-file'

const OUTPUT_DIRECTORY = 'src/assets/music'
const AAC_ARGUMENTS = ['-c:a', 'aac', '-b:a', '40k', '-fflags', '+bitexact', '-movflags', '+faststart']

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const track of Object.values(RHYTHM_TRACKS)) {
  const outputPath = join(OUTPUT_DIRECTORY, `${track.id}.m4a`)
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', '-f', 'wav', '-i', '-', ...AAC_ARGUMENTS, outputPath], { input: encodeWav(renderTrack(track)) })
  console.log(outputPath)
}

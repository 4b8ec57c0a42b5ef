import { execFileSync } from 'node:child_process'
import { mkdirSync, statSync } from 'node:fs'
import path from 'node:path'

// Usage: npm run assets:skills -- [SKILL_ID...]   (needs ffmpeg; renders every skill by default)
import { renderAsync } from '@resvg/resvg-js'

import { findSkill, SKILLS } from '@/domain/skill-catalogue'

import { createBackdropSvg } from './skill-demos/backdrop'
import { createCamera } from './skill-demos/camera'
import { CHOREOGRAPHIES, countLoopFrames } from './skill-demos/choreography'
import { createFigureSurfaces } from './skill-demos/figure'
import { compositeSupersampled, createFramebuffer, drawSurface } from './skill-demos/rasteriser'
import { computeRopePoints } from './skill-demos/rope'
import { computeSkeleton } from './skill-demos/skeleton'

import type { Skill } from '@/domain/skill-catalogue'

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/skills')
const VIDEO_SIZE = 864
const POSTER_SIZE = 648
const FRAMES_PER_SECOND = 60
/** Short loops are repeated to this length, because a player may stall briefly at each restart. */
const MIN_FRAME_COUNT = 3 * FRAMES_PER_SECOND

const RAW_INPUT_ARGUMENTS = ['-v', 'error', '-y', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${VIDEO_SIZE}x${VIDEO_SIZE}`, '-r', `${FRAMES_PER_SECOND}`, '-i', '-']
const H264_ARGUMENTS = '-an -c:v libx264 -profile:v high -level 4.0 -preset slow -crf 24 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -movflags +faststart'.split(' ')

async function renderFrame(skill: Skill, frameIndex: number): Promise<Buffer> {
  const { keyframes, view } = CHOREOGRAPHIES[skill.id]
  const camera = createCamera(view)
  const skeleton = computeSkeleton(keyframes, frameIndex)
  const ropePoints = computeRopePoints(keyframes, frameIndex)
  const framebuffer = createFramebuffer(2 * VIDEO_SIZE)
  for (const surface of createFigureSurfaces(skeleton, ropePoints))
    drawSurface(framebuffer, surface, camera)

  const backdropSvg = createBackdropSvg(skill.level, camera, skeleton, ropePoints)
  const { pixels } = await renderAsync(backdropSvg, { fitTo: { mode: 'width', value: VIDEO_SIZE }, font: { loadSystemFonts: false } })
  compositeSupersampled(framebuffer, pixels)
  return pixels
}

async function renderDemo(skill: Skill): Promise<void> {
  const { keyframes, posterFrameIndex } = CHOREOGRAPHIES[skill.id]
  const frameCount = countLoopFrames(keyframes)
  // The video starts on the poster's frame, so playback begins without a cut.
  const frames: Buffer[] = []
  while (frames.length < frameCount)
    frames.push(await renderFrame(skill, posterFrameIndex + frames.length))
  const repeatCount = Math.ceil(MIN_FRAME_COUNT / frameCount) - 1
  const filter = `scale=out_color_matrix=bt709,format=yuv420p,loop=${repeatCount}:${frameCount}`
  const outputPath = path.join(OUTPUT_DIRECTORY, skill.videoKey)

  execFileSync('ffmpeg', [...RAW_INPUT_ARGUMENTS, '-vf', filter, ...H264_ARGUMENTS, `${outputPath}.mp4`], { input: Buffer.concat(frames) })
  execFileSync('ffmpeg', [...RAW_INPUT_ARGUMENTS, '-vf', `scale=${POSTER_SIZE}:-1`, '-q:v', '2', `${outputPath}-poster.jpg`], { input: frames[0] })
  console.log(`${skill.videoKey}.mp4: ${Math.round(statSync(`${outputPath}.mp4`).size / 1000)} kB`)
}

function parseSkillId(skillId: string): Skill {
  const skill = findSkill(skillId)
  if (!skill)
    throw new Error(`SKILL_ID must be one of ${SKILLS.map(({ id }) => id).join(', ')}, received ${skillId}`)
  return skill
}

async function renderDemos(skillIds: string[]): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  for (const skill of skillIds.length > 0 ? skillIds.map(parseSkillId) : SKILLS)
    await renderDemo(skill)
}

renderDemos(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})

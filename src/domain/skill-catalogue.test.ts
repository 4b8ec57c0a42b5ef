import { readFileSync } from 'node:fs'
import path from 'node:path'

import { SKILLS } from './skill-catalogue'

const MAX_MEDIA_BYTE_COUNT = 6_000_000

function readMediaFiles(suffix) {
  return SKILLS.map(({ videoKey }) => readFileSync(path.join(__dirname, '../assets/skills', videoKey + suffix)))
}

describe('skill media', () => {
  it('totals at most 6 MB, posters included', () => {
    expect(Buffer.concat([...readMediaFiles('.mp4'), ...readMediaFiles('-poster.jpg')]).length).toBeLessThanOrEqual(MAX_MEDIA_BYTE_COUNT)
  })

  it('fault 8: has a video track and no audio track in each demo', () => {
    // An MP4 track's type is the 4 bytes that start 8 bytes after its hdlr box name.
    const trackTypes = readMediaFiles('.mp4').map(file => [...file.toString('latin1').matchAll(/hdlr.{8}(vide|soun)/gs)].map(match => match[1]))

    expect(trackTypes).toEqual(SKILLS.map(() => ['vide']))
  })
})

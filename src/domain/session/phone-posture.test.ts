import { isPhoneTilted, updatePhonePosture } from './phone-posture'

const SAMPLE_INTERVAL_MS = 33

function createGravity(leanDegrees, rollDegrees = 0) {
  const [lean, roll] = [leanDegrees * Math.PI / 180, rollDegrees * Math.PI / 180]
  return { x: Math.cos(lean) * Math.sin(roll), y: Math.cos(lean) * Math.cos(roll), z: Math.sin(lean) }
}

function trackPostures(durationSec, getAcceleration) {
  const postures = []
  for (let timestampMs = 0; timestampMs <= durationSec * 1000; timestampMs += SAMPLE_INTERVAL_MS)
    postures.push(updatePhonePosture(postures.at(-1) ?? null, { timestampMs, ...getAcceleration(timestampMs / 1000) }))
  return postures
}

const getWave = (frequencyHz, timeSec) => Math.sin(2 * Math.PI * frequencyHz * timeSec)

it('detects a pick-up within 400 ms', () => {
  expect(trackPostures(0.4, timeSec => createGravity(15 + 60 * timeSec)).at(-1).isCarried).toBe(true)
})

it('stays carried throughout a walk', () => {
  const postures = trackPostures(10, timeSec => ({ x: 0.1 * getWave(1, timeSec), y: 1 + 0.25 * getWave(2, timeSec), z: 0 }))
  expect(postures.filter(posture => posture.timestampMs > 1000 && !posture.isCarried)).toEqual([])
})

it('settles within 2 s of being put down', () => {
  expect(trackPostures(3, timeSec => createGravity(Math.max(15, 60 - 45 * timeSec))).at(-1).isCarried).toBe(false)
})

it('is not carried on a floor that shakes at each landing', () => {
  const postures = trackPostures(10, timeSec => ({ x: 0, y: 1 + 0.4 * getWave(12, timeSec) * Math.exp(-(timeSec % 0.5) / 0.1), z: 0 }))
  expect(postures.filter(posture => posture.isCarried)).toEqual([])
})

it('is not carried in a steady hand', () => {
  const postures = trackPostures(10, timeSec => createGravity(2 * getWave(0.5, timeSec), getWave(8, timeSec)))
  expect(postures.filter(posture => posture.isCarried)).toEqual([])
})

it.each([[25, 0, false], [25, 90, false], [55, 0, true], [0, 25, true]])('leaning %i° and rolled %i° is tilted: %s', (lean, roll, expected) => {
  expect(isPhoneTilted(trackPostures(1, () => createGravity(lean, roll)).at(-1))).toBe(expected)
})

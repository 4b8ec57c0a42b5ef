import { FRAMING_PRESETS } from '@dev/synthetic-jumper/projection'
import { createActivity, detectJumps, raiseBody, recordActivities } from '@test/detector-scenarios'
import { mapLandmarks, mirrorFrame } from '@test/pose-transforms'

import { LANDMARK_INDEX } from './pose-frame'

/** Lifts the hips by 2.6% of the frame height. */
const LOW_HOP = { amplitudeM: 0.04, pacePerMin: 140 }
/** The apex of the first bounce at 120 a minute, after the initial stand and the crouch. */
const FIRST_APEX_MS = 2000

function countJumps(activities, options?, mode?) {
  return detectJumps(recordActivities(activities, options), mode).length
}

/** A standing body that rises and falls on a parabola, with its apex at each of `apexTimesMs`. */
function recordLifts({ lift, durationMs, apexTimesMs = [2000] }) {
  const frames = recordActivities([createActivity('stand', 3)], { jitter: 0, framesPerSec: 60 })
  return raiseBody(frames, timestampMs => Math.max(0, ...apexTimesMs.map(apexMs => lift * (1 - (2 * (timestampMs - apexMs) / durationMs) ** 2))))
}

/** Moves the feet by `hipFraction` of the hips' vertical movement since the first frame, as the pose model does. */
function setFootDrift(frames, hipFraction) {
  const firstLandmarks = frames[0].landmarks
  return frames.map((frame) => {
    const drift = hipFraction * (frame.landmarks[LANDMARK_INDEX.leftHip].y - firstLandmarks[LANDMARK_INDEX.leftHip].y)
    return mapLandmarks(frame, (landmark, index) => index >= LANDMARK_INDEX.leftAnkle ? { ...landmark, y: firstLandmarks[index].y + drift } : landmark)
  })
}

function transformBetween(frames, startMs, endMs, transform) {
  return frames.map(frame => frame.timestampMs >= startMs && frame.timestampMs < endMs ? transform(frame) : frame)
}

function removePerson(frame) {
  return { ...frame, presence: 0, landmarks: null }
}

describe('the primary rule', () => {
  it.each([[0.029, 0], [0.031, 1]])('counts a single lift of %f of the frame height as %i', (lift, expectedCount) => {
    expect(detectJumps(recordLifts({ lift, durationMs: 400 }))).toHaveLength(expectedCount)
  })

  it.each([[140, 0], [160, 1], [880, 1], [940, 0]])('counts a single lift that lands after %i ms as %i', (durationMs, expectedCount) => {
    expect(detectJumps(recordLifts({ lift: 0.04, durationMs }))).toHaveLength(expectedCount)
  })

  it.each([[0.49, 0], [0.5, 5]])('counts five jumps at presence %f as %i', (presence, expectedCount) => {
    const frames = recordActivities([createActivity('bounce', 5)]).map(frame => ({ ...frame, presence }))
    expect(detectJumps(frames)).toHaveLength(expectedCount)
  })

  it('counts a high single jump once', () => {
    expect(countJumps([createActivity('bounce', 1, { amplitudeM: 0.45, pacePerMin: 55 })])).toBe(1)
  })

  it('does not count a rise that never lands', () => {
    const frames = raiseBody(recordActivities([createActivity('stand', 2)]), timestampMs => 0.08 * Math.min(1, Math.max(0, (timestampMs - 2000) / 200)))
    expect(detectJumps(frames)).toEqual([])
  })

  it('gives a jump the time of its apex', () => {
    const [jump] = detectJumps(recordActivities([createActivity('bounce', 1)], { jitter: 0 }))
    expect(jump.t).toBeCloseTo(FIRST_APEX_MS)
  })
})

describe('twenty jumps', () => {
  it.each([50, 80, 120, 180, 240])('count as 20 at %i a minute', (pacePerMin) => {
    expect(countJumps([createActivity('bounce', 20, { pacePerMin })])).toBe(20)
  })

  it.each([15, 24, 60])('count as 20 at %i frames a second', (framesPerSec) => {
    expect(countJumps([createActivity('bounce', 20, { pacePerMin: 180, amplitudeM: 0.06 })], { framesPerSec })).toBe(20)
  })

  it.each(['alternateFoot', 'boxerStep'])('count as 20 in the %s style', (movement) => {
    expect(countJumps([createActivity(movement, 20)])).toBe(20)
  })

  it('count as 20 for a person at 45% of a landscape frame', () => {
    expect(countJumps([createActivity('bounce', 20, LOW_HOP)], { bodyHeight: 0.45, aspectRatio: 16 / 9 })).toBe(20)
  })

  it('count as 20 when a forward lean hides the torso', () => {
    const lean = frame => mapLandmarks(frame, (landmark, index) =>
      index <= LANDMARK_INDEX.rightShoulder ? { ...landmark, y: frame.landmarks[LANDMARK_INDEX.leftHip].y - 0.01 } : landmark)
    expect(detectJumps(recordActivities([createActivity('bounce', 20)]).map(lean))).toHaveLength(20)
  })

  it('count as 20 when the model flattens each apex and understates the rise of the feet', () => {
    // The trunk rises for 200 ms, stays near its apex for 280 ms and falls for 120 ms.
    const getLift = cycleMs => Math.min(0.09 * cycleMs / 200, 0.09 - 0.02 * (cycleMs - 200) / 280, 0.07 * (600 - cycleMs) / 120)
    const frames = raiseBody(recordActivities([createActivity('stand', 12)], { jitter: 0 }), (timestampMs) => {
      const elapsedMs = timestampMs - 1800
      return elapsedMs > 0 && elapsedMs < 20 * 600 ? getLift(elapsedMs % 600) : 0
    })
    expect(detectJumps(setFootDrift(frames, 0.4))).toHaveLength(20)
  })

  it('count as 20 while the camera drifts', () => {
    const frames = raiseBody(recordActivities([createActivity('bounce', 20, LOW_HOP)]), timestampMs => 0.05 * Math.sin(timestampMs / 2000))
    expect(detectJumps(frames)).toHaveLength(20)
  })

  it('fault 1: count as 20 between walking away from the phone and walking back', () => {
    const activities = [createActivity('walkAway', 4), createActivity('bounce', 20), createActivity('walkToward', 5)]
    expect(countJumps(activities, FRAMING_PRESETS.tooNear)).toBe(20)
  })
})

describe('a planted foot', () => {
  it.each(['squat', 'kneeBounce', 'sideSwing', 'kick', 'march', 'heelRaise', 'pickUpRope'])('makes %s count as 0', (movement) => {
    expect(countJumps([createActivity(movement, 12)])).toBe(0)
  })

  it('excludes side swings from the middle of a run', () => {
    expect(countJumps([createActivity('bounce', 10), createActivity('sideSwing', 6), createActivity('bounce', 10)])).toBe(20)
  })

  it('excludes heel raises that lift the hips by over 3%', () => {
    expect(countJumps([createActivity('heelRaise', 6, { amplitudeM: 0.1, pacePerMin: 70 })], { bodyHeight: 0.85, floorY: 0.93 })).toBe(0)
  })

  it('fault 3: makes 60 s of standing with landmark jitter count as 0', () => {
    expect(countJumps([createActivity('stand', 60)], { jitter: 0.003 })).toBe(0)
  })
})

describe('standing up with drifting feet', () => {
  it('counts as 0 in quick squats', () => {
    const frames = recordActivities([createActivity('squat', 10, { pacePerMin: 58, amplitudeM: 0.25 })])
    expect(detectJumps(setFootDrift(frames, 0.1))).toEqual([])
  })

  it('counts as 0 in rhythmic half squats', () => {
    const frames = recordActivities([createActivity('kneeBounce', 10, { pacePerMin: 80, amplitudeM: 0.13 })])
    expect(detectJumps(setFootDrift(frames, 0.2))).toEqual([])
  })

  it('counts as 0 when each rise stops abruptly and pauses', () => {
    const frames = recordActivities([createActivity('stand', 6)]).map((frame) => {
      const depth = 0.12 * Math.max(0, Math.sin(2 * Math.PI * frame.timestampMs / 750))
      return mapLandmarks(frame, (landmark, index) => index <= LANDMARK_INDEX.rightHip ? { ...landmark, y: landmark.y + depth } : landmark)
    })
    expect(detectJumps(setFootDrift(frames, 0.1))).toEqual([])
  })
})

describe('walking', () => {
  /** A 4 cm bob of the whole body, which is how a walk looks when the model does not hold the planted foot still. */
  const bobbingFrames = raiseBody(
    recordActivities([createActivity('stand', 1)], { bodyHeight: 0.4, floorY: 0.7 }),
    timestampMs => 0.005 * Math.sin(2 * Math.PI * timestampMs / 450),
  )

  function moveBody(transform) {
    return bobbingFrames.map(frame => mapLandmarks(frame, landmark => transform(landmark, frame.timestampMs / 1000)))
  }

  it('counts as 0 toward and away from the camera', () => {
    expect(countJumps([createActivity('walkAway', 4), createActivity('walkToward', 7), createActivity('walkAway', 7)])).toBe(0)
  })

  it('is told from low hops by travel: the same bob on the spot counts', () => {
    expect(detectJumps(bobbingFrames).length).toBeGreaterThanOrEqual(8)
  })

  it('counts as 0 when the bob travels across the frame', () => {
    expect(detectJumps(moveBody((landmark, elapsedSec) => ({ ...landmark, x: landmark.x + 0.4 * elapsedSec })))).toEqual([])
  })

  it('is told from low hops by speed: the same bob counts while it drifts sideways', () => {
    const frames = moveBody((landmark, elapsedSec) => ({ ...landmark, x: landmark.x + 0.28 * elapsedSec }))
    expect(detectJumps(frames).length).toBeGreaterThanOrEqual(8)
  })

  it('counts as 0 when the bob grows toward the camera', () => {
    const getScale = elapsedSec => 0.5 * Math.exp(0.3 * elapsedSec)
    expect(detectJumps(moveBody(({ x, y, visibility }, elapsedSec) => ({ x: x * getScale(elapsedSec), y: 0.5 + (y - 0.5) * getScale(elapsedSec), visibility })))).toEqual([])
  })
})

describe('a low hop', () => {
  it.each([[1, 0], [2, 0], [3, 3], [20, 20]])('repeated %i times counts as %i', (repetitionCount, expectedCount) => {
    expect(countJumps([createActivity('bounce', repetitionCount, LOW_HOP)])).toBe(expectedCount)
  })

  it('keeps its own time when a later hop confirms it', () => {
    const jumps = detectJumps(recordActivities([createActivity('bounce', 3, { ...LOW_HOP, pacePerMin: 120 })], { jitter: 0 }))
    expect(jumps.map(jump => Math.round(jump.t))).toEqual([FIRST_APEX_MS, FIRST_APEX_MS + 500, FIRST_APEX_MS + 1000])
  })

  it('does not start a run out of rhythm', () => {
    expect(detectJumps(recordLifts({ lift: 0.02, durationMs: 250, apexTimesMs: [2000, 2350, 3350] }))).toEqual([])
  })

  it('counts when it leads into a full jump', () => {
    expect(countJumps([createActivity('bounce', 1, LOW_HOP), createActivity('bounce', 1)])).toBe(2)
  })

  it('counts alone in a game, within 250 ms', () => {
    const jumps = detectJumps(recordActivities([createActivity('bounce', 1, LOW_HOP)]), 'game')
    expect(jumps.map(jump => jump.latencyMs <= 250)).toEqual([true])
  })

  it('does not count in a game when only the heels rise', () => {
    expect(countJumps([createActivity('heelRaise', 1, { pacePerMin: 180 })], {}, 'game')).toBe(0)
  })

  it('does not count in a game with the feet planted', () => {
    expect(countJumps([createActivity('kneeBounce', 10, { pacePerMin: 150 })], {}, 'game')).toBe(0)
  })
})

describe('a marginal hop', () => {
  /** Hops 500 ms apart with these heights, as fractions of the frame height. */
  function recordHops(lifts) {
    return raiseBody(recordActivities([createActivity('stand', 3)], { jitter: 0 }), (timestampMs) => {
      const phase = (timestampMs - FIRST_APEX_MS) / 500 + 0.5
      return (lifts[Math.floor(phase)] ?? 0) * Math.sin(Math.PI * phase) ** 2
    })
  }

  /** 0.3 g at the apex. */
  const LOW = 0.018
  /** 0.15 g at the apex. */
  const MARGINAL = 0.009

  it('counts on the beat between two jumps of a run', () => {
    expect(detectJumps(recordHops([LOW, LOW, LOW, MARGINAL, LOW]))).toHaveLength(5)
  })

  it('does not extend a run, however often it repeats', () => {
    expect(detectJumps(recordHops([LOW, LOW, LOW, MARGINAL, MARGINAL, MARGINAL, MARGINAL]))).toHaveLength(3)
  })

  it('does not count with the feet planted', () => {
    const frames = recordHops([LOW, LOW, LOW, MARGINAL, LOW])
    const plantedFrames = setFootDrift(frames, 0)
    expect(detectJumps(transformBetween(frames, 3250, 3750, frame => plantedFrames[frames.indexOf(frame)]))).toHaveLength(4)
  })
})

describe('with the feet out of frame', () => {
  it.each([[1, 0], [3, 0], [4, 4], [20, 20]])('%i jumps count as %i', (repetitionCount, expectedCount) => {
    expect(countJumps([createActivity('bounce', repetitionCount)], FRAMING_PRESETS.feetHidden)).toBe(expectedCount)
  })

  it.each(['squat', 'march'])('%s counts as 0', (movement) => {
    expect(countJumps([createActivity(movement, 12)], FRAMING_PRESETS.feetHidden)).toBe(0)
  })

  it('nothing counts once the hips are out of frame too', () => {
    expect(countJumps([createActivity('bounce', 10)], { bodyHeight: 1.4, floorY: 1.9 })).toBe(0)
  })
})

describe('alternate-foot steps without a hip lift', () => {
  it('count one each at a running cadence', () => {
    const jumpCount = countJumps([createActivity('alternateFoot', 40, { pacePerMin: 260, amplitudeM: 0.002 })])
    expect(Math.abs(jumpCount - 40)).toBeLessThanOrEqual(1)
  })

  it('count as 0 when the model exchanges the legs of a person on one foot', () => {
    const frames = recordActivities([createActivity('march', 1, { pacePerMin: 15 })])
    expect(detectJumps(frames.map((frame, index) => index % 6 < 3 ? mirrorFrame(frame) : frame))).toEqual([])
  })

  it('count as 0 at a marching cadence', () => {
    expect(countJumps([createActivity('march', 20, { pacePerMin: 140 })])).toBe(0)
  })
})

describe('a tracking error', () => {
  const standingFrames = recordActivities([createActivity('stand', 3)])

  it('does not count as a one-frame spike, even in rhythm', () => {
    expect(detectJumps(raiseBody(standingFrames, timestampMs => timestampMs % 500 < 30 ? 0.05 : 0))).toEqual([])
  })

  it('does not count as a switch to another body and back', () => {
    expect(detectJumps(raiseBody(standingFrames, timestampMs => timestampMs > 2000 && timestampMs < 2250 ? 0.2 : 0))).toEqual([])
  })

  it('does not count as a skeleton that briefly shrinks upward', () => {
    const shrink = frame => mapLandmarks(frame, landmark => ({ ...landmark, y: 0.25 + (landmark.y - 0.25) * 0.65 }))
    expect(detectJumps(transformBetween(standingFrames, 2000, 2200, shrink))).toEqual([])
  })

  it('does not count as the first frames of a track settling', () => {
    const frames = recordLifts({ lift: 0.06, durationMs: 400 })
    expect(detectJumps(transformBetween(frames, 0, 1850, removePerson))).toEqual([])
  })

  it('does not count as a lift with one foot lost', () => {
    const hideFoot = frame => mapLandmarks(frame, (landmark, index) => index === LANDMARK_INDEX.leftAnkle ? { ...landmark, visibility: 0.1 } : landmark)
    expect(detectJumps(recordLifts({ lift: 0.06, durationMs: 400 }).map(hideFoot))).toEqual([])
  })

  it('does not split a high jump in two by a wobble at its apex', () => {
    const frames = recordActivities([createActivity('bounce', 6, { amplitudeM: 0.35, pacePerMin: 75 })])
    const getWobble = timestampMs => timestampMs > 2500 && Math.abs((timestampMs - 1750) % 800 - 400) < 50 ? -0.025 : 0
    expect(detectJumps(raiseBody(frames, getWobble))).toHaveLength(6)
  })
})

describe('a loss of tracking within a run', () => {
  const frames = recordActivities([createActivity('bounce', 20)])

  it.each([5000, 5100, 5200, 5300, 5400])('loses no jump in 400 ms from %i ms', (startMs) => {
    expect(detectJumps(transformBetween(frames, startMs, startMs + 400, removePerson))).toHaveLength(20)
  })

  it('counts none of the four jumps made in 2 s out of view', () => {
    expect(detectJumps(transformBetween(frames, 4700, 6700, removePerson))).toHaveLength(16)
  })
})

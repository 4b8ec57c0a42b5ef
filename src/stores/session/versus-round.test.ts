import { balloonPartySimulation } from '@/games/versus/balloon-party-simulation'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import { createBystander } from '@test/bystander'
import { createCameraFixture } from '@test/fake-camera-fixture'
import { createManualClock } from '@test/manual-clock'

import { createGameLoop } from './game-loop'
import { createWorkoutSession } from './workout-session'

jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, value) => callback(value) }))

/** Framing and the countdown, with a margin. */
const START_DELAY_MS = 5000
const JUMPING_DURATION_MS = 12_000

/** Plays the opening of a balloon party from camera frames. The person on the sensor's left jumps 20 times, and the other 8 times. */
function playRound({ bystanders = [], ...sensor } = {}) {
  const [sensorLeft, sensorRight] = [0.25, 0.75].map((centreX, seed) => createSyntheticJumper({ aspectRatio: 16 / 9, centreX, seed }))
  const fixture = createCameraFixture({ people: [...bystanders, sensorLeft, sensorRight], playerCount: 2, ...sensor })
  fixture.captureFor(START_DELAY_MS)
  sensorLeft.jump(20)
  sensorRight.jump(8, 100)
  fixture.captureFor(JUMPING_DURATION_MS)

  const clock = createManualClock(0)
  const session = createWorkoutSession({ id: 'round', config: { mode: 'localVersus', gameId: 'balloonParty' }, planId: null, source: 'frontCam', clock })
  const loop = createGameLoop({ session, simulation: balloonPartySimulation, seed: 1, clock })
  loop.start(() => {})
  for (const sample of fixture.samples) {
    clock.advanceBy(sample.timestampMs - clock.getMonotonicMs())
    session.handleCameraSample(sample)
  }
  const recordings = [0, 1].map(session.getRecording)
  return { scores: loop.runner.state.scores, jumpCounts: recordings.map(recording => recording.jumpTimesMs.length), pauses: recordings[0].pauses }
}

it('credits each side with its own jumps', () => {
  const { jumpCounts, scores } = playRound()
  expect(jumpCounts).toEqual([20, 8])
  expect(scores[0]).toBeGreaterThan(scores[1])
})

it('fault 4: leaves the Versus counts, scores and clock unchanged when a bystander crosses for 1 s', () => {
  expect(playRound({ bystanders: [createBystander(START_DELAY_MS + 3000, 1000)] })).toEqual(playRound())
})

it('fault 5: scores for the side on which a mirrored, rotated camera shows the player', () => {
  const [leftScore, rightScore] = playRound().scores
  expect(playRound({ isMirrored: true, isSensorRotated: true })).toMatchObject({ jumpCounts: [8, 20], scores: [rightScore, leftScore] })
})

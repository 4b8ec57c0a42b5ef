import { createPose, EMPTY_POSE } from '@test/session-driver'

import { assessFraming } from './framing'

it.each([
  [null, {}],
  [null, { noseY: 0.4, ankleY: 0.79 }],
  ['noPerson', { presence: 0.49 }],
  ['tooClose', { noseY: 0.3, ankleY: 2 }],
  ['tooClose', { noseY: -0.1, ankleY: 1.2 }],
  ['feetHidden', { ankleY: 1.1 }],
  ['headHidden', { noseY: 0 }],
  ['tooFar', { noseY: 0.4, ankleY: 0.7 }],
  ['offCentre', { x: 0.95 }],
])('reports %s for %j', (expectedIssue, pose) => {
  expect(assessFraming([createPose(pose)], false)).toBe(expectedIssue)
})

it('reports a tilted phone before the issues that the tilt causes', () => {
  expect(assessFraming([createPose({ ankleY: 1.1 })], true)).toBe('phoneTilted')
})

it('reports a missing player before the other player\'s issue', () => {
  expect(assessFraming([createPose({ ankleY: 1.1 }), EMPTY_POSE], false)).toBe('noPerson')
})

import { readFileSync } from 'node:fs'

import { MIN_PEAK_INTERVAL_MS, PEAK_THRESHOLD_G } from '@/counting/motion-detector'
import { COUNTDOWN_MS } from '@/domain/session/session-state'
import { MIN_WORKOUT_DURATION_SEC } from '@/domain/session/workout-recording'
import { INTERVAL_LIMITS, intervalConfigSchema, MAX_WORKOUT_DURATION_SEC } from '@contracts/workout'

import { acknowledgementSchema, linkReplySchema, linkRequestSchema, linkStartSchema, MAX_REPLY_JUMP_COUNT, MESSAGE_KEYS, watchReportSchema, watchRulesSchema } from './watch-messages'

function findMatch(fileName, pattern) {
  return readFileSync(`targets/watch/${fileName}`, 'utf8').match(pattern)?.[1]
}

function findDeclarationBody(name) {
  return findMatch('Messages.swift', new RegExp(`(?:struct|enum) ${name}:.*\\{([^}]*)\\}`))
}

describe('the watch app', () => {
  it.each([
    ['MotionDetector.swift', 'peakThresholdG', PEAK_THRESHOLD_G],
    ['MotionDetector.swift', 'minPeakIntervalMs', MIN_PEAK_INTERVAL_MS],
    ['Messages.swift', 'maxReplyJumpCount', MAX_REPLY_JUMP_COUNT],
    ['Workout.swift', 'countdownMs', COUNTDOWN_MS],
    ['Workout.swift', 'maxDurationSec', MAX_WORKOUT_DURATION_SEC],
    ['Workout.swift', 'minDurationSec', MIN_WORKOUT_DURATION_SEC],
  ])('%s has the phone’s %s', (fileName, name, expectedValue) => {
    expect(Number(findMatch(fileName, new RegExp(`let ${name} = ([\\d.]+)`)))).toBe(expectedValue)
  })

  it('computes vertical acceleration with the phone’s expression', () => {
    const expectedExpression = readFileSync('src/counting/motion-detector.ts', 'utf8').match(/return (1 \+ .*)/)[1]
    expect(findMatch('MotionDetector.swift', /let accelerationG = (.*)/)).toBe(expectedExpression)
  })

  it.each(Object.entries(INTERVAL_LIMITS))('has the phone’s range of %s', (name, { min, max }) => {
    expect(findMatch('IntervalSetupView.swift', new RegExp(`let ${name}Range = (.*)`))).toBe(`${min}...${max}`)
  })

  it.each(Object.entries({
    IntervalConfig: intervalConfigSchema,
    PauseSpan: watchReportSchema.shape.pauses.element,
    WatchRules: watchRulesSchema,
    LinkStart: linkStartSchema,
    LinkRequest: linkRequestSchema,
    WatchReport: watchReportSchema,
    LinkReply: linkReplySchema,
    Acknowledgement: acknowledgementSchema,
  }))('declares the keys of %s, with the same ones optional', (name, schema) => {
    const keys = [...findDeclarationBody(name).matchAll(/var (\w+): [\w[\]]+(\??)/g)].map(([, key, suffix]) => key + suffix)
    expect(keys).toEqual(Object.entries(schema.shape).map(([key, field]) => field.safeParse(undefined).success ? `${key}?` : key))
  })

  it.each(Object.entries({
    MessageKey: Object.values(MESSAGE_KEYS),
    Command: linkRequestSchema.shape.command.unwrap().options,
    WorkoutStatus: watchReportSchema.shape.status.options,
    Refusal: linkReplySchema.shape.refusal.unwrap().options,
  }))('declares the cases of %s', (name, expectedCases) => {
    expect(findDeclarationBody(name).trim()).toBe(`case ${expectedCases.join(', ')}`)
  })

  it('names the workout in a handoff’s metadata by the key of a report', () => {
    expect(watchReportSchema.shape[findMatch('PhoneConnection.swift', /metadata: \["(\w+)": workout\.id\]/)]).toBe(watchReportSchema.shape.workoutId)
  })
})

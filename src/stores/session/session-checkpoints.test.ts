import { createMemoryStorage } from '@test/memory-storage'
import { createSessionDriver } from '@test/session-driver'

import { createDraftStore } from './draft-store'
import { startCheckpoints } from './session-checkpoints'

function startCheckpointedSession(config = { mode: 'free' }) {
  const driver = createSessionDriver(config)
  const storage = createMemoryStorage()
  const drafts = createDraftStore(storage)
  const stopCheckpoints = startCheckpoints(driver.session, drafts, driver.clock)
  return { ...driver, storage, drafts, stopCheckpoints, recoverDraft: () => createDraftStore(storage).getState().get(driver.session.id) }
}

it('writes nothing before the workout starts', () => {
  const { clock, storage } = startCheckpointedSession()
  clock.advanceBy(10_000)
  expect(storage.getAllKeys()).toEqual([])
})

it('writes a duel as soon as its countdown ends', () => {
  const { advanceUntilStatus, recoverDraft } = startCheckpointedSession({ mode: 'duel', duelId: 'duel-1' })
  advanceUntilStatus('running')
  expect(recoverDraft()).toMatchObject({ stage: 'recovered', recording: { config: { duelId: 'duel-1' } } })
})

it('is never more than 2 s behind', () => {
  const { session, jump, recoverDraft } = startCheckpointedSession()
  for (let jumpIndex = 0; jumpIndex < 20; jumpIndex++) {
    jump(1, 450)
    expect(session.getRecording().elapsedMs - recoverDraft().recording.elapsedMs).toBeLessThanOrEqual(2000)
  }
})

it('writes a jump that is confirmed after a pause', () => {
  const { clock, session, jump, recoverDraft } = startCheckpointedSession()
  jump(3)
  session.pause('background')
  session.addJump(clock.getMonotonicMs() - 10)
  expect(recoverDraft().recording.jumpTimesMs).toHaveLength(4)
})

it('keeps the draft in memory when storage is full', () => {
  const { session, storage, drafts, jump } = startCheckpointedSession()
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('storage is full')
  })
  jump(12)
  session.finish('user')
  expect(drafts.getState().get(session.id).recording.jumpTimesMs).toHaveLength(12)
})

it('writes the latest jumps when it is stopped mid-workout', () => {
  const { jump, stopCheckpoints, recoverDraft } = startCheckpointedSession()
  jump(3)
  stopCheckpoints()
  expect(recoverDraft().recording.jumpTimesMs).toHaveLength(3)
})

it('does not recover a removed draft', () => {
  const { clock, session, drafts, jump, stopCheckpoints, recoverDraft } = startCheckpointedSession()
  jump(12)
  session.finish('user')
  drafts.remove(session.id)
  clock.advanceBy(10_000)
  stopCheckpoints()
  expect(recoverDraft()).toBeUndefined()
})

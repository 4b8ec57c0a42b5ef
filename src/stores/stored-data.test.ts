import { buildPlayerWorkouts } from '@/stores/session/draft-workouts'
import { selectLocalDuels } from '@/sync/duels/duel-list'
import { purchaseRequestSchema } from '@contracts/account'
import { createTestContext } from '@test/app-context'
import storedValues from '@test/fixtures/storage-v1.json'
import { createMemoryStorage } from '@test/memory-storage'

const STORED_ENTRIES = Object.entries(storedValues)
const ACCOUNT_ID = storedValues.account.account.id

function openFixture(entries = STORED_ENTRIES) {
  return createTestContext({ storage: createMemoryStorage(entries.map(([key, value]) => [key, JSON.stringify(value)])) })
}

function getKeyPrefix(key) {
  return key.split(':')[0]
}

/** By key prefix: how the app reads the value that the fixture stores under such a key. */
const READERS = {
  account: ({ account }) => account.getState(),
  achievement: ({ achievements }, { id }) => achievements.getState().get(id),
  cloudSync: ({ cloudSync }) => cloudSync.getState(),
  cloudSyncExcludedIds: ({ cloudSync }) => [...cloudSync.readExcludedIds()],
  draft: ({ drafts }, { id, stage }) => ({ ...drafts.getState().get(id), stage }),
  duelAttempt: ({ duels }, { id }) => duels.attempts.getState().get(id),
  duels: ({ duels }) => duels.getState(),
  entitlement: ({ entitlement }) => entitlement.getState().entitlement,
  lastInterval: ({ lastInterval }) => lastInterval.getState(),
  outbox: ({ outbox }, item) => outbox.findItem(item),
  plan: ({ plans }, { id }) => plans.getState().plans.find(plan => plan.id === id),
  profile: ({ profile }) => profile.getState(),
  tombstone: ({ workouts }, { id }) => workouts.getRecord(id),
  watchLink: ({ watchLinks }, { id }) => watchLinks.getState().get(id),
  workout: ({ workouts }, { id }) => workouts.getRecord(id),
}

describe('storage of schema version 1', () => {
  it.each(STORED_ENTRIES.filter(([key]) => getKeyPrefix(key) in READERS))('reads %s whole', (key, storedValue) => {
    expect(READERS[getKeyPrefix(key)](openFixture().stores, storedValue)).toMatchObject(storedValue)
  })

  it('has a reader for every key, apart from those that the other tests cover', () => {
    const keyPrefixes = new Set(STORED_ENTRIES.map(([key]) => getKeyPrefix(key)))
    expect([...keyPrefixes].sort()).toEqual([...Object.keys(READERS), 'planActivation', 'schemaVersion', 'statistics'].sort())
  })

  it('leaves no damaged: key once everything has been read', () => {
    const { services: { storage }, stores: { cloudSync, workouts } } = openFixture()
    workouts.listRecordIds().forEach(workouts.getRecord)
    cloudSync.readExcludedIds()
    expect(storage.getAllKeys().filter(key => key.startsWith('damaged:'))).toEqual([])
  })

  it('keeps the active plan, the earlier one and the past goals', () => {
    const { plans } = openFixture().stores
    const { activePlanId, goalPeriods, pastActivations: [, earlierActivation] } = storedValues.planActivation
    expect(plans.getState()).toMatchObject({ plans: [{ active: false }, { id: activePlanId, active: true }], goalPeriods })
    expect(plans.getActivePlanIdAt(Date.parse('2027-01-05'))).toBe(earlierActivation.planId)
  })

  it.each(['all', '2027-01', '2027-01-10', '2026-12-31'])('has cached statistics for %s that equal a rebuild', (period) => {
    const [cached, rebuilt] = [STORED_ENTRIES, STORED_ENTRIES.filter(([key]) => getKeyPrefix(key) !== 'statistics')]
      .map(entries => openFixture(entries).stores.workouts.getState().getStatistics(period))
    expect(cached.workoutCount).toBeGreaterThan(0)
    expect(cached).toEqual(rebuilt)
  })

  it('is still Pro', () => {
    expect(openFixture().stores.entitlement.getState().isPro).toBe(true)
  })

  it('applies the queued challenge, answer and result to the duels', () => {
    const { services: { clock }, stores: { duels, outbox } } = openFixture()
    const states = { cache: duels.getState(), attempts: duels.attempts.getState(), outboxItems: outbox.getState() }
    expect(selectLocalDuels(states, ACCOUNT_ID, clock.getWallTimeMs()))
      .toMatchObject([{ isChallengeQueued: true }, { isAccepted: true }, { isResultQueued: true, myJumps: 110 }, { outcome: 'won' }])
  })

  it('can send the queued purchase', () => {
    const [{ payload }] = openFixture().stores.outbox.listItems({ accountId: ACCOUNT_ID, kind: 'purchase' })
    expect(purchaseRequestSchema.parse(payload)).toMatchObject(payload)
  })

  it('builds both sides of the Local Versus draft', () => {
    const { services: { createId }, stores: { drafts } } = openFixture()
    const draft = [...drafts.getState().values()].find(({ recording }) => recording.config.mode === 'localVersus')
    expect(buildPlayerWorkouts(draft, { createId, weightKg: null, wallTimeMs: 0 }))
      .toMatchObject([{ jumps: 12, gameResult: { score: 2 } }, { jumps: 10, gameResult: { score: 1 } }])
  })
})

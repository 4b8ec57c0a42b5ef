import { createMemoryStorage } from '@test/memory-storage'

import { createAchievementStore } from './achievement-store'

const EARLIER = { id: 'first-workout', unlockedAt: '2027-01-11T10:00:00+09:00' }
const LATER = { id: 'first-workout', unlockedAt: '2027-01-11T09:00:00Z' }

describe('mergeUnlocks', () => {
  it.each([[EARLIER, LATER], [LATER, EARLIER]])('keeps the earliest instant', (first, second) => {
    const store = createAchievementStore(createMemoryStorage())

    store.mergeUnlocks([first, second])

    expect(store.getState().get('first-workout')).toEqual(EARLIER)
  })

  it('notifies nobody of an unlock that it already has', () => {
    const store = createAchievementStore(createMemoryStorage())
    const listener = jest.fn()
    store.mergeUnlocks([EARLIER])
    store.subscribe(listener)

    store.mergeUnlocks([EARLIER])

    expect(listener).not.toHaveBeenCalled()
  })

  it('persists an id from a later catalogue', () => {
    const storage = createMemoryStorage()

    createAchievementStore(storage).mergeUnlocks([{ ...EARLIER, id: 'added-later' }])

    expect(createAchievementStore(storage).getState().has('added-later')).toBe(true)
  })
})

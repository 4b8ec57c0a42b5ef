import { createAchievementFixture } from '@test/achievement-fixture'
import { createDuelFixture } from '@test/online-fixtures'

function createFinishedDuels(duelCount, outcome = 'won') {
  return Array.from({ length: duelCount }, () => createDuelFixture({ state: 'complete', outcome }))
}

function isUnlockedBy(id, ...duelLists) {
  const { stores, getUnlockedAt } = createAchievementFixture()
  duelLists.forEach(duels => stores.duels.setDuels('account', duels))
  return getUnlockedAt(id) !== undefined
}

describe.each([['duel-wins-1', 1], ['duel-wins-10', 10]])('%s', (id, threshold) => {
  it(`stays locked at ${threshold - 1} wins, a draw and a loss`, () => {
    expect(isUnlockedBy(id, [...createFinishedDuels(threshold - 1), ...createFinishedDuels(1, 'draw'), ...createFinishedDuels(1, 'lost')])).toBe(false)
  })

  it(`unlocks at ${threshold} wins`, () => {
    expect(isUnlockedBy(id, createFinishedDuels(threshold))).toBe(true)
  })
})

describe('duel wins', () => {
  it('count once however often they are listed', () => {
    const duels = createFinishedDuels(5)
    expect(isUnlockedBy('duel-wins-10', duels, duels)).toBe(false)
  })

  it('still count after they have left the list', () => {
    expect(isUnlockedBy('duel-wins-10', createFinishedDuels(5), createFinishedDuels(5))).toBe(true)
  })
})

import { createTestContext } from '@test/app-context'
import { createDuelFixture } from '@test/online-fixtures'

import { DUEL_QUEUE_KINDS, selectLocalDuels } from './duel-list'

it.each([DUEL_QUEUE_KINDS.challenge, DUEL_QUEUE_KINDS.answer])('fault 20: lists the duels when a queued %s is corrupt', (kind) => {
  const { services: { clock }, stores: { duels, outbox } } = createTestContext({})
  const duel = createDuelFixture()
  duels.setDuels('account-1', [duel])
  outbox.enqueue({ accountId: 'account-1', kind, subjectId: duel.id }, 'corrupt')

  const states = { cache: duels.getState(), attempts: duels.attempts.getState(), outboxItems: outbox.getState() }

  expect(selectLocalDuels(states, 'account-1', clock.getWallTimeMs())).toMatchObject([duel])
})

import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createTestContext, flushPromises } from '@test/app-context'

import { startOutboxWorker } from './outbox-worker'

const QUEUE = { accountId: 'account-a', kind: 'score' }

function startWorker(deliver) {
  const context = createTestContext({ networkStatus: createStandInNetworkStatus() })
  const stopWorker = startOutboxWorker(context, { ...QUEUE, deliver })
  return { ...context.services, outbox: context.stores.outbox, stopWorker }
}

describe('startOutboxWorker', () => {
  it('holds items while offline and delivers them in order on reconnect', async () => {
    const deliver = jest.fn(async () => {})
    const { outbox, networkStatus } = startWorker(deliver)
    networkStatus.setOnline(false)
    outbox.enqueue({ ...QUEUE, subjectId: 'b' })
    outbox.enqueue({ ...QUEUE, subjectId: 'a' })
    await flushPromises()
    expect(deliver).not.toHaveBeenCalled()

    networkStatus.setOnline(true)
    await flushPromises()

    expect(deliver.mock.calls.map(([item]) => item.subjectId)).toEqual(['b', 'a'])
  })

  it('doubles the delay after each failure', async () => {
    const attemptTimesMs = []
    const { outbox, clock } = startWorker(async () => {
      attemptTimesMs.push(clock.getMonotonicMs())
      throw new Error('unreachable')
    })

    outbox.enqueue({ ...QUEUE, subjectId: 'a' })
    for (let second = 0; second < 15; second++) {
      await flushPromises()
      clock.advanceBy(1000)
    }

    expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000])
  })

  it('delivers later items while one keeps failing', async () => {
    const { outbox } = startWorker(async (item) => {
      if (item.subjectId === 'failing')
        throw new Error('unreachable')
    })

    outbox.enqueue({ ...QUEUE, subjectId: 'failing' })
    outbox.enqueue({ ...QUEUE, subjectId: 'other' })
    await flushPromises()

    expect(outbox.listItems(QUEUE).map(item => item.subjectId)).toEqual(['failing'])
  })

  it('delivers an item that replaced one in flight', async () => {
    const deliver = jest.fn(async () => {})
    const { outbox } = startWorker(deliver)

    outbox.enqueue({ ...QUEUE, subjectId: 'a' }, 'first')
    outbox.enqueue({ ...QUEUE, subjectId: 'a' }, 'second')
    await flushPromises()

    expect(deliver.mock.calls.map(([item]) => item.payload)).toEqual(['first', 'second'])
  })

  it('never delivers the items of another account', async () => {
    const deliver = jest.fn(async () => {})
    const { outbox } = startWorker(deliver)

    outbox.enqueue({ ...QUEUE, accountId: 'account-b', subjectId: 'a' })
    await flushPromises()

    expect(deliver).not.toHaveBeenCalled()
  })

  it('starts no delivery after it is stopped', async () => {
    const deliver = jest.fn(async () => {})
    const { outbox, stopWorker } = startWorker(deliver)
    outbox.enqueue({ ...QUEUE, subjectId: 'inFlight' })
    outbox.enqueue({ ...QUEUE, subjectId: 'waiting' })

    stopWorker()
    await flushPromises()

    expect(deliver).toHaveBeenCalledTimes(1)
  })
})

import type { PushService } from '@/services/push/push-service'

export interface FakePushService extends PushService {
  listCalls: () => string[]
}

/** Shows nothing. It records each call and passes it to `log`. */
export function createFakePushService(log: (message: string) => void = () => {}): FakePushService {
  const calls: string[] = []

  async function recordCall(call: string): Promise<void> {
    calls.push(call)
    log(`PushService.${call}`)
  }

  return {
    register: () => recordCall('register()'),
    send: (_id, { title }) => recordCall(`send(${title})`),
    listCalls: () => calls,
  }
}

import type { Acknowledgement, LinkReply, LinkRequest } from '@/domain/watch/watch-messages'

/** `connected`: the watch app is open, or is running a workout, within range. */
export type WatchStatus = 'unsupported' | 'disconnected' | 'connected'

/** A finished workout from the watch. `json` has not been validated. */
export interface WatchHandoff {
  workoutId: string
  json: string
}

export interface WatchConnection {
  getStatus: () => WatchStatus
  /** Calls `listener` whenever `getStatus()` may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
  /** Rejects when the watch does not answer. */
  sendRequest: (request: LinkRequest) => Promise<LinkReply>
  /** A handoff can be lost or repeated: the watch resends it until it is acknowledged. */
  subscribeToHandoffs: (listener: (handoff: WatchHandoff) => void) => () => void
  /** The system queues it while the watch is out of range. */
  sendAcknowledgement: (acknowledgement: Acknowledgement) => void
}

/** The watch app is for watchOS, which pairs only with an iPhone. */
export const unsupportedWatchConnection: WatchConnection = {
  getStatus: () => 'unsupported',
  subscribe: () => () => {},
  sendRequest: () => Promise.reject(new Error('sendRequest needs iOS')),
  subscribeToHandoffs: () => () => {},
  sendAcknowledgement: () => {},
}

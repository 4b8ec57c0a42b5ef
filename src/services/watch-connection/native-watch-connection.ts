import { File } from 'expo-file-system'
import { getReachability, sendMessage, transferUserInfo, watchEvents } from 'react-native-watch-connectivity'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import { linkReplySchema, MESSAGE_KEYS } from '@/domain/watch/watch-messages'

import type { WatchConnection, WatchHandoff, WatchStatus } from './watch-connection'
import type { WatchPayload } from 'react-native-watch-connectivity'

const handoffMetadataSchema = z.object({ workoutId: z.string() })

/** A handoff is a file, because a long workout exceeds the size limit of a message. The library leaves its copy for us to delete. */
async function consumeHandoffFile({ url, metadata }: { url: string, metadata?: unknown }): Promise<WatchHandoff> {
  const file = new File(url)
  const json = await file.text()
  file.delete()
  return { ...handoffMetadataSchema.parse(metadata), json }
}

/** iOS only. On Android the library is not linked, and resolves to a module that loads nothing native and lacks these functions. */
export function createNativeWatchConnection(): WatchConnection {
  const status = createStore<WatchStatus>(() => 'disconnected')
  const handoffListeners = new Set<(handoff: WatchHandoff) => void>()
  const setReachable = (isReachable: boolean): void => status.setState(isReachable ? 'connected' : 'disconnected')

  watchEvents.addListener('reachability', setReachable)

  watchEvents.addListener('file-received', files => files.forEach((file) => {
    consumeHandoffFile(file)
      .then(handoff => handoffListeners.forEach(listener => listener(handoff)))
      .catch(error => console.warn(`reading the handoff at ${file.url} failed`, error))
  }))

  return {
    getStatus: status.getState,
    subscribe(listener) {
      // The library reports changes only, and at launch its session may not be active yet.
      void getReachability().then(setReachable)
      return status.subscribe(listener)
    },
    async sendRequest(request) {
      const reply = await new Promise<WatchPayload>((resolve, reject) => sendMessage({ [MESSAGE_KEYS.request]: JSON.stringify(request) }, resolve, reject))
      return linkReplySchema.parse(JSON.parse(String(reply[MESSAGE_KEYS.reply])))
    },
    subscribeToHandoffs(listener) {
      handoffListeners.add(listener)
      return () => handoffListeners.delete(listener)
    },
    sendAcknowledgement(acknowledgement) {
      const message = { [MESSAGE_KEYS.acknowledgement]: JSON.stringify(acknowledgement) }
      // The message is immediate but needs the watch in range. The transfer is certain but can take minutes.
      sendMessage(message, undefined, () => {})
      transferUserInfo(message)
    },
  }
}

import { createStore } from 'zustand/vanilla'

import { readRecord } from './read-record'

import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { z } from 'zod'
import type { StoreApi } from 'zustand/vanilla'

/** What zustand's `useStore` needs. */
export type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>

export interface PersistedStore<State> extends ReadableStore<State> {
  /** Throws, and changes nothing, when the result is invalid or the write fails. */
  update: (changes: Partial<State>) => void
}

interface PersistedStoreOptions<State> {
  key: string
  schema: z.ZodType<State>
  initialState: State
}

/** One object under one key. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  { key, schema, initialState }: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => readRecord(storage, key, schema) ?? initialState)
  return {
    ...store,
    update(changes) {
      const nextState = { ...store.getState(), ...changes }
      storage.set(key, JSON.stringify(schema.parse(nextState)))
      setState(nextState, true)
    },
  }
}

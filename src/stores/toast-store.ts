import { createStore } from 'zustand/vanilla'

export interface Toast {
  message: string
  kind: 'success' | 'error'
}

/** The toast on screen. It is not persisted. */
export const toastStore = createStore<Toast | null>(() => null)

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  toastStore.setState({ message, kind }, true)
}

export function hideToast(): void {
  toastStore.setState(null, true)
}

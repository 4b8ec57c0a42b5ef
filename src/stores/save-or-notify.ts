import { showToast } from './toast-store'

/** Runs a store write. When it throws, the user is told and the result is `false`. */
export function saveOrNotify(write: () => void): boolean {
  try {
    write()
    return true
  }
  catch {
    showToast('Couldn’t save. Free up some storage and try again.', 'error')
    return false
  }
}

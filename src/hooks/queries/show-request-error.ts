import { describeRequestError } from '@/api/error-messages'
import { showToast } from '@/stores/toast-store'

export function showRequestError(error: Error): void {
  showToast(describeRequestError(error), 'error')
}

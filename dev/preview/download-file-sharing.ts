import type { FileSharing } from '@/services/file-sharing/file-sharing'

/** The browser's counterpart of the share sheet. */
export const downloadFileSharing: FileSharing = {
  async shareCsvFile(fileName, text) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
    link.download = fileName
    link.click()
  },
}

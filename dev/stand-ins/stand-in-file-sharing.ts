import type { FileSharing } from '@/services/file-sharing/file-sharing'

export interface StandInFileSharing extends FileSharing {
  getLatestFile: () => { fileName: string, text: string } | undefined
}

export function createStandInFileSharing(): StandInFileSharing {
  let latestFile: ReturnType<StandInFileSharing['getLatestFile']>
  return {
    getLatestFile: () => latestFile,
    async shareCsvFile(fileName, text) {
      latestFile = { fileName, text }
    },
  }
}

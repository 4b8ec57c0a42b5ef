import type { TextSharing } from '@/services/text-sharing/text-sharing'

export interface StandInTextSharing extends TextSharing {
  getLatestText: () => string | undefined
}

export function createStandInTextSharing(): StandInTextSharing {
  let latestText: string | undefined
  return {
    getLatestText: () => latestText,
    async shareText(text) {
      latestText = text
    },
  }
}

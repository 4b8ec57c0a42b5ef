import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { FileSharing } from './file-sharing'

export const nativeFileSharing: FileSharing = {
  async shareCsvFile(fileName, text) {
    const file = new File(Paths.cache, fileName)
    file.create({ overwrite: true })
    file.write(text)
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
  },
}

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'

import { openBrowserStorage } from './browser-storage'

import '@expo/metro-runtime'
import './preview.css'

async function startPreview(): Promise<void> {
  const [storage] = await Promise.all([openBrowserStorage(), LoadSkiaWeb({ locateFile: file => `/${file}` })])
  // eslint-disable-next-line ts/no-require-imports -- Skia reads CanvasKit when it is first imported, so the app must load after it.
  const { registerPreview } = require('./register-preview') as typeof import('./register-preview')
  registerPreview(storage)
}

void startPreview()

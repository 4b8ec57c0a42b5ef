import { readFileSync } from 'node:fs'

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web'
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit'

import { SkiaResources } from '@/components/games/scene/skia-resources'

import type { SkiaApi } from '@/components/games/scene/skia-resources'

const FONT_PATH = require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf')

/** Skia on CanvasKit, for drawing scenes in Node. */
export async function loadHeadlessSkia(): Promise<SkiaApi> {
  // The package declares its types once per build, and its enums differ by identity.
  return JsiSkApi(await initCanvasKit()) as unknown as SkiaApi
}

export function createHeadlessResources(skia: SkiaApi): SkiaResources {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(readFileSync(FONT_PATH)))
  if (!typeface)
    throw new Error(`Cannot load the typeface at ${FONT_PATH}`)
  return new SkiaResources(skia, typeface)
}

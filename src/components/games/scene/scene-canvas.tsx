import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { Canvas, createPicture, Picture, Skia, useTypeface } from '@shopify/react-native-skia'
import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion, useSharedValue } from 'react-native-reanimated'

import { Painter } from './painter'
import { drawInViewport } from './scene'
import { SkiaResources } from './skia-resources'
import { fitViewport } from './viewport'

import type { SceneContext } from './scene'
import type { ScreenSize, World } from './viewport'

interface SceneCanvasProps {
  world: World
  /** Called once per display frame, in world coordinates. */
  onDraw: (painter: Painter, context: SceneContext) => void
}

/** Fills its parent with a scene. Each frame is recorded as a picture and set on a shared value, so React does not render. */
export function SceneCanvas({ world, onDraw }: SceneCanvasProps) {
  const typeface = useTypeface(Inter_800ExtraBold)
  const isReducedMotion = useReducedMotion()
  const [size, setSize] = useState<ScreenSize | null>(null)
  const [emptyPicture] = useState(() => createPicture(() => {}))
  const picture = useSharedValue(emptyPicture)
  const drawScene = useEffectEvent(onDraw)

  useEffect(() => {
    if (!typeface || !size?.width || !size.height)
      return
    const resources = new SkiaResources(Skia, typeface)
    const painter = new Painter(resources)
    const viewport = fitViewport(world, size)
    let requestId = requestAnimationFrame(drawFrame)

    function drawFrame(frameTimeMs: number): void {
      const context = { viewport, isReducedMotion, ambientMs: isReducedMotion ? 0 : frameTimeMs }
      picture.set(painter.recordPicture(() => drawInViewport(painter, viewport, () => drawScene(painter, context))))
      requestId = requestAnimationFrame(drawFrame)
    }

    return () => {
      cancelAnimationFrame(requestId)
      resources.dispose()
    }
  }, [typeface, size, world, isReducedMotion, picture])

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none" onLayout={event => setSize(event.nativeEvent.layout)}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  )
}

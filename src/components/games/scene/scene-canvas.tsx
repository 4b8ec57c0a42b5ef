import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { Canvas, createPicture, Picture, Skia, useTypeface } from '@shopify/react-native-skia'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion, useSharedValue } from 'react-native-reanimated'

import { useServices } from '@/hooks/use-app-context'

import { Painter } from './painter'
import { drawInViewport } from './scene'
import { SkiaResources } from './skia-resources'
import { fitViewport } from './viewport'

import type { SceneContext } from './scene'
import type { ScreenSize, World } from './viewport'
import type { ReactNode } from 'react'

interface SceneCanvasProps {
  world: World
  /** Draws only after a render, for a scene that stands still or is covered. */
  isFrozen?: boolean
  /** Called at most once per display frame, in world coordinates. */
  onDraw: (painter: Painter, context: SceneContext) => void
}

/** Fills its parent with a scene. Each frame is recorded as a picture and set on a shared value, so React does not render. */
export function SceneCanvas({ world, isFrozen = false, onDraw }: SceneCanvasProps): ReactNode {
  const { clock } = useServices()
  const typeface = useTypeface(Inter_800ExtraBold)
  const isReducedMotion = useReducedMotion()
  const [size, setSize] = useState<ScreenSize | null>(null)
  const [emptyPicture] = useState(() => createPicture(() => {}))
  const picture = useSharedValue(emptyPicture)
  const drawScene = useEffectEvent(onDraw)
  /** The clock time of the picture on screen, or `null` when a render has made it stale. */
  const drawnAtMsRef = useRef<number | null>(null)
  const needsDraw = useEffectEvent((nowMs: number) => drawnAtMsRef.current === null || (!isFrozen && drawnAtMsRef.current !== nowMs))

  useEffect(() => {
    drawnAtMsRef.current = null
  })

  useEffect(() => {
    if (!typeface || !size?.width || !size.height)
      return
    const resources = new SkiaResources(Skia, typeface)
    const painter = new Painter(resources)
    const viewport = fitViewport(world, size)
    let requestId = requestAnimationFrame(drawFrame)

    function drawFrame(): void {
      requestId = requestAnimationFrame(drawFrame)
      const nowMs = clock.getMonotonicMs()
      if (!needsDraw(nowMs))
        return
      drawnAtMsRef.current = nowMs
      const context = { viewport, isReducedMotion, ambientMs: isReducedMotion ? 0 : nowMs }
      picture.set(painter.recordPicture(() => drawInViewport(painter, viewport, () => drawScene(painter, context))))
    }

    return () => {
      cancelAnimationFrame(requestId)
      resources.dispose()
    }
  }, [clock, typeface, size, world, isReducedMotion, picture])

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]} onLayout={event => setSize(event.nativeEvent.layout)}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  )
}

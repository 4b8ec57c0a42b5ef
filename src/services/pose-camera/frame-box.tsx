import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { PropsWithChildren } from 'react'

const LANDSCAPE_ASPECT_RATIO = 16 / 9

const styles = StyleSheet.create({
  parent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})

/**
 * A 16:9 box that covers its parent. Android's preview stream is 4:3 while the analysed frames are
 * 16:9; inside this box both show the same region, so the skeleton lies on the body in any layout.
 */
export function FrameBox({ children }: PropsWithChildren) {
  const window = useWindowDimensions()
  const [parentSize, setParentSize] = useState({ width: window.width, height: window.height })
  const aspectRatio = window.width > window.height ? LANDSCAPE_ASPECT_RATIO : 1 / LANDSCAPE_ASPECT_RATIO
  const height = Math.max(parentSize.height, parentSize.width / aspectRatio)
  return (
    <View testID="camera-preview" aria-hidden style={styles.parent} onLayout={event => setParentSize(event.nativeEvent.layout)}>
      <View testID="camera-frame-box" style={{ width: height * aspectRatio, height }}>{children}</View>
    </View>
  )
}

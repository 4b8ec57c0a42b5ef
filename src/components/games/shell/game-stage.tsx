import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { SceneCanvas } from '@/components/games/scene/scene-canvas'
import { CameraStage } from '@/components/session/camera-stage'
import { darkColors } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import { CAMERA_INSET_SIZE } from './hud-layout'

import type { GameRound } from './use-game-round'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneContext, SceneFrame } from '@/components/games/scene/scene'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface GameStageProps {
  round: GameRound
  /** Draws over the scene, in world coordinates. */
  drawOverlay?: (painter: Painter, frame: SceneFrame) => void
  /** Replaces the camera inset's size and its position at the top right. */
  insetStyle?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', overflow: 'hidden', backgroundColor: darkColors.background },
  inset: { borderRadius: radius.md, borderWidth: 1.5, borderColor: 'rgba(255, 255, 255, 0.4)' },
  scrim: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
})

/** The scene and the camera. The camera fills the screen while the player frames up, and is an inset afterwards. */
export function GameStage({ round: { definition, session, camera, loop, isEndScreenVisible }, drawOverlay, insetStyle }: GameStageProps): ReactNode {
  const insets = useSafeAreaInsets()
  const status = useStore(session, state => state.status)
  const isFraming = status === 'framing'
  const drawScene = (isEndScreenVisible && definition.drawArtwork) || definition.drawScene
  const defaultInsetStyle = { ...CAMERA_INSET_SIZE, top: insets.top + spacing.sm, right: insets.right + spacing.lg }

  function drawFrame(painter: Painter, context: SceneContext): void {
    loop.advance()
    const frame = { ...context, state: loop.runner.state, timeMs: loop.runner.timeMs, effects: loop.runner.recentEffects }
    drawScene(painter, frame)
    drawOverlay?.(painter, frame)
  }

  return (
    <>
      <SceneCanvas world={definition.world} isFrozen={isFraming || status === 'paused' || isEndScreenVisible} onDraw={drawFrame} />
      {status === 'paused' && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      {status !== 'finished' && (
        <View style={[styles.camera, isFraming ? StyleSheet.absoluteFill : [styles.inset, insetStyle ?? defaultInsetStyle]]}>
          <CameraStage session={session} camera={camera} />
        </View>
      )}
    </>
  )
}

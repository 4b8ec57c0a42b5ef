import { createStore, useStore } from 'zustand'

import { ImageCameraView } from './image-camera-view'

import type { PoseCameraViewProps } from '@/services/pose-camera/pose-camera'
import type { ClockDriver } from '@dev/preview/clock-driver'
import type { StandInServices } from '@dev/stand-ins/stand-in-services'
import type { ComponentType } from 'react'
import type { StoreApi } from 'zustand'

export type CameraInput = { kind: 'synthetic' } | { kind: 'webcam' } | { kind: 'video', url: string }
export type CameraInputStore = StoreApi<{ input: CameraInput }>

export function createCameraInputStore(): CameraInputStore {
  return createStore<{ input: CameraInput }>(() => ({ input: { kind: 'synthetic' } }))
}

/** A camera view that shows the synthetic jumper, the webcam or a video file, as `inputStore` says. */
export function createSwitchableCameraView(
  { poseCamera: { View: SyntheticView }, clock }: StandInServices,
  clockDriver: ClockDriver,
  inputStore: CameraInputStore,
): ComponentType<PoseCameraViewProps> {
  return function SwitchableCameraView(props) {
    const { input } = useStore(inputStore)
    if (input.kind === 'synthetic')
      return <SyntheticView {...props} />
    const videoUrl = input.kind === 'video' ? input.url : null
    return <ImageCameraView key={videoUrl} {...props} videoUrl={videoUrl} clock={clock} clockDriver={clockDriver} />
  }
}

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import { useFrameOutput, VisionCamera } from 'react-native-vision-camera'
import { createResizer, isResizerAvailable } from 'react-native-vision-camera-resizer'

import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import { createFakeFrame, createFakePoseEngine } from '@test/fake-pose-engine'
import { createManualClock } from '@test/manual-clock'

import { createNativePoseCamera } from './native-pose-camera'

jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 'full')
jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 'lite')
jest.mock('expo-asset', () => ({ Asset: { fromModule: name => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) } }))
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }))
jest.mock('react-native-vision-camera-resizer', () => ({ createResizer: jest.fn(), isResizerAvailable: jest.fn() }))
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', CommonResolutions: {}, VisionCamera: {}, useFrameOutput: jest.fn() }))
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, value) => callback(value) }))

function createDevice({ cpuRunDurationMs = 10 } = {}) {
  jest.resetAllMocks()
  const clock = createManualClock(0)
  const { model, resizers } = createFakePoseEngine()
  isResizerAvailable.mockReturnValue(true)
  createResizer.mockImplementation(async ({ width }) => resizers[width])
  loadTensorflowModel.mockImplementation(async (_, delegates) => ({
    ...model,
    run: async () => clock.advanceBy(delegates.length === 0 ? cpuRunDurationMs : 10),
  }))
  const { View } = createNativePoseCamera(clock)
  const callbacks = { onSample: jest.fn(), onFailure: jest.fn() }

  async function renderView(facing = 'front') {
    render(<View facing={facing} playerCount={1} detectorMode="workout" isActive {...callbacks} />)
    await act(async () => {})
  }

  function captureFrame() {
    const pose = createSyntheticJumper().sampleFrame(0)
    useFrameOutput.mock.lastCall[0].onFrame(createFakeFrame({ people: [pose], timestamp: 1234, aspectRatio: pose.aspectRatio }))
  }

  return { clock, renderView, captureFrame, ...callbacks }
}

function getCameraProps() {
  return screen.UNSAFE_getByType('Camera').props
}

describe('native camera view', () => {
  it('reports samples on the app clock', async () => {
    const { clock, renderView, captureFrame, onSample } = createDevice()
    await renderView()

    captureFrame()

    expect(onSample.mock.lastCall[0].timestampMs).toBeCloseTo(clock.getMonotonicMs())
  })

  it('drops a sample that arrives after unmounting', async () => {
    const { renderView, captureFrame, onSample } = createDevice()
    await renderView()

    screen.unmount()
    captureFrame()

    expect(onSample).not.toHaveBeenCalled()
  })

  it.each([
    ['front', { device: 'front', mirrorMode: 'on' }],
    ['rear', { device: 'back', mirrorMode: 'off' }],
  ])('configures the %s camera', async (facing, expectedProps) => {
    await createDevice().renderView(facing)

    expect(getCameraProps()).toMatchObject(expectedProps)
  })

  it('covers a 3:4 parent with a 9:16 preview', async () => {
    await createDevice().renderView()

    fireEvent(screen.getByTestId('camera-preview', { hidden: true }), 'layout', { nativeEvent: { layout: { width: 90, height: 120 } } })

    expect(screen.getByTestId('camera-frame-box', { hidden: true })).toHaveStyle({ width: 90, height: 160 })
  })

  it('loads the platform delegate when the CPU is too slow', async () => {
    await createDevice({ cpuRunDurationMs: 60 }).renderView()

    expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///full' }, [Platform.OS === 'ios' ? 'core-ml' : 'android-gpu'])
  })

  it('loads the model once for successive views', async () => {
    const { renderView } = createDevice()

    await renderView()
    await renderView()

    expect(loadTensorflowModel).toHaveBeenCalledTimes(1)
  })

  it('fails with unsupportedDevice without a GPU resizer', async () => {
    const { renderView, onFailure } = createDevice()
    isResizerAvailable.mockReturnValue(false)

    await renderView()

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unsupportedDevice' }))
  })

  it('fails with modelFailed when no model loads', async () => {
    const { renderView, onFailure } = createDevice()
    loadTensorflowModel.mockRejectedValue(new Error('Failed to create TFLite interpreter!'))

    await renderView()

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'modelFailed' }))
  })

  it('loads the model again on a retry after a failure', async () => {
    const { renderView, captureFrame, onSample } = createDevice()
    const loadModel = loadTensorflowModel.getMockImplementation()
    loadTensorflowModel.mockRejectedValue(new Error('Out of memory'))
    await renderView()

    loadTensorflowModel.mockImplementation(loadModel)
    await renderView()
    captureFrame()

    expect(onSample).toHaveBeenCalledTimes(1)
  })

  it('fails with cameraUnavailable on a session error', async () => {
    const { renderView, onFailure } = createDevice()
    await renderView()

    getCameraProps().onError(new Error('Camera is in use'))

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'cameraUnavailable' }))
  })
})

describe('native camera permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['restricted', 'denied'],
  ])('reports %s as %s', async (nativeStatus, expectedStatus) => {
    VisionCamera.cameraPermissionStatus = nativeStatus

    expect(await createNativePoseCamera(createManualClock(0)).getPermissionStatus()).toBe(expectedStatus)
  })
})

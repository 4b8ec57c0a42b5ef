import { decodePose, MODEL_LANDMARK_INDICES, ROI_CENTER_INDEX, ROI_SCALE_INDEX, VALUES_PER_LANDMARK } from './pose-decoder'

const CROP_ROI = { centerX: 1, centerY: 0.5, side: 1 }
const ASPECT_RATIO = 2

/** An upright body in the middle column, from `topRow` to `bottomRow`, with an ROI equal to the crop. */
function createOutput(topRow, bottomRow) {
  const landmarkValues = new Float32Array(39 * VALUES_PER_LANDMARK)
  MODEL_LANDMARK_INDICES.forEach((modelIndex, index) => {
    const row = topRow + (bottomRow - topRow) * index / (MODEL_LANDMARK_INDICES.length - 1)
    landmarkValues.set([128, row], modelIndex * VALUES_PER_LANDMARK)
  })
  landmarkValues.set([128, 128], ROI_CENTER_INDEX * VALUES_PER_LANDMARK)
  landmarkValues.set([128, 128 - 256 / 2.5], ROI_SCALE_INDEX * VALUES_PER_LANDMARK)
  return { landmarkValues, presence: 0.99 }
}

describe('decodePose', () => {
  it('converts input pixels to frame fractions and logits to probabilities', () => {
    expect(decodePose(createOutput(64, 224), CROP_ROI, ASPECT_RATIO).landmarks[0]).toEqual({ x: 0.5, y: 0.25, visibility: 0.5 })
  })

  it('takes a body that fills its ROI as standing', () => {
    expect(decodePose(createOutput(48, 216), CROP_ROI, ASPECT_RATIO)).toMatchObject({ isStanding: true, zoomRoi: null })
  })

  it('zooms towards a body that is folded into a small part of its ROI', () => {
    const estimate = decodePose(createOutput(64, 128), CROP_ROI, ASPECT_RATIO)

    expect(estimate).toMatchObject({ isStanding: false, zoomRoi: { centerX: 1, centerY: 0.375, side: expect.closeTo(0.6) } })
  })

  it('gives presence 0 for NaN landmarks', () => {
    expect(decodePose(createOutput(Number.NaN, 216), CROP_ROI, ASPECT_RATIO).presence).toBe(0)
  })
})

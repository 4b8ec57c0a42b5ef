import { resizeFrame } from './resize-frame'

function createGreyImage(rows) {
  return { width: rows[0].length, height: rows.length, data: Uint8Array.from(rows.flat().flatMap(value => [value, value, value, 255])) }
}

function getRedChannel(pixels) {
  return [...pixels].filter((_, index) => index % 3 === 0)
}

describe('resizeFrame', () => {
  it('pads a landscape image above and below', () => {
    const image = createGreyImage([[255, 0, 0, 255], [0, 255, 255, 0]])

    expect(getRedChannel(resizeFrame(image, 4))).toEqual([0, 0, 0, 0, 1, 0, 0, 1, 0, 1, 1, 0, 0, 0, 0, 0])
  })

  it('interpolates between source pixels', () => {
    expect(getRedChannel(resizeFrame(createGreyImage([[255, 0], [0, 0]]), 1))).toEqual([0.25])
  })
})

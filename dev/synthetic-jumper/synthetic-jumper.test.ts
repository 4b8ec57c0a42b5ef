import { LANDMARK_INDEX } from '@/counting/pose-frame'

import { FRAMING_PRESETS } from './projection'
import { createSyntheticJumper } from './synthetic-jumper'

describe('createSyntheticJumper', () => {
  it('gives the same frames for the same seed', () => {
    expect(createSyntheticJumper({ seed: 3 }).sampleFrame(0)).toEqual(createSyntheticJumper({ seed: 3 }).sampleFrame(0))
  })

  it('performs queued activities in order, however sparsely it is sampled', () => {
    const jumper = createSyntheticJumper()
    jumper.jump(5)
    jumper.perform({ movement: 'squat', repetitionCount: 2 })
    jumper.jump(3)
    jumper.sampleFrame(0)
    jumper.sampleFrame(60_000)
    expect([jumper.getJumpCount(), jumper.isIdle()]).toEqual([8, true])
  })

  it('finishes the current jump when told to stand', () => {
    const jumper = createSyntheticJumper()
    jumper.jump(Infinity, 120)
    jumper.sampleFrame(0)
    jumper.sampleFrame(1300)
    jumper.stand()
    jumper.sampleFrame(60_000)
    expect(jumper.getJumpCount()).toBe(3)
  })

  it('has no landmarks while out of view', () => {
    const jumper = createSyntheticJumper()
    jumper.setInView(false)
    expect(jumper.sampleFrame(0)).toMatchObject({ presence: 0, landmarks: null })
  })

  it('shows the hips but not the ankles in the feetHidden framing', () => {
    const { landmarks } = createSyntheticJumper(FRAMING_PRESETS.feetHidden).sampleFrame(0)
    expect([LANDMARK_INDEX.leftHip, LANDMARK_INDEX.leftAnkle].map(index => landmarks[index].visibility > 0.5)).toEqual([true, false])
  })
})

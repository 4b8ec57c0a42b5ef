import { selectModel } from './model-selection'

/** `durationsMs` maps a candidate's name to its run time. A missing candidate fails to load. */
function createMeasureModel(durationsMs) {
  return jest.fn(async ({ modelName, isAccelerated }) => {
    const model = `${modelName} ${isAccelerated ? 'delegate' : 'cpu'}`
    if (!(model in durationsMs))
      throw new Error(`Cannot load ${model}`)
    return { model, runDurationMs: durationsMs[model] }
  })
}

describe('selectModel', () => {
  it('loads nothing else when the full model is fast enough on the CPU', async () => {
    const measureModel = createMeasureModel({ 'full cpu': 20, 'full delegate': 8 })

    expect(await selectModel(1, measureModel)).toBe('full cpu')
    expect(measureModel).toHaveBeenCalledTimes(1)
  })

  it('prefers the full model on a delegate to the lite model', async () => {
    expect(await selectModel(1, createMeasureModel({ 'full cpu': 55, 'full delegate': 25, 'lite cpu': 23 }))).toBe('full delegate')
  })

  it('falls back to the CPU when the delegate fails', async () => {
    expect(await selectModel(1, createMeasureModel({ 'full cpu': 55, 'lite cpu': 23 }))).toBe('lite cpu')
  })

  it('allows for one run per player', async () => {
    expect(await selectModel(2, createMeasureModel({ 'full cpu': 20, 'lite cpu': 12 }))).toBe('lite cpu')
  })

  it('takes the fastest candidate when none fits the budget', async () => {
    expect(await selectModel(1, createMeasureModel({ 'full cpu': 120, 'lite cpu': 60, 'lite delegate': 70 }))).toBe('lite cpu')
  })

  it('rejects with the first cause when nothing loads', async () => {
    await expect(selectModel(1, createMeasureModel({}))).rejects.toMatchObject({ cause: { message: 'Cannot load full cpu' } })
  })
})

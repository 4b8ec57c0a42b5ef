import type { Lane, Roi } from './pose-crop'

/** Sides of the search squares, in frame heights, with the heights at which their centres lie. */
const SEARCH_LEVELS = [
  { side: 1.05, centerYs: [0.55] },
  { side: 0.65, centerYs: [0.55, 0.35, 0.72] },
  { side: 0.4, centerYs: [0.5, 0.68, 0.32] },
]
/** Horizontal distance between neighbouring squares, in sides. The model needs a roughly centred person. */
const SEARCH_STRIDE = 0.36
/** How much later than a large, central square a square is tried for each level and each row. */
const LEVEL_COST = 0.3
const ROW_COST = 0.25

/** The regions to try, one per frame, most probable first: large and central before small and peripheral. */
export function listSearchRois(aspectRatio: number, lane: Lane): Roi[] {
  'worklet'
  const laneWidth = (lane.maxX - lane.minX) * aspectRatio
  const laneCenterX = (lane.minX + lane.maxX) / 2 * aspectRatio
  const candidates: { roi: Roi, cost: number }[] = []
  SEARCH_LEVELS.forEach(({ side, centerYs }, levelIndex) => {
    const stride = side * SEARCH_STRIDE
    const maxStep = Math.floor(laneWidth / 2 / stride - 0.4)
    centerYs.forEach((centerY, rowIndex) => {
      for (let step = -Math.max(maxStep, 0); step <= Math.max(maxStep, 0); step++) {
        const cost = levelIndex * LEVEL_COST + rowIndex * ROW_COST + Math.abs(step * stride) / laneWidth
        candidates.push({ roi: { centerX: laneCenterX + step * stride, centerY, side }, cost })
      }
    })
  })
  return candidates.sort((a, b) => a.cost - b.cost).map(candidate => candidate.roi)
}

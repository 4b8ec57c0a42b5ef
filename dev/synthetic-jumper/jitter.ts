import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

const UNIFORM_STEP_COUNT = 2 ** 24

/** Returns a seeded source of uniform values between 0 and 1, both excluded. */
export function createUniformSource(seed: number): () => number {
  const generator = xoroshiro128plus(seed)
  // The first outputs of xoroshiro are correlated with a small seed.
  generator.unsafeJump?.()
  return () => unsafeUniformIntDistribution(1, UNIFORM_STEP_COUNT - 1, generator) / UNIFORM_STEP_COUNT
}

/** Returns a seeded source of normally distributed values with a standard deviation of 1 (Box-Muller transform). */
export function createGaussianSource(seed: number): () => number {
  const getUniform = createUniformSource(seed)
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform())
}

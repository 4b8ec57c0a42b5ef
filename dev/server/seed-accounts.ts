// No Node imports: the stand-in `GameService` lists these players as friends.

export interface SeedAccount {
  email: string
  alias: string
  /** A Game Center player id. */
  playerId: string
}

const ALIASES = [
  'rope_rookie',
  'DoubleUnder',
  'skip.to.it',
  'BoxerStep88',
  'criss_cross',
  'HighKnees',
  'side-swing',
  'QuickWrists',
  'hop_o_clock',
  'BeadedRope',
  'toe_tapper',
  'SpeedStep30',
]

export const SEED_ACCOUNTS: SeedAccount[] = ALIASES.map((alias, index) => ({
  email: `player${index + 1}@skipline.test`,
  alias,
  playerId: `T:seed-${index + 1}`,
}))

import type { IntervalConfig } from '@contracts/workout'

export const DEFAULT_INTERVAL_CONFIG: IntervalConfig = { workSec: 30, restSec: 15, rounds: 8 }

export const INTERVAL_PRESETS: { name: string, config: IntervalConfig }[] = [
  { name: 'Starter', config: { workSec: 20, restSec: 40, rounds: 5 } },
  { name: 'Classic', config: DEFAULT_INTERVAL_CONFIG },
  { name: 'Tabata', config: { workSec: 20, restSec: 10, rounds: 8 } },
  { name: 'Boxer', config: { workSec: 180, restSec: 60, rounds: 3 } },
]

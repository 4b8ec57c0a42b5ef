export type MilestoneId = 'clouds' | 'space' | 'station' | 'moon' | 'mars' | 'asteroids' | 'jupiter' | 'saturn' | 'neptune' | 'comet'

export interface Milestone {
  id: MilestoneId
  name: string
  /** In points of score. The distances are not to scale. */
  distance: number
}

export const MILESTONES: Milestone[] = [
  { id: 'clouds', name: 'Cloud tops', distance: 60 },
  { id: 'space', name: 'Edge of space', distance: 220 },
  { id: 'station', name: 'Space station', distance: 500 },
  { id: 'moon', name: 'The Moon', distance: 1000 },
  { id: 'mars', name: 'Mars', distance: 1800 },
  { id: 'asteroids', name: 'Asteroid belt', distance: 2800 },
  { id: 'jupiter', name: 'Jupiter', distance: 4000 },
  { id: 'saturn', name: 'Saturn', distance: 5500 },
  { id: 'neptune', name: 'Neptune', distance: 7500 },
  { id: 'comet', name: 'The Great Comet', distance: 10_000 },
]

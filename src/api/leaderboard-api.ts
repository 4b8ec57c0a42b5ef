import { leaderboardSchema } from '@contracts/leaderboard'

import type { ApiClient } from './api-client'
import type { Leaderboard, LeaderboardQuery } from '@contracts/leaderboard'
import type { WorkoutData } from '@contracts/workout'

export async function fetchLeaderboard(client: ApiClient, query: LeaderboardQuery): Promise<Leaderboard> {
  return leaderboardSchema.parse((await client.get('/leaderboards', { params: query })).data)
}

export async function createMembership(client: ApiClient): Promise<void> {
  await client.put('/leaderboards/membership', {})
}

export async function deleteMembership(client: ApiClient): Promise<void> {
  await client.delete('/leaderboards/membership')
}

export async function submitScore(client: ApiClient, { id, localDate, jumps, durationSec, speedScore }: WorkoutData): Promise<void> {
  await client.post('/scores', { workoutId: id, localDate, jumps, durationSec, speedScore })
}

export async function withdrawScore(client: ApiClient, workoutId: string): Promise<void> {
  await client.delete(`/scores/${workoutId}`)
}

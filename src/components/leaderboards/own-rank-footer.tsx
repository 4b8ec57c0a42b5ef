import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { useSetMembership } from '@/hooks/queries/leaderboard-queries'
import { showRequestError } from '@/hooks/queries/show-request-error'
import { useStartWorkout } from '@/hooks/workout/use-start-workout'

import { describeGap } from './leaderboard-labels'
import { LeaderboardRow } from './leaderboard-row'

import type { Account } from '@contracts/account'
import type { Leaderboard } from '@contracts/leaderboard'
import type { ReactNode } from 'react'

/** The player's own rank, or the step that would earn one. */
export function OwnRankFooter({ account, leaderboard: { ownEntry, entries } }: { account: Account, leaderboard: Leaderboard }): ReactNode {
  const membership = useSetMembership(account.id)
  const startWorkout = useStartWorkout()

  if (!account.isLeaderboardMember) {
    return (
      <>
        <AppText variant="small" color="textSecondary" align="center">{`You’ll appear as ${account.alias}.`}</AppText>
        <Button label="Join the leaderboards" isLoading={membership.isPending} onPress={() => membership.mutate(true, { onError: showRequestError })} />
      </>
    )
  }
  if (ownEntry === null)
    return <Button label="Jump to get a rank" icon="play" onPress={() => void startWorkout({ mode: 'free' })} />
  return <LeaderboardRow testID="own-rank" entry={ownEntry} detail={describeGap(ownEntry, entries)} />
}

import { useRouter } from 'expo-router'

import { LeaderboardView } from '@/components/leaderboards/leaderboard-view'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useSignedInAccount } from '@/hooks/use-account'
import { useIsOnline } from '@/hooks/use-is-online'
import { getSignInHref } from '@/hooks/use-sign-in-navigation'

import type { ReactNode } from 'react'

export default function LeaderboardsScreen(): ReactNode {
  const router = useRouter()
  const account = useSignedInAccount()
  const isOnline = useIsOnline()

  if (isOnline && account !== null)
    return <LeaderboardView account={account} />
  return (
    <Screen title="Leaderboards" leading="menu">
      {isOnline
        ? (
            <StateView
              pose="cheering"
              icon="podium-gold"
              title="See where you stand"
              message="Daily jumps, weekly jumps and top speed. Nothing is shared until you join."
              action={{ label: 'Sign in', onPress: () => router.navigate(getSignInHref('leaderboards')) }}
            />
          )
        : (
            <StateView
              pose="resting"
              icon="wifi-off"
              title="Leaderboards need a connection"
              message={account?.isLeaderboardMember ? 'Keep jumping. Your scores go in as soon as you’re back online.' : 'They’ll be here when you’re back online.'}
            />
          )}
    </Screen>
  )
}

import { useRouter } from 'expo-router'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { StateView } from '@/components/ui/state-view'
import { useConnectGameService } from '@/hooks/queries/game-service-queries'
import { useAccountState } from '@/hooks/use-account'
import { useAppContext } from '@/hooks/use-app-context'
import { saveOrNotify } from '@/stores/save-or-notify'
import { enqueueChallenge } from '@/sync/duels/duel-queue'
import { spacing } from '@/theme/tokens'

import { getDuelHref } from './duel-routes'
import { FriendList } from './friend-list'

import type { Friend } from '@contracts/game-service'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  header: { gap: spacing.md },
})

export function OpponentPicker({ accountId }: { accountId: string }): ReactNode {
  const context = useAppContext()
  const router = useRouter()
  const { gameService } = context.services
  const hasFriendList = useAccountState().isGameServiceConnected && gameService.isAvailable
  const connect = useConnectGameService(accountId)
  const hasChallengedRef = useRef(false)

  function challengeOpponent(friend: Friend | null): void {
    // A double tap must not create two duels.
    if (!hasChallengedRef.current)
      hasChallengedRef.current = saveOrNotify(() => router.replace(getDuelHref(enqueueChallenge(context, accountId, friend))))
  }

  const header = (
    <View style={styles.header}>
      <ListCard>
        <ListRow icon="ticket-confirmation-outline" title="Invite with a code" subtitle="For anyone, on iPhone or Android" onPress={() => challengeOpponent(null)} />
      </ListCard>
      {gameService.isAvailable && <SectionHeader title={`${gameService.name} friends`} />}
    </View>
  )

  if (hasFriendList)
    return <Screen title="New duel" leading="back" isScrollable={false}><FriendList accountId={accountId} header={header} onChallenge={challengeOpponent} /></Screen>
  return (
    <Screen title="New duel" leading="back">
      {header}
      {gameService.isAvailable && (
        <StateView
          pose="cheering"
          icon="account-multiple-outline"
          title="Find your friends"
          message={`Connect ${gameService.name} to challenge each other with one tap. Your scores go on its leaderboards too.`}
          action={{ label: `Connect ${gameService.name}`, isLoading: connect.isPending, onPress: () => connect.mutate() }}
        />
      )}
    </Screen>
  )
}

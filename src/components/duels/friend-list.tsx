import { FlatList, StyleSheet } from 'react-native'

import { PlayerAvatar } from '@/components/account/player-avatar'
import { RequestErrorView } from '@/components/account/request-error-view'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { ListSkeleton } from '@/components/ui/list-skeleton'
import { StateView } from '@/components/ui/state-view'
import { useFriendsQuery } from '@/hooks/queries/game-service-queries'
import { useServices } from '@/hooks/use-app-context'
import { useIsOnline } from '@/hooks/use-is-online'
import { useListContentStyle } from '@/hooks/use-list-content-style'
import { spacing } from '@/theme/tokens'

import type { Friend } from '@contracts/game-service'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

interface FriendListProps {
  accountId: string
  header: ReactElement
  onChallenge: (friend: Friend) => void
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  alias: { flex: 1 },
})

function FriendsPlaceholder({ query }: { query: UseQueryResult<Friend[] | null> }): ReactNode {
  const { name } = useServices().gameService
  const isOnline = useIsOnline()
  if (!isOnline)
    return <StateView pose="resting" icon="wifi-off" title="Friends need a connection" message="An invite works offline. You get its code when you’re back." />
  if (query.isError)
    return <RequestErrorView title={`Couldn’t load your ${name} friends`} query={query} />
  if (query.isPending)
    return <ListSkeleton label="Loading your friends" rowCount={4} />
  if (query.data === null)
    return <StateView pose="resting" icon="eye-off-outline" title="Your friends list is private" message={`Let Skipline see it in your ${name} settings, or use an invite code.`} action={{ label: 'Try again', onPress: () => void query.refetch() }} />
  return <StateView pose="resting" icon="account-multiple-outline" title="No friends here yet" message={`They appear once they connect ${name} in Skipline. Until then, send an invite code.`} />
}

export function FriendList({ accountId, header, onChallenge }: FriendListProps): ReactNode {
  const query = useFriendsQuery(accountId)
  return (
    <FlatList
      data={query.data}
      keyExtractor={friend => friend.playerId}
      contentContainerStyle={[useListContentStyle(), styles.list]}
      ListHeaderComponent={header}
      ListEmptyComponent={<FriendsPlaceholder query={query} />}
      renderItem={({ item }) => (
        <Card aria-label={`Challenge ${item.alias}`} style={styles.row} onPress={() => onChallenge(item)}>
          <PlayerAvatar alias={item.alias} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.alias}>{item.alias}</AppText>
          <IconBadge icon="sword-cross" tint="rose" size={36} />
        </Card>
      )}
    />
  )
}

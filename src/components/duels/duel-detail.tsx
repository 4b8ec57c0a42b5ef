import { useIsFocused, useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { RequestErrorView } from '@/components/account/request-error-view'
import { Confetti } from '@/components/ui/confetti'
import { ListSkeleton } from '@/components/ui/list-skeleton'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { canWithdrawDuel, isDuelOpen } from '@/domain/duels/local-duel'
import { useDuelsQuery } from '@/hooks/queries/duel-queries'
import { useLocalDuels } from '@/hooks/use-local-duels'

import { DeclineButton, DuelActions } from './duel-actions'
import { DuelHeading } from './duel-heading'
import { DuelNotices } from './duel-notices'
import { InviteCard } from './invite-card'
import { VersusCard } from './versus-card'

import type { Account } from '@contracts/account'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  screen: { flex: 1 },
})

function MissingDuel({ query }: { query: UseQueryResult }): ReactNode {
  const router = useRouter()
  if (query.isFetching)
    return <ListSkeleton label="Loading the duel" columnHeights={[64, 64]} rowCount={0} />
  if (query.isError)
    return <RequestErrorView title="Couldn’t load this duel" query={query} />
  return <StateView pose="tangled" icon="sword-cross" title="We can’t find that duel" message="It may belong to another account, or its other player has left Skipline." action={{ label: 'See your duels', onPress: () => router.dismissTo('/duels') }} />
}

export function DuelDetail({ account, duelId }: { account: Account, duelId: string }): ReactNode {
  const query = useDuelsQuery(account.id)
  // The result often arrives while the Summary still covers this screen.
  const isFocused = useIsFocused()
  const { duels, wallTimeMs } = useLocalDuels()
  const duel = duels.find(({ id }) => id === duelId)

  if (duel === undefined)
    return <Screen title="Duel" leading="back"><MissingDuel query={query} /></Screen>

  const isOpen = isDuelOpen(duel)
  return (
    <View style={styles.screen}>
      <Screen
        title="Duel"
        leading="back"
        trailing={canWithdrawDuel(duel) && <DeclineButton accountId={account.id} duel={duel} />}
        footer={<DuelActions accountId={account.id} duel={duel} />}
      >
        <DuelHeading duel={duel} wallTimeMs={wallTimeMs} />
        {isOpen && duel.inviteCode !== null && <InviteCard inviteCode={duel.inviteCode} />}
        {!isOpen && <DuelNotices duel={duel} />}
        <VersusCard duel={duel} ownAlias={account.alias} />
        {isOpen && <DuelNotices duel={duel} />}
      </Screen>
      {duel.outcome === 'won' && isFocused && <Confetti />}
    </View>
  )
}

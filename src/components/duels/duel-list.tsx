import { useRouter } from 'expo-router'
import { useState } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'

import { RequestErrorView } from '@/components/account/request-error-view'
import { Banner } from '@/components/ui/banner'
import { ListSkeleton } from '@/components/ui/list-skeleton'
import { SectionHeader } from '@/components/ui/section-header'
import { StateView } from '@/components/ui/state-view'
import { canPlayDuel, isDuelOpen } from '@/domain/duels/local-duel'
import { useDuelsQuery } from '@/hooks/queries/duel-queries'
import { usePullToRefresh } from '@/hooks/queries/use-pull-to-refresh'
import { useIsOnline } from '@/hooks/use-is-online'
import { useListContentStyle } from '@/hooks/use-list-content-style'
import { useLocalDuels } from '@/hooks/use-local-duels'
import { spacing } from '@/theme/tokens'

import { DuelHero } from './duel-hero'
import { getDuelHref } from './duel-routes'
import { DuelRow } from './duel-row'
import { InviteCodeSheet } from './invite-code-sheet'

import type { LocalDuel } from '@/domain/duels/local-duel'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  item: { marginBottom: spacing.sm },
})

function groupDuels(duels: LocalDuel[]): { title: string, data: LocalDuel[] }[] {
  return [
    { title: 'Waiting for you', data: duels.filter(canPlayDuel) },
    { title: 'Pending', data: duels.filter(duel => isDuelOpen(duel) && !canPlayDuel(duel)) },
    { title: 'Finished', data: duels.filter(duel => !isDuelOpen(duel)) },
  ].filter(section => section.data.length > 0)
}

function DuelsPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  const isOnline = useIsOnline()
  if (!isOnline)
    return <StateView pose="resting" icon="wifi-off" title="No duels on this phone" message="You can still start one. It’s sent when you’re back online." />
  if (query.isError)
    return <RequestErrorView title="Couldn’t load your duels" query={query} />
  if (query.isPending)
    return <ListSkeleton label="Loading your duels" rowCount={4} />
  return <StateView pose="resting" icon="sword-cross" title="No duels yet" message="Challenge a friend, or enter the code they sent you." />
}

export function DuelList({ accountId }: { accountId: string }): ReactNode {
  const router = useRouter()
  const query = useDuelsQuery(accountId)
  const refreshProps = usePullToRefresh(query)
  const contentStyle = useListContentStyle()
  const isOnline = useIsOnline()
  const { duels, wallTimeMs } = useLocalDuels()
  const [isEnteringCode, setIsEnteringCode] = useState(false)

  return (
    <>
      <SectionList
        {...refreshProps}
        sections={groupDuels(duels)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        renderSectionHeader={({ section }) => <View style={styles.item}><SectionHeader title={section.title} /></View>}
        renderItem={({ item }) => <View style={styles.item}><DuelRow duel={item} wallTimeMs={wallTimeMs} onPress={() => router.navigate(getDuelHref(item.id))} /></View>}
        ListHeaderComponent={(
          <View style={styles.header}>
            <DuelHero duels={duels} onChallenge={() => router.navigate('/duel/new')} onEnterCode={() => setIsEnteringCode(true)} />
            {query.isError && isOnline && duels.length > 0 && (
              <Banner icon="cloud-alert-outline" message="Couldn’t update your duels." action={{ label: 'Try again', onPress: refreshProps.onRefresh }} />
            )}
          </View>
        )}
        ListEmptyComponent={<DuelsPlaceholder query={query} />}
      />
      {isEnteringCode && <InviteCodeSheet accountId={accountId} onClose={() => setIsEnteringCode(false)} />}
    </>
  )
}

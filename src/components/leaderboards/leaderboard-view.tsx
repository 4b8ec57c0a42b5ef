import { useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { RequestErrorView } from '@/components/account/request-error-view'
import { Banner } from '@/components/ui/banner'
import { ListSkeleton } from '@/components/ui/list-skeleton'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { StateView } from '@/components/ui/state-view'
import { useLeaderboardQuery } from '@/hooks/queries/leaderboard-queries'
import { usePullToRefresh } from '@/hooks/queries/use-pull-to-refresh'
import { useListContentStyle } from '@/hooks/use-list-content-style'
import { useToday } from '@/hooks/use-today'
import { spacing } from '@/theme/tokens'
import { LEADERBOARD_PERIODS } from '@contracts/leaderboard'

import { PERIOD_LABELS } from './leaderboard-labels'
import { LeaderboardRow } from './leaderboard-row'
import { LeaveButton } from './leave-button'
import { OwnRankFooter } from './own-rank-footer'
import { Podium } from './podium'

import type { Account } from '@contracts/account'
import type { Leaderboard, LeaderboardPeriod } from '@contracts/leaderboard'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

const PODIUM_ENTRY_COUNT = 3
const PERIOD_OPTIONS = LEADERBOARD_PERIODS.map(period => ({ value: period, label: PERIOD_LABELS[period].label }))

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
})

/** What the list shows when it has no rows. With one to three players, the podium holds them all. */
function BoardPlaceholder({ query }: { query: UseQueryResult<Leaderboard> }): ReactNode {
  if (query.data === undefined)
    return query.isError ? <RequestErrorView title="Couldn’t load the leaderboard" query={query} /> : <ListSkeleton label="Loading the leaderboard" columnHeights={[72, 104, 52]} rowCount={4} />
  return query.data.entries.length === 0
    && <StateView icon="podium-gold" title={PERIOD_LABELS[query.data.period].emptyTitle} message="The top spot is free. One workout takes it." />
}

export function LeaderboardView({ account }: { account: Account }): ReactNode {
  const [period, setPeriod] = useState<LeaderboardPeriod>('daily')
  const query = useLeaderboardQuery(account.id, { period, date: useToday() })
  const refreshProps = usePullToRefresh(query)
  const contentStyle = useListContentStyle()
  const leaderboard = query.data

  return (
    <Screen
      title="Leaderboards"
      leading="menu"
      isScrollable={false}
      trailing={account.isLeaderboardMember && <LeaveButton accountId={account.id} />}
      footer={leaderboard && <OwnRankFooter account={account} leaderboard={leaderboard} />}
    >
      <FlatList
        {...refreshProps}
        data={leaderboard?.entries.slice(PODIUM_ENTRY_COUNT)}
        renderItem={({ item }) => <LeaderboardRow entry={item} />}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={(
          <View style={styles.header}>
            <SegmentedControl label="Leaderboard" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
            {query.isRefetchError && <Banner icon="cloud-alert-outline" message="Couldn’t update. These ranks may be out of date." />}
            {leaderboard !== undefined && leaderboard.entries.length > 0 && <Podium leaderboard={leaderboard} />}
          </View>
        )}
        ListEmptyComponent={<BoardPlaceholder query={query} />}
      />
    </Screen>
  )
}

import { FlatList, StyleSheet, View } from 'react-native'

import { useListContentStyle } from '@/hooks/use-list-content-style'
import { spacing } from '@/theme/tokens'

import { DayWorkouts } from './day-workouts'

import type { LocalDate } from '@/domain/local-date'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
})

/** A day's workouts are read from storage only when the day scrolls into view. */
export function HistoryList({ activeDates, header }: { activeDates: LocalDate[], header: ReactNode }): ReactNode {
  return (
    <FlatList
      data={activeDates}
      keyExtractor={localDate => localDate}
      renderItem={({ item }) => <DayWorkouts localDate={item} />}
      ListHeaderComponent={<View style={styles.stack}>{header}</View>}
      initialNumToRender={3}
      windowSize={7}
      contentContainerStyle={[useListContentStyle(), styles.stack]}
    />
  )
}

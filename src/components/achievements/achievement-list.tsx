import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { SectionHeader } from '@/components/ui/section-header'
import { ACHIEVEMENT_GROUPS } from '@/domain/achievements/catalogue'
import { useIsLargeText } from '@/hooks/use-large-text'
import { useListContentStyle } from '@/hooks/use-list-content-style'
import { useToday } from '@/hooks/use-today'
import { spacing } from '@/theme/tokens'

import { AchievementOverview } from './achievement-overview'
import { AchievementTile } from './achievement-tile'

import type { AchievementProgress } from '@/domain/achievements/progress'
import type { ReactNode } from 'react'

interface AchievementListProps {
  progressList: AchievementProgress[]
  onSelect: (achievementId: string) => void
}

interface AchievementSection {
  title: string
  detail: string
  data: AchievementProgress[][]
}

/** Above this text scale the longest title no longer fits a third of the screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.md },
  row: { flexDirection: 'row', marginTop: 10, marginHorizontal: -5 },
  cell: { paddingHorizontal: 5 },
})

function buildSections(progressList: AchievementProgress[], columnCount: number): AchievementSection[] {
  return ACHIEVEMENT_GROUPS.map(({ title }) => {
    const items = progressList.filter(({ achievement }) => achievement.groupTitle === title)
    const rowCount = Math.ceil(items.length / columnCount)
    return {
      title,
      detail: `${items.filter(({ unlockedAt }) => unlockedAt !== null).length} of ${items.length}`,
      data: Array.from({ length: rowCount }, (_, rowIndex) => items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)),
    }
  })
}

export function AchievementList({ progressList, onSelect }: AchievementListProps): ReactNode {
  const today = useToday()
  const maxColumnCount = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3
  const columnCount = useIsLargeText() ? 1 : maxColumnCount
  return (
    <SectionList
      sections={buildSections(progressList, columnCount)}
      keyExtractor={row => row[0].achievement.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useListContentStyle()}
      ListHeaderComponent={<AchievementOverview progressList={progressList} />}
      renderSectionHeader={({ section }) => <View style={styles.sectionHeader}><SectionHeader title={section.title} detail={section.detail} /></View>}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(progress => (
            <View key={progress.achievement.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <AchievementTile progress={progress} today={today} onPress={() => onSelect(progress.achievement.id)} />
            </View>
          ))}
        </View>
      )}
    />
  )
}

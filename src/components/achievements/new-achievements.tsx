import { StyleSheet, View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { useNewAchievements } from '@/hooks/use-achievements'
import { spacing } from '@/theme/tokens'

import { AchievementBadge } from './achievement-badge'

import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

const BADGE_SIZE = 52
const BADGE_STAGGER_MS = 120

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})

/** The achievements that a workout which has just ended unlocks, whether or not it is saved yet. */
export function NewAchievements({ workout }: { workout: Workout }): ReactNode {
  const achievements = useNewAchievements(workout)
  return achievements.length > 0 && (
    <Card style={styles.card}>
      <AppText role="heading" variant="smallStrong" color="accentText">
        {achievements.length === 1 ? 'New achievement' : `${achievements.length} new achievements`}
      </AppText>
      {achievements.map((achievement, index) => (
        <View key={achievement.id} accessible style={styles.row}>
          <Animated.View entering={ZoomIn.delay((index + 1) * BADGE_STAGGER_MS)}>
            <AchievementBadge achievement={achievement} size={BADGE_SIZE} />
          </Animated.View>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{achievement.title}</AppText>
            <AppText variant="small" color="textSecondary">{achievement.description}</AppText>
          </View>
        </View>
      ))}
    </Card>
  )
}

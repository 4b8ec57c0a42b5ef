import { Image } from 'expo-image'
import { useRouter } from 'expo-router'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { formatCount } from '@/domain/format'
import { useGridItemStyle } from '@/hooks/use-large-text'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { SKILL_MEDIA } from './skill-media'

import type { Skill } from '@/domain/skill-catalogue'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  poster: { width: '100%', aspectRatio: 1, backgroundColor: colors.surface2 },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm, padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.accent },
  text: { padding: spacing.md },
}))

export function SkillCard({ skill }: { skill: Skill }): ReactNode {
  const gridItemStyle = useGridItemStyle()
  const styles = useStyles()
  const { colors } = useTheme()
  const router = useRouter()
  const { workoutCount, bestStreak } = useWorkoutHistory().getStatistics('all', `skill:${skill.id}`)

  return (
    <Card onPress={() => router.navigate({ pathname: '/skill/[skillId]', params: { skillId: skill.id } })} style={[gridItemStyle, styles.card]}>
      <Image source={SKILL_MEDIA[skill.videoKey].poster} alt="" style={styles.poster} />
      {workoutCount > 0 && <View style={styles.badge}><Icon name="check-bold" size={14} color={colors.onAccent} /></View>}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{skill.name}</AppText>
        <AppText variant="caption" color="textSecondary">{workoutCount > 0 ? `Best streak ${formatCount(bestStreak)}` : 'Not tried yet'}</AppText>
      </View>
    </Card>
  )
}

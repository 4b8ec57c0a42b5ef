import { format } from 'date-fns'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Pill } from '@/components/ui/pill'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Sheet } from '@/components/ui/sheet'
import { formatProgress } from '@/domain/achievements/progress'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { AchievementBadge } from './achievement-badge'
import { BADGE_COLORS } from './badge-colors'
import { BadgeHalo } from './badge-halo'

import type { AchievementProgress } from '@/domain/achievements/progress'
import type { ReactNode } from 'react'

interface AchievementSheetProps {
  progress: AchievementProgress
  isVisible: boolean
  onClose: () => void
}

const BADGE_SIZE = 132
const HALO_SIZE = 216

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { height: HALO_SIZE - spacing.lg, alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.xs },
  unlockDate: { alignSelf: 'center', paddingHorizontal: 14, paddingVertical: 6 },
  progress: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.lg, backgroundColor: colors.surface2 },
  progressText: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
}))

export function AchievementSheet({ progress, isVisible, onClose }: AchievementSheetProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const { achievement, fraction, unlockedAt } = progress
  return (
    <Sheet isVisible={isVisible} title={achievement.groupTitle} onClose={onClose}>
      <View style={styles.stage}>
        <BadgeHalo color={unlockedAt === null ? colors.surface3 : BADGE_COLORS[achievement.color].light} size={HALO_SIZE} />
        <AchievementBadge achievement={achievement} size={BADGE_SIZE} isLocked={unlockedAt === null} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">{achievement.title}</AppText>
        <AppText color="textSecondary" align="center">{achievement.description}</AppText>
      </View>
      {unlockedAt === null
        ? (
            <View style={styles.progress}>
              <View style={styles.progressText}>
                <AppText variant="small" color="textSecondary">{achievement.rule.progressLabel}</AppText>
                <AppText variant="smallStrong" isTabular>{formatProgress(progress)}</AppText>
              </View>
              <ProgressBar progress={fraction} label="Progress" />
            </View>
          )
        : <Pill icon="check-decagram" tint="green" label={`Unlocked ${format(unlockedAt, 'd MMMM yyyy')}`} style={styles.unlockDate} />}
    </Sheet>
  )
}

import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { formatQuantity } from '@/domain/format'
import { WEEKDAY_NAMES } from '@/domain/plans/plan'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { LocalDate } from '@/domain/local-date'
import type { PlanDay, PlanDayStatus } from '@/domain/plans/plan-progress'
import type { ReactNode } from 'react'

const STATUS_LABELS: Record<PlanDayStatus, string> = { met: 'met', missed: 'missed', pending: 'to do', rest: 'rest day', noPlan: 'no plan' }

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  circle: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.surface2 },
  today: { borderWidth: 2, borderColor: colors.accent },
  met: { backgroundColor: colors.accent },
}))

function DayIcon({ day }: { day: PlanDay }): ReactNode {
  const { colors } = useTheme()
  if (day.status === 'met')
    return <Icon name="check-bold" size={16} color={colors.onAccent} />
  if (day.status === 'missed')
    return <Icon name="close" size={16} color={colors.textSecondary} />
  if (day.status === 'rest')
    return <Icon name="moon-waning-crescent" size={14} color={colors.textSecondary} />
  return day.status === 'noPlan' && day.jumpCount > 0 && <Icon name="jump-rope" size={16} color={colors.accentText} />
}

export function WeekStrip({ week, today }: { week: PlanDay[], today: LocalDate }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.week}>
      {week.map(day => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={`${WEEKDAY_NAMES[day.weekday]}: ${STATUS_LABELS[day.status]}, ${formatQuantity(day.jumpCount, 'jump')}`}
          style={styles.day}
        >
          <View style={[styles.circle, day.date === today && styles.today, day.status === 'met' && styles.met]}><DayIcon day={day} /></View>
          <AppText variant={day.date === today ? 'captionStrong' : 'caption'} color={day.date === today ? 'text' : 'textSecondary'}>
            {WEEKDAY_NAMES[day.weekday][0]}
          </AppText>
        </View>
      ))}
    </View>
  )
}

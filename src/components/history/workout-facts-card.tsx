import { format, parseISO } from 'date-fns'

import { AppText } from '@/components/ui/app-text'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { formatStartTime } from '@/domain/date-labels'
import { formatCount, formatDuration } from '@/domain/format'
import { useServices } from '@/hooks/use-app-context'

import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

const CLOUD_STATE_ROWS = {
  local: { icon: 'cellphone', title: 'Stored on this phone' },
  pending: { icon: 'cloud-upload-outline', title: 'Waiting to sync' },
  synced: { icon: 'cloud-check-outline', title: 'Synced to your account' },
} as const

export function WorkoutFactsCard({ workout }: { workout: Workout }): ReactNode {
  const { healthStore } = useServices()
  return (
    <ListCard>
      {workout.gameResult && <ListRow icon="star-outline" tint="violet" title="Score" trailing={<AppText variant="heading">{formatCount(workout.gameResult.score)}</AppText>} />}
      <ListRow
        icon="calendar-blank-outline"
        title={format(parseISO(workout.localDate), 'EEE d MMMM yyyy')}
        subtitle={`Started ${formatStartTime(workout.startedAt)} · ${formatDuration(workout.activeSec)} active`}
      />
      {workout.healthSynced && <ListRow icon="heart-pulse" tint="rose" title={`Saved to ${healthStore.name}`} />}
      <ListRow tint="sky" {...CLOUD_STATE_ROWS[workout.cloudState]} />
    </ListCard>
  )
}

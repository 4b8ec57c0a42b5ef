import { useLocalSearchParams } from 'expo-router'

import { DraftSummary } from '@/components/workout/summary/draft-summary'

import type { ReactNode } from 'react'

export default function SummaryScreen(): ReactNode {
  return <DraftSummary draftId={String(useLocalSearchParams().id)} />
}

import { PlanEditor } from '@/components/plans/plan-editor'

import type { ReactNode } from 'react'

export default function NewPlanScreen(): ReactNode {
  return <PlanEditor />
}

import { PermissionDeniedView } from '@/components/session/permission-denied-view'
import { Sheet } from '@/components/ui/sheet'
import { SourceList } from '@/components/workout/setup/source-list'
import { useSourceChoice } from '@/hooks/workout/use-source-choice'

import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

export function SwitchSourceSheet({ session, isVisible, onClose }: { session: WorkoutSession, isVisible: boolean, onClose: () => void }): ReactNode {
  const { chooseSource, deniedPermission, dismissDenial } = useSourceChoice((source) => {
    session.switchSource(source)
    onClose()
  })
  return (
    <Sheet isVisible={isVisible} title="Carry on with" onClose={onClose}>
      {deniedPermission === null
        ? <SourceList onChoose={chooseSource} />
        : <PermissionDeniedView permission={deniedPermission} secondaryAction={{ label: 'Choose another source', onPress: dismissDenial }} />}
    </Sheet>
  )
}

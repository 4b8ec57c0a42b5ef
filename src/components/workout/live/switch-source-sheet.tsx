import { PermissionDeniedView } from '@/components/session/permission-denied-view'
import { Banner } from '@/components/ui/banner'
import { Sheet } from '@/components/ui/sheet'
import { SourceList } from '@/components/workout/setup/source-list'
import { useSourceChoice } from '@/hooks/workout/use-source-choice'

import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

interface SwitchSourceSheetProps {
  session: WorkoutSession
  isVisible: boolean
  /** The watch holds jumps that the phone has not received. */
  isWatchOutOfRange: boolean
  onClose: () => void
}

export function SwitchSourceSheet({ session, isVisible, isWatchOutOfRange, onClose }: SwitchSourceSheetProps): ReactNode {
  const { chooseSource, deniedPermission, dismissDenial } = useSourceChoice((source) => {
    session.switchSource(source)
    onClose()
  })
  return (
    <Sheet isVisible={isVisible} title="Carry on with" onClose={onClose}>
      {isWatchOutOfRange && (
        <Banner icon="watch-vibrate-off" title="Bring your watch back first" message="If you switch now, the jumps it has counted while out of range are lost." />
      )}
      {deniedPermission === null
        ? <SourceList onChoose={chooseSource} />
        : <PermissionDeniedView permission={deniedPermission} secondaryAction={{ label: 'Choose another source', onPress: dismissDenial }} />}
    </Sheet>
  )
}

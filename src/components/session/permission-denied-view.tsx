import { StateView } from '@/components/ui/state-view'
import { useServices } from '@/hooks/use-app-context'

import type { ButtonProps } from '@/components/ui/button'
import type { IconName } from '@/components/ui/icon'
import type { SourcePermission } from '@/hooks/workout/use-source-access'
import type { ReactNode } from 'react'

const EXPLANATIONS: Record<SourcePermission, { icon: IconName, title: string, message: string }> = {
  camera: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Skipline counts your jumps by watching you move. The video never leaves your phone. You can allow the camera in Settings.',
  },
  motion: {
    icon: 'earbuds-off-outline',
    title: 'Motion access is off',
    message: 'Skipline counts your jumps from the motion of your earbuds. You can allow Motion & Fitness in Settings.',
  },
}

export function PermissionDeniedView({ permission, secondaryAction }: { permission: SourcePermission, secondaryAction: ButtonProps }): ReactNode {
  const { systemSettings } = useServices()
  return (
    <StateView
      pose="resting"
      {...EXPLANATIONS[permission]}
      action={{ label: 'Open Settings', onPress: () => void systemSettings.openAppSettings() }}
      secondaryAction={secondaryAction}
    />
  )
}

import { Banner } from '@/components/ui/banner'
import { useProfile } from '@/hooks/use-profile'
import { useWearableStatus } from '@/hooks/use-wearable-status'

import type { ReactNode } from 'react'

const CONNECTION_HINTS = {
  watch: { icon: 'watch', title: 'Your watch isn’t connected', message: 'Open Skipline on your Apple Watch, or choose another source.' },
  earbuds: { icon: 'earbuds-outline', title: 'Your earbuds aren’t connected', message: 'Put in AirPods or Beats with head tracking, or choose another source.' },
} as const

/** Says why Start led here and not to the preferred source. */
export function WearableHint(): ReactNode {
  const { defaultSource } = useProfile()
  const status = useWearableStatus()
  if (defaultSource !== 'watch' && defaultSource !== 'earbuds')
    return null
  return status[defaultSource] === 'disconnected' && <Banner tint="sky" {...CONNECTION_HINTS[defaultSource]} />
}

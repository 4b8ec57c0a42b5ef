import type { IconName } from '@/components/ui/icon'
import type { TintName } from '@/theme/colors'
import type { JumpSource } from '@contracts/workout'

export const SOURCE_OPTIONS: Record<JumpSource, { title: string, subtitle: string, icon: IconName, tint: TintName }> = {
  frontCam: { title: 'Front camera', subtitle: 'See yourself as you jump', icon: 'camera-account', tint: 'orange' },
  rearCam: { title: 'Rear camera', subtitle: 'Follow the count by sound', icon: 'camera-outline', tint: 'sky' },
  watch: { title: 'Watch', subtitle: 'Count from your wrist', icon: 'watch', tint: 'green' },
  earbuds: { title: 'Earbuds', subtitle: 'A companion jumps along', icon: 'earbuds-outline', tint: 'violet' },
}

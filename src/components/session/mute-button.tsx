import { IconButton } from '@/components/ui/icon-button'
import { useStores } from '@/hooks/use-app-context'
import { useProfile } from '@/hooks/use-profile'

import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

/** Switches the same setting as Sounds in Settings. */
export function MuteButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { profile } = useStores()
  const { soundOn } = useProfile()
  return <IconButton icon={soundOn ? 'volume-high' : 'volume-off'} label={soundOn ? 'Mute' : 'Unmute'} style={style} onPress={() => profile.update({ soundOn: !soundOn })} />
}

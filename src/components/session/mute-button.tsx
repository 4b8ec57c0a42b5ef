import { IconButton } from '@/components/ui/icon-button'
import { useProfile, useUpdateProfile } from '@/hooks/use-profile'

import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

/** Switches the same setting as Sounds in Settings. */
export function MuteButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const updateProfile = useUpdateProfile()
  const { soundOn } = useProfile()
  return <IconButton icon={soundOn ? 'volume-high' : 'volume-off'} label={soundOn ? 'Mute' : 'Unmute'} style={style} onPress={() => updateProfile({ soundOn: !soundOn })} />
}

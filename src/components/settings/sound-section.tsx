import Slider from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { ListCard } from '@/components/ui/list-card'
import { SectionHeader } from '@/components/ui/section-header'
import { SwitchRow } from '@/components/ui/switch-row'
import { useProfile, useUpdateProfile } from '@/hooks/use-profile'
import { useTheme } from '@/theme/theme'
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const MIN_VOLUME = 0.1

const styles = StyleSheet.create({
  volume: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
})

export function SoundSection(): ReactNode {
  const { colors } = useTheme()
  const { soundOn, soundVolume, spokenCountOn } = useProfile()
  const updateProfile = useUpdateProfile()
  return (
    <>
      <SectionHeader title="Sound" />
      <ListCard>
        <SwitchRow icon="volume-high" tint="violet" title="Sounds" subtitle="Plays over your music" value={soundOn} onValueChange={isOn => updateProfile({ soundOn: isOn })} />
        {soundOn && (
          <View style={styles.volume}>
            <Icon name="volume-low" color={colors.textSecondary} />
            <Slider
              // The native Slider ignores aria-label.
              accessibilityLabel="Volume"
              minimumValue={MIN_VOLUME}
              maximumValue={1}
              step={0.05}
              value={soundVolume}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.surface3}
              thumbTintColor={colors.accent}
              onSlidingComplete={volume => updateProfile({ soundVolume: Math.min(1, volume) })}
              style={styles.slider}
            />
            <Icon name="volume-high" color={colors.textSecondary} />
          </View>
        )}
        {soundOn && (
          <SwitchRow icon="account-voice" tint="green" title="Spoken count" subtitle="Every 50 jumps" value={spokenCountOn} onValueChange={isOn => updateProfile({ spokenCountOn: isOn })} />
        )}
      </ListCard>
    </>
  )
}

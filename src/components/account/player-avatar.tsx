import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import { BADGE_COLORS } from '@/components/achievements/badge-colors'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { palette } from '@/theme/colors'
import { useTheme } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import type { ReactNode } from 'react'

interface PlayerAvatarProps {
  /** `null` for an opponent who has not joined yet. */
  alias: string | null
  size?: number
}

const AVATAR_COLORS = Object.values(BADGE_COLORS)

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  placeholder: { borderWidth: 1.5, borderStyle: 'dashed' },
})

function getColorIndex(alias: string): number {
  return [...alias].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 0) % AVATAR_COLORS.length
}

/** The alias's initial, on a colour that is the same on every phone. Decorative. */
export function PlayerAvatar({ alias, size = 40 }: PlayerAvatarProps): ReactNode {
  const { colors } = useTheme()
  const frameStyle = [styles.avatar, { width: size, height: size }]

  if (alias === null) {
    return (
      <View aria-hidden style={[frameStyle, styles.placeholder, { borderColor: colors.textSecondary }]}>
        <Icon name="account-plus-outline" size={size * 0.5} color={colors.textSecondary} />
      </View>
    )
  }
  const { light, dark } = AVATAR_COLORS[getColorIndex(alias)]
  return (
    <LinearGradient colors={[light, dark]} locations={[0, 0.7]} start={{ x: 0.1, y: 0 }} end={{ x: 0.7, y: 1 }} style={frameStyle}>
      <AppText aria-hidden variant="heading" allowFontScaling={false} style={{ color: palette.white, fontSize: size * 0.44, lineHeight: size * 0.6 }}>
        {/[\p{L}\p{N}]/u.exec(alias)?.[0].toUpperCase()}
      </AppText>
    </LinearGradient>
  )
}

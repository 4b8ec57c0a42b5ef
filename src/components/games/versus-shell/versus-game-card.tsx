import { StyleSheet, View } from 'react-native'

import { GameCover } from '@/components/games/game-cover'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { GAMES } from '@/domain/game-catalogue'
import { darkColors } from '@/theme/colors'
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens'

import { VERSUS_COVER_ASPECT_RATIO } from './versus-cover-size'

import type { VersusGameId } from '@/domain/game-catalogue'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: VERSUS_COVER_ASPECT_RATIO },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
  play: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: darkColors.accent },
})

export function VersusGameCard({ gameId, onPress }: { gameId: VersusGameId, onPress: () => void }): ReactNode {
  const { name, tagline } = GAMES[gameId]
  return (
    <Card aria-label={`${name}. ${tagline}`} style={styles.card} onPress={onPress}>
      <GameCover gameId={gameId} style={styles.cover} />
      <View style={styles.caption}>
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small" color="textSecondary">{tagline}</AppText>
        </View>
        <View style={styles.play}><Icon name="play" size={26} color={darkColors.onAccent} /></View>
      </View>
    </Card>
  )
}

import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { GameCover } from '@/components/games/game-cover'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { canPlayGame } from '@/domain/entitlement'
import { formatCount } from '@/domain/format'
import { GAMES, SOLO_GAME_IDS } from '@/domain/game-catalogue'
import { useBestScore } from '@/hooks/use-best-score'
import { useIsPro } from '@/hooks/use-entitlement'
import { useGridItemStyle } from '@/hooks/use-large-text'
import { palette } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import type { SoloGameId } from '@/domain/game-catalogue'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 10 },
  lock: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(9, 9, 11, 0.78)',
  },
  lockLabel: { color: palette.white },
})

function GameCard({ gameId }: { gameId: SoloGameId }): ReactNode {
  const gridItemStyle = useGridItemStyle()
  const router = useRouter()
  const game = GAMES[gameId]
  const isLocked = !canPlayGame(game, useIsPro())
  const bestScore = useBestScore(gameId)
  const detail = bestScore === null ? game.tagline : `Best ${formatCount(bestScore)}`

  return (
    <Card
      aria-label={`${game.name}, ${detail}${isLocked ? ', locked, needs Pro' : ''}`}
      style={[gridItemStyle, styles.card]}
      onPress={() => router.navigate({ pathname: isLocked ? '/paywall' : '/games/[gameId]', params: { gameId } })}
    >
      <GameCover gameId={gameId} />
      <View style={styles.caption}>
        <AppText variant="bodyStrong">{game.name}</AppText>
        <AppText variant="caption" color="textSecondary">{detail}</AppText>
      </View>
      {isLocked && (
        <View testID="game-lock" style={styles.lock}>
          <Icon name="lock" size={13} color={palette.white} />
          <AppText variant="captionStrong" style={styles.lockLabel}>Pro</AppText>
        </View>
      )}
    </Card>
  )
}

export function GameCardGrid(): ReactNode {
  return <View style={styles.grid}>{SOLO_GAME_IDS.map(gameId => <GameCard key={gameId} gameId={gameId} />)}</View>
}

import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GameCover } from '@/components/games/game-cover'
import { MuteButton } from '@/components/session/mute-button'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Pill } from '@/components/ui/pill'
import { Screen } from '@/components/ui/screen'
import { formatCount } from '@/domain/format'
import { GAMES } from '@/domain/game-catalogue'
import { useBestScore } from '@/hooks/use-best-score'
import { radius, spacing } from '@/theme/tokens'

import { HowToPlayCard, VariantList } from './how-to-play'

import type { GameDefinition } from '@/components/games/game-definition'
import type { SoloGameId } from '@/domain/game-catalogue'
import type { ReactNode } from 'react'

interface GameIntroProps {
  gameId: SoloGameId
  definition: GameDefinition
  variantId: string | undefined
  onSelectVariant: (variantId: string) => void
  onPlay: () => void
}

/** The height of everything but the cover: header, instructions and footer. */
const RESERVED_HEIGHT = 440
const COVER_HEIGHT = { min: 132, max: 340 }

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radius.lg + spacing.sm },
  cover: { position: 'absolute', height: '100%', aspectRatio: undefined },
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.huge, paddingBottom: spacing.md },
  best: { position: 'absolute', top: spacing.md, right: spacing.md },
})

/** The cover, the best score and how to play. */
export function GameIntro({ gameId, definition, variantId, onSelectVariant, onPlay }: GameIntroProps): ReactNode {
  const { name, tagline } = GAMES[gameId]
  const bestScore = useBestScore(gameId)
  const insets = useSafeAreaInsets()
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT
  const minHeight = Math.max(COVER_HEIGHT.min, Math.min(COVER_HEIGHT.max, definition.variants ? freeHeight / 2 : freeHeight))

  const footer = (
    <>
      <Button label="Play" icon="play" variant="accent" onPress={onPlay} />
      <AppText variant="caption" color="textSecondary" align="center">Prop your phone up and step back. It starts by itself.</AppText>
    </>
  )

  return (
    <Screen leading="close" trailing={<MuteButton />} footer={footer}>
      <View style={[styles.hero, { minHeight }]}>
        <GameCover gameId={gameId} style={styles.cover} />
        <LinearGradient colors={['rgba(5, 3, 26, 0)', 'rgba(5, 3, 26, 0.86)']} style={styles.caption}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>{name}</AppText>
          <AppText variant="small">{tagline}</AppText>
        </LinearGradient>
        {bestScore !== null && <Pill icon="trophy" tint="amber" label={`Best ${formatCount(bestScore)}`} style={styles.best} />}
      </View>
      {definition.variants && <VariantList variants={definition.variants} selectedId={variantId} onSelect={onSelectVariant} />}
      <HowToPlayCard instructions={definition.instructions} />
    </Screen>
  )
}

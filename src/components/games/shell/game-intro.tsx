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
const COVER_HEIGHT = { min: 120, max: 300 }

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radius.lg + spacing.sm },
  best: { position: 'absolute', top: spacing.md, right: spacing.md },
})

/** The cover, the best score and how to play. */
export function GameIntro({ gameId, definition, variantId, onSelectVariant, onPlay }: GameIntroProps): ReactNode {
  const bestScore = useBestScore(gameId)
  const insets = useSafeAreaInsets()
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT
  const coverHeight = Math.max(COVER_HEIGHT.min, Math.min(COVER_HEIGHT.max, definition.variants ? freeHeight / 2 : freeHeight))

  const footer = (
    <>
      <Button label="Play" icon="play" variant="accent" onPress={onPlay} />
      <AppText variant="caption" color="textSecondary" align="center">Then prop your phone up and step back.</AppText>
    </>
  )

  return (
    <Screen title={GAMES[gameId].name} leading="close" trailing={<MuteButton />} footer={footer}>
      <View style={styles.hero}>
        <GameCover gameId={gameId} style={{ height: coverHeight, aspectRatio: undefined }} />
        {bestScore !== null && <Pill icon="trophy" tint="amber" label={`Best ${formatCount(bestScore)}`} style={styles.best} />}
      </View>
      {definition.variants && <VariantList variants={definition.variants} selectedId={variantId} onSelect={onSelectVariant} />}
      <HowToPlayCard instructions={definition.instructions} />
    </Screen>
  )
}

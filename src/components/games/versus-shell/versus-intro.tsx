import { ScrollView, StyleSheet, View } from 'react-native'

import { GameCover } from '@/components/games/game-cover'
import { HowToPlayCard } from '@/components/games/shell/how-to-play'
import { MuteButton } from '@/components/session/mute-button'
import { SessionOverlay } from '@/components/session/session-overlay'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { GAMES } from '@/domain/game-catalogue'
import { useGoBack } from '@/hooks/use-go-back'
import { darkColors } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import { VERSUS_COVER_ASPECT_RATIO } from './versus-cover-size'

import type { GameDefinition } from '@/components/games/game-definition'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  // The columns wrap on a tablet that ignores the landscape lock.
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  column: { flexGrow: 1, flexBasis: 240, gap: spacing.md },
  cover: { aspectRatio: VERSUS_COVER_ASPECT_RATIO, borderRadius: radius.lg },
})

export function VersusIntro({ definition, onPlay }: { definition: GameDefinition, onPlay: () => void }): ReactNode {
  const goBack = useGoBack()
  return (
    <View style={styles.screen}>
      <SessionOverlay>
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={goBack} />
          <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4} style={styles.title}>{GAMES[definition.id].name}</AppText>
          <MuteButton />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.columns}>
            <View style={styles.column}>
              <GameCover gameId={definition.id} style={styles.cover} />
              <Button label="Play" icon="play" variant="accent" onPress={onPlay} />
            </View>
            <View style={styles.column}>
              <HowToPlayCard instructions={definition.instructions} />
            </View>
          </View>
        </ScrollView>
      </SessionOverlay>
    </View>
  )
}

import { View } from 'react-native'

import { PlayerAvatar } from '@/components/account/player-avatar'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Numeral } from '@/components/ui/numeral'
import { isDuelOpen } from '@/domain/duels/local-duel'
import { formatQuantity } from '@/domain/format'
import { useCountUp } from '@/hooks/use-count-up'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { LocalDuel } from '@/domain/duels/local-duel'
import type { ReactNode } from 'react'

interface DuelSideProps {
  alias: string | null
  name: string
  jumps: number | null
  /** Shown instead of a count. */
  status: string
  isCountHidden?: boolean
  isWinner: boolean
}

const AVATAR_SIZE = 64
const FIGURE_HEIGHT = 60

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingTop: spacing.xxl },
  sides: { flexDirection: 'row', gap: spacing.xs },
  side: { flex: 1, minWidth: 0, alignItems: 'center' },
  ring: { padding: 2, marginBottom: spacing.xs, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radius.pill },
  winnerRing: { borderColor: colors.accent },
  crown: { position: 'absolute', top: -21, alignSelf: 'center' },
  name: { maxWidth: '100%' },
  figure: { height: FIGURE_HEIGHT, justifyContent: 'center' },
  versus: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', marginTop: 18, borderRadius: radius.pill, backgroundColor: colors.inverseSurface },
  shares: { height: 10, flexDirection: 'row', gap: spacing.xs },
  share: { minWidth: 10, borderRadius: radius.pill, backgroundColor: colors.surface3 },
  leadingShare: { backgroundColor: colors.accent },
}))

function JumpFigure({ jumps, isWinner }: { jumps: number, isWinner: boolean }): ReactNode {
  return <Numeral text={String(useCountUp(jumps))} maxFontSize={52} maxWidth={104} color={isWinner ? 'accentText' : 'text'} />
}

function DuelSide({ alias, name, jumps, status, isCountHidden, isWinner }: DuelSideProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View accessible role="group" aria-label={`${name}: ${jumps === null ? status : formatQuantity(jumps, 'jump')}`} style={styles.side}>
      <View style={[styles.ring, isWinner && styles.winnerRing]}>
        <PlayerAvatar alias={alias} size={AVATAR_SIZE} />
        {isWinner && <View style={styles.crown}><Icon name="crown" color={colors.accent} /></View>}
      </View>
      <AppText variant="smallStrong" numberOfLines={1} style={styles.name}>{name}</AppText>
      <View style={styles.figure}>
        {jumps === null ? <Icon name={isCountHidden ? 'lock' : 'minus'} size={32} color={colors.textSecondary} /> : <JumpFigure jumps={jumps} isWinner={isWinner} />}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">{jumps === null ? status : 'jumps'}</AppText>
    </View>
  )
}

function ShareBar({ myJumps, theirJumps }: { myJumps: number, theirJumps: number }): ReactNode {
  const styles = useStyles()
  // One more than the count, so that two zeros still fill the bar.
  return (
    <View aria-hidden style={styles.shares}>
      <View style={[styles.share, { flex: myJumps + 1 }, myJumps >= theirJumps && styles.leadingShare]} />
      <View style={[styles.share, { flex: theirJumps + 1 }, theirJumps >= myJumps && styles.leadingShare]} />
    </View>
  )
}

export function VersusCard({ duel, ownAlias }: { duel: LocalDuel, ownAlias: string }): ReactNode {
  const styles = useStyles()
  const { myJumps, theirJumps, opponentAlias, hasOpponentPlayed, outcome } = duel
  const unplayedStatus = isDuelOpen(duel) ? 'Yet to play' : 'No result'

  return (
    <Card style={styles.card}>
      <View style={styles.sides}>
        <DuelSide alias={ownAlias} name="You" jumps={myJumps} status={unplayedStatus} isWinner={outcome === 'won'} />
        <View aria-hidden style={styles.versus}><AppText variant="captionStrong" color="inverseText" allowFontScaling={false}>VS</AppText></View>
        <DuelSide
          alias={opponentAlias}
          name={opponentAlias ?? 'Your friend'}
          jumps={theirJumps}
          status={hasOpponentPlayed ? 'Count hidden' : unplayedStatus}
          isCountHidden={hasOpponentPlayed}
          isWinner={outcome === 'lost'}
        />
      </View>
      {myJumps !== null && theirJumps !== null && <ShareBar myJumps={myJumps} theirJumps={theirJumps} />}
    </Card>
  )
}

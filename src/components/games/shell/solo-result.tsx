import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { NewAchievements } from '@/components/achievements/new-achievements'
import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Mascot } from '@/components/ui/mascot'
import { Numeral } from '@/components/ui/numeral'
import { Pill } from '@/components/ui/pill'
import { formatCount, formatDuration } from '@/domain/format'
import { MIN_WORKOUT_DURATION_SEC } from '@/domain/session/workout-recording'
import { useCountUp } from '@/hooks/use-count-up'
import { useGoBack } from '@/hooks/use-go-back'
import { useSavedGameWorkout } from '@/hooks/workout/use-saved-game-workout'
import { spacing } from '@/theme/tokens'

import { EndScreen, FactsCard } from './end-screen'

import type { GameRound } from './use-game-round'
import type { GameOutcome } from '@/components/games/game-definition'
import type { SavedGameWorkout } from '@/hooks/workout/use-saved-game-workout'
import type { ReactNode } from 'react'

const MASCOT_HEIGHT_FRACTION = 0.15

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginBottom: spacing.xs },
  best: { alignSelf: 'center', marginTop: spacing.xs },
  playAgain: { flex: 1 },
})

interface ScoreHeroProps {
  outcome: GameOutcome
  score: number
  previousBestScore: number | null
  isNewBest: boolean
}

function ScoreHero({ outcome, score, previousBestScore, isNewBest }: ScoreHeroProps): ReactNode {
  const { width, height } = useWindowDimensions()
  const displayedScore = useCountUp(score)
  return (
    <View style={styles.hero}>
      <Mascot pose={outcome.isVictory || isNewBest ? 'cheering' : 'resting'} size={height * MASCOT_HEIGHT_FRACTION} />
      <AppText role="heading" variant="title" align="center">{outcome.title}</AppText>
      <Numeral text={formatCount(displayedScore)} aria-label={`Final score ${formatCount(score)}`} maxFontSize={80} maxWidth={width - 2 * spacing.xxl} />
      {isNewBest && <Pill icon="trophy" tint="amber" label={previousBestScore !== null ? `New best, up from ${formatCount(previousBestScore)}` : 'New best'} style={styles.best} />}
      {!isNewBest && previousBestScore !== null && <Pill icon="trophy-outline" tint="neutral" label={`Best ${formatCount(previousBestScore)}`} style={styles.best} />}
    </View>
  )
}

function SaveNotice({ status, workout, retry }: SavedGameWorkout): ReactNode {
  if (status === 'failed')
    return <Banner icon="alert-circle" tint="rose" title="Couldn’t save this round" message="Your phone may be out of space. Free some up, then try again." action={{ label: 'Try again', onPress: retry }} />
  const message = workout.jumps === 0 ? 'We didn’t see any jumps. Check that your feet are in view.' : `A round needs to last at least ${MIN_WORKOUT_DURATION_SEC} seconds.`
  return <Banner icon="information-outline" title="Nothing to save" message={message} />
}

interface SoloResultProps {
  round: GameRound
  outcome: GameOutcome
  onPlayAgain: () => void
}

/** Mounts when the round ends and saves it at once. It appears after the closing animation. */
export function SoloResult({ round: { definition, session, loop, score, isEndScreenVisible }, outcome, onPlayAgain }: SoloResultProps): ReactNode {
  const goBack = useGoBack()
  const saved = useSavedGameWorkout(session, definition.id, loop.getStanding())
  const { workout, previousBestScore, status } = saved
  const isNewBest = status === 'saved' && score > (previousBestScore ?? 0)
  const facts = [
    { label: 'Jumps', value: formatCount(workout.jumps) },
    { label: 'Time', value: formatDuration(workout.durationSec) },
    { label: 'Best streak', value: formatCount(workout.bestStreak) },
    ...outcome.facts,
    { label: workout.isCalorieEstimate ? 'kcal (estimate)' : 'kcal', value: formatCount(workout.calories) },
  ]
  const actions = (
    <>
      <Button label="Done" variant="secondary" onPress={goBack} />
      <Button label="Play again" icon="replay" variant="accent" style={styles.playAgain} onPress={onPlayAgain} />
    </>
  )

  return isEndScreenVisible && (
    <EndScreen actions={actions} hasConfetti={outcome.isVictory || isNewBest}>
      <ScoreHero outcome={outcome} score={score} previousBestScore={previousBestScore} isNewBest={isNewBest} />
      {status !== 'saved' && <SaveNotice {...saved} />}
      {workout.jumps > 0 && <FactsCard facts={facts} />}
      {status === 'saved' && <NewAchievements workout={workout} />}
    </EndScreen>
  )
}

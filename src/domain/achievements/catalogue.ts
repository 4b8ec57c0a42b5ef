import { GAMES, SOLO_GAME_IDS } from '@/domain/game-catalogue'

import { countCompletedRounds, createDayJumpsRule, createDayRunRule, createDuelWinRule, createMetricRule, createStartHourRule, createVarietyRule, createWeekendRule, createWorkoutRule } from './rules'
import { createPlanRunRule, createSkillSetRule } from './training-rules'

import type { AchievementDefinition } from './achievement'
import type { WorkoutData } from '@contracts/workout'

const SOLO_GAME_CATEGORIES = SOLO_GAME_IDS.map(gameId => `game:${gameId}` as const)
const FREE_GAME_CATEGORIES = SOLO_GAME_IDS.filter(gameId => !GAMES[gameId].requiresPro).map(gameId => `game:${gameId}` as const)

function countStreaksOf100({ streakLengths }: WorkoutData): number {
  return streakLengths.filter(streakLength => streakLength >= 100).length
}

/** In display order. `color` is a key of `BADGE_COLORS`. */
export const ACHIEVEMENT_GROUPS = [
  {
    title: 'Totals',
    color: 'green',
    achievements: [
      { id: 'first-workout', title: 'First jump', description: 'Save your first workout.', icon: 'shoe-print', tier: 1, rule: createMetricRule('workoutCount', 1) },
      { id: 'total-jumps-1000', title: 'Four figures', description: 'Reach 1,000 jumps in total.', icon: 'sprout', tier: 1, rule: createMetricRule('jumpCount', 1000) },
      { id: 'total-jumps-10000', title: 'Ten thousand', description: 'Reach 10,000 jumps in total.', icon: 'pine-tree', tier: 2, rule: createMetricRule('jumpCount', 10_000) },
      { id: 'total-minutes-600', title: 'Ten hours', description: 'Spend 600 minutes jumping in total.', icon: 'timer-sand', tier: 2, rule: createMetricRule('activeMinutes', 600) },
      { id: 'total-jumps-100000', title: 'Six figures', description: 'Reach 100,000 jumps in total.', icon: 'earth', tier: 3, rule: createMetricRule('jumpCount', 100_000) },
      { id: 'total-jumps-1000000', title: 'Millionaire', description: 'Reach a million jumps in total.', icon: 'crown', tier: 3, rule: createMetricRule('jumpCount', 1_000_000) },
    ],
  },
  {
    title: 'Big efforts',
    color: 'orange',
    achievements: [
      { id: 'workout-jumps-500', title: 'Warmed up', description: 'Do 500 jumps in one workout.', icon: 'fire', tier: 1, rule: createMetricRule('mostJumps', 500) },
      { id: 'workout-minutes-10', title: 'Ten minutes', description: 'Jump for 10 minutes in one workout.', icon: 'clock-fast', tier: 1, rule: createMetricRule('longestActiveMinutes', 10) },
      { id: 'workout-jumps-1000', title: 'Grand effort', description: 'Do 1,000 jumps in one workout.', icon: 'arm-flex', tier: 2, rule: createMetricRule('mostJumps', 1000) },
      { id: 'workout-minutes-30', title: 'Half hour', description: 'Jump for 30 minutes in one workout.', icon: 'heart-pulse', tier: 2, rule: createMetricRule('longestActiveMinutes', 30) },
      { id: 'workout-jumps-3000', title: 'Marathon', description: 'Do 3,000 jumps in one workout.', icon: 'flag-checkered', tier: 3, rule: createMetricRule('mostJumps', 3000) },
      { id: 'day-jumps-5000', title: 'Big day', description: 'Do 5,000 jumps in one day.', icon: 'white-balance-sunny', tier: 3, rule: createDayJumpsRule(5000) },
    ],
  },
  {
    title: 'Streaks',
    color: 'violet',
    achievements: [
      { id: 'streak-50', title: 'In rhythm', description: 'Do 50 jumps without a break.', icon: 'metronome', tier: 1, rule: createMetricRule('bestStreak', 50) },
      { id: 'streak-100', title: 'Unbroken', description: 'Do 100 jumps without a break.', icon: 'link-variant', tier: 1, rule: createMetricRule('bestStreak', 100) },
      { id: 'streak-250', title: 'Locked in', description: 'Do 250 jumps without a break.', icon: 'bullseye-arrow', tier: 2, rule: createMetricRule('bestStreak', 250) },
      { id: 'five-streaks-100', title: 'High five', description: 'Do five streaks of 100 jumps in one workout.', icon: 'hand-back-right', tier: 2, rule: createWorkoutRule(countStreaksOf100, 5, 'streak') },
      { id: 'streak-500', title: 'Flow state', description: 'Do 500 jumps without a break.', icon: 'waves', tier: 3, rule: createMetricRule('bestStreak', 500) },
      { id: 'streak-1000', title: 'Flawless', description: 'Do 1,000 jumps without a break.', icon: 'infinity', tier: 3, rule: createMetricRule('bestStreak', 1000) },
    ],
  },
  {
    title: 'Speed',
    color: 'blue',
    achievements: [
      { id: 'speed-100', title: 'Quick feet', description: 'Do 100 jumps in 60 seconds.', icon: 'run-fast', tier: 1, rule: createMetricRule('bestSpeedScore', 100) },
      { id: 'speed-140', title: 'Tailwind', description: 'Do 140 jumps in 60 seconds.', icon: 'weather-windy', tier: 2, rule: createMetricRule('bestSpeedScore', 140) },
      { id: 'speed-180', title: 'Lightning', description: 'Do 180 jumps in 60 seconds.', icon: 'lightning-bolt', tier: 3, rule: createMetricRule('bestSpeedScore', 180) },
    ],
  },
  {
    title: 'Consistency',
    color: 'sunset',
    achievements: [
      { id: 'early-workout', title: 'Early bird', description: 'Start a workout between 4 and 7 in the morning.', icon: 'weather-sunset-up', tier: 1, rule: createStartHourRule(4, 7) },
      { id: 'late-workout', title: 'Night owl', description: 'Start a workout between 9 at night and midnight.', icon: 'owl', tier: 1, rule: createStartHourRule(21, 24) },
      { id: 'weekend', title: 'Weekender', description: 'Jump on both days of one weekend.', icon: 'beach', tier: 1, rule: createWeekendRule() },
      { id: 'day-run-3', title: 'Hat-trick', description: 'Jump 3 days in a row.', icon: 'hat-fedora', tier: 1, rule: createDayRunRule(3) },
      { id: 'day-run-7', title: 'Full week', description: 'Jump 7 days in a row.', icon: 'calendar-check', tier: 2, rule: createDayRunRule(7) },
      { id: 'workouts-25', title: 'Regular', description: 'Save 25 workouts.', icon: 'jump-rope', tier: 2, rule: createMetricRule('workoutCount', 25) },
      { id: 'day-run-30', title: 'Full month', description: 'Jump 30 days in a row.', icon: 'calendar-star', tier: 3, rule: createDayRunRule(30) },
      { id: 'workouts-250', title: 'Devoted', description: 'Save 250 workouts.', icon: 'heart', tier: 3, rule: createMetricRule('workoutCount', 250) },
      { id: 'day-run-100', title: 'Centurion', description: 'Jump 100 days in a row.', icon: 'shield-crown', tier: 3, rule: createDayRunRule(100) },
    ],
  },
  {
    title: 'Intervals',
    color: 'teal',
    achievements: [
      { id: 'first-interval', title: 'On the clock', description: 'Save an interval workout.', icon: 'timer-outline', tier: 1, rule: createMetricRule('workoutCount', 1, 'mode:interval') },
      { id: 'interval-rounds-10', title: 'Ten rounds', description: 'Finish 10 rounds in one interval workout.', icon: 'boxing-glove', tier: 2, rule: createWorkoutRule(countCompletedRounds, 10, 'round') },
      { id: 'intervals-25', title: 'Clockwork', description: 'Save 25 interval workouts.', icon: 'cog', tier: 3, rule: createMetricRule('workoutCount', 25, 'mode:interval') },
    ],
  },
  {
    title: 'Skills',
    color: 'lime',
    achievements: [
      { id: 'first-skill', title: 'New trick', description: 'Practise a skill.', icon: 'school', tier: 1, rule: createMetricRule('workoutCount', 1, 'mode:skill') },
      { id: 'beginner-skills', title: 'Foundations', description: 'Practise all four beginner skills.', icon: 'stairs-up', tier: 1, rule: createSkillSetRule(1) },
      { id: 'intermediate-skills', title: 'Fancy feet', description: 'Practise all four intermediate skills.', icon: 'shoe-sneaker', tier: 2, rule: createSkillSetRule(2) },
      { id: 'double-under-streak-10', title: 'Seeing double', description: 'Do 10 jumps without a break while practising double unders.', icon: 'chevron-double-up', tier: 2, rule: createMetricRule('bestStreak', 10, 'skill:doubleUnder') },
      { id: 'all-skills', title: 'Repertoire', description: 'Practise all twelve skills.', icon: 'star-four-points', tier: 3, rule: createSkillSetRule() },
      { id: 'skill-jumps-10000', title: 'Drilled', description: 'Do 10,000 jumps while practising skills.', icon: 'whistle', tier: 3, rule: createMetricRule('jumpCount', 10_000, 'mode:skill') },
    ],
  },
  {
    title: 'Plans',
    color: 'indigo',
    achievements: [
      { id: 'plan-run-1', title: 'On target', description: 'Meet your plan’s daily target.', icon: 'target', tier: 1, rule: createPlanRunRule(1) },
      { id: 'plan-run-7', title: 'On a roll', description: 'Meet your plan 7 times running. Rest days don’t break the run.', icon: 'check-all', tier: 2, rule: createPlanRunRule(7) },
      { id: 'plan-run-30', title: 'Habit made', description: 'Meet your plan 30 times running. Rest days don’t break the run.', icon: 'medal', tier: 3, rule: createPlanRunRule(30) },
    ],
  },
  {
    title: 'Games',
    color: 'rose',
    achievements: [
      { id: 'first-game', title: 'Game on', description: 'Play one of the six games.', icon: 'gamepad-variant', tier: 1, rule: createMetricRule('gameCount', 1, 'mode:game') },
      { id: 'first-versus', title: 'Face-off', description: 'Play Local Versus and save your side.', icon: 'account-multiple', tier: 1, rule: createMetricRule('gameCount', 1, 'mode:localVersus') },
      { id: 'free-games', title: 'Explorer', description: 'Play Dusk Dash, Brickfall and Sky Guard.', icon: 'compass', tier: 2, rule: createVarietyRule(FREE_GAME_CATEGORIES, 'game') },
      { id: 'games-25', title: 'Arcade hero', description: 'Play 25 solo games.', icon: 'space-invaders', tier: 2, rule: createMetricRule('gameCount', 25, 'mode:game') },
      { id: 'all-games', title: 'Collector', description: 'Play all six games. Three of them come with Pro.', icon: 'cards', tier: 3, rule: createVarietyRule(SOLO_GAME_CATEGORIES, 'game') },
      { id: 'game-jumps-10000', title: 'Power-up', description: 'Do 10,000 jumps in solo games.', icon: 'rocket-launch', tier: 3, rule: createMetricRule('jumpCount', 10_000, 'mode:game') },
    ],
  },
  {
    title: 'Duels',
    color: 'fuchsia',
    achievements: [
      { id: 'first-duel', title: 'En garde', description: 'Play a duel and save the workout.', icon: 'sword-cross', tier: 1, rule: createMetricRule('workoutCount', 1, 'mode:duel') },
      { id: 'duel-wins-1', title: 'Bragging rights', description: 'Win a duel.', icon: 'trophy', tier: 2, rule: createDuelWinRule(1) },
      { id: 'duel-wins-10', title: 'Champion', description: 'Win 10 duels.', icon: 'podium-gold', tier: 3, rule: createDuelWinRule(10) },
    ],
  },
] as const satisfies { title: string, color: string, achievements: AchievementDefinition[] }[]

type AchievementGroup = typeof ACHIEVEMENT_GROUPS[number]

export type Achievement = AchievementGroup['achievements'][number] & { groupTitle: AchievementGroup['title'], color: AchievementGroup['color'] }

export const ACHIEVEMENTS: Achievement[] = ACHIEVEMENT_GROUPS.flatMap(({ title, color, achievements }) =>
  achievements.map(achievement => ({ ...achievement, groupTitle: title, color })))

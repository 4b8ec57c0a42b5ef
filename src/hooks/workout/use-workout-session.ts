import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { selectActivePlan } from '@/domain/plans/plan-state'
import { isCameraSource } from '@/domain/session/workout-config'
import { useServices, useStores } from '@/hooks/use-app-context'
import { startCheckpoints } from '@/stores/session/session-checkpoints'
import { createWorkoutSession } from '@/stores/session/workout-session'

import { useSessionFeedback } from './use-session-feedback'

import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { JumpSource } from '@contracts/workout'

/** A screen on top of the session, such as one opened by a notification, counts as the background. */
function useSessionForeground(session: WorkoutSession): void {
  const { appActivity } = useServices()
  const isFocused = useIsFocused()

  // It subscribes directly, because the app can be suspended before React renders again.
  useEffect(() => {
    const updateForeground = (): void => session.setForeground(isFocused && appActivity.isForeground())
    updateForeground()
    return appActivity.subscribe(updateForeground)
  }, [appActivity, isFocused, session])
}

/**
 * Runs one session for the life of the calling component: its clock, keep-awake, backgrounding, carried-phone
 * detection, sounds and checkpoints. The arguments are read once; remount with a new `key` to start again.
 */
export function useWorkoutSession(config: WorkoutConfig, initialSource: JumpSource): WorkoutSession {
  const { clock, createId, keepAwake, phoneMotion } = useServices()
  const stores = useStores()
  const [session] = useState(() => createWorkoutSession({ id: createId(), config, planId: selectActivePlan(stores.plans.getState())?.id ?? null, source: initialSource, clock }))
  const isFinished = useStore(session, state => state.status === 'finished')
  const usesCamera = useStore(session, state => isCameraSource(state.source))

  useSessionFeedback(session)
  useSessionForeground(session)

  useEffect(() => isFinished ? undefined : session.startTicking(), [isFinished, session])
  useEffect(() => isFinished ? undefined : keepAwake.acquire(session.id), [isFinished, keepAwake, session])
  useEffect(
    () => usesCamera && !isFinished ? phoneMotion.subscribe(session.handlePhoneMotion) : undefined,
    [isFinished, phoneMotion, session, usesCamera],
  )
  // A game round starts its own checkpoints, which include the score.
  useEffect(
    () => 'gameId' in session.config ? undefined : startCheckpoints(session, stores.drafts, clock),
    [clock, session, stores],
  )

  return session
}

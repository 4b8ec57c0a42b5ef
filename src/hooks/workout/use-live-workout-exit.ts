import { useIsFocused, useRouter } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'

import { MODE_RULES } from '@/domain/session/workout-config'
import { useServices } from '@/hooks/use-app-context'
import { useGoBack } from '@/hooks/use-go-back'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { showToast } from '@/stores/toast-store'

import { getSummaryHref } from './use-start-workout'

import type { WorkoutSession } from '@/stores/session/workout-session'
import type { Href } from 'expo-router'

/** After a workout ends by itself: time to hear the finish cue, and for the last jumps to be confirmed. */
const SUMMARY_DELAY_MS = 1500

export interface LiveWorkoutExit {
  isConfirming: boolean
  /** The End button. It asks first only in a duel, which has one attempt. */
  requestEnd: () => void
  confirm: () => void
  cancel: () => void
  /** Leaves a workout that has not started. */
  goBack: () => void
  /** Leaves a workout that has not started. */
  replaceWith: (href: Href) => void
}

/** Every way out of Live Workout. A finished session leads to its Summary. */
export function useLiveWorkoutExit(session: WorkoutSession): LiveWorkoutExit {
  const router = useRouter()
  const goBack = useGoBack()
  const isFocused = useIsFocused()
  const { clock } = useServices()
  const finishReason = useStore(session, state => state.finishReason)
  const [isAsking, setIsAsking] = useState(false)

  function askToLeave(): void {
    session.pause('user')
    setIsAsking(true)
  }

  const leave = useLeaveGuard(true, askToLeave)
  const openSummary = useEffectEvent(() => leave(() => router.replace(getSummaryHref(session.id))))

  useEffect(() => {
    // router.replace acts on the screen in front, which may be one that opened over the workout.
    if (finishReason === null || !isFocused)
      return
    if (finishReason === 'completed')
      return clock.startTimeout(() => openSummary(), SUMMARY_DELAY_MS)
    if (finishReason === 'interrupted')
      showToast('The duel was interrupted, so your count so far stands.', 'error')
    openSummary()
  }, [clock, finishReason, isFocused])

  return {
    isConfirming: isAsking && finishReason === null,
    requestEnd: () => session.getState().hasStarted && !MODE_RULES[session.config.mode].canPause ? askToLeave() : session.finish('user'),
    confirm() {
      setIsAsking(false)
      if (session.getState().hasStarted)
        session.finish('user')
      else
        leave(goBack)
    },
    cancel() {
      setIsAsking(false)
      if (session.getState().pauseReason === 'user')
        session.resume()
    },
    goBack: () => leave(goBack),
    replaceWith: href => leave(() => router.replace(href)),
  }
}

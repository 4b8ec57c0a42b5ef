import { useEffect, useRef } from 'react'
import { useStore } from 'zustand'

import { SceneCanvas } from '@/components/games/scene/scene-canvas'
import { PORTRAIT_WORLD } from '@/components/games/scene/viewport'
import { addCompanionJump, advanceCompanionMotion, createCompanionMotion } from '@/domain/companion/companion-motion'
import { useServices } from '@/hooks/use-app-context'
import { useIsForeground } from '@/hooks/use-is-foreground'

import { drawCompanionScene } from './companion-scene'

import type { CompanionActivity, CompanionFrame } from './companion-scene'
import type { Companion } from './companions'
import type { Painter } from '@/components/games/scene/painter'
import type { SceneContext } from '@/components/games/scene/scene'
import type { CompanionMotion } from '@/domain/companion/companion-motion'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { WorkoutSession } from '@/stores/session/workout-session'
import type { ReactNode } from 'react'

interface CompanionCanvasProps {
  session: WorkoutSession
  companion: Companion
  freeArea: CompanionFrame['freeArea'] | null
  isInterrupted: boolean
}

function getActivity({ status, phaseKind }: SessionSnapshot): CompanionActivity {
  if (status === 'finished')
    return 'finished'
  return status === 'paused' || (status === 'running' && phaseKind === 'rest') ? 'resting' : 'ready'
}

/** Fills its parent. Jumps reach the animation through a subscription, so that it needs no render. */
export function CompanionCanvas({ session, companion, freeArea, isInterrupted }: CompanionCanvasProps): ReactNode {
  const { clock } = useServices()
  const isForeground = useIsForeground()
  const activity = useStore(session, getActivity)
  const motionRef = useRef<CompanionMotion | null>(null)

  useEffect(() => {
    const motion = createCompanionMotion(clock.getMonotonicMs(), session.getState().jumpCount)
    motionRef.current = motion
    return session.subscribeToJumps(jump => addCompanionJump(motion, clock.getMonotonicMs() - (session.getClockMs() - jump.timeMs)))
  }, [clock, session])

  function drawFrame(painter: Painter, context: SceneContext): void {
    const motion = motionRef.current
    if (motion === null || freeArea === null)
      return
    advanceCompanionMotion(motion, clock.getMonotonicMs())
    drawCompanionScene(painter, { ...context, companion, motion, freeArea, activity: isInterrupted ? 'interrupted' : activity })
  }

  return <SceneCanvas world={PORTRAIT_WORLD} isFrozen={!isForeground} onDraw={drawFrame} />
}

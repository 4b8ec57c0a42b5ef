import { useRouter } from 'expo-router'

import { HomeTile } from '@/components/home/home-tile'
import { canPlayDuel, isDuelOpen } from '@/domain/duels/local-duel'
import { useLocalDuels } from '@/hooks/use-local-duels'

import type { LocalDuel } from '@/domain/duels/local-duel'
import type { ReactNode } from 'react'

function describeDuels(duels: LocalDuel[]): string {
  const playableCount = duels.filter(canPlayDuel).length
  const openCount = duels.filter(isDuelOpen).length
  if (playableCount > 0)
    return `${playableCount} waiting for you`
  return openCount > 0 ? `${openCount} pending` : 'Challenge a friend'
}

export function DuelsTile(): ReactNode {
  const router = useRouter()
  const { duels } = useLocalDuels()
  return <HomeTile icon="sword-cross" tint="rose" title="Duels" detail={describeDuels(duels)} onPress={() => router.navigate('/duels')} />
}

import { useRouter } from 'expo-router'

import { HowToPlayCard } from '@/components/games/shell/how-to-play'
import { VersusGameCard } from '@/components/games/versus-shell/versus-game-card'
import { Screen } from '@/components/ui/screen'
import { VERSUS_GAME_IDS } from '@/domain/game-catalogue'

import type { GameInstruction } from '@/components/games/game-definition'
import type { ReactNode } from 'react'

const SETUP_STEPS: GameInstruction[] = [
  { icon: 'phone-rotate-landscape', text: 'Prop your phone up on its side.' },
  { icon: 'account-multiple', text: 'Stand side by side, with room for both of you to jump.' },
]

export default function VersusChooserScreen(): ReactNode {
  const router = useRouter()
  return (
    <Screen title="Local Versus" leading="back">
      {VERSUS_GAME_IDS.map(gameId => (
        <VersusGameCard key={gameId} gameId={gameId} onPress={() => router.navigate({ pathname: '/versus/[gameId]', params: { gameId } })} />
      ))}
      <HowToPlayCard title="Two players, one phone" instructions={SETUP_STEPS} />
    </Screen>
  )
}

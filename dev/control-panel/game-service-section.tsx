import { PanelChoice } from './panel-controls'

import type { FakeGameService } from '@dev/stand-ins/fake-game-service'
import type { ReactNode } from 'react'

const STATUS_OPTIONS = { 'Signed in': 'signedIn', 'Signed out': 'signedOut', 'Friends hidden': 'friendsHidden' } as const

export function GameServiceSection({ gameService }: { gameService: FakeGameService }): ReactNode {
  return <PanelChoice title="Game service" options={STATUS_OPTIONS} getValue={gameService.getPlayerStatus} setValue={gameService.setPlayerStatus} />
}

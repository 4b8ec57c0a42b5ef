import { SwitchRow } from '@/components/ui/switch-row'
import { useConnectGameService } from '@/hooks/queries/game-service-queries'
import { useAccountState } from '@/hooks/use-account'
import { useAppContext } from '@/hooks/use-app-context'
import { saveOrNotify } from '@/stores/save-or-notify'

import type { ReactNode } from 'react'

export function GameServiceRow({ accountId }: { accountId: string }): ReactNode {
  const { services: { gameService }, stores } = useAppContext()
  const { isGameServiceConnected } = useAccountState()
  const connect = useConnectGameService(accountId)
  return (
    <SwitchRow
      icon="controller"
      tint="violet"
      title={gameService.name}
      subtitle="Friends and leaderboards"
      value={isGameServiceConnected || connect.isPending}
      disabled={connect.isPending}
      onValueChange={isOn => isOn ? connect.mutate() : saveOrNotify(() => stores.account.update({ isGameServiceConnected: false }))}
    />
  )
}

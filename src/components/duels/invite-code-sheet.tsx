import { useRouter } from 'expo-router'
import { useState } from 'react'

import { RequestForm } from '@/components/account/request-form'
import { Sheet } from '@/components/ui/sheet'
import { inviteInputSchema } from '@/domain/duels/invite-code'
import { useJoinDuel } from '@/hooks/queries/duel-queries'

import { getDuelHref } from './duel-routes'

import type { ReactNode } from 'react'

export function InviteCodeSheet({ accountId, onClose }: { accountId: string, onClose: () => void }): ReactNode {
  const router = useRouter()
  const [typedCode, setTypedCode] = useState('')
  const { mutateAsync: joinDuel } = useJoinDuel(accountId)

  async function submitCode(inviteCode: string): Promise<void> {
    const duel = await joinDuel(inviteCode)
    onClose()
    router.navigate(getDuelHref(duel.id))
  }

  return (
    <Sheet isVisible title="Join a duel" discardMessage={typedCode === '' ? undefined : 'You haven’t joined a duel with the code you typed.'} onClose={onClose}>
      <RequestForm
        label="Invite code"
        placeholder="XXXX-XXXX"
        hint="Type the code, or paste your friend’s whole message."
        autoFocus
        autoCapitalize="characters"
        schema={inviteInputSchema}
        submitLabel="Join duel"
        onChangeText={setTypedCode}
        onSubmit={submitCode}
      />
    </Sheet>
  )
}

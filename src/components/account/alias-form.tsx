import { useUpdateAlias } from '@/hooks/queries/account-queries'
import { aliasSchema } from '@contracts/account'

import { RequestForm } from './request-form'

import type { Account } from '@contracts/account'
import type { ReactNode } from 'react'

interface AliasFormProps {
  account: Account
  onChangeText?: (text: string) => void
  onSaved: () => void
}

export function AliasForm({ account, onChangeText, onSaved }: AliasFormProps): ReactNode {
  const { mutateAsync: updateAlias } = useUpdateAlias(account.id)
  return (
    <RequestForm
      label="Player name"
      hint="Other players see this name, never your email."
      autoFocus
      selectTextOnFocus
      autoCapitalize="words"
      textContentType="nickname"
      defaultValue={account.alias}
      schema={aliasSchema}
      submitLabel="Save name"
      onChangeText={onChangeText}
      onSubmit={alias => updateAlias(alias).then(onSaved)}
    />
  )
}

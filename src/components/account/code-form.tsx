import { useEffect, useState } from 'react'

import { describeRequestError } from '@/api/error-messages'
import { getErrorCode } from '@/api/request-error'
import { Button } from '@/components/ui/button'
import { useRequestSignInCode, useSignIn } from '@/hooks/queries/account-queries'
import { useServices } from '@/hooks/use-app-context'
import { showToast } from '@/stores/toast-store'
import { signInCodeSchema } from '@contracts/account'

import { CodeField } from './code-field'

import type { ReactNode } from 'react'

interface CodeFormProps {
  email: string
  onSignedIn: (result: { isNewAccount: boolean }) => void
}

/** A new code replaces the previous one, which may still be on its way. */
const RESEND_DELAY_SEC = 30

export function CodeForm({ email, onSignedIn }: CodeFormProps): ReactNode {
  const { clock } = useServices()
  const signIn = useSignIn()
  const requestCode = useRequestSignInCode()
  const [code, setCode] = useState('')
  const [error, setError] = useState<string>()
  const [resendDelaySec, setResendDelaySec] = useState(RESEND_DELAY_SEC)

  useEffect(() => clock.startInterval(() => setResendDelaySec(delaySec => Math.max(0, delaySec - 1)), 1000), [clock])

  function handleFailure(failure: Error): void {
    setError(describeRequestError(failure))
    const errorCode = getErrorCode(failure)
    if (errorCode === 'code_incorrect' || errorCode === 'code_expired')
      setCode('')
    if (errorCode === 'code_expired')
      setResendDelaySec(0)
  }

  function submitCode(enteredCode: string): void {
    const result = signInCodeSchema.safeParse(enteredCode)
    setError(result.error?.issues[0].message)
    if (result.success && !signIn.isPending)
      signIn.mutate({ email, code: result.data }, { onSuccess: onSignedIn, onError: handleFailure })
  }

  function changeCode(newCode: string): void {
    setCode(newCode)
    setError(undefined)
    if (newCode !== code && signInCodeSchema.safeParse(newCode).success)
      submitCode(newCode)
  }

  function handleCodeResent(): void {
    changeCode('')
    setResendDelaySec(RESEND_DELAY_SEC)
    showToast('New code sent')
  }

  return (
    <>
      <CodeField code={code} error={error} onChangeCode={changeCode} />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={() => submitCode(code)} />
      <Button
        label={resendDelaySec > 0 ? `Send a new code in ${resendDelaySec} s` : 'Send a new code'}
        variant="ghost"
        size="small"
        disabled={resendDelaySec > 0}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleCodeResent, onError: handleFailure })}
      />
    </>
  )
}

import { useRouter } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { IconBadge } from '@/components/ui/icon-badge'
import { Mascot } from '@/components/ui/mascot'
import { Screen } from '@/components/ui/screen'
import { useRequestSignInCode } from '@/hooks/queries/account-queries'
import { useAccountState } from '@/hooks/use-account'
import { useGoBack } from '@/hooks/use-go-back'
import { showToast } from '@/stores/toast-store'
import { spacing } from '@/theme/tokens'
import { emailSchema } from '@contracts/account'

import { AliasForm } from './alias-form'
import { CodeForm } from './code-form'
import { PlayerAvatar } from './player-avatar'
import { RequestForm } from './request-form'

import type { SignInReason } from '@/hooks/use-sign-in-navigation'
import type { PropsWithChildren, ReactNode } from 'react'

const INTRO_BY_REASON: Record<SignInReason, { title: string, message: string }> = {
  account: { title: 'Sign in to Skipline', message: 'For duels, leaderboards and cloud sync. No password needed.' },
  sync: { title: 'Sign in to sync', message: 'Use the same email on each phone to keep them in step.' },
  duels: { title: 'Sign in to duel', message: 'So your friends know who to beat. No password needed.' },
  leaderboards: { title: 'Sign in to compete', message: 'See how your jumps rank. No password needed.' },
  expired: { title: 'Please sign in again', message: 'Your session has ended. Your workouts are safe on this phone.' },
}

/** On a shorter screen the keyboard would cover the field beneath an illustration. */
const MIN_ILLUSTRATED_HEIGHT = 700

const styles = StyleSheet.create({
  step: { gap: spacing.lg, paddingHorizontal: spacing.xs },
  intro: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  message: { maxWidth: '100%' },
  illustration: { height: 104, justifyContent: 'center' },
})

function SignInStep({ illustration, title, message, children }: PropsWithChildren<{ illustration: ReactNode, title: string, message: string }>): ReactNode {
  const { height } = useWindowDimensions()
  return (
    <View style={styles.step}>
      <View style={styles.intro}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <View style={styles.illustration}>{illustration}</View>}
        <AppText role="heading" variant="title" align="center">{title}</AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>{message}</AppText>
      </View>
      {children}
    </View>
  )
}

/** Email, code and, for a new account, an alias. It returns to the screen that asked for it. */
export function SignInFlow({ reason }: { reason: SignInReason }): ReactNode {
  const router = useRouter()
  const goBack = useGoBack()
  const { account } = useAccountState()
  const { mutateAsync: requestCode } = useRequestSignInCode()
  const [step, setStep] = useState<'email' | 'code' | 'alias'>('email')
  const [email, setEmail] = useState(account?.email ?? '')

  async function submitEmail(enteredEmail: string): Promise<void> {
    await requestCode(enteredEmail)
    setEmail(enteredEmail)
    setStep('code')
  }

  function finishSignIn(): void {
    showToast('You’re signed in')
    goBack()
  }

  return (
    <Screen leading={step === 'code' ? 'back' : 'close'} onLeadingPress={step === 'code' ? () => setStep('email') : goBack}>
      {step === 'email' && (
        <SignInStep illustration={<Mascot size={104} />} {...INTRO_BY_REASON[reason]}>
          <RequestForm
            label="Email"
            placeholder="name@example.com"
            hint="We’ll email you a six-digit code."
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            inputMode="email"
            defaultValue={email}
            schema={emailSchema}
            submitLabel="Send code"
            onSubmit={submitEmail}
          />
          <Button label="How we use your data" variant="ghost" size="small" onPress={() => router.navigate('/privacy')} />
        </SignInStep>
      )}
      {step === 'code' && (
        <SignInStep illustration={<IconBadge icon="email-fast-outline" size={80} />} title="Check your email" message={`We sent a code to ${email}. It works for 10 minutes.`}>
          <CodeForm email={email} onSignedIn={({ isNewAccount }) => isNewAccount ? setStep('alias') : finishSignIn()} />
        </SignInStep>
      )}
      {step === 'alias' && account !== null && (
        <SignInStep illustration={<PlayerAvatar alias={account.alias} size={80} />} title="Pick your name" message="Keep this one or choose your own. You can change it in Settings.">
          <AliasForm account={account} onSaved={finishSignIn} />
        </SignInStep>
      )}
    </Screen>
  )
}

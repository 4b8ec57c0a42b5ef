import { useLocalSearchParams } from 'expo-router'

import { SignInFlow } from '@/components/account/sign-in-flow'
import { SIGN_IN_REASONS } from '@/hooks/use-sign-in-navigation'

import type { ReactNode } from 'react'

export default function SignInScreen(): ReactNode {
  const params = useLocalSearchParams()
  return <SignInFlow reason={SIGN_IN_REASONS.find(reason => reason === params.reason) ?? 'account'} />
}

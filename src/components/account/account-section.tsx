import { useRouter } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { Touchable } from '@/components/ui/touchable'
import { useAccountState, useSignedInAccount } from '@/hooks/use-account'
import { useServices } from '@/hooks/use-app-context'
import { useCloudSyncToggle } from '@/hooks/use-cloud-sync-toggle'
import { getSignInHref } from '@/hooks/use-sign-in-navigation'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { DeleteAccountRow, SignOutRow } from './account-actions'
import { AliasSheet } from './alias-sheet'
import { CloudSyncRow } from './cloud-sync-row'
import { GameServiceRow } from './game-service-row'
import { PlayerAvatar } from './player-avatar'
import { SyncProblemBanner } from './sync-problem-banner'

import type { Account } from '@contracts/account'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  names: { flex: 1 },
})

function ProfileRow({ account }: { account: Account }): ReactNode {
  const { colors } = useTheme()
  const [isEditing, setIsEditing] = useState(false)
  return (
    <>
      <Touchable aria-label={`${account.alias}, ${account.email}. Change name`} style={styles.profile} onPress={() => setIsEditing(true)}>
        <PlayerAvatar alias={account.alias} />
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={1}>{account.alias}</AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">{account.email}</AppText>
        </View>
        <Icon name="pencil-outline" size={20} color={colors.textSecondary} />
      </Touchable>
      {isEditing && <AliasSheet account={account} onClose={() => setIsEditing(false)} />}
    </>
  )
}

function SignInRow(): ReactNode {
  const router = useRouter()
  const { isSessionExpired } = useAccountState()
  return isSessionExpired
    ? <ListRow icon="account-alert-outline" tint="amber" title="Sign in again" subtitle="Your session has ended" onPress={() => router.navigate(getSignInHref('expired'))} />
    : <ListRow icon="account-outline" tint="violet" title="Sign in" subtitle="For duels, leaderboards and sync" onPress={() => router.navigate(getSignInHref('account'))} />
}

export function AccountSection(): ReactNode {
  const { gameService } = useServices()
  const { isSessionExpired } = useAccountState()
  const account = useSignedInAccount()
  const syncToggle = useCloudSyncToggle()

  return (
    <>
      <SectionHeader title="Account and sync" />
      {account !== null && syncToggle.isOn && <SyncProblemBanner isLocked={syncToggle.isLocked} />}
      <ListCard>
        {account === null ? <SignInRow /> : <ProfileRow account={account} />}
        <CloudSyncRow toggle={syncToggle} />
        {account !== null && gameService.isAvailable && <GameServiceRow accountId={account.id} />}
        {(account !== null || isSessionExpired) && <SignOutRow />}
        {account !== null && <DeleteAccountRow accountId={account.id} />}
      </ListCard>
    </>
  )
}

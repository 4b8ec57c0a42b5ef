import { setStringAsync } from 'expo-clipboard'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { createInviteMessage, formatInviteCode } from '@/domain/duels/invite-code'
import { useServices } from '@/hooks/use-app-context'
import { showToast } from '@/stores/toast-store'
import { createThemedStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: { padding: spacing.md, borderRadius: radius.md, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.tints.orange.background },
  code: { fontSize: 28, letterSpacing: 1.5 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
}))

export function InviteCard({ inviteCode }: { inviteCode: string }): ReactNode {
  const styles = useStyles()
  const { textSharing } = useServices()

  function copyCode(): void {
    setStringAsync(formatInviteCode(inviteCode)).then(() => showToast('Code copied'), () => showToast('Couldn’t copy the code', 'error'))
  }

  function shareCode(): void {
    textSharing.shareText(createInviteMessage(inviteCode)).catch(() => showToast('Couldn’t open sharing. Copy the code instead.', 'error'))
  }

  return (
    <Card>
      <View style={styles.ticket}>
        <AppText variant="caption" color="textSecondary" align="center">Send this code to one friend</AppText>
        <AppText testID="invite-code" selectable variant="display" align="center" maxFontSizeMultiplier={1.1} style={styles.code}>{formatInviteCode(inviteCode)}</AppText>
      </View>
      <View style={styles.actions}>
        <Button label="Copy" icon="content-copy" variant="secondary" size="small" style={styles.action} onPress={copyCode} />
        <Button label="Share" icon="export-variant" variant="accent" size="small" style={styles.action} onPress={shareCode} />
      </View>
    </Card>
  )
}

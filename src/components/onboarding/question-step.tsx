import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Mascot } from '@/components/ui/mascot'
import { useIsLargeText } from '@/hooks/use-large-text'
import { spacing } from '@/theme/tokens'

import type { MascotPose } from '@/components/ui/mascot'
import type { PropsWithChildren, ReactNode } from 'react'

interface QuestionStepProps {
  pose: MascotPose
  title: string
  message: string
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
})

export function QuestionStep({ pose, title, message, children }: PropsWithChildren<QuestionStepProps>): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.step}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {!isLargeText && <Mascot pose={pose} size={96} />}
      </View>
      {children}
    </View>
  )
}

import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon-badge'
import { Screen } from '@/components/ui/screen'
import { spacing } from '@/theme/tokens'

import type { IconName } from '@/components/ui/icon'
import type { TintName } from '@/theme/colors'
import type { ReactNode } from 'react'

export interface LegalDocument {
  title: string
  headline: string
  summary: string
  sections: { icon: IconName, tint: TintName, title: string, paragraphs: string[] }[]
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionTitle: { flex: 1 },
  paragraph: { fontSize: 15, lineHeight: 22 },
})

export function LegalPage({ document }: { document: LegalDocument }): ReactNode {
  return (
    <Screen title={document.title} leading="back">
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">{document.headline}</AppText>
        <AppText color="textSecondary">{document.summary}</AppText>
      </View>
      {document.sections.map(({ icon, tint, title, paragraphs }) => (
        <Card key={title}>
          <View style={styles.sectionHeader}>
            <IconBadge icon={icon} tint={tint} size={36} />
            <AppText role="heading" variant="bodyStrong" style={styles.sectionTitle}>{title}</AppText>
          </View>
          {paragraphs.map(paragraph => <AppText key={paragraph} selectable color="textSecondary" style={styles.paragraph}>{paragraph}</AppText>)}
        </Card>
      ))}
    </Screen>
  )
}

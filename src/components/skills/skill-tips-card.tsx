import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Pill } from '@/components/ui/pill'
import { SKILL_LEVEL_NAMES } from '@/domain/skill-catalogue'
import { createThemedStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { Skill, SkillLevel } from '@/domain/skill-catalogue'
import type { ComponentProps, ReactNode } from 'react'

/** The tints match the backdrops of each level's demos. */
const LEVEL_PILLS: Record<SkillLevel, Pick<ComponentProps<typeof Pill>, 'icon' | 'tint'>> = {
  1: { icon: 'signal-cellular-1', tint: 'green' },
  2: { icon: 'signal-cellular-2', tint: 'sky' },
  3: { icon: 'signal-cellular-3', tint: 'violet' },
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.tints.orange.background },
  tipText: { flex: 1 },
}))

export function SkillTipsCard({ skill }: { skill: Skill }): ReactNode {
  const styles = useStyles()
  return (
    <Card>
      <View style={styles.heading}>
        <Pill label={SKILL_LEVEL_NAMES[skill.level]} {...LEVEL_PILLS[skill.level]} />
        <AppText variant="bodyStrong">{skill.summary}</AppText>
      </View>
      {skill.tips.map((tip, tipIndex) => (
        <View key={tip} style={styles.tip}>
          <View style={styles.number}><AppText variant="captionStrong" color="accentText" allowFontScaling={false}>{tipIndex + 1}</AppText></View>
          <AppText variant="small" style={styles.tipText}>{tip}</AppText>
        </View>
      ))}
    </Card>
  )
}

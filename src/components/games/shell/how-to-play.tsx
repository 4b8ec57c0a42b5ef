import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { ChoiceRow } from '@/components/ui/choice-row'
import { IconBadge } from '@/components/ui/icon-badge'
import { ListCard } from '@/components/ui/list-card'
import { spacing } from '@/theme/tokens'

import type { GameInstruction, GameVariant } from '@/components/games/game-definition'
import type { TintName } from '@/theme/colors'
import type { ReactNode } from 'react'

const INSTRUCTION_TINTS: TintName[] = ['orange', 'sky', 'rose']

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})

export function HowToPlayCard({ title = 'How to play', instructions }: { title?: string, instructions: readonly GameInstruction[] }): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">{title}</AppText>
      {instructions.map(({ icon, text }, index) => (
        <View key={text} style={styles.instruction}>
          <IconBadge icon={icon} tint={INSTRUCTION_TINTS[index % INSTRUCTION_TINTS.length]} />
          <AppText variant="small" style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  )
}

interface VariantListProps {
  variants: readonly GameVariant[]
  selectedId: string | undefined
  onSelect: (variantId: string) => void
}

export function VariantList({ variants, selectedId, onSelect }: VariantListProps): ReactNode {
  return (
    <ListCard role="radiogroup">
      {variants.map(({ id, name, detail }) => <ChoiceRow key={id} title={name} subtitle={detail} isSelected={id === selectedId} onPress={() => onSelect(id)} />)}
    </ListCard>
  )
}

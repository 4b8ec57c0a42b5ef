import { StyleSheet, View } from 'react-native'

import { darkColors } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import { PromptCard } from './prompt-card'

import type { PromptContent } from './prompt-card'
import type { ReactNode } from 'react'

const CORNER_SIZE = 44
const CORNER_COLORS = { neutral: darkColors.text, warning: darkColors.warning, success: darkColors.success } as const
/** Each is the top left corner, turned by a further quarter. */
const CORNER_POSITIONS = [{ top: 0, left: 0 }, { top: 0, right: 0 }, { bottom: 0, right: 0 }, { bottom: 0, left: 0 }]

const styles = StyleSheet.create({
  guide: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  frame: { flex: 1, alignSelf: 'stretch', marginHorizontal: spacing.xxl },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE, borderTopWidth: 5, borderLeftWidth: 5, borderTopLeftRadius: spacing.xxl },
})

/** What to fix, above a viewfinder in the same colour. */
export function FramingGuide({ prompt, hasViewfinder }: { prompt: PromptContent, hasViewfinder: boolean }): ReactNode {
  const borderColor = CORNER_COLORS[prompt.tone ?? 'neutral']
  return (
    <View style={styles.guide}>
      <PromptCard {...prompt} />
      <View style={styles.frame}>
        {hasViewfinder && CORNER_POSITIONS.map((position, cornerIndex) => (
          <View key={Object.keys(position).join()} style={[styles.corner, position, { borderColor, transform: [{ rotate: `${cornerIndex * 90}deg` }] }]} />
        ))}
      </View>
    </View>
  )
}

import { useWindowDimensions, View } from 'react-native'

import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Button } from './button'
import { Icon } from './icon'
import { Mascot } from './mascot'

import type { ButtonProps } from './button'
import type { IconName } from './icon'
import type { MascotPose } from './mascot'
import type { PropsWithChildren, ReactNode } from 'react'

interface StateViewProps {
  /** `tangled` for an error, `resting` for offline or waiting, `cheering` for success. */
  pose?: MascotPose
  /** Names the subject in a badge beside the mascot. */
  icon?: IconName
  title: string
  message: string
  action?: ButtonProps
  secondaryAction?: ButtonProps
}

const MAX_ILLUSTRATION_SIZE = 184
const ILLUSTRATION_HEIGHT_FRACTION = 0.24
/** On a smaller illustration, as in landscape, the badge would cover the mascot. */
const MIN_SIZE_FOR_BADGE = 120

const useStyles = createThemedStyles(({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.tints.orange.background,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: 0,
    padding: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, gap: spacing.xs, marginTop: spacing.md },
}))

/** An empty, error, offline, denied or signed-out state: illustration, one sentence, one action. */
export function StateView({ pose, icon, title, message, action, secondaryAction, children }: PropsWithChildren<StateViewProps>): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION)
  return (
    <View style={styles.state}>
      <View style={[styles.illustration, { width: size, height: size }]}>
        <Mascot pose={pose} size={size * 0.82} />
        {icon && size >= MIN_SIZE_FOR_BADGE && <View style={styles.badge}><Icon name={icon} size={24} color={colors.accentText} /></View>}
      </View>
      <AppText role="heading" variant="heading" align="center">{title}</AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>{message}</AppText>
      {children}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
      </View>
    </View>
  )
}

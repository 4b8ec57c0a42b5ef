import { selectionAsync } from 'expo-haptics'
import { Pressable, StyleSheet } from 'react-native'

import type { ReactNode } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
})

/** The base of everything that can be tapped: pressed and disabled states, and a haptic. */
export function Touchable({ onPress, style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  function handlePress(): void {
    void selectionAsync()
    onPress()
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

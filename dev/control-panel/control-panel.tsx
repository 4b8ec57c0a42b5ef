import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Sheet } from '@/components/ui/sheet'
import { Touchable } from '@/components/ui/touchable'
import { palette } from '@/theme/colors'
import { radius } from '@/theme/tokens'

import type { PropsWithChildren, ReactNode } from 'react'

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingHorizontal: 3,
    paddingVertical: 14,
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: palette.neutral[600],
  },
})

/** A handle on the screen's right edge that opens the stand-ins' controls. */
export function ControlPanel({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Touchable testID="control-panel-handle" aria-label="Control panel" hitSlop={12} onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="tune-vertical" size={14} color={palette.white} />
      </Touchable>
      <Sheet isVisible={isOpen} title="Control panel" onClose={() => setIsOpen(false)}>{children}</Sheet>
    </>
  )
}

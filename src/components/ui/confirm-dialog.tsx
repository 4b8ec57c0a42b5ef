import { ConfirmCard } from './confirm-card'
import { ModalLayer } from './modal-layer'

import type { ConfirmCardProps } from './confirm-card'
import type { PropsWithChildren, ReactNode } from 'react'

/** A `ConfirmCard` centred over the screen. It must not be a child of a `Sheet`. */
export function ConfirmDialog({ isVisible, ...cardProps }: PropsWithChildren<ConfirmCardProps & { isVisible: boolean }>): ReactNode {
  return (
    <ModalLayer isVisible={isVisible} onDismiss={cardProps.onCancel} justifyContent="center">
      <ConfirmCard {...cardProps} />
    </ModalLayer>
  )
}

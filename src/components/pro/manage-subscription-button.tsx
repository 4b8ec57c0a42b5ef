import { Button } from '@/components/ui/button'
import { useServices } from '@/hooks/use-app-context'
import { showToast } from '@/stores/toast-store'

import type { ButtonProps } from '@/components/ui/button'
import type { ReactNode } from 'react'

export function ManageSubscriptionButton(buttonProps: Pick<ButtonProps, 'variant' | 'size' | 'style'>): ReactNode {
  const { billing } = useServices()

  function openStorePage(): void {
    billing.manageSubscription().catch(() => showToast('Couldn’t open the store. Try again.', 'error'))
  }

  return <Button label="Manage subscription" onPress={openStorePage} {...buttonProps} />
}

import { useState } from 'react'
import { useFormState } from 'react-hook-form'

import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { useStores } from '@/hooks/use-app-context'
import { useGoBack } from '@/hooks/use-go-back'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { usePlanForm } from '@/hooks/use-plan-form'
import { saveOrNotify } from '@/stores/save-or-notify'
import { showToast } from '@/stores/toast-store'

import { PlanFormFields } from './plan-form-fields'

import type { Plan, PlanFields } from '@/domain/plans/plan'
import type { ReactNode } from 'react'

/** Edits `plan`, or without one creates a plan. */
export function PlanEditor({ plan }: { plan?: Plan }): ReactNode {
  const { plans } = useStores()
  const goBack = useGoBack()
  const { form, suggestion } = usePlanForm(plan)
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  // Disables Save while the screen closes, so a second tap cannot create a second plan.
  const [isCommitted, setIsCommitted] = useState(false)
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete' | null>(null)
  const bypassGuard = useLeaveGuard(isDirty, () => setOpenDialog('discard'))
  const closeDialog = (): void => setOpenDialog(null)

  function closeEditor(): void {
    closeDialog()
    bypassGuard(goBack)
  }

  function commitChange(writeChange: () => void, successMessage: string): void {
    if (!saveOrNotify(writeChange))
      return closeDialog()
    setIsCommitted(true)
    showToast(successMessage)
    closeEditor()
  }

  function savePlan(fields: PlanFields): void {
    commitChange(() => plan ? plans.updatePlan(plan.id, fields) : plans.createPlan(fields), 'Plan saved')
  }

  return (
    <Screen
      title={plan ? 'Edit plan' : 'New plan'}
      leading="back"
      trailing={plan && <IconButton icon="trash-can-outline" label="Delete plan" onPress={() => setOpenDialog('delete')} />}
      footer={<Button label="Save plan" disabled={isSubmitting || isCommitted} onPress={() => void form.handleSubmit(savePlan)()} />}
    >
      <PlanFormFields form={form} suggestion={suggestion} />
      <ConfirmDialog
        isVisible={openDialog === 'discard'}
        icon="pencil-off-outline"
        title="Discard your changes?"
        message="What you’ve entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={closeEditor}
        onCancel={closeDialog}
      />
      {plan && (
        <ConfirmDialog
          isVisible={openDialog === 'delete'}
          icon="trash-can-outline"
          title="Delete this plan?"
          message={`“${plan.name}” and its reminders will go. Your workouts and the days you met stay.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => commitChange(() => plans.deletePlan(plan.id), 'Plan deleted')}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  )
}

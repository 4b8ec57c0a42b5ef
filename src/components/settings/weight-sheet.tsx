import { useState } from 'react'

import { WeightField } from '@/components/profile/weight-field'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { createWeightInputSchema, formatWeightInput } from '@/domain/weight'
import { useProfile, useUpdateProfile } from '@/hooks/use-profile'

import type { ReactNode } from 'react'

export function WeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { unitSystem, weightKg } = useProfile()
  const updateProfile = useUpdateProfile()
  const savedText = formatWeightInput(weightKg, unitSystem)
  const [text, setText] = useState(savedText)
  const [error, setError] = useState<string>()

  function saveWeight(): void {
    const weight = createWeightInputSchema(unitSystem).safeParse(text)
    // Unchanged text is not saved: it is the stored weight rounded to the displayed unit.
    if (text === savedText)
      onClose()
    else if (!weight.success)
      setError(weight.error.issues[0].message)
    else if (updateProfile({ weightKg: weight.data }))
      onClose()
    else
      setError('Couldn’t save your weight. Please try again.')
  }

  return (
    <Sheet isVisible title="Weight" discardMessage={text === savedText ? undefined : 'The weight you typed has not been saved.'} onClose={onClose}>
      <WeightField autoFocus unitSystem={unitSystem} value={text} error={error} onChangeText={setText} onSubmitEditing={saveWeight} />
      <Button label="Save" onPress={saveWeight} />
    </Sheet>
  )
}

import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'

import { describeRequestError } from '@/api/error-messages'
import { Button } from '@/components/ui/button'
import { TextField } from '@/components/ui/text-field'

import type { TextFieldProps } from '@/components/ui/text-field'
import type { ReactNode } from 'react'

interface RequestFormProps extends Omit<TextFieldProps, 'value' | 'error'> {
  /** Normalises the text. Its messages are shown beside the field. */
  schema: z.ZodType<string, string>
  submitLabel: string
  /** A rejection is shown beside the field, which keeps its text. */
  onSubmit: (value: string) => Promise<void>
}

/** One text field and the button that sends it to the server. */
export function RequestForm({ schema, submitLabel, onSubmit, defaultValue = '', onChangeText, ...fieldProps }: RequestFormProps): ReactNode {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: defaultValue }, resolver: zodResolver(z.object({ text: schema })) })
  const { field, fieldState, formState: { isSubmitting } } = useController({ control, name: 'text' })

  function submitForm(): void {
    if (!isSubmitting)
      void handleSubmit(({ text }) => onSubmit(text).catch(error => setError('text', { message: describeRequestError(error) })))()
  }

  function changeText(text: string): void {
    field.onChange(text)
    onChangeText?.(text)
  }

  return (
    <>
      <TextField autoCorrect={false} returnKeyType="go" {...fieldProps} value={field.value} error={fieldState.error?.message} onChangeText={changeText} onSubmitEditing={submitForm} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  )
}

import type { ComponentType } from 'react'

export interface TimePickerProps {
  /** Read by screen readers. */
  label: string
  /** `HH:mm` */
  value: string
  onChange: (value: string) => void
}

export interface TimePicker {
  /** A compact control that shows a time of day and opens the platform's picker. */
  View: ComponentType<TimePickerProps>
}

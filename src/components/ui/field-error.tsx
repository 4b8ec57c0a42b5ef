import { useAnnouncement } from '@/hooks/use-announcement'

import { AppText } from './app-text'

import type { ReactNode } from 'react'

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message)
  return <AppText role="alert" variant="small" color="danger">{message}</AppText>
}

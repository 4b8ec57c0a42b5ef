import { LegalPage } from '@/components/legal/legal-page'
import { PRIVACY_DOCUMENT } from '@/components/legal/privacy-document'

import type { ReactNode } from 'react'

export default function PrivacyScreen(): ReactNode {
  return <LegalPage document={PRIVACY_DOCUMENT} />
}

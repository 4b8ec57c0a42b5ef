import { LegalPage } from '@/components/legal/legal-page'
import { TERMS_DOCUMENT } from '@/components/legal/terms-document'

import type { ReactNode } from 'react'

export default function TermsScreen(): ReactNode {
  return <LegalPage document={TERMS_DOCUMENT} />
}

import Constants from 'expo-constants'
import { router } from 'expo-router'

import { AppText } from '@/components/ui/app-text'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'

import type { ReactNode } from 'react'

export function AboutSection(): ReactNode {
  return (
    <>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow icon="shield-check-outline" tint="neutral" title="Privacy" onPress={() => router.push('/privacy')} />
        <ListRow icon="file-document-outline" tint="neutral" title="Terms" onPress={() => router.push('/terms')} />
        <ListRow icon="scale-balance" tint="neutral" title="Licences" onPress={() => router.push('/licences')} />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">{`Skipline ${Constants.expoConfig?.version ?? ''}`}</AppText>
    </>
  )
}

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
        <ListRow icon="shield-check-outline" tint="neutral" title="Privacy" onPress={() => router.navigate('/privacy')} />
        <ListRow icon="file-document-outline" tint="neutral" title="Terms" onPress={() => router.navigate('/terms')} />
        <ListRow icon="scale-balance" tint="neutral" title="Licences" onPress={() => router.navigate('/licences')} />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">{`Skipline ${Constants.expoConfig?.version ?? ''}`}</AppText>
    </>
  )
}

import { AccountSection } from '@/components/account/account-section'
import { ProStatusCard } from '@/components/pro/pro-status-card'
import { AboutSection } from '@/components/settings/about-section'
import { AppearanceSection } from '@/components/settings/appearance-section'
import { DataSection } from '@/components/settings/data-section'
import { HealthSection } from '@/components/settings/health-section'
import { ProfileSection } from '@/components/settings/profile-section'
import { SoundSection } from '@/components/settings/sound-section'
import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" leading="menu">
      <ProStatusCard />
      <AccountSection />
      <ProfileSection />
      <SoundSection />
      <HealthSection />
      <AppearanceSection />
      <DataSection />
      <AboutSection />
    </Screen>
  )
}

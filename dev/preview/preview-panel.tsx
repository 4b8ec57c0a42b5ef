import { router } from 'expo-router'
import { useEffect } from 'react'

import { useStores } from '@/hooks/use-app-context'
import { BillingSection } from '@dev/control-panel/billing-section'
import { CameraSection } from '@dev/control-panel/camera-section'
import { ControlPanel } from '@dev/control-panel/control-panel'
import { GameServiceSection } from '@dev/control-panel/game-service-section'
import { HealthSection } from '@dev/control-panel/health-section'
import { NotificationSection } from '@dev/control-panel/notification-section'
import { PanelChoice } from '@dev/control-panel/panel-controls'
import { PhoneSection } from '@dev/control-panel/phone-section'
import { SeedSection } from '@dev/control-panel/seed-section'
import { WearablesSection } from '@dev/control-panel/wearables-section'

import { CameraInputSection } from './image-camera/camera-input-section'

import type { PreviewHandle } from './preview-handle'
import type { ReactNode } from 'react'

export function PreviewPanel({ services, storage, clockDriver, cameraInput }: Omit<PreviewHandle, 'stores' | 'router'>): ReactNode {
  const stores = useStores()

  useEffect(() => {
    window.skipline = { services, stores, storage, clockDriver, cameraInput, router }
  }, [services, stores, storage, clockDriver, cameraInput])

  return (
    <ControlPanel>
      <CameraInputSection inputStore={cameraInput} />
      <CameraSection camera={services.poseCamera} />
      <PanelChoice title="Clock" options={{ 'Stopped': 0, '1×': 1, '4×': 4, '16×': 16 }} getValue={clockDriver.getRate} setValue={clockDriver.setRate} />
      <PanelChoice title="Connectivity" options={{ Online: true, Offline: false }} getValue={services.networkStatus.isOnline} setValue={services.networkStatus.setOnline} />
      <PhoneSection services={services} />
      <WearablesSection services={services} />
      <HealthSection healthStore={services.healthStore} />
      <SeedSection />
      <BillingSection billing={services.billing} />
      <GameServiceSection gameService={services.gameService} />
      <NotificationSection services={services} />
    </ControlPanel>
  )
}

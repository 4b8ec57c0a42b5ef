import { createMMKV } from 'react-native-mmkv'

import { registerApp } from '@/register-app'
import { createNativeServices } from '@/services/native-services'
import { BillingSection } from '@dev/control-panel/billing-section'
import { ControlPanel } from '@dev/control-panel/control-panel'
import { HealthSection } from '@dev/control-panel/health-section'
import { PanelChoice } from '@dev/control-panel/panel-controls'
import { SeedSection } from '@dev/control-panel/seed-section'
import { createFakeHealthStore } from '@dev/stand-ins/fake-health-store'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createFakeBilling } from '@test/fake-billing'

const nativeServices = createNativeServices()
const networkStatus = createStandInNetworkStatus()

/** The real camera and sensors, with stand-ins for whatever needs a store or developer account. */
const services = {
  ...nativeServices,
  billing: createFakeBilling({ ...nativeServices, networkStatus, accountStorage: createMMKV({ id: 'fake-store' }) }),
  healthStore: createFakeHealthStore(),
  networkStatus,
}

const controlPanel = (
  <ControlPanel>
    <PanelChoice title="Connectivity" options={{ Online: true, Offline: false }} getValue={services.networkStatus.isOnline} setValue={services.networkStatus.setOnline} />
    <HealthSection healthStore={services.healthStore} />
    <SeedSection />
    <BillingSection billing={services.billing} />
  </ControlPanel>
)

registerApp(services, controlPanel)

import { registerApp } from '@/register-app'
import { createNativeServices } from '@/services/native-services'
import { ControlPanel } from '@dev/control-panel/control-panel'
import { HealthSection } from '@dev/control-panel/health-section'
import { PanelChoice } from '@dev/control-panel/panel-controls'
import { SeedSection } from '@dev/control-panel/seed-section'
import { createFakeHealthStore } from '@dev/stand-ins/fake-health-store'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'

/** The real camera and sensors, with stand-ins for whatever needs a store or developer account. */
const services = {
  ...createNativeServices(),
  healthStore: createFakeHealthStore(),
  networkStatus: createStandInNetworkStatus(),
}

const controlPanel = (
  <ControlPanel>
    <PanelChoice title="Connectivity" options={{ Online: true, Offline: false }} getValue={services.networkStatus.isOnline} setValue={services.networkStatus.setOnline} />
    <HealthSection healthStore={services.healthStore} />
    <SeedSection />
  </ControlPanel>
)

registerApp(services, controlPanel)

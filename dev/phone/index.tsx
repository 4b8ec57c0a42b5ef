import Constants from 'expo-constants'
import { createMMKV } from 'react-native-mmkv'

import { registerApp } from '@/register-app'
import { createNativeServices } from '@/services/native-services'
import { BillingSection } from '@dev/control-panel/billing-section'
import { ControlPanel } from '@dev/control-panel/control-panel'
import { GameServiceSection } from '@dev/control-panel/game-service-section'
import { HealthSection } from '@dev/control-panel/health-section'
import { PanelChoice } from '@dev/control-panel/panel-controls'
import { SeedSection } from '@dev/control-panel/seed-section'
import { createFakeGameService } from '@dev/stand-ins/fake-game-service'
import { createFakeHealthStore } from '@dev/stand-ins/fake-health-store'
import { createFakePushService } from '@dev/stand-ins/fake-push-service'
import { createStandInApiConnection, getDevApiUrl } from '@dev/stand-ins/stand-in-api-connection'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createFakeBilling } from '@test/fake-billing'

const nativeServices = createNativeServices()
const networkStatus = createStandInNetworkStatus()
const bundleHostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'

/** The real camera and sensors, with stand-ins for whatever needs a store or developer account. */
const services = {
  ...nativeServices,
  apiConnection: createStandInApiConnection(networkStatus, getDevApiUrl(bundleHostname)),
  billing: createFakeBilling({ ...nativeServices, networkStatus, accountStorage: createMMKV({ id: 'fake-store' }) }),
  gameService: createFakeGameService(networkStatus),
  healthStore: createFakeHealthStore(),
  networkStatus,
  pushService: createFakePushService(console.log),
}

const controlPanel = (
  <ControlPanel>
    <PanelChoice title="Connectivity" options={{ Online: true, Offline: false }} getValue={services.networkStatus.isOnline} setValue={services.networkStatus.setOnline} />
    <HealthSection healthStore={services.healthStore} />
    <SeedSection />
    <BillingSection billing={services.billing} />
    <GameServiceSection gameService={services.gameService} />
  </ControlPanel>
)

registerApp(services, controlPanel)

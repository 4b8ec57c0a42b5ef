import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library'
import { JWT } from 'google-auth-library'

import { APPLICATION_ID } from '@contracts/product'

import { createGameCenterVerifier } from './game-service/game-center-verifier'
import { createPlayGamesVerifier } from './game-service/play-games-verifier'
import { createAppStoreVerifier } from './purchases/app-store-verifier'
import { createPlayStoreVerifier } from './purchases/play-store-verifier'

import type { AppStoreConfig, PlayStoreConfig, ServerConfig } from './config'
import type { IdentityVerifiers } from './game-service/identity-verifier'
import type { ReceiptVerifiers, VerifyReceipt } from './purchases/receipt-verifier'

function configureAppStore(config: AppStoreConfig): VerifyReceipt {
  return createAppStoreVerifier({
    rootCertificates: config.APP_STORE_ROOT_CERTIFICATE_FILES,
    appAppleId: config.APP_STORE_APP_ID,
    environments: config.APP_STORE_ACCEPT_SANDBOX ? [Environment.PRODUCTION, Environment.SANDBOX] : [Environment.PRODUCTION],
    createApiClient: environment =>
      new AppStoreServerAPIClient(config.APP_STORE_KEY_FILE, config.APP_STORE_KEY_ID, config.APP_STORE_ISSUER_ID, APPLICATION_ID, environment),
  })
}

function configurePlayStore({ PLAY_STORE_SERVICE_ACCOUNT_FILE: serviceAccount }: PlayStoreConfig): VerifyReceipt {
  const client = new JWT({ email: serviceAccount.client_email, key: serviceAccount.private_key, scopes: ['https://www.googleapis.com/auth/androidpublisher'] })
  return createPlayStoreVerifier({
    apiUrl: 'https://androidpublisher.googleapis.com',
    getAccessToken: async () => (await client.getAccessToken()).token ?? '',
  })
}

export function createReceiptVerifiers({ appStore, playStore }: ServerConfig): ReceiptVerifiers {
  return { appStore: appStore && configureAppStore(appStore), playStore: playStore && configurePlayStore(playStore) }
}

export function createIdentityVerifiers({ playGames }: ServerConfig, getTime: () => Date): IdentityVerifiers {
  return {
    gameCenter: createGameCenterVerifier({ keyOrigin: 'https://static.gc.apple.com', getTime }),
    playGames: playGames && createPlayGamesVerifier({
      tokenUrl: 'https://oauth2.googleapis.com/token',
      apiUrl: 'https://games.googleapis.com',
      applicationId: playGames.PLAY_GAMES_APPLICATION_ID,
      clientId: playGames.PLAY_GAMES_CLIENT_ID,
      clientSecret: playGames.PLAY_GAMES_CLIENT_SECRET,
    }),
  }
}

import { SignedDataVerifier, Status, VerificationException } from '@apple/app-store-server-library'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '@contracts/product'

import { createInvalidReceiptError } from './receipt-verifier'

import type { VerifyReceipt } from './receipt-verifier'
import type { AppStoreServerAPIClient, Environment, JWSTransactionDecodedPayload, LastTransactionsItem } from '@apple/app-store-server-library'

/** The library skips signatures in its other environments, Xcode and LocalTesting. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX

interface AppStoreOptions {
  rootCertificates: Buffer[]
  appAppleId: number
  /** Chosen by the operator, never by the client. */
  environments: SignedEnvironment[]
  createApiClient: (environment: SignedEnvironment) => AppStoreServerAPIClient
}

interface EnvironmentClient {
  environment: SignedEnvironment
  verifier: SignedDataVerifier
  apiClient: AppStoreServerAPIClient
}

async function decodeTransaction(clients: EnvironmentClient[], token: string): Promise<[EnvironmentClient, JWSTransactionDecodedPayload]> {
  for (const client of clients) {
    try {
      return [client, await client.verifier.verifyAndDecodeTransaction(token)]
    }
    catch (error) {
      if (!(error instanceof VerificationException))
        throw error
    }
  }
  throw createInvalidReceiptError(`token is not an App Store transaction for ${APPLICATION_ID} in an accepted environment`)
}

/** The library checks signatures only: it accepts expired and revoked transactions of any product. */
async function getEntitlementEndMs(verifier: SignedDataVerifier, subscription: LastTransactionsItem): Promise<number | undefined> {
  const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = subscription
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo)
  if (transaction.productId !== PRO_PRODUCT_ID || transaction.revocationDate !== undefined)
    return undefined
  if (status === Status.BILLING_GRACE_PERIOD)
    return (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate
  return status === Status.ACTIVE ? transaction.expiresDate : undefined
}

/**
 * A signed transaction stays valid after a refund, so it only identifies the subscription. The
 * state comes from the App Store Server API.
 */
export function createAppStoreVerifier({ rootCertificates, appAppleId, environments, createApiClient }: AppStoreOptions): VerifyReceipt {
  // Online checks would reject a year-old transaction once Apple's signing certificate has expired.
  const enableOnlineChecks = false
  const clients = environments.map(environment => ({
    environment,
    verifier: new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, APPLICATION_ID, appAppleId),
    apiClient: createApiClient(environment),
  }))

  return async (token) => {
    const [{ environment, verifier, apiClient }, { productId, originalTransactionId }] = await decodeTransaction(clients, token)
    if (productId !== PRO_PRODUCT_ID || !originalTransactionId)
      throw createInvalidReceiptError(`productId must be ${PRO_PRODUCT_ID}, received ${productId}`)

    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId)
    const subscription = groups.flatMap(group => group.lastTransactions ?? []).find(item => item.originalTransactionId === originalTransactionId)
    const endMs = subscription && await getEntitlementEndMs(verifier, subscription)
    return { purchaseId: `${environment}:${originalTransactionId}`, entitledUntil: endMs === undefined ? null : new Date(endMs) }
  }
}

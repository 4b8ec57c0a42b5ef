import axios, { AxiosError, getAdapter } from 'axios'

import type { ApiConnection } from '@/services/api-connection'
import type { NetworkStatus } from '@/services/network-status/network-status'
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios'

/** The port of dev/server/main.ts. */
const DEV_API_PORT = 8090

export interface StandInApiConnection extends ApiConnection {
  /** Replaces HTTP, for tests that have no server. */
  setTransport: (transport: AxiosAdapter) => void
}

export function getDevApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHostname}:${DEV_API_PORT}`
}

/** Real HTTP to `apiUrl`. While `networkStatus` is offline, no request leaves and no reply arrives. */
export function createStandInApiConnection(networkStatus: NetworkStatus, apiUrl?: string): StandInApiConnection {
  let sendRequest: AxiosAdapter = (config) => {
    if (apiUrl === undefined)
      throw new AxiosError('the stand-in has no apiUrl and no transport', AxiosError.ERR_NETWORK, config)
    return getAdapter(axios.defaults.adapter)(config)
  }

  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!networkStatus.isOnline())
      throw new AxiosError('the stand-in network is offline', AxiosError.ERR_NETWORK, config)
  }

  return {
    baseURL: apiUrl,
    async adapter(config) {
      assertOnline(config)
      return sendRequest(config).finally(() => assertOnline(config))
    },
    setTransport(transport) {
      sendRequest = transport
    },
  }
}

import { ApiError } from './api-error'

/** Below the app's 10 s timeout, so that the app gets a 503 instead of no reply. */
export const UPSTREAM_TIMEOUT_MS = 7000

/** Runs a call to another service. A timeout, or any error but an `ApiError`, becomes a 503. */
export async function callUpstream<Result>(serviceName: string, call: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`no reply within ${UPSTREAM_TIMEOUT_MS} ms`)), UPSTREAM_TIMEOUT_MS)
  })
  try {
    return await Promise.race([call(), timeout])
  }
  catch (error) {
    throw error instanceof ApiError ? error : new ApiError('service_unavailable', `${serviceName} is unavailable`, { cause: error })
  }
  finally {
    clearTimeout(timer)
  }
}

/** `fetch` that follows no redirect and gives up its socket at the timeout. */
export function fetchUpstream(url: string, init: RequestInit = {}): Promise<Response> {
  return fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS) })
}

export function assertSuccessStatus(response: Response, endpointName: string): void {
  if (!response.ok)
    throw new Error(`${endpointName} replied with status ${response.status}`)
}

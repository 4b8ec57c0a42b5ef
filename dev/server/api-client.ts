export interface ApiReply {
  status: number
  /** The parsed JSON; undefined for status 204. */
  body: Awaited<ReturnType<Response['json']>>
  headers: Headers
}

export type SendRequest = (method: string, path: string, body?: unknown, headers?: Record<string, string>) => Promise<ApiReply>

/** A minimal client for tests and benchmarks. It never retries, and throws only without a reply. */
export function createApiClient(apiUrl: string, token?: string): SendRequest {
  return async (method, path, body, headers) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    })
    return { status: response.status, body: response.status === 204 ? undefined : await response.json(), headers: response.headers }
  }
}

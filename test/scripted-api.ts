import { AxiosError } from 'axios'

import { ERROR_STATUS } from '@contracts/api-error'

import type { ApiErrorCode } from '@contracts/api-error'
import type { StandInApiConnection } from '@dev/stand-ins/stand-in-api-connection'

type RouteHandler = (body: never) => unknown

class Refusal {
  constructor(readonly code: ApiErrorCode, readonly headers: Record<string, string>) {}
}

/** Answers the app's requests without a server. A route is `POST /auth/code`; one without a handler gets no reply. */
export function createScriptedApi(connection: StandInApiConnection) {
  const handlerByRoute = new Map<string, RouteHandler>()
  const requests: { route: string, body: unknown, authorization: unknown, timeout?: number }[] = []

  connection.setTransport(async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`
    const body = config.data === undefined ? config.params : JSON.parse(config.data)
    requests.push({ route, body, authorization: config.headers.get('Authorization'), timeout: config.timeout })
    const handler = handlerByRoute.get(route)
    if (handler === undefined)
      throw new AxiosError(`no handler for ${route}`, AxiosError.ERR_NETWORK, config)

    const data = await handler(body as never)
    const response = { config, data, status: 200, statusText: '', headers: {} }
    if (!(data instanceof Refusal))
      return response
    const { code, headers } = data
    throw new AxiosError(code, undefined, config, undefined, { ...response, headers, status: ERROR_STATUS[code], data: { code, message: code, field: null } })
  })

  return {
    requests,
    handleRoute: (route: string, handler: RouteHandler) => void handlerByRoute.set(route, handler),
    refuseRoute: (route: string, code: ApiErrorCode, headers = {}) => void handlerByRoute.set(route, () => new Refusal(code, headers)),
    listBodies: (route: string) => requests.filter(request => request.route === route).map(request => request.body),
  }
}

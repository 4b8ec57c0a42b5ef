import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'

/** A loopback HTTP server for the test file. Tests set `respond` and read `requests`. */
export function setUpMockHttpServer() {
  const mock = { origin: '', requests: [], respond: () => ({ status: 500 }) }
  const server = createServer(async (incoming, response) => {
    const request = { method: incoming.method, url: incoming.url, headers: incoming.headers, body: await text(incoming) }
    mock.requests.push(request)
    const { status = 200, headers, json = {}, bytes } = mock.respond(request)
    // Without keep-alive, a slow test cannot reuse a connection just as its idle timeout closes it.
    response.writeHead(status, { connection: 'close', ...headers }).end(bytes ?? JSON.stringify(json))
  })
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening')
    mock.origin = `http://127.0.0.1:${server.address().port}`
  })
  beforeEach(() => {
    mock.requests = []
  })
  afterAll(() => {
    server.closeAllConnections()
    server.close()
  })
  return mock
}

import type { Api } from './api'
import type { Socket } from 'node:net'

/** `close()` ends idle keep-alive connections by itself. Two other kinds would hold it open. */
export function drainConnectionsOnClose(api: Api): void {
  const sockets = new Set<Socket>()
  let isClosing = false

  api.server.on('connection', (socket: Socket) => {
    sockets.add(socket)
    socket.once('close', () => sockets.delete(socket))
  })
  // Connections opened in advance, which have not sent a request yet.
  api.addHook('preClose', async () => {
    isClosing = true
    for (const socket of sockets) {
      if (socket.bytesRead === 0)
        socket.destroy()
    }
  })
  // Connections with a request in progress, which would be kept alive after their reply.
  api.addHook('onSend', async (_request, reply) => {
    if (isClosing)
      reply.header('connection', 'close')
  })
}

import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

import type { AddressInfo } from 'node:net'

export interface ReceivedMail {
  recipient: string
  /** The six digits that open the subject line. */
  code: string | undefined
  source: string
}

export interface LocalSmtpServer {
  smtpUrl: string
  stop: () => Promise<void>
}

/** Listens on a free loopback port and delivers nothing. */
export async function startLocalSmtpServer(onMail: (mail: ReceivedMail) => void): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((source) => {
        for (const { address } of envelope.rcptTo)
          onMail({ recipient: address, code: source.match(/^Subject: (\d{6}) /m)?.[1], source })
        callback()
      }, callback)
    },
  })
  // A client that drops its connection emits 'error', which would end the process.
  smtpServer.on('error', error => console.warn(`Local SMTP server: ${error.message}`))
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening')
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  }
}

import { createTransport } from 'nodemailer'

import { SIGN_IN_CODE_LIFETIME_MS } from '@contracts/account'

export interface Mailer {
  sendSignInCode: (email: string, code: string) => Promise<void>
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport(smtpUrl)
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: { name: 'Skipline', address: fromAddress },
        to: { name: '', address: email },
        subject: `${code} is your Skipline code`,
        text: [
          `Your Skipline sign-in code is ${code}.`,
          `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MS / 60_000} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      })
    },
  }
}

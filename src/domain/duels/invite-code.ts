import { z } from 'zod'

import { INVITE_CODE_LENGTH, inviteCodeSchema } from '@contracts/duel'

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2
const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/

/** `7K2M-9QXD` */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)}-${inviteCode.slice(GROUP_LENGTH)}`
}

export function createInviteMessage(inviteCode: string): string {
  return `Can you out-jump me in 60 seconds? Open Skipline, go to Duels and enter the code ${formatInviteCode(inviteCode)}`
}

/** A typed code, or a whole pasted invite message. */
export const inviteInputSchema = z.string().overwrite(text => FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text).pipe(inviteCodeSchema)

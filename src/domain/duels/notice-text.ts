import type { Notice, NoticeKind } from '@contracts/notice'

const TEXT_BY_KIND: Record<NoticeKind, (alias: string) => { title: string, body: string }> = {
  duelChallenge: alias => ({ title: `${alias} challenged you`, body: '60 seconds, one attempt. Are you in?' }),
  duelAccepted: alias => ({ title: `${alias} accepted your duel`, body: 'The most jumps in 60 seconds wins.' }),
  duelDeclined: alias => ({ title: `${alias} declined your duel`, body: 'Maybe another time.' }),
  duelReminder: alias => ({ title: `${alias} is waiting for you`, body: 'Play your 60 seconds before the duel expires.' }),
  duelComplete: alias => ({ title: `${alias} has played`, body: 'See who won your duel.' }),
}

export function getNoticeText({ kind, senderAlias }: Notice): { title: string, body: string } {
  return TEXT_BY_KIND[kind](senderAlias)
}

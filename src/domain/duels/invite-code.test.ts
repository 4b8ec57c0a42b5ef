import { createInviteMessage, inviteInputSchema } from './invite-code'

describe('inviteInputSchema', () => {
  it.each(['7K2M9Q01', '7K2M-9Q01', ' 7k2m 9q01\n', '7k2m–9qol', createInviteMessage('7K2M9Q01')])('reads the code from %j', (text) => {
    expect(inviteInputSchema.parse(text)).toBe('7K2M9Q01')
  })

  it('names the length of a code that is too short', () => {
    expect(inviteInputSchema.safeParse('7K2M').error.issues[0].message).toBe('An invite code has 8 letters and numbers')
  })
})

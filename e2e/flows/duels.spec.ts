import { DUEL_LIFETIME_MS } from '@contracts/duel'

import { expect, test } from '../support/online-fixtures'
import { playDuel, setOnline, signIn, startDuelAttempt } from '../support/online-steps'
import { launchWithCamera, performJumps, saveWorkout } from '../support/workout-steps'

const POLL_INTERVAL_MS = 30_000

async function openDuels(app, server, alias) {
  await launchWithCamera(app)
  await signIn(app, server, { email: `${alias.toLowerCase()}@skipline.test`, alias })
  await app.pressButton(/Duels/)
}

async function createInvite(app) {
  await app.pressButton('Challenge')
  await app.pressButton(/Invite with a code/)
  return app.page.getByTestId('invite-code').textContent()
}

test('plays a whole duel between two phones', async ({ app: challenger, secondApp: opponent, server }) => {
  test.slow()
  await Promise.all([openDuels(challenger, server, 'Hopper'), openDuels(opponent, server, 'Bo')])
  const inviteCode = await createInvite(challenger)
  await playDuel(challenger, 24)
  await saveWorkout(challenger)
  await expect(challenger.getText('Now we wait')).toBeVisible()

  await opponent.pressButton('Enter code')
  await opponent.page.getByRole('textbox', { name: 'Invite code' }).fill(` ${inviteCode.toLowerCase().replace('-', ' ')} `)
  await opponent.pressButton('Join duel')
  await expect(opponent.page.getByRole('group', { name: 'Hopper: Count hidden' })).toBeVisible()
  await playDuel(opponent, 20)
  await saveWorkout(opponent)
  await expect(opponent.getText('Hopper won by 4 jumps.')).toBeVisible()

  await challenger.advanceClock(POLL_INTERVAL_MS)
  await expect(challenger.getText('You beat Bo by 4 jumps.')).toBeVisible()
  await expect.poll(() => challenger.page.evaluate(() => window.skipline.services.pushService.listCalls())).toContain('send(Bo has played)')
})

test('takes the count so far as the result when the app is killed', async ({ app, server }) => {
  await openDuels(app, server, 'Hopper')
  await createInvite(app)
  const duelPath = new URL(app.page.url()).pathname
  await startDuelAttempt(app)
  await performJumps(app, 14)
  await app.advanceClock(2000)

  await app.relaunch(duelPath)

  await expect(app.getText('Now we wait')).toBeVisible()
  await expect(app.page.getByRole('group', { name: 'You: 14 jumps' })).toBeVisible()
})

test('explains a result that arrives after the expiry, and keeps the workout', async ({ app, server }) => {
  await openDuels(app, server, 'Hopper')
  await createInvite(app)
  await setOnline(app, false)
  await playDuel(app, 15)
  await saveWorkout(app)
  await expect(app.getText('Your result is on its way')).toBeVisible()

  server.advanceTime(DUEL_LIFETIME_MS)
  await setOnline(app, true)

  await expect(app.getText('The duel had expired when your result arrived. The workout is still in your history.')).toBeVisible()
})

import { toLocalDate } from '@/domain/local-date'
import { createWorkoutFixture } from '@test/workout-fixture'

import { captureScreen } from '../support/capture-screen'
import { connectPlayer, expect, test } from '../support/online-fixtures'
import { completePurchase, completeSignIn, requestCode, setOnline, signIn } from '../support/online-steps'
import { storeWorkouts } from '../support/seed-steps'

const SEEDED_PLAYER = { email: 'player1@skipline.test' }
const NEW_PLAYER = { email: 'a.very.long.address.for.layout@skipline.test', alias: 'WWWWideAliasWWWWWWWWWWWW' }
const LONG_ALIAS = 'Crossover Double-Under'

test.describe.configure({ timeout: 600_000 })

async function captureText(app, text, name) {
  await expect(app.getText(text).first()).toBeVisible()
  await captureScreen(app, name)
}

async function seedWithLongAliases(server) {
  await server.seed()
  for (const playerNumber of [2, 5, 9]) {
    const send = await connectPlayer(server, `player${playerNumber}@skipline.test`)
    await send('PATCH', '/account', { alias: playerNumber === 2 ? NEW_PLAYER.alias : LONG_ALIAS })
  }
}

/** Shows a route's loading state and then its error state. */
async function captureRequestStates(app, { path, apiPattern, name }) {
  let failRequests
  const failure = new Promise((resolve) => {
    failRequests = resolve
  })
  await app.page.route(apiPattern, route => failure.then(() => route.abort()))
  await app.navigateTo(path)
  await captureScreen(app, `${name}-loading`)
  failRequests()
  await captureText(app, /^Couldn’t load/, `${name}-error`)
  await app.page.unroute(apiPattern)
  await app.pressButton('Try again')
}

test('sign-in and account', async ({ app, server }) => {
  await app.launch()
  await app.navigateTo('/settings')
  await captureScreen(app, 'account-signed-out')
  await completePurchase(app)
  await app.page.getByRole('switch', { name: 'Cloud sync' }).click()
  await captureText(app, 'Sign in to sync', 'sign-in-email')
  await requestCode(app, NEW_PLAYER.email)
  const codeField = app.page.getByRole('textbox', { name: 'Six-digit code' })
  await codeField.fill('482')
  await captureScreen(app, 'sign-in-code')
  await codeField.fill(server.getSignInCode(NEW_PLAYER.email) === '000000' ? '111111' : '000000')
  await captureText(app, /^That code isn’t right/, 'sign-in-code-wrong')
  await codeField.fill(server.getSignInCode(NEW_PLAYER.email))
  await captureText(app, 'Pick your name', 'sign-in-alias')
  await app.page.getByRole('textbox', { name: 'Player name' }).fill(NEW_PLAYER.alias)
  await app.pressButton('Save name')
  await captureText(app, 'Up to date', 'account-synced')
  await app.pressButton('Delete account')
  await captureScreen(app, 'account-delete')
  await app.pressButton('Cancel')

  await storeWorkouts(app, [createWorkoutFixture({ localDate: toLocalDate(Date.now()) })])
  await app.pressButton('Sign out')
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await app.page.getByRole('switch', { name: 'Cloud sync' }).click()
  await completeSignIn(app, server, { email: 'skipper@skipline.test', alias: 'Skipper' })
  await captureText(app, 'Upload them', 'account-upload-question')
  await app.pressButton('Upload them')
  await captureText(app, 'Your Pro is with another account', 'account-purchase-conflict')
  await app.pressButton('Move Pro here')
  await expect(app.getText('Up to date')).toBeVisible()
  await app.page.evaluate(() => window.skipline.services.billing.refund())
  await captureText(app, 'Pro has ended', 'account-pro-ended')

  await server.reset()
  await setOnline(app, false)
  await setOnline(app, true)
  await captureText(app, 'Please sign in again', 'sign-in-expired')
  await app.pressButton('Close')
  await captureText(app, 'Sign in again', 'account-session-expired')
})

test('leaderboards', async ({ app, server }) => {
  await app.launch()
  await app.navigateTo('/leaderboards')
  await captureText(app, 'See where you stand', 'leaderboards-signed-out')
  await app.navigateTo('/')
  await signIn(app, server, { email: 'skipper@skipline.test', alias: 'Skipper' })
  await captureRequestStates(app, { path: '/leaderboards', apiPattern: `${server.apiUrl}/leaderboards?*`, name: 'leaderboards' })
  await captureText(app, 'The top spot is free. One workout takes it.', 'leaderboards-empty')
  await storeWorkouts(app, [createWorkoutFixture({ localDate: toLocalDate(Date.now()), jumps: 742, durationSec: 400 })])
  await app.pressButton('Join the leaderboards')
  await captureText(app, 'Top of the board', 'leaderboards-one-player')
  await seedWithLongAliases(server)
  await app.page.getByRole('radio', { name: 'Speed' }).click()
  await captureText(app, /behind/, 'leaderboards-speed')
  await app.page.getByRole('radio', { name: 'Today' }).click()
  await captureText(app, /behind/, 'leaderboards-daily')
  await app.pressButton('Leave the leaderboards')
  await captureScreen(app, 'leaderboards-leave')
  await app.pressButton('Cancel')
  await setOnline(app, false)
  await captureText(app, 'Leaderboards need a connection', 'leaderboards-offline')
})

test('duels without history', async ({ app, server }) => {
  await app.launch()
  await app.navigateTo('/duels')
  await captureText(app, 'Who’s quicker?', 'duels-signed-out')
  await app.navigateTo('/')
  await signIn(app, server, NEW_PLAYER)
  await captureRequestStates(app, { path: '/duels', apiPattern: `${server.apiUrl}/duels`, name: 'duels' })
  await captureText(app, 'No duels yet', 'duels-empty')
  await app.pressButton('Enter code')
  await app.page.getByRole('textbox', { name: 'Invite code' }).fill('abcd 1234')
  await app.pressButton('Join duel')
  await captureText(app, /^No duel has that code/, 'duels-code-unknown')
  await app.pressButton('Close')
  await app.pressButton('Discard')
  await app.pressButton('Challenge')
  await captureText(app, 'Find your friends', 'duel-new-connect')
  await seedWithLongAliases(server)
  await app.page.evaluate(() => window.skipline.services.gameService.setPlayerStatus('friendsHidden'))
  await app.pressButton('Connect Game Center')
  await captureText(app, 'Your friends list is private', 'duel-new-friends-private')
  await app.page.evaluate(() => window.skipline.services.gameService.setPlayerStatus('signedIn'))
  await app.pressButton('Try again')
  await captureText(app, LONG_ALIAS, 'duel-new-friends')
  await setOnline(app, false)
  await app.pressButton(/Invite with a code/)
  await captureText(app, /^Your invite code appears/, 'duel-queued')
  await setOnline(app, true)
  await captureText(app, 'Share', 'duel-invite')
  await app.pressButton('Withdraw challenge')
  await captureScreen(app, 'duel-withdraw')
  await app.pressButton('Withdraw')
  await captureText(app, 'Duel called off', 'duel-called-off')
})

test('duels in each state', async ({ app, server }) => {
  await seedWithLongAliases(server)
  await app.launch()
  await signIn(app, server, SEEDED_PLAYER)
  await captureText(app, '2 waiting for you', 'duels-home-tile')
  await app.navigateTo('/duels')
  await captureText(app, 'Finished', 'duels-list')

  const rowLabelByName = { received: 'Challenged you', playable: 'Your turn', waiting: 'Their turn', won: 'Won', lost: 'Lost', draw: 'Draw' }
  for (const [name, label] of Object.entries(rowLabelByName)) {
    await app.pressButton(new RegExp(`, ${label},`))
    await captureScreen(app, `duel-${name}`)
    await app.pressButton('Back')
  }

  await app.page.evaluate(() => {
    const { account, duels } = window.skipline.stores
    const duelId = duels.getState().duels.find(duel => duel.state === 'expired').id
    duels.attempts.put({ id: crypto.randomUUID(), accountId: account.getState().account.id, duelId, jumps: 131, isFinal: true, refusalCode: 'duel_expired' })
    window.skipline.router.navigate(`/duel/${duelId}`)
  })
  await captureText(app, 'Time ran out', 'duel-result-too-late')
})

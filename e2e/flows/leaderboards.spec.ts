import { expect, test } from '../support/online-fixtures'
import { completeSignIn, countOutboxItems, setOnline } from '../support/online-steps'
import { completeFreeJump, launchWithCamera } from '../support/workout-steps'

test('acceptance 8: a score saved offline is submitted once after reconnecting', async ({ app, server }) => {
  const scoreRequests = []
  app.page.on('request', request => request.method() === 'POST' && request.url().endsWith('/scores') && scoreRequests.push(request))
  await launchWithCamera(app)
  await app.openDrawerItem('Leaderboards')
  await app.pressButton('Sign in')
  await completeSignIn(app, server, { email: 'skipper@skipline.test', alias: 'Skipper' })
  await app.pressButton('Join the leaderboards')
  await expect(app.getText('Jump to get a rank')).toBeVisible()

  await setOnline(app, false)
  await expect(app.getText('Leaderboards need a connection')).toBeVisible()
  await app.navigateTo('/')
  await completeFreeJump(app, 20)
  expect(await countOutboxItems(app)).toBe(1)
  await setOnline(app, true)

  await expect.poll(() => countOutboxItems(app)).toBe(0)
  await app.navigateTo('/leaderboards')
  await expect(app.page.getByTestId('own-rank')).toHaveAccessibleName('Rank 1, you, 20 jumps')
  await app.advanceClock(60_000)
  expect(scoreRequests).toHaveLength(1)
})

import { DUEL_DURATION_MS } from '@/games/versus/aircraft-duel-simulation'
import { PARTY_DURATION_MS } from '@/games/versus/balloon-party-simulation'

import { expect, test } from '../support/fixtures'
import { advanceUntilVisible, skipAhead, startRound } from '../support/game-steps'
import { jumpAtPaces, openVersusGame } from '../support/versus-steps'
import { launchWithCamera } from '../support/workout-steps'

test('acceptance 12: the balloon party ends with a result that names the winner', async ({ app }) => {
  await launchWithCamera(app)
  await openVersusGame(app, 'Balloon Party')
  await startRound(app)

  await jumpAtPaces(app, 90, 140)
  await skipAhead(app, PARTY_DURATION_MS)
  await advanceUntilVisible(app, app.page.getByRole('button', { name: 'Neither' }))

  await expect(app.page.getByRole('heading', { name: 'Right wins!' })).toBeVisible()
})

test('the aircraft duel plays to its end, and the owner’s side reaches History', async ({ app }) => {
  await launchWithCamera(app)
  await openVersusGame(app, 'Aircraft Duel')
  await startRound(app)

  await jumpAtPaces(app, 160, 80)
  await skipAhead(app, DUEL_DURATION_MS)
  await advanceUntilVisible(app, app.page.getByRole('heading', { name: 'Left wins!' }))
  const rightLabel = await app.page.getByLabel(/^Right player:/).getAttribute('aria-label')
  await app.pressButton('Right')
  await app.pressButton('Done')
  await app.navigateTo('/history')

  const [rightJumps] = /\d+ jumps/.exec(rightLabel)
  await expect(app.page.getByTestId('workout-row')).toHaveAccessibleName(new RegExp(`^Aircraft Duel .*, ${rightJumps}$`))
})

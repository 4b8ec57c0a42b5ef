import { formatCount } from '@/domain/format'
import { GAMES, SOLO_GAME_IDS } from '@/domain/game-catalogue'

import { expect, test } from '../support/fixtures'
import { getGameCard, grantPro, playToEndScreen, startJumping, startRound } from '../support/game-steps'
import { launchWithCamera } from '../support/workout-steps'

const FOURTH_GAME = GAMES[SOLO_GAME_IDS[3]]

test('acceptance 4: the fourth game opens the Paywall and does not start', async ({ app, page }) => {
  await app.launch()
  await app.openDrawerItem('Games')
  await expect(page.getByTestId('game-lock')).toHaveCount(3)

  await getGameCard(app, FOURTH_GAME.name).click()

  await expect(page.getByRole('button', { name: 'Buy Pro' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toHaveCount(0)
})

test('acceptance 5: after a purchase the fourth game starts and its lock is gone', async ({ app, page }) => {
  await launchWithCamera(app)
  await app.openDrawerItem('Games')
  await getGameCard(app, FOURTH_GAME.name).click()
  await app.pressButton('Buy Pro')
  await app.pressButton(`Play ${FOURTH_GAME.name}`)
  await app.pressButton('Close')

  await expect(getGameCard(app, FOURTH_GAME.name)).toBeVisible()
  await expect(page.getByTestId('game-lock')).toHaveCount(0)

  await getGameCard(app, FOURTH_GAME.name).click()
  await startRound(app)
  await expect(page.getByRole('img', { name: 'Score 0' })).toBeVisible()
})

test('a link to a Pro game opens the Paywall', async ({ app, page }) => {
  await app.launch()
  await app.relaunch(`/games/${FOURTH_GAME.id}`)

  await expect(page.getByRole('button', { name: 'Buy Pro' })).toBeVisible()
})

for (const gameId of SOLO_GAME_IDS) {
  const { name } = GAMES[gameId]

  test(`${name} plays to its end from the synthetic jumper and keeps its best score`, async ({ app, page }) => {
    await launchWithCamera(app)
    await grantPro(app)
    await app.openDrawerItem('Games')
    await getGameCard(app, name).click()
    await startRound(app)
    await startJumping(app, 140)
    await playToEndScreen(app)

    const statistics = await page.evaluate(id => window.skipline.stores.workouts.getState().getStatistics('all', `game:${id}`), gameId)
    expect(statistics.workoutCount).toBe(1)
    expect(statistics.jumpCount).toBeGreaterThan(40)
    expect(statistics.bestGameScore).toBeGreaterThan(0)
    await expect(app.getText(formatCount(statistics.bestGameScore)).first()).toBeVisible()

    await app.pressButton('Done')
    await expect(getGameCard(app, name)).toContainText(`Best ${formatCount(statistics.bestGameScore)}`)
  })
}

import { act, fireEvent, screen } from 'expo-router/testing-library'

import { createDuelFixture } from '@test/online-fixtures'
import { flushRequests, renderSignedInApp } from '@test/online-screen-steps'
import { pressButton } from '@test/press-button'
import { allowCamera } from '@test/workout-screen-steps'

const ADA = { platform: 'gameCenter', playerId: 'T:hopper', alias: 'Hopper' }

async function renderDuel(overrides = {}) {
  const duel = createDuelFixture(overrides)
  return { duel, ...await renderSignedInApp({ url: `/duel/${duel.id}`, duels: [duel] }) }
}

function renderOpponentPicker(playerStatus) {
  return renderSignedInApp({
    url: '/duel/new',
    prepare({ api, services, stores }) {
      services.gameService.setPlayerStatus(playerStatus)
      stores.account.update({ isGameServiceConnected: true })
      api.handleRoute('POST /game-service/friends', () => ({ friends: [ADA] }))
      api.handleRoute('POST /duels', ({ id }) => createDuelFixture({ id, state: 'sent', isChallenger: true }))
    },
  })
}

describe('Duels', () => {
  it('counts on Home only the duels that the player can play', async () => {
    await renderSignedInApp({
      duels: [createDuelFixture(), createDuelFixture({ state: 'played', isAttemptSpent: true }), createDuelFixture({ expiresAt: '2027-01-10T00:00:00Z' })],
    })
    expect(screen.getByText('1 waiting for you')).toBeOnTheScreen()
  })

  it('lists the stored duels offline', async () => {
    await renderSignedInApp({ url: '/duels', duels: [createDuelFixture()], prepare: ({ services }) => services.networkStatus.setOnline(false) })
    expect(screen.getByRole('button', { name: /^Hopper, Your turn/ })).toBeOnTheScreen()
  })

  it('explains an invite code that has been used', async () => {
    await renderSignedInApp({ url: '/duels', prepare: ({ api }) => api.refuseRoute('POST /duels/join', 'invite_already_used') })
    await pressButton('Enter code')
    fireEvent.changeText(screen.getByLabelText('Invite code'), '7k2m-9qxd')
    await pressButton('Join duel')
    await flushRequests()
    expect(screen.getByText('Someone else has already used that code.')).toBeOnTheScreen()
  })

  it('creates one duel for a double tap on a friend', async () => {
    const { api } = await renderOpponentPicker('signedIn')
    const friendRow = screen.getByRole('button', { name: 'Challenge Hopper' })
    await act(async () => [1, 2].forEach(() => fireEvent.press(friendRow)))
    await flushRequests()
    expect(api.listBodies('POST /duels')).toMatchObject([{ opponent: { platform: 'gameCenter', playerId: 'T:hopper' } }])
  })

  it('explains a friends list that the player withholds', async () => {
    await renderOpponentPicker('friendsHidden')
    expect(screen.getByText('Your friends list is private')).toBeOnTheScreen()
  })
})

describe('a duel’s screen', () => {
  it('can be played after accepting offline', async () => {
    const { services } = await renderDuel({ isAccepted: false })
    await act(async () => services.networkStatus.setOnline(false))
    await pressButton('Accept')
    expect(screen.getByRole('button', { name: 'Start my 60 seconds' })).toBeOnTheScreen()
  })

  it('declines after a confirmation', async () => {
    const { api, duel } = await renderDuel({ isAccepted: false })
    api.handleRoute(`POST /duels/${duel.id}/decline`, () => ({ ...duel, state: 'declined' }))
    await pressButton('Decline')
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Decline' }).at(-1)))
    await flushRequests()
    expect(screen.getByText('Duel called off')).toBeOnTheScreen()
  })

  it('shares the invite code', async () => {
    const { services } = await renderDuel({ state: 'sent', isChallenger: true, opponentAlias: null, inviteCode: '7K2M9QXD' })
    await pressButton('Share')
    expect(services.textSharing.getLatestText()).toContain('7K2M-9QXD')
  })

  it('reminds the opponent', async () => {
    const { api, duel } = await renderDuel({ state: 'played', myJumps: 120, isAttemptSpent: true })
    api.handleRoute('POST /notices', () => undefined)
    await pressButton('Send a reminder')
    await flushRequests()
    expect(api.listBodies('POST /notices')).toEqual([{ kind: 'duelReminder', duelId: duel.id }])
  })

  it.each([
    ['won', 119, 'You beat Hopper by 1 jump.'],
    ['lost', 135, 'Hopper won by 15 jumps.'],
    ['draw', 120, 'It’s a draw'],
  ])('shows the outcome %s', async (outcome, theirJumps, expectedText) => {
    await renderDuel({ state: 'complete', outcome, myJumps: 120, theirJumps, isAttemptSpent: true })
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('explains an unknown id', async () => {
    await renderSignedInApp({ url: '/duel/unknown' })
    expect(screen.getByText('We can’t find that duel')).toBeOnTheScreen()
  })

  it('replaces a link to Live Workout once the attempt is spent', async () => {
    const duel = createDuelFixture({ isAttemptSpent: true })
    await renderSignedInApp({ url: `/workout/live?source=frontCam&mode=duel&duelId=${duel.id}`, duels: [duel], prepare: allowCamera })
    expect(screen.getByText('Started on another phone')).toBeOnTheScreen()
  })
})

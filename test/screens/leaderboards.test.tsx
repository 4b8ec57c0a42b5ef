import { act, fireEvent, screen } from 'expo-router/testing-library'

import { createAccountFixture } from '@test/online-fixtures'
import { flushRequests, renderSignedInApp } from '@test/online-screen-steps'
import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'

const ENTRIES = ['Hopper', 'Bo', 'Cy', 'Di'].map((alias, index) => ({ rank: index + 1, alias, value: 2000 - index * 100, isOwn: false }))

function renderLeaderboard(overrides = {}) {
  const leaderboard = { startDate: null, entries: ENTRIES, ownEntry: null, playerCount: 900, isMember: true, ...overrides }
  const account = createAccountFixture({ isLeaderboardMember: leaderboard.isMember })
  return renderSignedInApp({
    url: '/leaderboards',
    account,
    prepare({ api }) {
      api.handleRoute('GET /account', () => ({ ...account, isLeaderboardMember: leaderboard.isMember }))
      api.handleRoute('GET /leaderboards', ({ period }) => ({ ...leaderboard, period }))
      api.handleRoute('PUT /leaderboards/membership', () => leaderboard.isMember = true)
      api.handleRoute('DELETE /leaderboards/membership', () => leaderboard.isMember = false)
    },
  })
}

describe('Leaderboards', () => {
  it('offers sign-in while signed out', async () => {
    await renderApp({ url: '/leaderboards' })
    await pressButton('Sign in')
    expect(screen.getByText('Sign in to compete')).toBeOnTheScreen()
  })

  it('needs a connection, even with a cached board', async () => {
    const { services } = await renderLeaderboard()
    await act(async () => services.networkStatus.setOnline(false))
    expect(screen.getByText('Leaderboards need a connection')).toBeOnTheScreen()
  })

  it('lists each player once, on the podium or beneath it', async () => {
    await renderLeaderboard()
    expect(screen.getAllByLabelText(/^Rank /).map(row => row.props['aria-label'] ?? row.props.accessibilityLabel).sort()).toEqual([
      'Rank 1, Hopper, 2,000 jumps',
      'Rank 2, Bo, 1,900 jumps',
      'Rank 3, Cy, 1,800 jumps',
      'Rank 4, Di, 1,700 jumps',
    ])
  })

  it('pins an own rank that is beyond the list', async () => {
    await renderLeaderboard({ ownEntry: { rank: 812, alias: 'Skipper', value: 200, isOwn: true } })
    expect(screen.getByTestId('own-rank')).toHaveTextContent(/812.*You1,500 behind #4200/)
  })

  it('requests the chosen period for the device’s date', async () => {
    const { api } = await renderLeaderboard()
    fireEvent.press(screen.getByRole('radio', { name: 'This week' }))
    await flushRequests()
    expect(api.listBodies('GET /leaderboards').at(-1)).toEqual({ period: 'weekly', date: '2027-01-11' })
  })

  it('shows an empty board', async () => {
    await renderLeaderboard({ entries: [], playerCount: 0 })
    expect(screen.getByText('Nobody has jumped today')).toBeOnTheScreen()
  })

  it('offers a retry when the request fails', async () => {
    await renderSignedInApp({ url: '/leaderboards' })
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen()
  })

  it('joins with one tap', async () => {
    await renderLeaderboard({ isMember: false })
    await pressButton('Join the leaderboards')
    await flushRequests()
    expect(screen.getByRole('button', { name: 'Jump to get a rank' })).toBeOnTheScreen()
  })

  it('leaves after a confirmation', async () => {
    await renderLeaderboard()
    await pressButton('Leave the leaderboards')
    await pressButton('Leave')
    await flushRequests()
    expect(screen.getByRole('button', { name: 'Join the leaderboards' })).toBeOnTheScreen()
  })
})

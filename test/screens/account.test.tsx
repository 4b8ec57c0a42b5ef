import { act, fireEvent, screen } from 'expo-router/testing-library'

import { enableCloudSync } from '@/sync/cloud/cloud-sync'
import { grantPro } from '@test/grant-pro'
import { createAccountFixture, createDuelFixture } from '@test/online-fixtures'
import { flushRequests, renderSignedInApp } from '@test/online-screen-steps'
import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { createScriptedApi } from '@test/scripted-api'
import { createWorkoutFixture } from '@test/workout-fixture'
import { allowCamera } from '@test/workout-screen-steps'

const EMPTY_SYNC_REPLY = { cursor: 0, hasMore: false, workouts: [], achievements: [], rejected: [] }

async function submitButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)))
  await flushRequests()
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await flushRequests()
}

async function turnOnSync() {
  fireEvent(screen.getByLabelText('Cloud sync'), 'valueChange', true)
  await flushRequests()
}

describe('sign-in', () => {
  async function openSignIn() {
    const app = await renderApp({ url: '/sign-in' })
    const api = createScriptedApi(app.services.apiConnection)
    api.handleRoute('POST /auth/code', () => ({}))
    api.handleRoute('POST /auth/session', () => ({ token: 'new-token', account: createAccountFixture(), isNewAccount: false }))
    return { ...app, api }
  }

  async function requestCode(email = 'skipper@skipline.test') {
    await typeText('Email', email)
    await submitButton('Send code')
  }

  it('normalises the typed address and a pasted code', async () => {
    const { api } = await openSignIn()
    await requestCode(' Skipper@Skipline.test ')
    await typeText('Six-digit code', 'Your code: 123 456')
    expect(api.listBodies('POST /auth/session')).toEqual([{ email: 'skipper@skipline.test', code: '123456' }])
  })

  it('keeps the token out of the app’s own storage', async () => {
    const { services: { storage, tokenStorage } } = await openSignIn()
    await requestCode()
    await typeText('Six-digit code', '123456')
    expect(await tokenStorage.load()).toMatchObject({ token: 'new-token' })
    expect(storage.getAllKeys().map(storage.getString).join()).not.toContain('new-token')
  })

  it('explains an invalid address without a request', async () => {
    const { api } = await openSignIn()
    await requestCode('skipper@')
    expect(screen.getByText('Enter an email address like name@example.com')).toBeOnTheScreen()
    expect(api.requests).toEqual([])
  })

  it.each([
    ['code_incorrect', /That code isn’t right/],
    ['code_expired', /That code no longer works/],
    ['rate_limited', 'Too many tries. Try again in 2 minutes.'],
  ])('explains %s', async (code, expectedText) => {
    const { api } = await openSignIn()
    api.refuseRoute('POST /auth/session', code, { 'retry-after': '90' })
    await requestCode()
    await typeText('Six-digit code', '123456')
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('offers a new code after 30 s', async () => {
    const { api, advanceClock } = await openSignIn()
    await requestCode()
    expect(screen.getByRole('button', { name: /Send a new code/ })).toBeDisabled()
    await advanceClock(30_000)
    await submitButton('Send a new code')
    expect(api.listBodies('POST /auth/code')).toHaveLength(2)
  })
})

describe('a 401', () => {
  it('opens sign-in and keeps the workouts', async () => {
    const { stores } = await renderSignedInApp({
      url: '/duels',
      prepare({ api, stores }) {
        stores.workouts.saveWorkout(createWorkoutFixture())
        api.refuseRoute('GET /duels', 'unauthenticated')
      },
    })
    expect(screen.getByText('Please sign in again')).toBeOnTheScreen()
    expect(stores.workouts.listRecordIds()).toHaveLength(1)
  })

  it('waits for a running workout and its Summary', async () => {
    const { api, services, stores, advanceClock } = await renderSignedInApp({ url: '/workout/live?source=frontCam', duels: [createDuelFixture()], prepare: allowCamera })
    api.refuseRoute('GET /notices', 'unauthenticated')
    await advanceClock(1000)
    services.poseCamera.jump(60)
    await advanceClock(31_000)
    await flushRequests()
    expect(stores.account.getState().isSessionExpired).toBe(true)
    expect(screen).toHavePathname('/workout/live')

    await pressButton('End')
    await submitButton('Save')

    expect(screen).toHavePathname('/sign-in')
  })
})

describe('Account and sync', () => {
  it('opens the Paywall from the locked toggle', async () => {
    await renderApp({ url: '/settings' })
    await pressButton(/^Cloud sync/)
    expect(screen).toHavePathname('/paywall')
  })

  it('asks a signed-out Pro user to sign in', async () => {
    await renderApp({ url: '/settings', prepare: grantPro })
    await turnOnSync()
    expect(screen.getByText('Sign in to sync')).toBeOnTheScreen()
  })

  it('sends nothing while signed in with every feature off', async () => {
    const { api, advanceClock } = await renderSignedInApp({ url: '/settings' })
    await advanceClock(600_000)
    expect(api.requests).toEqual([])
  })

  it('asks before uploading to a second account', async () => {
    const { api } = await renderSignedInApp({
      url: '/settings',
      account: createAccountFixture({ isPro: true }),
      prepare({ stores }) {
        stores.workouts.saveWorkout(createWorkoutFixture())
        stores.account.update({ knownAccounts: { 'other-account': { isLeaderboardMember: false } } })
      },
    })
    await turnOnSync()
    expect(screen.getByText('Upload this phone’s workouts?')).toBeOnTheScreen()
    expect(api.requests).toEqual([])
  })

  it('counts the workouts that wait for a connection', async () => {
    const { api, services, stores } = await renderSignedInApp({ url: '/settings', account: createAccountFixture({ isPro: true }) })
    api.handleRoute('POST /sync', () => EMPTY_SYNC_REPLY)
    await turnOnSync()
    await act(async () => {
      services.networkStatus.setOnline(false)
      stores.workouts.saveWorkout(createWorkoutFixture())
    })
    expect(screen.getByText('1 workout waiting for a connection')).toBeOnTheScreen()
  })

  it('explains a 403 and stops asking', async () => {
    const account = createAccountFixture({ isPro: true })
    const { api, advanceClock } = await renderSignedInApp({
      url: '/settings',
      account,
      prepare({ api, stores }) {
        enableCloudSync(stores, account.id, { shouldUploadExisting: true })
        api.handleRoute('GET /account', () => new Promise(() => {}))
        api.refuseRoute('POST /sync', 'pro_required')
      },
    })
    await advanceClock(60_000)
    expect(screen.getByText('Pro has ended')).toBeOnTheScreen()
    expect(api.listBodies('POST /sync')).toHaveLength(1)
  })

  it('shows a saved alias', async () => {
    const { api } = await renderSignedInApp({ url: '/settings' })
    api.handleRoute('PATCH /account', ({ alias }) => createAccountFixture({ alias }))
    await pressButton(/Change name/)
    await typeText('Player name', '  Quick   Skipper ')
    await submitButton('Save name')
    expect(screen.getByText('Quick Skipper')).toBeOnTheScreen()
  })

  it('stays signed in when deleting the account fails', async () => {
    const { stores } = await renderSignedInApp({ url: '/settings' })
    await pressButton('Delete account')
    await submitButton('Delete account')
    expect(screen.getByText(/Skipline can’t be reached/)).toBeOnTheScreen()
    expect(stores.account.getState().account).not.toBeNull()
  })

  it('ends the session and clears the token and query cache with "Delete all data"', async () => {
    const { api, services, stores } = await renderSignedInApp({ url: '/settings' })
    api.handleRoute('DELETE /auth/session', () => undefined)
    stores.queryClient.setQueryData(['cached'], 1)

    await pressButton('Delete all data')
    await submitButton('Delete everything')

    expect(await services.tokenStorage.load()).toBeNull()
    expect(stores.queryClient.getQueryCache().getAll()).toEqual([])
    expect(api.requests).toMatchObject([{ route: 'DELETE /auth/session', authorization: 'Bearer session-token' }])
  })
})

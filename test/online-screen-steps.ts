import { act } from 'expo-router/testing-library'

import { prepareOnlineApp } from './online-fixtures'
import { renderApp } from './render-app'

/** Lets requests, their retries and the query cache's notifications run. */
export async function flushRequests(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(2000))
}

/** The app at `url`, signed in. `prepare` also receives the scripted `api`. */
export async function renderSignedInApp({ url = '/', prepare = undefined, ...fixtures } = {}) {
  let api
  const app = await renderApp({
    url,
    prepare(context) {
      api = prepareOnlineApp(context, fixtures)
      prepare?.({ ...context, api })
    },
  })
  await flushRequests()
  return { ...app, api }
}

import { act, fireEvent, screen } from 'expo-router/testing-library'

import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { allowCamera } from '@test/workout-screen-steps'

describe('starting from Home', () => {
  it('opens Live Workout in one tap when the default source is allowed', async () => {
    await renderApp({ prepare: allowCamera })
    await pressButton('Start Free Jump')
    expect(screen).toHavePathnameWithParams('/workout/live?mode=free&source=frontCam')
  })

  it('asks for no permission until a source is chosen', async () => {
    const { services } = await renderApp()
    await pressButton('Start Free Jump')
    expect(screen).toHavePathname('/workout/source')
    expect(await services.poseCamera.getPermissionStatus()).toBe('undetermined')
  })
})

describe('source picker', () => {
  it('starts with the chosen camera once it is allowed', async () => {
    await renderApp({ url: '/workout/source' })
    await pressButton(/Rear camera/)
    expect(screen.getByText('Rear camera · No target')).toBeOnTheScreen()
  })

  it('explains a refusal and links to Settings', async () => {
    const { services } = await renderApp({ url: '/workout/source', prepare: ({ services }) => services.poseCamera.setPermissionOutcome('denied') })
    await pressButton(/Front camera/)
    await pressButton('Open Settings')
    expect(services.systemSettings.getOpenCount()).toBe(1)
    expect(screen).toHavePathname('/workout/source')
  })

  it('offers the sources again after the camera is allowed in Settings', async () => {
    const { services } = await renderApp({ url: '/workout/source', prepare: ({ services }) => services.poseCamera.setPermissionStatus('denied') })
    await pressButton(/Front camera/)
    await act(async () => services.appActivity.setForeground(false))
    services.poseCamera.setPermissionStatus('granted')
    await act(async () => services.appActivity.setForeground(true))
    expect(screen.getByRole('button', { name: /Front camera/ })).toBeOnTheScreen()
  })

  it('passes on a target typed with a separator', async () => {
    await renderApp({ url: '/workout/source' })
    fireEvent.press(screen.getByRole('radio', { name: 'Jumps' }))
    fireEvent.changeText(screen.getByLabelText('Finish after'), '1 000')
    await pressButton(/Front camera/)
    expect(screen.getByText('Front camera · Target: 1,000 jumps')).toBeOnTheScreen()
  })

  it('does not start with an invalid target', async () => {
    await renderApp({ url: '/workout/source?targetUnit=minutes&targetValue=5' })
    fireEvent.changeText(screen.getByLabelText('Finish after'), '0')
    await pressButton(/Front camera/)
    expect(screen.getByText('Enter a whole number from 1 to 180.')).toBeOnTheScreen()
    expect(screen).toHavePathname('/workout/source')
  })
})

describe('interval setup', () => {
  it('shows the total time of a preset', async () => {
    await renderApp({ url: '/workout/interval' })
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Tabata' })))
    expect(screen.getByLabelText('Total time: 4:00')).toBeOnTheScreen()
  })

  it.each([['Work', '4', '5 to 600'], ['Rest', '601', '0 to 600'], ['Rounds', '2.5', '1 to 50']])('keeps %s %s and names the range', async (label, text, range) => {
    await renderApp({ url: '/workout/interval' })
    fireEvent.changeText(screen.getByLabelText(label), text)
    await pressButton('Start intervals')
    expect(screen.getByText(`Enter a whole number from ${range}.`)).toBeOnTheScreen()
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
  })

  it('remembers the last values', async () => {
    const { stores } = await renderApp({ url: '/workout/interval' })
    fireEvent.changeText(screen.getByLabelText('Work'), ' 45 ')
    await pressButton('Start intervals')
    expect(stores.lastInterval.getState()).toEqual({ workSec: 45, restSec: 15, rounds: 8 })
  })
})

describe('deep links', () => {
  it.each(['/workout/live?mode=game&gameId=rhythm&source=frontCam', '/workout/source?mode=interval', '/workout/summary?id=unknown'])('refuses %s', async (url) => {
    await renderApp({ url })
    expect(screen.getByText('We can’t open that workout')).toBeOnTheScreen()
  })

  it('asks for a source when the link has none', async () => {
    await renderApp({ url: '/workout/live?mode=skill&skillId=skier' })
    expect(screen).toHavePathname('/workout/source')
  })

  it('explains a denied camera in place of the workout', async () => {
    await renderApp({ url: '/workout/live?source=frontCam', prepare: ({ services }) => services.poseCamera.setPermissionStatus('denied') })
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen()
  })
})

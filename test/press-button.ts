import { act, fireEvent, screen } from 'expo-router/testing-library'

/** Also waits for what the press starts, such as a permission request. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })))
}

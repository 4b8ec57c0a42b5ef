import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { NativeTimePicker } from './native-time-picker'

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: jest.fn(() => null), DateTimePickerAndroid: { open: jest.fn() } }))

/** Returns the options that the platform's picker received. */
function openPicker(value, onChange) {
  render(<NativeTimePicker label="Reminder time" value={value} onChange={onChange} />)
  if (Platform.OS === 'ios')
    return DateTimePicker.mock.lastCall[0]
  fireEvent.press(screen.getByRole('button', { name: `Reminder time, ${value}` }))
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

describe('native time picker', () => {
  it('fault 14: opens at 00:30', () => {
    const { value } = openPicker('00:30', jest.fn())

    expect([value.getHours(), value.getMinutes()]).toEqual([0, 30])
  })

  it('fault 14: reports half past midnight as 00:30', () => {
    const onChange = jest.fn()

    openPicker('18:00', onChange).onValueChange({}, new Date(2026, 0, 15, 0, 30))

    expect(onChange).toHaveBeenCalledWith('00:30')
  })
})

import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { showError, toDay } from '@/shared/services';
import { SystemTheme } from '@/styles';
import { DateField, Overlays } from '.';

function moveKeyboard(event: 'keyboardDidShow' | 'keyboardDidHide', height: number) {
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));
}

test('a toast stays above a keyboard that was open already, and comes down with it', () => {
  moveKeyboard('keyboardDidShow', 300);
  render(<Overlays />, { wrapper: SystemTheme });
  act(() => showError('Not sent'));
  const toast = () => screen.UNSAFE_getByProps({ role: 'alert' });
  expect(toast().props.style).toContainEqual({ marginBottom: 300 });

  moveKeyboard('keyboardDidHide', 0);
  expect(toast().props.style).toContainEqual({ marginBottom: 0 });
});

function LastDay({ initial }: { initial: string | null }) {
  const [value, setValue] = useState(initial);
  return <DateField label="Last day" optional min="2090-05-01" value={value} onChange={setValue} />;
}

test.each([null, '2090-04-01'])('a date of %s opens on the first day that is allowed', (initial) => {
  render(<LastDay initial={initial} />, { wrapper: SystemTheme });
  const field = screen.getByRole('button', { name: 'Last day' });
  fireEvent.press(field);
  expect(toDay(screen.UNSAFE_getByType(DateTimePicker).props.value)).toBe('2090-05-01');
  // Android's dialog has an OK button. The iOS calendar has none, so the day that it shows is the value.
  const unchanged = initial ? '1 Apr 2090' : 'Choose a date';
  expect(field).toHaveAccessibilityValue({ text: Platform.OS === 'ios' ? '1 May 2090' : unchanged });
});

test('clearing a date closes its calendar', () => {
  render(<LastDay initial="2090-06-01" />, { wrapper: SystemTheme });
  fireEvent.press(screen.getByRole('button', { name: 'Last day' }));
  fireEvent.press(screen.getByRole('button', { name: 'Clear Last day' }));
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

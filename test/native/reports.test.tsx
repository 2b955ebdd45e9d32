import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DateTimeInput } from '../../src/screens/Reports/forms/DateTimeInput';
import { createSchool, db, pressButton, renderApp } from './support/renderApp';

const { addReportedEvent } = requireInNode('dev/sample/addPastEvent.ts');

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: async () => {} })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('a report is printed to a PDF and shared under a readable name', async () => {
  const { district, principal } = await createSchool();
  await addReportedEvent({ db }, district, {
    administrator: principal,
    event: { activated_at: Date.now() - 60_000 },
    endSeconds: 45,
  });
  await renderApp().signIn(principal);
  fireEvent.press(screen.getByRole('tab', { name: 'Events' }));
  await pressButton(/Drill log/);
  await pressButton(/Not signed off/);
  await screen.findByText('Students counted');

  await pressButton('Export');
  await pressButton('Export PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall[0].html).toContain('Lasted 0:45');
  expect(shareAsync.mock.lastCall[0]).toMatch(/cedar-ridge-elementary-lockdown-report-.+\.pdf$/);
});

test.each([
  ['date', '2026-10-05', '2026-03-08'],
  ['time', '09:00', '02:30'],
])('the platform’s %s picker returns what was chosen', async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<DateTimeInput mode={mode} label="Start" value={value} onChange={onChange} />);
  if (Platform.OS === 'android') await pressButton(/^Start/);
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;

  picker.mock.lastCall[0].onValueChange({}, new Date('2026-03-08T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

import { screen, waitFor } from '@testing-library/react-native';
import { setBrightnessAsync } from 'expo-brightness';
import { impactAsync } from 'expo-haptics';
import { cancelScheduledNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { createSchool, pressButton, renderApp } from './support/renderApp';

async function startAction(account, label) {
  await renderApp().signIn(account);
  await pressButton(label);
  await pressButton('Start');
}

test('the countdown gives strong haptics and then opens the event', async () => {
  await startAction((await createSchool()).teacher, 'Hold');

  await screen.findByText('In an emergency, call emergency services.');

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

test('Start schedules a silent notice for eight seconds later', async () => {
  await startAction((await createSchool()).teacher, 'Lockdown');

  expect(scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Lockdown not confirmed. Open Musterbell.', sound: false },
    trigger: { seconds: 8 },
  });
  await pressButton('Cancel');
  expect(cancelScheduledNotificationAsync).toHaveBeenCalled();
});

test('a real Lockdown dims the screen', async () => {
  const { district, teacher, principal } = await createSchool();
  await district.addEvent(principal);

  await renderApp().signIn(teacher);

  await waitFor(() => expect(setBrightnessAsync).toHaveBeenCalledWith(0.15));
});

test('a countdown during a real Lockdown does not vibrate', async () => {
  const { district, teacher, principal } = await createSchool();
  await district.addEvent(principal);
  await renderApp().signIn(teacher);
  await screen.findByRole('button', { name: /Lockdown is active/ });

  await pressButton('Evacuate');
  await pressButton('Start');
  await screen.findByText('In an emergency, call emergency services.');

  expect(impactAsync).not.toHaveBeenCalled();
});

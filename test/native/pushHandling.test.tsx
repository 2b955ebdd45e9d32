import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { setBrightnessAsync } from 'expo-brightness';
import { disableNetwork } from 'firebase/firestore';
import { planPushes } from '../../domain/notifications/pushPlan';
import { toRecipient } from '../../domain/push/device';
import { phone } from './support/notificationsMock';
import { openPhoneApp, renderPhoneApp, runNavigation } from './support/phoneApp';
import { closeApp, createSchool, pressButton, renderApp } from './support/renderApp';

/** Opens a principal's app during a Hold, and returns a builder of that Hold's pushes. */
async function openAppDuringHold() {
  const { district, teacher, principal } = await createSchool();
  const activated_at = Date.now() - 60_000;
  const event = await district.addEvent(teacher, { type: 'hold', activated_at });
  await openPhoneApp(principal);
  return function buildPush(kind) {
    const notice = { kind, event, actorId: null, recipientIds: [principal.id] };
    const context = { notificationId: kind, schoolName: 'Cedar Ridge', activeEvents: [event] };
    return planPushes(notice, [toRecipient(principal)], context)[0].payload;
  };
}

function tapNotification(payload) {
  return runNavigation(() => phone.tapNotification(payload));
}

async function expectHoldOpenAt(segmentName) {
  expect(await screen.findByRole('radio', { name: segmentName, checked: true })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Hold' })).toBeVisible();
}

test('a tap that starts the app cold opens its event and segment', async () => {
  const buildPush = await openAppDuringHold();
  await closeApp();

  phone.tapNotification(buildPush('need_help'));
  renderPhoneApp();

  await expectHoldOpenAt('Accountability');
});

test('a tap on a message switches the open event to its conversation', async () => {
  const buildPush = await openAppDuringHold();
  await tapNotification(buildPush('need_help'));
  await expectHoldOpenAt('Accountability');

  await tapNotification(buildPush('message'));

  await expectHoldOpenAt('Conversation');
});

test('a tap on a roll call leaves the open event for the Roll Calls tab', async () => {
  const buildPush = await openAppDuringHold();
  await tapNotification(buildPush('start'));
  await expectHoldOpenAt('Conversation');

  await tapNotification(buildPush('roll_call'));

  expect(await screen.findByRole('tab', { name: 'Roll Calls', selected: true })).toBeVisible();
});

test('a tap during a countdown waits until the countdown closes', async () => {
  const buildPush = await openAppDuringHold();
  await pressButton('Evacuate');
  await pressButton('Start');

  await tapNotification(buildPush('start'));

  await pressButton('Cancel');
  await expectHoldOpenAt('Conversation');
});

test('in the foreground the app sounds a repeated push once and the system stays mute', async () => {
  const push = (await openAppDuringHold())('need_help');

  const behaviors = await act(() => Promise.all([push, push].map(phone.receiveInForeground)));

  expect(behaviors[0]).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
});

test('a Lockdown known only from its push dims the screen and takes a Need Help', async () => {
  const { district, teacher, principal } = await createSchool();
  await openPhoneApp(teacher);
  await screen.findByRole('button', { name: 'Lockdown' });
  await closeApp();
  const notice = { kind: 'start', event: await district.addEvent(principal), actorId: null };
  const context = { notificationId: 'start', schoolName: 'Cedar Ridge', activeEvents: [] };
  phone.trayPayloads = [planPushes(notice, [toRecipient(teacher)], context)[0].payload];

  renderApp(({ backend }) => void disableNetwork(backend.firestore));

  await pressButton(/Lockdown is active/);
  expect(await screen.findByRole('button', { name: 'I Need Help' })).toBeVisible();
  expect(setBrightnessAsync).toHaveBeenCalledWith(0.15);
});

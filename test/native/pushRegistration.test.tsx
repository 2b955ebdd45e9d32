import { screen, waitFor } from '@testing-library/react-native';
import { getDevicePushTokenAsync } from 'expo-notifications';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Linking, Platform } from 'react-native';
import { phone } from './support/notificationsMock';
import {
  expectDevices,
  openPhoneApp,
  openTab,
  renderPhoneApp,
  returnToForeground,
  signOut,
} from './support/phoneApp';
import { closeApp, createSchool, pressButton } from './support/renderApp';

const ALERTS_OFF_WARNING = /^Alerts are off/;

async function openTeacherApp() {
  const { teacher, principal } = await createSchool();
  return { teacher, principal, ...(await openPhoneApp(teacher)) };
}

async function signOutOffline({ backend }) {
  phone.isOnline = false;
  await disableNetwork(backend.firestore);
  await signOut();
}

test('signing in registers the phone once, with what it allows', async () => {
  const { teacher } = await openTeacherApp();

  await expectDevices(teacher, [
    { platform: Platform.OS, app_version: '1.0.0', alerts_allowed: true, critical_allowed: true },
  ]);
  expect(getDevicePushTokenAsync).toHaveBeenCalledTimes(1);
});

test('denied permission is stored, and Home and Profile link to Settings', async () => {
  phone.permissionStatus = 'denied';
  const { teacher } = await openTeacherApp();

  await pressButton(ALERTS_OFF_WARNING);
  await openTab('Profile');
  await pressButton(ALERTS_OFF_WARNING);

  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
  await expectDevices(teacher, [{ alerts_allowed: false }]);
});

test('allowing alerts in Settings takes effect on returning to the app', async () => {
  phone.permissionStatus = 'denied';
  const { teacher } = await openTeacherApp();
  await screen.findByText(ALERTS_OFF_WARNING);

  phone.permissionStatus = 'granted';
  await returnToForeground();

  await waitFor(() => expect(screen.queryByText(/Open Settings/)).not.toBeOnTheScreen());
  await expectDevices(teacher, [{ alerts_allowed: true }]);
});

test('critical alerts off is stored, and the warning links to their setting', async () => {
  phone.isCriticalAllowed = false;
  Linking.sendIntent.mockResolvedValue();
  const { teacher } = await openTeacherApp();

  await pressButton(Platform.OS === 'ios' ? /^Critical alerts are off/ : /^Do Not Disturb/);

  expect(Platform.OS === 'ios' ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalled();
  await expectDevices(teacher, [{ alerts_allowed: true, critical_allowed: false }]);
});

test('a changed token replaces the Device row', async () => {
  const { teacher } = await openTeacherApp();

  phone.changeToken();

  await expectDevices(teacher, [{ push_token: phone.token }]);
});

test('signing out removes the Device row', async () => {
  const { teacher } = await openTeacherApp();

  await signOut();

  await expectDevices(teacher, []);
});

test('a phone signed out offline has revoked its token by the next launch', async () => {
  await signOutOffline((await openTeacherApp()).services);
  await closeApp();

  phone.isOnline = true;
  renderPhoneApp();

  await screen.findByRole('button', { name: 'Continue with Google' });
  await waitFor(() => expect(phone.isTokenValid).toBe(false));
});

test('a phone handed to another person is no longer addressed as the first', async () => {
  const { teacher, principal, services, signIn } = await openTeacherApp();
  await signOutOffline(services);
  await enableNetwork(services.backend.firestore);
  await expectDevices(teacher, [{ push_token: phone.token }]);

  await signIn(principal);

  await expectDevices(principal, [{ push_token: phone.token }]);
  await expectDevices(teacher, []);
});

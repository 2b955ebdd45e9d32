import { expect, test } from 'vitest';
import { describeTestResult } from '../../../domain/push/notificationTest';

function describeDevices(devices, unconfiguredPlatforms = []) {
  return describeTestResult({
    devices: devices.map((device) => ({ platform: 'ios', alerts_allowed: true, ...device })),
    unconfigured_platforms: unconfiguredPlatforms,
    is_silent: false,
  });
}

test('an accepted push reads as sent', () => {
  expect(describeDevices([{ status: 'accepted' }])).toMatchObject([
    { isSuccess: true, title: 'Sent to your iPhone' },
  ]);
});

test.each([
  [{ status: 'not_configured' }, 'Alerts to iPhones are not set up'],
  [{ status: 'failed' }, 'Not sent to your iPhone'],
  [{ status: 'rejected' }, 'Not sent to your iPhone'],
  [{ status: 'unregistered' }, 'Not sent to your iPhone'],
  [{ status: 'accepted', alerts_allowed: false }, 'Alerts are off on your iPhone'],
])('%o reads "%s"', (device, title) => {
  expect(describeDevices([device])).toMatchObject([{ isSuccess: false, title }]);
});

test('without a phone it also names each channel that is not set up', () => {
  expect(describeDevices([], ['android'])).toMatchObject([
    { isSuccess: false, title: 'No phone is registered' },
    { isSuccess: false, title: 'Alerts to Android phones are not set up' },
  ]);
});

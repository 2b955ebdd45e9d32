import { uniqBy } from 'es-toolkit';
import { PLATFORM_LABELS, type Device, type DevicePlatform } from './device';
import type { PushPayload, SendStatus } from './pushGateway';

type TestedDevice = Pick<Device, 'platform' | 'alerts_allowed'> & { status: SendStatus };

export interface NotificationTestResult {
  devices: TestedDevice[];
  unconfigured_platforms: DevicePlatform[];
  is_silent: boolean;
}

interface TestOutcome {
  isSuccess: boolean;
  title: string;
  message: string;
}

export function createTestPayload(testId: string, isSilent: boolean): PushPayload {
  return {
    kind: 'test',
    isDrill: false,
    title: 'Musterbell test',
    body: 'Notifications reach this phone. This is only a test.',
    eventId: null,
    notificationId: `test_${testId}`,
    collapseId: 'test',
    urgency: isSilent ? 'silent' : 'normal',
    sound: isSilent ? null : 'chime',
    // A stored test could displace a stored alarm, or chime after a Lockdown has begun.
    ttlSeconds: 0,
  };
}

export function describeMissingChannel(platform: DevicePlatform): string {
  return `Alerts to ${PLATFORM_LABELS[platform]}s are not set up`;
}

function createFailure(title: string, message: string): TestOutcome {
  return { isSuccess: false, title, message };
}

function createMissingChannelFailure(platform: DevicePlatform): TestOutcome {
  return createFailure(
    describeMissingChannel(platform),
    'Nothing was sent. Tell your district’s IT team.',
  );
}

function describeDevice(device: TestedDevice, isSilent: boolean): TestOutcome {
  const phone = `your ${PLATFORM_LABELS[device.platform]}`;
  const notSentTitle = `Not sent to ${phone}`;
  switch (device.status) {
    case 'not_configured':
      return createMissingChannelFailure(device.platform);
    case 'failed':
      return createFailure(notSentTitle, 'Its notification service did not answer. Try again.');
    case 'rejected':
      return createFailure(
        notSentTitle,
        'Its notification service refused the test. Tell your district’s IT team.',
      );
    case 'unregistered':
      return createFailure(notSentTitle, 'Sign out and in again on that phone, then try again.');
    case 'accepted':
      if (!device.alerts_allowed) {
        return createFailure(`Alerts are off on ${phone}`, 'Turn them on in its settings.');
      }
      return {
        isSuccess: true,
        title: `Sent to ${phone}`,
        message: isSilent
          ? 'It makes no sound while a Lockdown is active.'
          : 'It should arrive with a chime in a few seconds.',
      };
  }
}

export function describeTestResult(result: NotificationTestResult): TestOutcome[] {
  if (result.devices.length === 0) {
    return [
      createFailure(
        'No phone is registered',
        'Nothing was sent. Sign in to Musterbell on your phone. A browser alerts you only while it is open.',
      ),
      ...result.unconfigured_platforms.map(createMissingChannelFailure),
    ];
  }
  const outcomes = result.devices.map((device) => describeDevice(device, result.is_silent));
  return uniqBy(outcomes, (outcome) => outcome.title);
}

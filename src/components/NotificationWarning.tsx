import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useAlertPermissions } from '../device/push/useAlertPermissions';
import { WarningStrip } from './layout/WarningStrip';

const DO_NOT_DISTURB_ACCESS_INTENT = 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS';

/** Stays for as long as the phone's settings could keep an alarm from sounding. */
export function NotificationWarning(): ReactNode {
  const permissions = useAlertPermissions();
  if (!permissions) return null;
  if (!permissions.alerts_allowed) {
    return (
      <WarningStrip
        icon="notifications-off"
        text="Alerts are off, so you will miss alarms. Open Settings."
        onPress={() => Linking.openSettings()}
      />
    );
  }
  if (permissions.critical_allowed) return null;
  return Platform.OS === 'android' ? (
    <WarningStrip
      icon="moon"
      text="Do Not Disturb can silence alarms. Open Settings to allow Musterbell."
      // Android Go phones have no screen for this intent.
      onPress={() =>
        Linking.sendIntent(DO_NOT_DISTURB_ACCESS_INTENT).catch(() => Linking.openSettings())
      }
    />
  ) : (
    <WarningStrip
      icon="volume-mute"
      text="Critical alerts are off, so a muted phone stays silent. Open Settings."
      onPress={() => Linking.openSettings()}
    />
  );
}

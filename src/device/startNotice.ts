import * as Notifications from 'expo-notifications';
import { formatEventTitle } from '../../domain/events/event';
import { getAndroidChannelId } from '../../domain/push/androidChannels';
import type { StartNoticeService } from '../services';

const NOTICE_ID = 'start_not_confirmed';
const NOTICE_DELAY_SECONDS = 8;

export const startNotice: StartNoticeService = {
  async schedule(event) {
    await Notifications.scheduleNotificationAsync({
      identifier: NOTICE_ID,
      content: {
        title: `${formatEventTitle(event)} not confirmed. Open Musterbell.`,
        sound: false,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: NOTICE_DELAY_SECONDS,
        channelId: getAndroidChannelId(null),
      },
    });
  },
  async withdraw() {
    await Notifications.cancelScheduledNotificationAsync(NOTICE_ID);
    await Notifications.dismissNotificationAsync(NOTICE_ID);
  },
};

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };
export const scheduleNotificationAsync = jest.fn(async () => {});
export const cancelScheduledNotificationAsync = jest.fn(async () => {});
export const dismissNotificationAsync = jest.fn(async () => {});

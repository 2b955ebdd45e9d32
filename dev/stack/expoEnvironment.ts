/** Expo needs no account and no internet to run or export this project. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Makes --localhost listen on 127.0.0.1, the second origin that the README offers.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
};

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Musterbell',
  slug: 'musterbell',
  scheme: 'musterbell',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;

import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Water Station Ledger',
  slug: 'water-station-ledger',
  version,
  scheme: 'waterstation',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  android: { package: 'ph.waterstation.ledger' },
  ios: { bundleIdentifier: 'ph.waterstation.ledger', supportsTablet: true },
  web: { bundler: 'metro', output: 'single', lang: 'en-PH' },
};

export default config;

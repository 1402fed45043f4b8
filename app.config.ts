import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// A development build needs the network, so it is a separate app with a ledger of its own.
const development = process.env.WATER_STATION_VARIANT === 'development';

// An update keeps the ledger only while this id and the signing key stay the same.
const id = development ? 'ph.waterstation.ledger.dev' : 'ph.waterstation.ledger';

const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);
const buildNumber = major * 10_000 + minor * 100 + patch;

const WATER_BLUE = '#0B5C8A';
const DEEP_BLUE = '#0F3850';

// Expo's template and the libraries ask for these. The gallery and file pickers work without them.
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];
const blocked = development ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, 'INTERNET'];

const cameraPermission =
  'The camera photographs receipts, and reads the codes that pass a run between the tablet and a driver’s phone. The pictures stay on this device.';
const photosPermission = 'A receipt that you choose is copied into the ledger on this device.';

const config: ExpoConfig = {
  name: development ? 'Water Ledger Dev' : 'Water Station Ledger',
  slug: 'water-station-ledger',
  version,
  scheme: development ? 'waterstation-dev' : 'waterstation',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: id,
    versionCode: buildNumber,
    // Left on, Android uploads the database to Google Drive.
    allowBackup: false,
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: WATER_BLUE,
    },
  },
  ios: {
    bundleIdentifier: id,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    // usesNonExemptEncryption is left unset, so that App Store Connect asks the publisher. The app has a cipher of its
    // own for a driver's phone, and whether that is exempt depends on where it is sold.
  },
  web: { bundler: 'metro', output: 'single', lang: 'en-PH', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutICloudBackup.ts',
    ...(development ? [] : ['./plugins/withOwnSigningKey.ts']),
    [
      'expo-camera',
      // The reader of QR codes is bundled, so it needs no network.
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: true,
      },
    ],
    // `cameraPermission: false` here would block the camera for the whole app.
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-dev-client', { addGeneratedScheme: development }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: WATER_BLUE,
        dark: { backgroundColor: DEEP_BLUE },
      },
    ],
  ],
};

export default config;

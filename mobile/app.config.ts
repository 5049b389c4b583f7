import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const NAVY = '#203686';

const config: ExpoConfig = {
  name: 'Tidecall',
  slug: 'tidecall',
  scheme: 'tidecall',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'ca.tidecall.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'ca.tidecall.app',
    // Expo's template asks for these. A PDF leaves by the share sheet, which needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
  },
  web: {
    output: 'single',
    lang: 'en-CA',
    favicon: './assets/images/favicon.png',
    description:
      'Order seafood that is still in the sea, for restaurants in Vancouver and Whistler.',
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 140, backgroundColor: NAVY },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.TIDECALL_API_URL },
};

export default config;

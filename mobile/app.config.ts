import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebaseFiles';

const page = '#07111F';
const appId = process.env.APP_ID ?? 'app.petri.angler';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Petri uses the camera to photograph your catch.',
    NSPhotoLibraryUsageDescription:
      'Petri uses the photos that you choose for catches, messages and your profile.',
    NSLocationWhenInUseUsageDescription:
      'Petri uses your location to find waters and anglers nearby and to note the spot of a catch. Others see a spot only if you share it.',
  },
  de: {
    NSCameraUsageDescription: 'Petri nutzt die Kamera, um deinen Fang zu fotografieren.',
    NSPhotoLibraryUsageDescription:
      'Petri nutzt die Fotos, die du für Fänge, Nachrichten und dein Profil auswählst.',
    NSLocationWhenInUseUsageDescription:
      'Petri nutzt deinen Standort, um Gewässer und Angler in der Nähe zu finden und die Fangstelle zu merken. Andere sehen sie nur, wenn du sie teilst.',
  },
};

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  // CocoaPods with static frameworks is the one linkage that Firebase and the map library both accept.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Petri',
  slug: 'petri',
  scheme: 'petri',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: page,
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: page,
    },
    // Drafts and cached catches hold spots, which should not reach a cloud backup unasked.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', lang: 'de' },
  extra: { firebase: firebaseFiles !== null, androidMaps: Boolean(process.env.ANDROID_MAPS_API_KEY) },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 220, backgroundColor: page }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00D4AA' }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

export default config;

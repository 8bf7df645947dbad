import { flavors } from '@catppuccin/palette';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APP_ID = 'app.hookrow';
const { latte, mocha } = flavors;

const face = (weight: number, name: string): { weight: number; path: string } => ({
  weight,
  path: `@expo-google-fonts/figtree/${weight}${name}/Figtree_${weight}${name}.ttf`,
});
const widgetFaces = [face(400, 'Regular'), face(700, 'Bold'), face(800, 'ExtraBold')];
const faces = [...widgetFaces, face(600, 'SemiBold')];

const fonts = {
  ios: { fonts: faces.map(({ path }) => path) },
  // The app reads a font family from Android's resources, and the widgets read files from its assets.
  android: {
    fonts: [{ fontFamily: 'Figtree', fontDefinitions: faces }, ...widgetFaces.map(({ path }) => path)],
  },
};

const splash = {
  image: './assets/images/splash.png',
  imageWidth: 160,
  backgroundColor: latte.colors.base.hex,
  dark: { image: './assets/images/splash.png', backgroundColor: mocha.colors.base.hex },
};

const speech = {
  microphonePermission:
    'Hookrow listens for commands such as “next row” while Voice is on. The sound never leaves this device.',
  speechRecognitionPermission: 'Hookrow recognises commands such as “next row” on this device.',
  // Android hides other apps from this one, and either of these may hold the on-device recognizer.
  androidSpeechServicePackages: ['com.google.android.as', 'com.google.android.tts'],
};

const iosWidgets = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: 'Today',
      displayName: 'Today',
      description: 'Your row, progress and next instruction.',
      ios: {
        supportedFamilies: [
          'systemSmall',
          'systemMedium',
          'accessoryRectangular',
          'accessoryCircular',
          'accessoryInline',
        ],
      },
    },
  ],
};

const twoCellsHigh = { minHeight: '110dp', targetCellHeight: 2, resizeMode: 'horizontal|vertical' } as const;
const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      ...twoCellsHigh,
      name: 'TodaySmall',
      label: 'Row',
      description: 'Your row and progress.',
      minWidth: '130dp',
      targetCellWidth: 2,
      previewImage: './assets/images/widget-small.png',
    },
    {
      ...twoCellsHigh,
      name: 'TodayMedium',
      label: 'Row and instruction',
      description: 'Your row, progress and next instruction.',
      minWidth: '250dp',
      targetCellWidth: 4,
      previewImage: './assets/images/widget-medium.png',
    },
  ],
};

function serverOrigin(address: string): string {
  const url = URL.parse(address);
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new Error(
    'HOOKROW_SERVER_URL must be an http or https address with only a host and a port, such as https://sync.example.com',
  );
}

export default function appConfig(): ExpoConfig {
  const serverAddress = process.env.HOOKROW_SERVER_URL?.trim();
  return {
    name: 'Hookrow',
    slug: 'hookrow',
    scheme: 'hookrow',
    icon: './assets/images/icon.png',
    primaryColor: latte.colors.mauve.hex,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: latte.colors.mauve.hex,
      },
      // Expo's template and libraries ask for these, for features that Hookrow does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { output: 'single', favicon: './assets/images/favicon.png' },
    plugins: [
      ['expo-font', fonts],
      ['expo-splash-screen', splash],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-speech-recognition', speech],
      './plugins/withoutPush.ts',
      ['expo-widgets', iosWidgets],
      ['react-native-android-widget', androidWidgets],
      ['./plugins/withStorageSize.ts', { megabytes: 512 }],
    ],
    extra: serverAddress ? { serverUrl: serverOrigin(serverAddress) } : {},
  };
}

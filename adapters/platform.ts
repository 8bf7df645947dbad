import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { TabLock } from '@/core/ports/device';

/** What only a phone, or only a browser, has. */
export interface PlatformParts {
  /** Absent in a phone build that was given no server. */
  serverUrl?: string;
  openSettings?: () => void;
  tabLock?: TabLock;
  followReleases?: () => void;
}

export const platform: PlatformParts = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl as string | undefined,
  openSettings: () => void Linking.openSettings(),
};

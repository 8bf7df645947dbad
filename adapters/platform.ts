import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { TabLock } from '@/core/ports/device';

/** What differs between a phone and a browser. */
export interface PlatformParts {
  /** Absent in a phone build that was given no server. */
  serverUrl?: string;
  newId: () => string;
  openSettings?: () => void;
  tabLock?: TabLock;
  followReleases?: () => void;
}

export const platform: PlatformParts = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl as string | undefined,
  newId: randomUUID,
  openSettings: () => void Linking.openSettings(),
};

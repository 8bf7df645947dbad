import type { PlatformParts } from './platform';
import { followReleases } from './releases';
import { createTabLock } from './tabLock';

export const platform: PlatformParts = {
  serverUrl: location.origin,
  newId: () => crypto.randomUUID(),
  tabLock: createTabLock(),
  followReleases,
};

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/core/ports/device';

// In a browser, from SQLite on Android, and from iOS, where the error's code is part of its text.
const NO_ROOM = /quota|SQLITE_FULL|disk is full|Code=640\b|No space left/i;

export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: (entries) => AsyncStorage.multiSet(entries),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  isFull: (error) => NO_ROOM.test(String(error)),
};

import type {
  Clock,
  Haptics,
  KeyValueStorage,
  Lifecycle,
  Network,
  ScreenLock,
  TabLock,
  UsePedal,
} from './device';
import type { SignIn, SyncServer } from './sync';
import type { Recognizer, Speaker } from './voice';
import type { Widgets } from './widgets';

export interface StoreAdapters {
  clock: Clock;
  storage: KeyValueStorage;
  haptics: Haptics;
  lifecycle: Lifecycle;
  network: Network;
  recognizer: Recognizer;
  speaker: Speaker;
  widgets?: Widgets;
  signIn: SignIn;
  connect(token: string): SyncServer;
}

/** Everything outside the app, as an entry point hands it in. */
export interface Adapters extends StoreAdapters {
  hasServer: boolean;
  screenLock: ScreenLock;
  usePedal: UsePedal;
  openSettings?: () => void;
  tabLock?: TabLock;
}

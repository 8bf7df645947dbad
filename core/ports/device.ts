export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** A random UUID. */
  newId(): string;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** Whether a write failed for lack of room. */
  isFull(error: unknown): boolean;
}

/** Browser tabs share one storage, so only the tab that holds this lock may open it. */
export interface TabLock {
  /** Resolves once this tab holds the lock. `onBusy` is called first if it has to wait. */
  acquire(onBusy: () => void): Promise<void>;
  takeOver(): void;
}

export type Feel = 'tap' | 'rollover' | 'marker' | 'back' | 'refused';

export interface Haptics {
  play(feel: Feel): void;
}

export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  phase(): AppPhase;
  onPhase(listener: (phase: AppPhase) => void): Unsubscribe;
}

export interface Network {
  onReconnect(listener: () => void): Unsubscribe;
}

/** Calls `onPedal` once for each press of a counting key, for as long as `active` is true. */
export type UsePedal = (active: boolean, onPedal: () => void) => void;

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

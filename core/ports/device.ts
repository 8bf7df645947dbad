export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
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

import { addNetworkStateListener } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppPhase, Lifecycle, Network } from '@/core/ports/device';

const phaseOf = (state: AppStateStatus): AppPhase =>
  state === 'background' || state === 'inactive' ? state : 'active';

export const lifecycle: Lifecycle = {
  phase: () => phaseOf(AppState.currentState),
  onPhase(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(phaseOf(state)));
    return () => subscription.remove();
  },
};

export const network: Network = {
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};

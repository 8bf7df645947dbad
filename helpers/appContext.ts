import { createContext, use } from 'react';

import type { Adapters } from '@/core/ports/adapters';
import type { Stores } from '@/stores/stores';

export type App = Stores & { adapters: Adapters };

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This component needs the stores to be open.');
  return app;
}

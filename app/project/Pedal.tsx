import { useCallback, type ReactNode } from 'react';

import { useApp } from '@/helpers/appContext';

import type { Routes } from '../navigation/routes';
import { useRootState } from '../navigation/useRootState';

/** Counts keys on the Counter in front. A phone has one key listener, so the app has one of these. */
export function Pedal(): ReactNode {
  const { adapters, sitting } = useApp();
  const front = useRootState()?.routes.at(-1);
  const projectId = front?.name === 'Counter' ? (front.params as Routes['Counter']).projectId : '';
  const onPedal = useCallback(() => sitting(projectId).step('add', 'key'), [sitting, projectId]);
  adapters.usePedal(projectId !== '', onPedal);
  return null;
}

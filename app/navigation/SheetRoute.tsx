import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { StackScreenProps } from '@react-navigation/stack';
import { createElement, useEffect, type ReactNode } from 'react';

import { useApp } from '@/helpers/appContext';
import { ProjectContext } from '@/helpers/useWork';

import type { SHEETS } from '../sheets';
import type { Routes } from './routes';

let sheets: typeof SHEETS | undefined;
const loaded$ = observable(false);

/** All sheets sit behind this one import, which keeps forms and gestures out of the first load. */
export async function loadSheets(): Promise<boolean> {
  sheets ??= (await import('../sheets').catch(() => undefined))?.SHEETS;
  loaded$.set(sheets !== undefined);
  return loaded$.peek();
}

export function SheetRoute({ route, navigation }: StackScreenProps<Routes, 'Sheet'>): ReactNode {
  const { name, projectId = '', id } = route.params;
  const { prompts } = useApp();
  const loaded = useValue(loaded$);

  useEffect(() => {
    void loadSheets().then((succeeded) => {
      if (succeeded) return;
      prompts.toast('Hookrow has not finished loading. Check your connection.');
      navigation.goBack();
    });
  }, [navigation, prompts]);

  return (
    loaded &&
    sheets && <ProjectContext value={projectId}>{createElement(sheets[name], { id })}</ProjectContext>
  );
}

import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useMemo } from 'react';

import { ProjectContext } from '@/helpers/useWork';

import type { SheetName, SheetParams, TabName } from './routes';

export interface Go {
  tab(name: TabName): void;
  project(projectId: string): void;
  sheet(name: SheetName, id?: string): void;
  /** Turns the sheet on top into another. One that slid out would take focus from the new sheet's field. */
  otherSheet(name: SheetName): void;
}

export function useGo(): Go {
  const root = use(NavigationContainerRefContext);
  const projectId = use(ProjectContext);

  return useMemo(() => {
    // A second tap that lands before the sheet does must not open it twice.
    const isOnTop = (name: SheetName): boolean =>
      (root?.getCurrentRoute()?.params as SheetParams | undefined)?.name === name;
    return {
      tab: (screen) => root?.dispatch(StackActions.popTo('Tabs', { screen })),
      project(id) {
        const [tabs, open] = root?.getRootState()?.routes ?? [];
        if (!tabs || (open?.name === 'Counter' && (open.params as SheetParams).projectId === id)) return;
        const counter = { key: `Counter-${id}`, name: 'Counter', params: { projectId: id } };
        root?.dispatch(
          CommonActions.reset({ ...root.getRootState(), index: 1, routes: [tabs, counter] } as never),
        );
      },
      sheet: (name, id) =>
        void (isOnTop(name) || root?.dispatch(StackActions.push('Sheet', { name, projectId, id }))),
      otherSheet: (name) => root?.dispatch(CommonActions.setParams({ name })),
    };
  }, [root, projectId]);
}

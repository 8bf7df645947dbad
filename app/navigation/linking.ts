import { findFocusedRoute, type InitialState, type LinkingOptions } from '@react-navigation/native';

import type { Routes } from './routes';

const UUID = /^[\da-f-]{36}$/i;

/** The screen in view, under any sheets. */
export function screenOf(state: InitialState): ReturnType<typeof findFocusedRoute> {
  const routes = state.routes.filter(({ name }) => name !== 'Sheet');
  return findFocusedRoute({ routes, index: routes.length - 1 });
}

/** Screens have addresses and sheets have none, so a reload or a widget always lands on a whole screen. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['hookrow://'],
  filter: (url) => !url.includes('/signed-in'),
  getStateFromPath(path) {
    const [page, projectId = ''] = path
      .replace(/[?#].*/, '')
      .split('/')
      .filter(Boolean);
    const tab = page === 'settings' || page === 'signed-in' ? 'Settings' : 'Dashboard';
    const tabs = { name: 'Tabs', state: { routes: [{ name: tab }] } };
    if (page === 'project' && UUID.test(projectId))
      return { routes: [tabs, { name: 'Counter', params: { projectId } }] };
    if (page === 'new') return { routes: [tabs, { name: 'Sheet', params: { name: 'newProject' } }] };
    return { routes: [tabs] };
  },
  getPathFromState(state) {
    const screen = screenOf(state);
    if (screen?.name === 'Counter') return `/project/${(screen.params as Routes['Counter']).projectId}`;
    return screen?.name === 'Settings' ? '/settings' : '/';
  },
  // With no action, a link replaces the whole stack, and two Counters are never open at once.
  getActionFromState: () => undefined,
};

import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabName = 'Dashboard' | 'Settings';
export type TabRoutes = Record<TabName, undefined>;

export type SheetName =
  | 'newProject'
  | 'editProject'
  | 'menu'
  | 'goToRow'
  | 'history'
  | 'repeat'
  | 'counters'
  | 'counter'
  | 'steps'
  | 'step'
  | 'instructions'
  | 'markers'
  | 'marker'
  | 'conflict'
  | 'language'
  | 'deletedProjects';

export type SheetParams = {
  name: SheetName;
  projectId?: string;
  /** The record that the sheet edits. Without it, a form adds one. */
  id?: string;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Counter: { projectId: string };
  Sheet: SheetParams;
};

import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useApp } from '@/helpers/appContext';

import { useGo } from '../../navigation/useGo';
import { usePagePadding } from '../usePagePadding';
import { NoProjects } from './NoProjects';
import { Warnings } from './Warnings';

/** What stands beside the sidebar until a project is opened. */
export function Welcome(): ReactNode {
  const { today, paused, finished } = useValue(useApp().glances$.lists);
  const go = useGo();
  return (
    <ScrollView contentContainerStyle={[usePagePadding(), { gap: 12 }]}>
      <Warnings />
      {today ? (
        <Notice
          icon="tap"
          title="Pick up where you left off"
          message="Your place is kept. Carry on, or choose another project from the list."
        >
          <Button title="Continue counting" icon="play" onPress={() => go.project(today)} />
        </Notice>
      ) : (
        <NoProjects title={paused.length + finished.length > 0 ? 'Nothing on the hook' : undefined} />
      )}
    </ScrollView>
  );
}

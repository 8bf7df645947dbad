import { useValue } from '@legendapp/state/react';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { PROJECT_STATUSES } from '@/core/limits';
import type { Project } from '@/core/records';
import { useApp } from '@/helpers/appContext';
import { capitalised } from '@/helpers/wording';

import { usePagePadding } from '../usePagePadding';
import { NoProjects } from './NoProjects';
import { ProjectCard } from './ProjectCard';
import { Warnings } from './Warnings';

const NONE: Record<Project['status'], string> = {
  active: 'No active projects. Start one with the + button.',
  paused: 'No paused projects. Pause one from its menu to put it aside.',
  finished: 'No finished projects yet. Keep hooking!',
};

export function ProjectList({ inSidebar = false }: { inSidebar?: boolean }): ReactNode {
  const { today, ...lists } = useValue(useApp().glances$.lists);
  const [status, setStatus] = useState<Project['status']>('active');
  const hasProjects = PROJECT_STATUSES.some((each) => lists[each].length > 0);
  const list = useRef<FlatList<string>>(null);
  const wasHidden = useRef(false);

  // A browser gives the list no size behind the Counter, and it then draws its first cards wherever it was.
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (wasHidden.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    wasHidden.current = nativeEvent.layout.height === 0;
  }

  const header = (
    <View style={styles.header}>
      <Text level={1} variant="title">
        Hookrow
      </Text>
      {!inSidebar && <Warnings />}
      {today && <ProjectCard projectId={today} look="today" />}
      {hasProjects && (
        <View style={styles.chips}>
          {PROJECT_STATUSES.map((each) => (
            <Button
              key={each}
              title={capitalised(each)}
              on={each === status}
              look={each === status ? 'accent' : 'card'}
              onPress={() => setStatus(each)}
            />
          ))}
        </View>
      )}
    </View>
  );
  const none = (
    <Text tone="secondary" style={styles.none}>
      {today && status === 'active' ? 'Your other active projects will show here.' : NONE[status]}
    </Text>
  );

  return (
    <FlatList
      ref={list}
      onLayout={onLayout}
      data={lists[status].filter((id) => id !== today)}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <ProjectCard projectId={item} look={inSidebar ? 'brief' : 'full'} />}
      initialNumToRender={5}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={hasProjects || inSidebar ? none : <NoProjects />}
      contentContainerStyle={usePagePadding()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  none: { paddingHorizontal: 16, paddingVertical: 32, textAlign: 'center' },
});

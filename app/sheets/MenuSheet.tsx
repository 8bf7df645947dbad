import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { Text } from '@/components/Text';
import { hues } from '@/constants/palette';
import type { Project } from '@/core/records';
import { useApp } from '@/helpers/appContext';
import { useClose } from '@/helpers/useClose';
import { useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';
import { DeleteProjectButton } from './ProjectForm';

export function MenuSheet(): ReactNode {
  const { projects, prompts, feel } = useApp();
  const { id, name, status, notes } = useWork(({ project }) => project);
  const go = useGo();
  const close = useClose();
  const isOpen = status !== 'finished';

  const becomes = (next: Project['status'], message: string) => (): void => {
    close();
    projects.setStatus(id, next);
    feel(next === 'finished' ? 'rollover' : 'tap');
    prompts.toast(message);
  };

  return (
    <Sheet title={name}>
      <SheetBody>
        <Group>
          {isOpen && <Row title="Edit project" icon="edit" onPress={() => go.otherSheet('editProject')} />}
          {isOpen && (
            <Row title="Go to row" icon="goTo" hue={hues.blue} onPress={() => go.otherSheet('goToRow')} />
          )}
          <Row title="History" icon="history" hue={hues.teal} onPress={() => go.otherSheet('history')} />
          {status === 'active' && (
            <Row
              title="Pause project"
              icon="pause"
              hue={hues.yellow}
              onPress={becomes('paused', 'Project paused')}
            />
          )}
          {status === 'paused' && (
            <Row
              title="Resume project"
              icon="play"
              hue={hues.yellow}
              onPress={becomes('active', 'Project resumed')}
            />
          )}
          {isOpen && (
            <Row
              title="Finish project"
              icon="finish"
              hue={hues.green}
              onPress={becomes('finished', 'Well done!')}
            />
          )}
          {!isOpen && (
            <Row
              title="Reopen project"
              icon="play"
              hue={hues.green}
              onPress={becomes('active', 'Project reopened')}
            />
          )}
        </Group>
        {notes !== '' && (
          <Group title="Notes">
            <Text selectable style={styles.notes}>
              {notes}
            </Text>
          </Group>
        )}
        {!isOpen && <DeleteProjectButton />}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: 14 } });

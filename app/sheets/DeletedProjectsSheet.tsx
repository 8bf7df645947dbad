import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { fillsCard, ListCard, SheetList } from '@/components/SheetList';
import { useApp } from '@/helpers/appContext';

export function DeletedProjectsSheet(): ReactNode {
  const { glances$, projects, prompts } = useApp();
  const { lists, byId } = useValue(glances$);

  function restore(projectId: string): void {
    projects.setDeleted(projectId, false);
    prompts.toast('Project restored');
  }

  return (
    <Sheet title="Deleted projects">
      <SheetList
        data={lists.deleted.flatMap((id) => byId[id] ?? [])}
        keyExtractor={({ projectId }) => projectId}
        renderItem={({ item: { projectId, name, row } }) => (
          <ListCard>
            <Row title={name} detail={`Row ${row}`} style={fillsCard}>
              <Button
                title="Restore"
                label={`Restore ${name}`}
                look="link"
                onPress={() => restore(projectId)}
              />
            </Row>
          </ListCard>
        )}
        ListEmptyComponent={
          <Notice icon="check" title="All restored" message="Your projects are back on the Dashboard." />
        }
      />
    </Sheet>
  );
}

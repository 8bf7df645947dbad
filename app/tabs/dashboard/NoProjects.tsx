import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { useGo } from '../../navigation/useGo';

export function NoProjects({ title = 'No projects yet' }: { title?: string }): ReactNode {
  const go = useGo();
  return (
    <Notice
      icon="counters"
      title={title}
      message="Give your work a name, and Hookrow keeps your place from the first row to the last."
    >
      <Button title="New Project" icon="add" onPress={() => go.sheet('newProject')} />
    </Notice>
  );
}

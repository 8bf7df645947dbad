import { use } from 'react';

import { isEditable } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { ProjectContext } from '@/helpers/useWork';

/** Another device may finish or delete the project under an open form. Saving then has to reopen it first. */
export function useWhenEditable(): (save: () => void) => void {
  const { ledger, projects, prompts } = useApp();
  const projectId = use(ProjectContext);
  return (save) => {
    const work = ledger.work(projectId);
    if (!work || isEditable(work)) return save();
    const message = `This project was ${work.project.deleted ? 'deleted' : 'finished'} on another device.`;
    prompts.confirm({ title: 'Reopen the project to save?', message, verb: 'Reopen' }, () => {
      projects.setDeleted(projectId, false);
      projects.setStatus(projectId, 'active');
      save();
    });
  };
}

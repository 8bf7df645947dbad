import { use, type ReactNode } from 'react';

import { useApp } from '@/helpers/appContext';

import { Button } from '../Button';
import { FormActionsContext } from './FormSheet';

interface Props {
  /** "project", "step". */
  what: string;
  name: string;
  consequence: string;
  onDelete(): void;
}

export function DeleteButton({ what, name, consequence, onDelete }: Props): ReactNode {
  const { prompts } = useApp();
  const form = use(FormActionsContext);
  const question = { title: `Delete “${name}”?`, message: consequence, verb: 'Delete' };
  const ask = (): void => prompts.confirm(question, form ? () => form.leave(onDelete) : onDelete);
  return <Button title={`Delete ${what}`} icon="delete" look="destructive" onPress={ask} />;
}

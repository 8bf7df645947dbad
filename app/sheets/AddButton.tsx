import type { ReactNode } from 'react';

import { RoundButton } from '@/components/RoundButton';
import { isEditable } from '@/core/work';
import { useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';

export function AddButton({ what }: { what: 'counter' | 'step' | 'marker' }): ReactNode {
  const go = useGo();
  return (
    useWork(isEditable) && (
      <RoundButton icon="add" label={`Add ${what}`} look="accent" onPress={() => go.sheet(what)} />
    )
  );
}

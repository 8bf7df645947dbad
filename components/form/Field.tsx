import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

import { useAnnouncement } from '../Announcement';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
  /** The id of the line under the control, for the control to name as its description. */
  noteId?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, noteId, children }: Props): ReactNode {
  const styles = useFieldStyles();
  const note = error ?? hint;
  useAnnouncement(error ? `${label}: ${error}` : '');
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" tone="secondary" style={styles.indented}>
        {label}
      </Text>
      {children}
      {!!note && (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          role={error ? 'alert' : undefined}
          variant={error ? 'tag' : 'caption'}
          tone={error ? 'destructive' : 'secondary'}
          style={styles.indented}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

/** Has a browser's screen reader say a control's error or hint along with it. */
export function describedBy(noteId: string, hint: string | undefined, invalid: boolean): object {
  return { 'aria-invalid': invalid, 'aria-describedby': hint || invalid ? noteId : undefined };
}

export const useFieldStyles = themed((colors) => ({
  field: { gap: 6 },
  indented: { paddingHorizontal: 4 },
  box: {
    minHeight: 50,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  text: { paddingHorizontal: 14, paddingVertical: 12, color: colors.body },
  invalid: { borderColor: colors.destructive },
}));

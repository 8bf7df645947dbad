import { use, useId, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { useTheme } from '@/helpers/theme';

import { typography } from '../Text';
import { describedBy, Field, useFieldStyles } from './Field';
import { FormActionsContext } from './FormSheet';

interface Props {
  name: string;
  label: string;
  kind?: 'line' | 'paragraphs' | 'number';
  placeholder?: string;
  hint?: string;
  autoFocus?: boolean;
}

export function TextField({ name, label, kind = 'line', hint, ...input }: Props): ReactNode {
  const styles = useFieldStyles();
  const { colors, fontScale } = useTheme();
  const actions = use(FormActionsContext);
  const noteId = useId();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = field;
  const multiline = kind === 'paragraphs';

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} noteId={noteId}>
      <TextInput
        {...input}
        {...{ dataSet: { autofocus: input.autoFocus } }}
        {...describedBy(noteId, hint, fieldState.invalid)}
        aria-label={label}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={multiline ? undefined : () => actions?.save()}
        multiline={multiline}
        inputMode={kind === 'number' ? 'numeric' : 'text'}
        enterKeyHint={multiline ? undefined : 'done'}
        selectTextOnFocus={kind === 'number'}
        autoComplete="off"
        // Autocorrect makes nonsense of a pattern's abbreviations.
        autoCorrect={!multiline}
        placeholderTextColor={colors.secondary}
        style={[
          typography.body,
          styles.box,
          styles.text,
          multiline && { minHeight: 28 + 66 * fontScale, verticalAlign: 'top' },
          fieldState.invalid && styles.invalid,
        ]}
      />
    </Field>
  );
}

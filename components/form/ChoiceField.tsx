import { Picker } from '@react-native-picker/picker';
import { useId, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { RADIUS } from '@/constants/sizes';
import { useTheme } from '@/helpers/theme';
import { capitalised } from '@/helpers/wording';

import { Icon } from '../Icon';
import { typography } from '../Text';
import { describedBy, Field, useFieldStyles } from './Field';

interface Props {
  name: string;
  label: string;
  hint?: string;
  choices: { value: string; label: string }[];
}

export function ChoiceField({ name, label, hint, choices }: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const noteId = useId();
  const isWeb = Platform.OS === 'web';

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} noteId={noteId}>
      <View style={[fieldStyles.box, styles.box, fieldState.invalid && fieldStyles.invalid]}>
        <Picker
          {...{ [isWeb ? 'aria-label' : 'accessibilityLabel']: label }}
          {...describedBy(noteId, hint, fieldState.invalid)}
          selectedValue={field.value}
          onValueChange={(value) => field.onChange(value)}
          dropdownIconColor={colors.body}
          itemStyle={[styles.wheel, { color: colors.body }]}
          style={isWeb ? [typography.body, fieldStyles.text, styles.select] : { color: colors.body }}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} {...choice} />
          ))}
        </Picker>
        {isWeb && (
          <View style={styles.chevron}>
            <Icon name="down" size={14} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  wheel: { height: 120, fontSize: 17 },
  select: {
    appearance: 'none',
    borderWidth: 0,
    borderRadius: RADIUS.well,
    paddingRight: 40,
    backgroundColor: 'inherit',
  } as TextStyle,
  chevron: { position: 'absolute', right: 14, pointerEvents: 'none' },
});

export function wordChoices(words: readonly string[]): Props['choices'] {
  return words.map((value) => ({ value, label: capitalised(value) }));
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useApp } from '@/helpers/appContext';
import { useClose } from '@/helpers/useClose';
import { useUnloadQuestion } from '@/helpers/useUnloadQuestion';

import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { SheetBody } from '../SheetBody';
import { useWhenEditable } from './useWhenEditable';

interface FormActions {
  /** Saves and closes, if every field is valid. With `again`, it starts afresh in place of closing. */
  save(again?: () => void): void;
  /** Goes somewhere without asking about unsaved changes. */
  leave(go?: () => void): void;
}

export const FormActionsContext = createContext<FormActions | null>(null);

interface Props<Typed extends FieldValues, Saved> extends PropsWithChildren {
  title: string;
  schema: ZodType<Saved, Typed>;
  /** Fields that have not been typed in follow these, so that saving never puts back what a sync replaced. */
  values: Typed;
  /** The sheet closes afterwards, unless this has gone somewhere else. */
  onSave(saved: Saved): void;
}

export function FormSheet<Typed extends FieldValues, Saved>(props: Props<Typed, Saved>): ReactNode {
  const { title, schema, values, onSave, children } = props;
  const { prompts, feel } = useApp();
  const navigation = useNavigation();
  const close = useClose();
  const whenEditable = useWhenEditable();
  const isLeaving = useRef(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Typed>,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  function leave(go?: () => void): void {
    isLeaving.current = true;
    go?.();
    close();
  }

  function save(again?: () => void): void {
    const onValid = (saved: Saved): void => {
      // A second tap on Save must not make a second record.
      if (isLeaving.current) return;
      feel('tap');
      if (!again) return leave(() => onSave(saved));
      form.reset(undefined, { keepDirtyValues: false, keepErrors: false, keepFieldsRef: true });
      onSave(saved);
      again();
    };
    void form.handleSubmit(
      (saved) => whenEditable(() => onValid(saved)),
      () => feel('refused'),
    )();
  }

  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  useUnloadQuestion(useIsFocused() && hasChanges);
  usePreventRemove(hasChanges, ({ data }) => {
    const go = (): void => navigation.dispatch(data.action);
    if (isLeaving.current) return go();
    prompts.confirm(
      { title: 'Discard your changes?', message: 'What you typed has not been saved.', verb: 'Discard' },
      go,
    );
  });

  return (
    <Sheet
      title={title}
      action={<RoundButton icon="check" label="Save" look="accent" onPress={() => save()} />}
    >
      <FormProvider {...form}>
        <FormActionsContext value={{ save, leave }}>
          <SheetBody>{children}</SheetBody>
        </FormActionsContext>
      </FormProvider>
    </Sheet>
  );
}

/** A stored number as its field shows it. */
export function typed(number: number | null | undefined): string {
  return number?.toString() ?? '';
}

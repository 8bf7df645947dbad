import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useApp } from '@/helpers/appContext';
import { useClose } from '@/helpers/useClose';

import { RoundButton } from '../RoundButton';
import { Sheet, SheetBody } from '../Sheet';

export interface FormActions {
  /** Saves, if every field is valid, and then does `next` in place of closing. */
  save(next?: () => void): void;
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

  function save(next?: () => void): void {
    const onValid = (saved: Saved): void => {
      // A second tap on Save must not make a second record.
      if (isLeaving.current) return;
      feel('tap');
      leave(() => {
        onSave(saved);
        next?.();
      });
    };
    void form.handleSubmit(onValid, () => feel('refused'))();
  }

  usePreventRemove(Object.keys(form.formState.dirtyFields).length > 0, ({ data }) => {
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

import { observable, type Observable } from '@legendapp/state';

interface Question {
  title: string;
  message: string;
  /** The word on the button that goes ahead. */
  verb: string;
}

/** The app's one toast and one confirmation. */
export interface Prompts {
  toast$: Observable<{ text: string; serial: number } | null>;
  question$: Observable<Question | null>;
  toast(text: string): void;
  confirm(question: Question, onYes: () => void): void;
  answer(yes: boolean): void;
}

export function createPrompts(): Prompts {
  const toast$: Prompts['toast$'] = observable<{ text: string; serial: number } | null>(null);
  const question$ = observable<Question | null>(null);
  let serial = 0;
  let goAhead: (() => void) | undefined;

  return {
    toast$,
    question$,
    toast: (text) => toast$.set({ text, serial: ++serial }),
    confirm(question, onYes) {
      goAhead = onYes;
      question$.set(question);
    },
    answer(yes) {
      const action = goAhead;
      goAhead = undefined;
      question$.set(null);
      if (yes) action?.();
    },
  };
}

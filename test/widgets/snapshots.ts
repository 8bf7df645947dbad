import type { WidgetSnapshot } from '@/core/ports/widgets';

export const blanket: WidgetSnapshot = {
  projectId: '6f1c0e0a-3b7d-4c55-9a41-0d2f8e7b5a10',
  name: 'Baby blanket',
  row: 45,
  percent: 38,
  detail: 'Repeat 11 of 30',
  instruction: 'Ch 3, turn. *Shell* in each ch-1 space.',
};

export const blanketLink = 'hookrow://project/6f1c0e0a-3b7d-4c55-9a41-0d2f8e7b5a10';

export const bare: WidgetSnapshot = { ...blanket, row: 0, percent: null, detail: '', instruction: '' };

export const longest: WidgetSnapshot = {
  ...blanket,
  name: '🧶 Granny sq '.repeat(5),
  row: 999_999,
  percent: 100,
  instruction: 'Sc, ch 1. '.repeat(50),
};

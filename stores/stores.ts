import { observable, type Observable } from '@legendapp/state';

import type { StoreAdapters } from '@/core/ports/adapters';
import type { Feel } from '@/core/ports/device';

import { createCounters, type Counters } from './counters';
import { createCounting, type Counting } from './counting';
import { createGlances, type Glances } from './glances';
import { createLedger, type Ledger } from './ledger';
import { createPatternEditor, type PatternEditor } from './pattern';
import { createProjects, type Projects } from './projects';
import { createPrompts, type Prompts } from './prompts';
import { createSettings, type Settings } from './settings';
import { createSitting, type Sitting } from './sitting';
import { openCupboard, type Cupboard } from './storage/cupboard';
import { createShelves } from './storage/shelves';
import { createAccount, type Account } from './sync/account';
import { createVoice, type Voice } from './voice/voice';
import { feedWidgets } from './widgetFeed';

export interface Stores {
  cupboard: Cupboard;
  ledger: Ledger;
  projects: Projects;
  counting: Counting;
  counters: Counters;
  pattern: PatternEditor;
  account: Account;
  voice: Voice;
  prompts: Prompts;
  settings$: Observable<Settings>;
  glances$: Observable<Glances>;
  /** While this is true, every control ignores touches. */
  locked$: Observable<boolean>;
  feel(feel: Feel): void;
  sitting(projectId: string): Sitting;
}

export async function openStores(adapters: StoreAdapters): Promise<Stores> {
  const { clock, haptics, widgets } = adapters;
  const [cupboard, stored] = await Promise.all([
    openCupboard(adapters.storage, clock.newId),
    adapters.signIn.stored(),
  ]);
  const shelves = createShelves(cupboard, clock.newId);
  const ledger = createLedger(cupboard, shelves, clock);
  const prompts = createPrompts();
  const account = createAccount(adapters, { cupboard, shelves, ledger, stored, onFailure: prompts.toast });
  const settings$ = createSettings(cupboard);
  const counting = createCounting(ledger);
  const glances$ = createGlances(ledger);
  const sittings = new Map<string, Sitting>();
  if (widgets) feedWidgets(glances$, widgets, adapters.lifecycle);

  const stores: Stores = {
    cupboard,
    ledger,
    projects: createProjects(ledger),
    counting,
    counters: createCounters(ledger, counting),
    pattern: createPatternEditor(ledger),
    account,
    voice: createVoice({
      ...adapters,
      language: () => settings$.voiceLang.peek(),
      sayAloud: () => settings$.sayAloud.peek(),
    }),
    prompts,
    settings$,
    glances$,
    locked$: observable(false),
    feel(feel) {
      if (settings$.haptics.peek()) haptics.play(feel);
    },
    sitting(projectId) {
      const sitting = sittings.get(projectId) ?? createSitting(stores, projectId);
      sittings.set(projectId, sitting);
      return sitting;
    },
  };
  return stores;
}

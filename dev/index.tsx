import { registerRootComponent } from 'expo';

import { createAdapters } from '@/adapters/adapters';
import { createApp } from '@/app/createApp';

import { DevTools } from './DevTools';
import { createScriptedRecognizer } from './voice/scriptedRecognizer';

const adapters = createAdapters('http://localhost:8082');
const scripted = sessionStorage.getItem('recognizer') === 'real' ? undefined : createScriptedRecognizer();

registerRootComponent(
  createApp({ ...adapters, recognizer: scripted ?? adapters.recognizer }, <DevTools scripted={scripted} />),
);

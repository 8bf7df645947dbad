import { useState, type CSSProperties, type ReactNode } from 'react';

import { useApp } from '@/helpers/appContext';

import { addSampleProjects } from './sampleProjects';
import type { Access, ScriptedRecognizer } from './voice/scriptedRecognizer';

const FONT = '13px system-ui';
const TAB: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 'calc(50% - 20px)',
  zIndex: 1,
  font: '11px system-ui',
};
const BAR: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: 6,
  padding: 8,
  background: 'Canvas',
  font: FONT,
};

function Speech({ scripted }: { scripted: ScriptedRecognizer }): ReactNode {
  const say = (form: FormData): void =>
    scripted.say(String(form.get('phrase')), Number(form.get('confidence')));
  return (
    <>
      <form action={say} style={{ display: 'contents' }}>
        <input
          name="phrase"
          aria-label="Phrase"
          placeholder="Type a phrase, like next row"
          style={{ flex: '1 0 170px' }}
        />
        <input
          name="confidence"
          aria-label="Confidence"
          type="number"
          min={-1}
          max={1}
          step={0.01}
          defaultValue={0.9}
        />
        <button>Say it</button>
      </form>
      <select aria-label="Microphone" onChange={({ target }) => scripted.setAccess(target.value as Access)}>
        <option value="ready">Microphone allowed</option>
        <option value="denied">Microphone denied</option>
        <option value="download">Language to download</option>
        <option value="unavailable">No recognizer</option>
      </select>
    </>
  );
}

export function DevTools({ scripted }: { scripted?: ScriptedRecognizer }): ReactNode {
  const app = useApp();
  const [isOpen, setOpen] = useState(false);

  function switchRecognizer(): void {
    sessionStorage.setItem('recognizer', scripted ? 'real' : 'typed');
    location.reload();
  }

  return (
    <aside aria-label="Development tools">
      <button style={TAB} aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
        Dev
      </button>
      {isOpen && (
        <div style={BAR}>
          {scripted && <Speech scripted={scripted} />}
          <button onClick={switchRecognizer}>
            {scripted ? 'Use the real recognizer' : 'Use typed speech'}
          </button>
          <button onClick={() => addSampleProjects(app)}>Load sample projects</button>
        </div>
      )}
    </aside>
  );
}

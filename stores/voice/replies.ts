import type { Speaker } from '@/core/ports/voice';
import type { VoiceLanguage } from '@/core/voice/languages';
import type { Microphone } from './microphone';

interface Replies {
  say(text: string, language: VoiceLanguage): void;
  cancel(): void;
}

/** Time for a cold speech engine to start, and for a slow voice to say the text. */
const allowedMs = (text: string): number => 3000 + 150 * text.length;

/** Says replies in turn with the microphone shut, or "nothing to undo" could come back as "undo". */
export function createReplies(speaker: Speaker, microphone: Microphone): Replies {
  let queue: { text: string; language: VoiceLanguage }[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sayNext(): void {
    const [reply] = queue;
    if (!reply) return microphone.send('release');

    const finish = (): void => {
      if (queue[0] !== reply) return;
      clearTimeout(timer);
      queue.shift();
      sayNext();
    };
    timer = setTimeout(() => {
      speaker.hush();
      finish();
    }, allowedMs(reply.text));
    new Promise((resolve) => resolve(speaker.speak(reply.text, reply.language))).then(finish, finish);
  }

  return {
    say(text, language) {
      queue.push({ text, language });
      if (queue.length > 1) return;
      microphone.send('hold');
      sayNext();
    },
    cancel() {
      if (!queue.length) return;
      queue = [];
      clearTimeout(timer);
      speaker.hush();
      microphone.send('release');
    },
  };
}

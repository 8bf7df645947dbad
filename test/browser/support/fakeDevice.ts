export interface FakeDevice {
  microphone: 'granted' | 'denied';
  language: 'available' | 'downloadable' | 'unavailable';
  vibrations: string[];
  spoken: string[];
  wakeLocks: number;
  /** The language that the microphone is open for. */
  listening: string | null;
  /** A recognizer gives no result before it has said that it started. */
  isReady: boolean;
  hear(transcript: string, confidence: number, isFinal: boolean): void;
  fail(error: string): void;
  finishDownload(): void;
}

declare global {
  const device: FakeDevice;
}

/** Runs in the page. It stands in for the browser's hardware only, so the real web adapters run on top of it. */
export function installFakeDevice() {
  let running: Recognition | undefined;
  const fake: FakeDevice = {
    microphone: 'granted',
    language: 'available',
    vibrations: [],
    spoken: [],
    wakeLocks: 0,
    get listening() {
      return running?.lang ?? null;
    },
    get isReady() {
      return running?.hasStarted ?? false;
    },
    hear: (transcript, confidence, isFinal) =>
      running!.onresult({ resultIndex: 0, results: [{ isFinal, 0: { transcript, confidence } }] }),
    fail(error) {
      running!.onerror({ error });
      running?.abort();
    },
    finishDownload() {},
  };

  class Recognition {
    lang = '';
    processLocally = false;
    hasStarted = false;
    onstart = () => {};
    onend = () => {};
    onerror = (_event: object) => {};
    onresult = (_event: object) => {};

    static async available() {
      return fake.language;
    }
    static async install() {
      await new Promise<void>((resolve) => (fake.finishDownload = resolve));
      fake.language = 'available';
      return true;
    }
    start() {
      if (!this.processLocally) console.error('Audio would leave the device.');
      running = this;
      setTimeout(() => {
        this.hasStarted = true;
        this.onstart();
      });
    }
    stop() {
      this.abort();
    }
    abort() {
      if (running === this) running = undefined;
      setTimeout(() => this.onend());
    }
  }

  function speak(utterance: SpeechSynthesisUtterance) {
    fake.spoken.push(utterance.text);
    setTimeout(() => utterance.dispatchEvent(new Event('end')));
  }

  async function requestWakeLock() {
    fake.wakeLocks++;
    return { release: () => fake.wakeLocks-- };
  }

  Object.defineProperties(window, {
    device: { value: fake },
    SpeechRecognition: { value: Recognition, configurable: true },
    speechSynthesis: { value: { speak, getVoices: () => [], cancel() {} } },
  });
  Object.defineProperties(navigator, {
    vibrate: { value: (pattern: VibratePattern) => fake.vibrations.push(String(pattern)) },
    wakeLock: { value: { request: requestWakeLock } },
    permissions: {
      value: { query: () => new Promise((answer) => setTimeout(answer, 0, { state: fake.microphone })) },
    },
  });
}

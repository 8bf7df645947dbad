export interface Trace {
  name: string;
  android?: true;
  /**
   * "<ms> <event>" items, from the moment voice is turned on. `~text` is a partial, `=text@score` a final and
   * `!code` an error. `off` and `on` are the person's switch. `{row}` is "next row" in the language under test.
   */
  events: string;
  commands: string;
  /** The app's calls to the library, where they are the point. */
  calls?: string;
  /** The problem, or else the status. Left out, it is `listening`. */
  after?: string;
}

const times = (count: number, gap: number, events: (at: number) => string) =>
  Array.from({ length: count }, (_, i) => events(i * gap)).join(' | ');

/** Model-written from the library's source, not recorded on a phone. */
export const TRACES: Trace[] = [
  {
    name: 'a final that comes only after stop()',
    events: '50 start | 900 ~{next} | 1200 ~{row} | 2900 ={row} | 2910 end | 3300 start',
    commands: 'nextRow',
    calls: '0 start | 2700 stop | 3160 start',
  },
  {
    name: 'Android is stopped later, and answers with `client` and no final',
    android: true,
    events: '50 start | 1000 ~{row} | 4100 !client | 4110 end | 4500 start',
    commands: 'nextRow',
    calls: '0 start | 4000 stop | 4360 start',
  },
  {
    name: 'the same words three times in one run, then an empty final',
    events: '50 start | 500 ~{row} | 900 ={row} | 1200 ~ {row} | 1600 = {row} | 2500 = {row} | 9000 =',
    commands: 'nextRow nextRow nextRow',
    calls: '0 start',
  },
  {
    name: 'a partial that grows into talk after stop()',
    events: '50 start | 500 ~{next} | 2100 ~{next} lila | 2300 end | 2700 start',
    commands: '',
  },
  {
    name: 'a doubtful final takes its partial with it',
    events: '50 start | 500 ~{row} | 900 ={row}@0.3 | 950 nomatch | 960 end | 1300 start',
    commands: '',
  },
  {
    name: 'finals with no score',
    android: true,
    events: '50 start | 1000 ={row}@0 | 3000 ={next}@-1 | 5000 ={next} lila@0',
    commands: 'nextRow next',
  },
  {
    name: 'an empty final leaves the partial to `end`',
    events: '50 start | 500 ~{row} | 2100 = | 2110 end | 2500 start',
    commands: 'nextRow',
  },
  {
    name: '`end` three times restarts once',
    events: '50 start | 500 ~{row} | 2100 end | 2110 end | 2400 end | 2500 start',
    commands: 'nextRow',
    calls: '0 start | 2000 stop | 2350 start',
  },
  {
    name: 'a final with no `end`',
    events: '50 start | 500 ~{row} | 2100 ={row} | 5400 start | 6000 ~{next} | 6500 ={next}',
    commands: 'nextRow next',
    calls: '0 start | 2000 stop | 5100 abort | 5350 start',
  },
  {
    name: 'no answer at all to stop()',
    events: '50 start | 500 ~{row} | 5400 start',
    commands: 'nextRow',
  },
  {
    name: 'silence with no `end`',
    events: '50 start | 60000 !speech-timeout | 63400 start',
    commands: '',
    calls: '0 start | 63000 abort | 63250 start',
  },
  {
    name: 'results with no `start`',
    events: '300 ~{row} | 1900 ={row} | 1910 end | 4000 ~{next} | 4500 ={next}',
    commands: 'nextRow next',
  },
  {
    name: 'a start that is never answered is tried again',
    events: '5600 start',
    commands: '',
    calls: '0 start | 5000 abort | 5500 start',
  },
  {
    name: 'a final after `end`, however late',
    events: '50 start | 500 ~{row} | 2100 end | 2110 ={row} | 2500 ={row} | 4000 ={row} | 4500 start',
    commands: 'nextRow',
  },
  {
    name: 'a final that straggles into the next run, and then a new one',
    events: '50 start | 500 ~{row} | 2100 end | 2400 start | 2450 ={row} | 5000 ={row}',
    commands: 'nextRow nextRow',
  },
  {
    name: 'a final that never came does not cost the next command',
    android: true,
    events: '50 start | 500 ~{row} | 3600 !client | 3610 end | 4000 start | 5200 ={row}',
    commands: 'nextRow nextRow',
  },
  {
    name: 'a final after `nomatch` judged its partial',
    android: true,
    events: '50 start | 500 ~{row} | 1500 nomatch | 1510 ={row} | 9000 ~{next} | 9900 nomatch',
    commands: 'nextRow next',
    calls: '0 start',
  },
  {
    name: 'a stopped run that gives its result again',
    events: '50 start | 500 ~{row} | 2100 ={row} | 2110 ~ {row} | 2120 = {row} | 2130 end | 2500 start',
    commands: 'nextRow',
  },
  ...['network', 'audio-capture', 'client', 'aborted'].map((error) => ({
    name: `\`${error}\` in mid-phrase drops the partial`,
    events: `50 start | 500 ~{next} | 600 !${error} | 610 end | 1500 start`,
    commands: '',
  })),
  {
    name: 'a stray `aborted` does not cost the phrase',
    events: '50 start | 500 ~{row} | 600 !aborted | 2200 ={row} | 2210 end | 2600 start',
    commands: 'nextRow',
    calls: '0 start | 2000 stop | 2460 start',
  },
  {
    name: 'failures back off, and the fifth gives up',
    events: [10, 600, 1700, 3800, 7900].map((at) => `${at} !busy | ${at + 10} end`).join(' | '),
    commands: '',
    calls: '0 start | 520 start | 1610 start | 3710 start | 7810 start | 7900 abort',
    after: 'failed',
  },
  {
    name: 'starting is no proof of working',
    events: times(5, 20_000, (at) => `${at} start | ${at + 50} !audio-capture | ${at + 60} end`),
    commands: '',
    after: 'failed',
  },
  {
    name: 'failures minutes apart never add up',
    events: times(9, 300_000, (at) => `${at} !network | ${at + 10} end | ${at + 700} start`),
    commands: '',
  },
  {
    name: 'short silences never add up',
    android: true,
    events: times(20, 3000, (at) => `${at} start | ${at + 2500} !no-speech | ${at + 2510} end`),
    commands: '',
  },
  {
    name: 'an interruption drops the phrase, and its final',
    events: '50 start | 500 ~{next} | 600 !interrupted | 605 ={next} | 610 end | 60000 end',
    commands: '',
    calls: '0 start | 600 abort',
    after: 'paused',
  },
  {
    name: 'an aborted run’s late events, after a quick off and on',
    events:
      '50 start | 500 ~{next} | 600 off | 610 on | 620 !aborted | 630 ~{row} | 900 ~{row} | 910 ={row} | ' +
      '920 !client | 930 end | 1500 start | 3000 ={next}',
    commands: 'next',
  },
  {
    name: 'nothing counts after "stop listening"',
    events: '50 start | 900 ={row} {stop} {row} | 910 !aborted | 920 ={row} | 930 end',
    commands: 'nextRow stop',
    calls: '0 start | 900 abort',
    after: 'off',
  },
  ...Object.entries({
    'not-allowed': 'denied',
    'service-not-allowed': 'service-off',
    'language-not-supported': 'unsupported-language',
  }).map(([error, after]) => ({
    name: `\`${error}\` is explained and not tried again`,
    events: `10 !${error} | 60000 end`,
    commands: '',
    calls: '0 start | 10 abort',
    after,
  })),
];

import type { VoiceLanguage } from '@/core/voice/languages';

/** Model-written. Each of `commands` gives the commands beside it, and `talk` gives none. */
export const UTTERANCES: Record<VoiceLanguage, { commands: Record<string, string>; talk: string[] }> = {
  en: {
    commands: {
      '“Next row…”': 'nextRow',
      'next-row': 'nextRow',
      '\tNEXT\u00a0RHO ': 'nextRow',
      'Next; next — next repeat': 'next next nextRepeat',
      'Back, un-do': 'back undo',
      'Undue.': 'undo',
      'next round, stop listening': 'nextRow stop',
    },
    talk: [
      '',
      '?!',
      'next 5',
      'next & back',
      'next 下一个',
      'Back-to-back',
      'nextdoor',
      "next row's done",
      'row next',
      'next row row',
      'listening',
      'next stop',
      'Welcome back',
      'And next, the sport',
      'constructor',
    ],
  },
  es: {
    commands: {
      '¡Siguiente fila!': 'nextRow',
      'siguiente, siguiente vuelta': 'next nextRow',
      ATRAS: 'back',
      'siguiente repeticion': 'nextRepeat',
      '¿Deshacer?': 'undo',
      'Deja de escuchar.': 'stop',
    },
    talk: ['La siguiente fila es azul', 'Al día siguiente', 'Marcha atrás', 'Siguiente pregunta', 'next row'],
  },
  fr: {
    commands: {
      '« Rang suivant\u202f! »': 'nextRow',
      'suivant, tour suivant, suivant': 'next nextRow next',
      'Retour.': 'back',
      'repetition suivante': 'nextRepeat',
      Annulé: 'undo',
      "Arrête d'écouter": 'stop',
    },
    talk: ['Le rang suivant est bleu', 'Au suivant', 'De retour', 'Arrête', 'Le match est annulé', 'rang'],
  },
  de: {
    commands: {
      '„Nächste Reihe“': 'nextRow',
      'weiter weiter nachste runde': 'next next nextRow',
      'ZURÜCK!': 'back',
      'Nächster Rapport': 'nextRepeat',
      'Rückgängig machen': 'undo',
      'Nicht mehr zu hören.': 'stop',
    },
    talk: ['Die nächste Reihe ist blau', 'Nächste Woche', 'Und so weiter', 'Bin gleich zurück', 'Nicht mehr'],
  },
  nl: {
    commands: {
      'Volgende tour.': 'nextRow',
      'volgende volgende rij': 'next nextRow',
      'Terug!': 'back',
      'volgende herhaling': 'nextRepeat',
      'Maak ongedaan': 'undo',
      'Stop met luisteren': 'stop',
    },
    talk: ['De volgende toer is blauw', 'Volgende week', 'Ik ben zo terug', 'Stop met praten', 'ongedaan'],
  },
  pt: {
    commands: {
      'Próxima carreira.': 'nextRow',
      'proximo, proxima volta': 'next nextRow',
      'próxima, voltar': 'next back',
      'PROXIMA REPETICAO': 'nextRepeat',
      'Desfazer!': 'undo',
      'Pare de ouvir': 'stop',
    },
    talk: ['A próxima carreira é azul', 'Até a próxima', 'Próxima semana', 'Vou voltar', 'Parar'],
  },
};
